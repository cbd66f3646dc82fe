import { existsSync } from 'node:fs';
import path from 'node:path';
import { StartupError } from '@inbox/server/platform/startup-error';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const MEDIA_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
];

export function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env) {
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new StartupError(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`);
  }
  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (executablePath) return executablePath;
  throw new StartupError(
    'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

export function launchChromium(extraArguments: string[] = []) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...MEDIA_ARGUMENTS, ...extraArguments],
  });
}
