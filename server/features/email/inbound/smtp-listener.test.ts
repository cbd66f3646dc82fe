import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { MEGABYTE } from '@inbox/core/limits';
import { sql } from 'kysely';
import { holdLock } from '../../../../test/support/hold-lock';
import { connectSmtpClient, type SmtpClient } from '../../../../test/support/smtp-client';
import type { TestBusiness } from '../../../../test/support/test-business';
import { receiveEmail } from '../../../../test/support/test-mail';
import { setUpTestServer } from '../../../../test/support/test-server';
import { waitUntil } from '../../../../test/support/wait-until';

const server = setUpTestServer({ POSTMASTER_ADDRESS: 'operator@inbox.test' });
let business: TestBusiness;
let client: SmtpClient;

beforeEach(async () => {
  business = await server.createBusiness();
  client = await connectSmtpClient(server.smtpPort);
  await client.sendCommands('MAIL FROM:<jo@example.org>');
});

afterEach(() => client.socket.destroy());

const sendRecipient = (address: string) => client.sendCommands(`RCPT TO:<${address}>`);

function sendData(content: string) {
  return client.sendCommands(`RCPT TO:<${business.address}>`, 'DATA', `${content}\r\n.`);
}

test('refuses an unknown address at RCPT', async () => {
  expect(await sendRecipient('nobody@inbox.test')).toMatch(/^550 /);
});

test('does not relay', async () => {
  expect(await sendRecipient('sam@example.net')).toMatch(/^550 /);
});

test('refuses a return path that it did not issue', async () => {
  expect(await sendRecipient(`bounce+${'0'.repeat(56)}@inbox.test`)).toMatch(/^550 /);
});

test('accepts an address in capitals with a +tag', async () => {
  await receiveEmail(server, { to: business.address.replace('@', '+quotes@').toUpperCase() });

  expect(await business.listNewestItems()).toMatchObject([{ toAddr: business.address }]);
});

test('delivers mail for the bare postmaster to POSTMASTER_ADDRESS', async () => {
  const operator = await server.createBusiness({ localPart: 'operator' });
  await client.sendCommands('RCPT TO:<Postmaster>', 'DATA', 'Subject: Your server\r\n\r\nHi\r\n.');

  expect(await operator.listNewestItems()).toMatchObject([{ subject: 'Your server' }]);
});

test('offers neither STARTTLS nor AUTH without a certificate', () => {
  expect(client.extensions).not.toMatch(/STARTTLS|AUTH/);
});

test('stores simultaneous large messages intact', async () => {
  const contents = [1, 2, 3].map(() => randomBytes(MEGABYTE));
  await Promise.all(
    contents.map((content, index) =>
      receiveEmail(server, {
        to: business.address,
        subject: `${index}`,
        attachments: [{ content }],
      }),
    ),
  );

  const items = await business.listNewestItems();
  expect(items).toHaveLength(3);
  for (const { subject, attachments } of items) {
    const response = await business.api.fetchPath(attachments[0]!.url);
    expect(Buffer.from(await response.arrayBuffer()).equals(contents[Number(subject)]!)).toBe(true);
  }
});

test('answers 451 when the database fails, and stores the retry once', async () => {
  await sql`alter table email_messages rename to unavailable`.execute(server.context.db);
  const reply = await sendData('Subject: Hello\r\n\r\nHi');
  await sql`alter table unavailable rename to email_messages`.execute(server.context.db);
  expect(reply).toMatch(/^451 /);

  await client.sendCommands('MAIL FROM:<jo@example.org>');
  await sendData('Subject: Hello\r\n\r\nHi');
  expect(await business.listNewestItems()).toHaveLength(1);
});

test('stores nothing from a connection that ends during DATA', async () => {
  await client.sendCommands(`RCPT TO:<${business.address}>`, 'DATA');
  await once(client.socket.end('Subject: Partial\r\n\r\nHal'), 'close');
  await receiveEmail(server, { to: business.address, subject: 'Complete' });

  expect(await business.listNewestItems()).toMatchObject([{ subject: 'Complete' }]);
});

test('defers new mail until the messages of 200 disconnected senders are stored', async () => {
  const startTransaction = () => client.sendCommands('RSET', 'MAIL FROM:<jo@example.org>');
  const lock = await holdLock(server.databaseUrl, 'lock table files');
  for (let count = 0; count < 200; count++) {
    const { socket, sendCommands } = await connectSmtpClient(server.smtpPort);
    await sendCommands('MAIL FROM:<jo@example.org>', `RCPT TO:<${business.address}>`, 'DATA');
    await once(socket.end('\r\nHi\r\n.\r\n'), 'close');
  }

  expect(await startTransaction().finally(lock.commit)).toMatch(/^451 /);
  await waitUntil(async () => expect(await startTransaction()).toMatch(/^250 /));
});
