import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '@inbox/server/platform/startup-error';
import { assertPortIsFree, LOOPBACK_HOST, type StackAddresses } from './ports';

const READINESS_POLL_INTERVAL_MS = 200;

function isBundlerReady(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Metro builds on first request, which would otherwise leave the browser blank for a while. */
async function buildWebBundle(url: string): Promise<void> {
  const html = await (await fetch(url)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, url))).arrayBuffer();
}

/** Runs Metro for dev/app, which serves both the browser and a development build on a phone. */
export async function startAppBundler(
  { host, publicHost, ports }: StackAddresses,
  apiUrl: string,
): Promise<{ url: string; stop: () => Promise<void> }> {
  await assertPortIsFree(host, ports.app);
  const isLoopback = publicHost === LOOPBACK_HOST;
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const bundler = spawn(
    process.execPath,
    [
      expoCli,
      'start',
      '--dev-client',
      isLoopback ? '--localhost' : '--lan',
      '--port',
      String(ports.app),
    ],
    {
      cwd: new URL('../app', import.meta.url),
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  const exited = once(bundler, 'exit');

  const url = `http://${isLoopback ? 'localhost' : publicHost}:${ports.app}`;
  while (!(await isBundlerReady(url))) {
    if (bundler.exitCode !== null || bundler.signalCode !== null) {
      throw new StartupError('The app’s bundler stopped. Run "npm ci", then try again.');
    }
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  console.log('Building the app…');
  // Metro prints its own build errors, and Ctrl-C interrupts the request.
  await buildWebBundle(url).catch(() => undefined);
  return {
    url,
    async stop() {
      bundler.kill();
      await exited;
    },
  };
}
