import { fork } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { StartupError } from '@inbox/server/platform/startup-error';
import * as v from 'valibot';
import { startupReportSchema, type CarrierOptions, type StartupReport } from './carrier-options';
import { replayCall, type FinishedCall } from './replay-call';
import type { RunningCarrier } from './start-carrier';

const MAIN_PATH = fileURLToPath(new URL('./main.ts', import.meta.url));

export interface CarrierProcess extends RunningCarrier {
  replayCall: (call: FinishedCall) => Promise<void>;
}

async function readStartupReport(stdout: Readable): Promise<StartupReport> {
  for await (const line of createInterface(stdout)) {
    return v.parse(startupReportSchema, JSON.parse(line));
  }
  return { type: 'failed', message: 'The carrier process exited during startup.' };
}

/** Runs the carrier in a child process, which exits when this process does. */
export async function spawnCarrier(options: Partial<CarrierOptions> = {}): Promise<CarrierProcess> {
  const child = fork(MAIN_PATH, [JSON.stringify(options)], {
    cwd: dirname(MAIN_PATH),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const report = await readStartupReport(child.stdout as Readable);
  if (report.type === 'failed') throw new StartupError(report.message);

  const { sipPort, controlUrl } = report;
  return {
    sipPort,
    controlUrl,
    replayCall: (call) => replayCall(controlUrl, call),
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
