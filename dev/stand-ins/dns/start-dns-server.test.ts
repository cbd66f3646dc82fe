import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createResolver, lookUpMx, lookUpTxt } from '@inbox/server/platform/dns/resolver';
import { startDnsServer, type LocalDnsServer } from './start-dns-server';

let directory: string;
let dnsServer: LocalDnsServer;

async function startServer() {
  const zoneFile = join(directory, 'zone.json');
  dnsServer = await startDnsServer({ host: '127.0.0.1', pagePort: 0, zoneFile });
}

function submitForm(fields: Record<string, string>) {
  const body = new URLSearchParams({ domain: 'acme.test', ...fields });
  return fetch(dnsServer.pageUrl, { method: 'POST', body });
}

const getResolver = () => createResolver([dnsServer.address]);

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'inbox-dns-'));
  await startServer();
});

afterEach(async () => {
  await dnsServer.stop();
  await rm(directory, { recursive: true });
});

test('serves a long TXT record that was published on the page', async () => {
  const value = 'x'.repeat(1500);
  await submitForm({ type: 'TXT', host: '_key', value });

  expect(await lookUpTxt(getResolver(), '_key.acme.test')).toEqual([value]);
});

test('the page names an invalid value, and keeps it', async () => {
  const response = await submitForm({ type: 'MX', host: '@', value: 'not a name' });

  expect(await response.text()).toMatch(/value="not a name".*An MX value is/);
});

test('records survive a restart', async () => {
  dnsServer.publishRecord({ type: 'MX', host: 'acme.test', value: 'mx.inbox.test' });
  await dnsServer.stop();
  await startServer();

  expect(await lookUpMx(getResolver(), 'acme.test')).toEqual(['mx.inbox.test']);
});
