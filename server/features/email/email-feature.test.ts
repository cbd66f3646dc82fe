import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { createSelfSignedCertificate } from '../../../test/support/test-certificate';
import { setUpTestServer } from '../../../test/support/test-server';
import type { Feature } from '../../platform/feature';
import { StartupError } from '../../platform/startup-error';
import type { Settings } from '../../settings';
import { createEmailFeature } from './email-feature';

const server = setUpTestServer();
let feature: Feature | undefined;
let directory: string;

beforeEach(async () => {
  feature = undefined;
  directory = await mkdtemp(join(tmpdir(), 'inbox-tls-'));
});

afterEach(async () => {
  await feature?.stop?.();
  await rm(directory, { recursive: true });
});

async function startFeature(settings: Partial<Settings>) {
  const { context } = server;
  feature = createEmailFeature({ ...context, settings: { ...context.settings, ...settings } });
  return feature.start!();
}

async function writeTlsFiles({ cert, key }: ReturnType<typeof createSelfSignedCertificate>) {
  const smtpTlsCertFile = join(directory, 'cert.pem');
  const smtpTlsKeyFile = join(directory, 'key.pem');
  await writeFile(smtpTlsCertFile, cert);
  await writeFile(smtpTlsKeyFile, key);
  return { smtpTlsCertFile, smtpTlsKeyFile };
}

test('receives mail over STARTTLS with the configured certificate', async () => {
  const certificate = createSelfSignedCertificate('mx.inbox.test');
  const { smtp: port } = await startFeature(await writeTlsFiles(certificate));
  const business = await server.createBusiness();

  await createTransport({
    host: '127.0.0.1',
    port,
    requireTLS: true,
    tls: { ca: certificate.cert, servername: 'mx.inbox.test' },
  }).sendMail({ from: 'jo@example.org', to: business.address, text: 'Private' });

  expect(await business.listNewestItems()).toMatchObject([{ body: 'Private' }]);
});

test('does not start with a key that belongs to another certificate', async () => {
  const { cert } = createSelfSignedCertificate('mx.inbox.test');
  const { key } = createSelfSignedCertificate('mx.inbox.test');

  await expect(startFeature(await writeTlsFiles({ cert, key }))).rejects.toThrow(StartupError);
});

test.each([
  [{ smtpTlsCertFile: 'missing.pem', smtpTlsKeyFile: 'missing.key' }, /missing\.pem.*ENOENT/],
  [{ smtpTlsCertFile: 'cert.pem' }, /Set both SMTP_TLS_CERT_FILE and SMTP_TLS_KEY_FILE/],
  [{ dnsServers: ['not-an-address'] }, /DNS_SERVERS must list IP addresses/],
])('names the mistake in %j', async (settings, expectedMessage) => {
  await expect(startFeature(settings)).rejects.toThrow(expectedMessage);
});

test('names the setting for a port that is in use', async () => {
  await expect(startFeature({ inboundSmtpPort: server.smtpPort })).rejects.toThrow(
    /is in use.*INBOUND_SMTP_PORT/,
  );
});
