import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { startDnsServer, type LocalDnsServer } from '@inbox/dev/stand-ins/dns/start-dns-server';
import { dkimSign } from 'mailauth/lib/dkim/sign';
import {
  decryptPrivateKey,
  generateDkimKey,
  getDkimRecord,
} from '../../../platform/mail/dkim-keys';
import { readMail } from './read-mail';

const SECRET_KEY = 'test secret';

let dnsServer: LocalDnsServer;
// Each test has new domains, because DNS answers are cached.
let domain: string;
let otherDomain: string;

beforeAll(async () => {
  dnsServer = await startDnsServer({ host: LOOPBACK_HOST, pagePort: 0 });
});

beforeEach(() => {
  domain = `${randomUUID()}.test`;
  otherDomain = `${randomUUID()}.test`;
  dnsServer.setResponding(true);
  dnsServer.publishRecord({ type: 'TXT', host: `_dmarc.${domain}`, value: 'v=DMARC1; p=none' });
});

afterAll(() => dnsServer.stop());

const createMessage = (header = `From: jo@${domain}`) => `${header}\r\n\r\nFriday\r\n`;

function authorizeClient(host: string) {
  dnsServer.publishRecord({ type: 'TXT', host, value: `v=spf1 ip4:${LOOPBACK_HOST} -all` });
}

async function createSignedMessage(signingDomain: string) {
  const key = await generateDkimKey(SECRET_KEY);
  dnsServer.publishRecord({ type: 'TXT', ...getDkimRecord(signingDomain, key) });
  const privateKey = decryptPrivateKey(SECRET_KEY, key);
  const { signatures } = await dkimSign(createMessage(), {
    signatureData: [{ signingDomain, selector: key.selector, privateKey }],
  });
  return signatures + createMessage();
}

async function mayBeForged(message: string, sender = `jo@${domain}`) {
  const client = { ip: LOOPBACK_HOST, helo: 'client.test', sender };
  const mail = await readMail({
    raw: Buffer.from(message),
    client,
    dnsServers: [dnsServer.address],
  });
  return mail.mayBeForged;
}

describe('gives no warning', () => {
  test('if SPF passes for the From domain', async () => {
    authorizeClient(domain);

    expect(await mayBeForged(createMessage())).toBe(false);
  });

  test('if only DKIM passes for the From domain', async () => {
    expect(await mayBeForged(await createSignedMessage(domain))).toBe(false);
  });

  test('if the From domain has no DMARC record', async () => {
    expect(await mayBeForged(createMessage(`From: jo@${otherDomain}`))).toBe(false);
  });

  test('if the lookup of the DKIM key times out', async () => {
    // This caches every other answer.
    await mayBeForged(createMessage());
    dnsServer.setResponding(false);

    expect(await mayBeForged(await createSignedMessage(domain))).toBe(false);
  });
});

describe('warns', () => {
  test('if neither SPF nor DKIM passes', async () => {
    expect(await mayBeForged(createMessage())).toBe(true);
  });

  test('if SPF passes only for another domain', async () => {
    authorizeClient(otherDomain);

    expect(await mayBeForged(createMessage(), `jo@${otherDomain}`)).toBe(true);
  });

  test('if DKIM passes only for another domain', async () => {
    expect(await mayBeForged(await createSignedMessage(otherDomain))).toBe(true);
  });

  test('if the body changed after signing', async () => {
    const message = await createSignedMessage(domain);

    expect(await mayBeForged(message.replace('Friday', 'Monday'))).toBe(true);
  });

  test('about the address in a malformed From header', async () => {
    expect(await mayBeForged(createMessage(`From: <jo@${domain}> Bank`))).toBe(true);
  });

  test('about the envelope sender that replaces a missing From header', async () => {
    expect(await mayBeForged(createMessage('Subject: Invoice'))).toBe(true);
  });

  test('about two From headers, even if SPF passes', async () => {
    authorizeClient(domain);

    expect(await mayBeForged(`From: sam@${domain}\r\n${createMessage()}`)).toBe(true);
  });
});
