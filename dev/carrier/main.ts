// The carrier process. Its one optional argument is a JSON object of CarrierOptions.
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { StartupError } from '@inbox/server/platform/startup-error';
import * as v from 'valibot';
import { carrierOptionsSchema, type StartupReport } from './carrier-options';
import { startCarrier } from './start-carrier';

// "disconnect" is emitted when the parent process exits, even by SIGKILL.
const STOP_EVENTS = ['SIGINT', 'SIGTERM', 'disconnect'];

function printReport(report: StartupReport): void {
  process.stdout.write(`${JSON.stringify(report)}\n`);
}

try {
  const stopRequest = Promise.race(STOP_EVENTS.map((event) => once(process, event)));
  const options = v.parse(carrierOptionsSchema, JSON.parse(process.argv[2] ?? '{}'));
  const { sipPort, controlUrl, stop } = await startCarrier(options);
  // If the parent exited before `stopRequest` was set up, this write ends the process with EPIPE.
  printReport({ type: 'listening', sipPort, controlUrl });

  await stopRequest;
  await stop();
  // One turn of the event loop sends the final SIP messages.
  await setImmediate();
  process.exit(0);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  printReport({ type: 'failed', message: error.message });
  process.exit(1);
}
