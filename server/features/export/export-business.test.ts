import { randomUUID } from 'node:crypto';
import { MEGABYTE } from '@inbox/core/limits';
import PostalMime from 'postal-mime';
import { readZip } from '../../../test/support/read-zip';
import { CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { insertInboundItems } from '../../../test/support/test-items';
import { CUSTOMER_EMAIL, receiveEmail } from '../../../test/support/test-mail';
import { setUpTestServer } from '../../../test/support/test-server';
import { signInToWebAccount } from '../../../test/support/web-account-client';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function downloadFiles(pathPrefix: string) {
  const client = await signInToWebAccount(server.origin, business);
  const response = await client.fetchPath('/account/export');
  return readZip(Buffer.from(await response.arrayBuffer()))
    .filter((file) => file.path.startsWith(pathPrefix))
    .map((file) => ({ path: file.path, text: file.content.toString() }));
}

async function downloadHistoryRecords() {
  const [history] = await downloadFiles('history.csv');
  return history!.text.split('\r\n').slice(1, -1);
}

const uploadFile = (name: string, text: string) =>
  business.api.uploadFile({ name, content: Buffer.from(text) });

test('exports an item with its contact name and local time', async () => {
  await business.api.createContact({ name: 'Dana Reyes', phones: [CUSTOMER_PHONE], emails: [] });
  await business.receiveText('It says "E4", again', { received_at: '2026-10-03T01:04:11Z' });

  expect(await downloadHistoryRecords()).toEqual([
    expect.stringMatching(
      /^"2026-10-02","21:04:11","Text","in","received","Dana Reyes","\(415\) 555-0123",.*,"It says ""E4"", again",/,
    ),
  ]);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
  'exports %s as text, not as a formula',
  async (body) => {
    await business.receiveText(body);

    expect(await downloadHistoryRecords()).toEqual([expect.stringContaining(`"'${body}"`)]);
  },
);

describe('with more rows than one batch', () => {
  const phones = Array.from({ length: 210 }, (_, index) => `+1212555${2000 + index}`);

  beforeEach(() =>
    insertInboundItems(
      server,
      business,
      phones.map((fromAddr) => ({
        fromAddr,
        body: fromAddr,
        occurredAt: '2026-10-02T17:04:11.000Z',
      })),
    ),
  );

  test.each(['history.csv', 'contacts.vcf'])('%s holds each row once', async (path) => {
    const [file] = await downloadFiles(path);

    expect(file!.text.match(/\+1212\d+/g)!.sort()).toEqual(phones);
  });
});

test('contacts.vcf omits a deleted contact', async () => {
  await business.receiveText('Hello');
  await business.api.deleteContact(await business.getNewestConversation());

  expect(await downloadFiles('contacts.vcf')).toMatchObject([{ text: '' }]);
});

test('contacts.vcf omits "No caller ID"', async () => {
  await business.receiveText('Hello', { from: 'anonymous' });

  expect(await downloadFiles('contacts.vcf')).toMatchObject([{ text: '' }]);
});

test('exports attachments with equal names as separate files', async () => {
  const attachments = [
    await uploadFile('quote.txt', 'First'),
    await uploadFile('quote.txt', 'Second'),
  ];
  await insertInboundItems(server, business, [{ attachments }]);

  expect(await downloadFiles('attachments/')).toEqual([
    { path: expect.stringMatching(/_1_quote\.txt$/), text: 'First' },
    { path: expect.stringMatching(/_2_quote\.txt$/), text: 'Second' },
  ]);
});

test('exports an attachment that is read in several chunks', async () => {
  const text = 'abc'.repeat(MEGABYTE);
  await insertInboundItems(server, business, [
    { attachments: [await uploadFile('log.txt', text)] },
  ]);

  const [attachment] = await downloadFiles('attachments/');

  expect(attachment!.text).toBe(text);
});

test('exports a recording under the path that its history record gives', async () => {
  const { url } = await uploadFile('voicemail.wav', 'Audio');
  await insertInboundItems(server, business, [{ kind: 'voicemail', recordingUrl: url }]);

  const [recording] = await downloadFiles('voicemails/');
  expect(recording!.text).toBe('Audio');
  expect(await downloadHistoryRecords()).toEqual([expect.stringContaining(recording!.path)]);
});

test('exports received and sent email as .eml files', async () => {
  await receiveEmail(server, { to: business.address, subject: 'Leak' });
  await business.api.sendEmail({
    id: randomUUID(),
    to: CUSTOMER_EMAIL,
    subject: 'Quote',
    body: '$80',
  });

  const emails = await Promise.all(
    (await downloadFiles('emails/')).map((file) => PostalMime.parse(file.text)),
  );
  expect(emails.map((email) => email.subject)).toEqual(['Leak', 'Quote']);
});

test('exports nothing from another business', async () => {
  await (await server.createBusiness()).receiveText('Private');

  expect(await downloadHistoryRecords()).toEqual([]);
  expect(await downloadFiles('contacts.vcf')).toMatchObject([{ text: '' }]);
});

test('exports while the plan is canceled', async () => {
  await business.receiveText('Hello');
  await business.setPlan({ planStatus: 'canceled' });

  expect(await downloadHistoryRecords()).toHaveLength(1);
});
