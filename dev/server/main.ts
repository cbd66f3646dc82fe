import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { startWithCleanup, type CleanupStack } from '@inbox/server/platform/cleanup-stack';
import { StartupError } from '@inbox/server/platform/startup-error';
import { createDemoAccount, isDatabaseNew } from '../demo/create-demo-account';
import { DEMO_BUSINESS } from '../demo/demo-business';
import { replayDemoHistory } from '../demo/replay-demo-history';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './local-database';
import { assertPortIsFree, getDevAddresses, LOOPBACK_HOST, type StackAddresses } from './ports';
import { startAppBundler } from './start-app-bundler';
import { startFullStack, type FullStack } from './start-full-stack';

const MAX_PORT = 65_526;
const DNS_ZONE_FILE = fileURLToPath(new URL('../.cache/dns-zone.json', import.meta.url));

function readAddresses({ HOST = LOOPBACK_HOST, PORT = '4000' }: NodeJS.ProcessEnv): StackAddresses {
  const port = Number(PORT);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new StartupError(`PORT must be a whole number from 1 to ${MAX_PORT}, not "${PORT}".`);
  }
  return getDevAddresses(HOST === 'localhost' ? LOOPBACK_HOST : HOST, port);
}

function printSummary(
  stack: FullStack,
  { publicHost, ports }: StackAddresses,
  appUrl?: string,
): void {
  const { name, number, localPart, email, password } = DEMO_BUSINESS;
  const rows = {
    App: appUrl,
    'Customer’s phone': stack.customerPhoneUrl,
    'Web account': `${stack.origin}/account`,
    'DNS records': `http://${publicHost}:${ports.dnsPage}`,
    API: `${stack.origin}/openapi.json`,
    'Inbound SMTP': `${publicHost}:${ports.smtp}`,
    SIP: `sip:${number}@${publicHost}:${ports.sip}`,
    'Demo business': `${name}, ${formatPhoneNumber(number)}, ${localPart}@${stack.server.context.settings.mailDomain}`,
    'Demo sign-in': `${email} / ${password}`,
  };
  const lines = Object.entries(rows).flatMap(([label, value]) =>
    value ? `  ${label.padEnd(18)}${value}` : [],
  );
  console.log(
    ['', 'Business Phone Inbox is running. Ctrl-C stops it.', '', ...lines, ''].join('\n'),
  );
}

/** Resolves once the demo sign-in works. The history follows in the background. */
async function startDemo(stack: FullStack, cleanups: CleanupStack): Promise<void> {
  const { settings, backgroundTasks } = stack.server.context;
  console.log('Creating the demo business. Its inbox fills over the next few seconds.');
  const account = await createDemoAccount(stack);
  backgroundTasks.start('replay-demo-history', () =>
    replayDemoHistory({ databaseUrl: settings.databaseUrl, environment: process.env }, account),
  );
  cleanups.add(backgroundTasks.waitUntilIdle);
}

async function runUntilSignal(cleanups: CleanupStack): Promise<void> {
  const { values } = parseArgs({ options: { 'with-app': { type: 'boolean' } } });
  const addresses = readAddresses(process.env);
  const databaseUrl = getLocalDatabaseUrl();
  await assertPortIsFree(addresses.host, addresses.ports.api);
  await createDatabaseIfMissing(databaseUrl);

  // The listeners stay registered, because npm and the terminal each send the signal.
  const stopSignal = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopSignal.abort());
  const stopRequested = once(stopSignal.signal, 'abort');

  const stack = await startFullStack({
    databaseUrl,
    addresses,
    environment: process.env,
    dnsZoneFile: DNS_ZONE_FILE,
  });
  cleanups.add(stack.stop);
  if (await isDatabaseNew(stack.server.context.db)) await startDemo(stack, cleanups);
  const bundler = values['with-app'] ? await startAppBundler(addresses, stack.origin) : undefined;
  if (bundler) cleanups.add(bundler.stop);

  printSummary(stack, addresses, bundler?.url);
  await stopRequested;
  await cleanups.run();
}

try {
  await startWithCleanup(runUntilSignal);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
