import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Environment } from '@inbox/server/settings';

/** Runs the built server at `mainPath` as a child process, and records its output. */
export function spawnServer(mainPath: string, environment: Environment) {
  const child = spawn(
    process.execPath,
    ['--enable-source-maps', '--heap-growing-percent=50', mainPath],
    {
      env: { ...process.env, ...environment },
    },
  );
  const stdoutLines: string[] = [];
  const stderrLines: string[] = [];
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  createInterface(child.stderr).on('line', (line) => stderrLines.push(line));
  const started = new Promise<'started'>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      stdoutLines.push(line);
      if (line.includes('"msg":"Server started"')) resolve('started');
    });
  });

  return {
    pid: child.pid!,
    stdoutLines,
    stderrLines,
    /** Null if a signal killed the process. */
    exitCode,
    /** Needs a LOG_LEVEL of "info" or "debug". */
    async waitUntilStarted() {
      const outcome = await Promise.race([started, exitCode]);
      if (outcome !== 'started') {
        throw new Error(`Server exited with code ${outcome}: ${stderrLines.join('\n')}`);
      }
    },
    /** Sends `signal` and returns the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = ReturnType<typeof spawnServer>;
