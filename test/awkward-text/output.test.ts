import { toSingleLine, toStorableText } from '@inbox/core/rules/storable-text';
import { parse as parseContentDisposition } from 'content-disposition';
import { convert as convertHtmlToText } from 'html-to-text';
import { readZip } from '../support/read-zip';
import { CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { receiveCall } from '../support/test-calls';
import { closeAllWeek, CUSTOMER_EMAIL, sendEmail, waitForSentEmail } from '../support/test-mail';
import { setUpTestServer } from '../support/test-server';
import { signInToWebAccount } from '../support/web-account-client';
import { AWKWARD_TEXTS } from './awkward-texts';

const SHORT_TEXTS = Object.entries(AWKWARD_TEXTS).filter(([, text]) => /^.{2,40}$/s.test(text));

const server = setUpTestServer();

describe.each(SHORT_TEXTS)('%s stays text', (_, text) => {
  const storedText = toStorableText(text);
  const line = toSingleLine(storedText, Infinity);
  const getVisibleText = (html: string) =>
    toSingleLine(
      convertHtmlToText(html, { selectors: [{ selector: 'h1', format: 'block' }] }),
      Infinity,
    );
  let business: TestBusiness;

  beforeAll(async () => {
    business = await server.createBusiness({ name: text });
    await business.api.createContact({ name: text, note: text, phones: [CUSTOMER_PHONE] });
    await business.receiveText(text);
  });

  async function readExportedFile(path: string) {
    const client = await signInToWebAccount(server.origin, business);
    const zip = Buffer.from(await (await client.fetchPath('/account/export')).arrayBuffer());
    return String(readZip(zip).find((entry) => entry.path === path)!.content);
  }

  test('in a timeline', async () => {
    expect(await business.listNewestItems()).toMatchObject([{ body: storedText }]);
  });

  test('in a search', async () => {
    await business.receiveText('Hello', { from: '55501' });

    const { contacts } = await business.api.listConversations({ q: text });

    expect(contacts).toMatchObject([{ phones: [CUSTOMER_PHONE] }]);
  });

  test('in a page', async () => {
    const client = await signInToWebAccount(server.origin, business);

    expect(getVisibleText(await client.fetchHtml('/account'))).toContain(line);
  });

  test('in the name of a download', async () => {
    const { url, name } = await business.api.uploadFile({ name: text, content: Buffer.from('a') });

    const header = (await business.api.fetchPath(url)).headers.get('content-disposition')!;

    expect(parseContentDisposition(header)).toMatchObject({
      type: 'attachment',
      parameters: { filename: name },
    });
  });

  test('in the headers and parts of an email', async () => {
    const { id, name } = await business.api.uploadFile({ name: text, content: Buffer.from('a') });

    await sendEmail(business, { subject: text, body: text, attachmentIds: [id] });

    const email = await waitForSentEmail(server, business.address);
    expect(email).toMatchObject({
      envelopeTo: [CUSTOMER_EMAIL],
      from: { name: line },
      subject: line,
      attachments: [{ filename: name }],
    });
    // The body, and then the business's name as its signature.
    expect(getVisibleText(email.html!)).toBe(`${line} ${line}`);
  });

  test('in a spoken greeting', async () => {
    await closeAllWeek(business);

    const call = await receiveCall(server, business);

    expect((await call.waitForCommand('sendToVoicemail')).greeting).toContain(line);
  });

  test('in a vCard', async () => {
    const vcards = await readExportedFile('contacts.vcf');

    expect(vcards.replaceAll('\r\n ', '')).toMatch(
      /^((BEGIN|VERSION|FN|N|TEL|EMAIL;TYPE=INTERNET|NOTE|END):[^\p{Cc}\u2028]*\r\n)+$/u,
    );
  });

  test('in a CSV cell', async () => {
    const csv = await readExportedFile('history.csv');

    expect(csv).toContain(`,"${storedText.replace(/^=/, "'=").replaceAll('"', '""')}",`);
  });
});
