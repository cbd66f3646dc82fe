import { createServer, type RunningServer } from './create-server';
import { loadProviderFactories } from './load-provider-factories';
import { StartupError } from './platform/startup-error';
import { awaitWithTimeout, SECOND_MS } from './platform/time';
import { parseSettings } from './settings';

// Shorter than the 30 seconds after which most process managers send SIGKILL.
const STOP_TIMEOUT_MS = 25 * SECOND_MS;

async function startServer(): Promise<RunningServer> {
  try {
    return await createServer({
      settings: parseSettings(process.env),
      providers: await loadProviderFactories(process.env),
      mailParserWorkerUrl: new URL('./mail-parser-worker.js', import.meta.url),
    });
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message.replace(/\s*\n\s*/g, ' '));
    process.exit(1);
  }
}

/** The listeners stay registered, because `npm start` delivers Ctrl-C twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

const server = await startServer();
const { logger } = server.context;
const stopSignal = waitForStopSignal();
logger.info({ ports: server.ports }, 'Server started');

logger.info({ signal: await stopSignal }, 'Server stopping');
try {
  await awaitWithTimeout(server.stop(), STOP_TIMEOUT_MS);
  logger.info('Server stopped');
  // A handle that a provider left open must not keep the process alive.
  process.exit(0);
} catch (error) {
  logger.error({ err: error }, 'Server did not stop cleanly');
  process.exit(1);
}
