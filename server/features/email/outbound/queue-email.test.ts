import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import type { TestBusiness } from '../../../../test/support/test-business';
import { createSolidPng } from '../../../../test/support/test-images';
import {
  CUSTOMER_EMAIL,
  receiveEmail,
  sendEmail,
  waitForSentEmail,
} from '../../../../test/support/test-mail';
import { setUpTestServer } from '../../../../test/support/test-server';
import { streamSentEmail } from './stream-sent-email';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function sendAndCatchEmail(input?: Parameters<typeof sendEmail>[1]) {
  await sendEmail(business, input);
  return waitForSentEmail(server, business.address);
}

test('sends a text part and an HTML part under the business name', async () => {
  const email = await sendAndCatchEmail({ subject: 'Quote', body: 'Pipes <2 cm' });

  expect(email).toMatchObject({
    from: { name: 'Acme Plumbing' },
    envelopeTo: [CUSTOMER_EMAIL],
    subject: 'Quote',
    text: expect.stringContaining('Pipes <2 cm'),
    html: expect.stringContaining('Pipes &lt;2 cm'),
  });
});

test('refuses an email without a subject or a body', async () => {
  await expect(sendEmail(business, { body: '' })).rejects.toThrow('Add a subject or a message');
});

test('repeated requests with one ID make one item', async () => {
  const id = randomUUID();
  await Promise.all([sendEmail(business, { id }), sendEmail(business, { id })]);

  expect(await business.listNewestItems()).toHaveLength(1);
});

test('line breaks in the subject add no header', async () => {
  const email = await sendAndCatchEmail({ subject: 'Hi\r\nBcc: sam@example.net' });

  expect(email).toMatchObject({ subject: 'Hi Bcc: sam@example.net', envelopeTo: [CUSTOMER_EMAIL] });
});

test('Reply all copies the others, but not the business or the recipient', async () => {
  const email = await sendAndCatchEmail({
    cc: [business.address, CUSTOMER_EMAIL, 'sam@example.org'],
  });

  expect(email.cc).toMatchObject([{ address: 'sam@example.org' }]);
  expect(email.envelopeTo).toEqual([CUSTOMER_EMAIL, 'sam@example.org']);
});

test('refuses the address of another business as From', async () => {
  const { address } = await server.createBusiness();

  await expect(sendEmail(business, { from: address })).rejects.toMatchObject({ field: 'from' });
});

describe('threading', () => {
  test('a reply names the Message-ID in In-Reply-To and References', async () => {
    await receiveEmail(server, {
      to: business.address,
      messageId: '<a@example.com>',
      references: '<root@example.com>',
    });

    expect(await sendAndCatchEmail({ subject: 'Re: Leaking tap' })).toMatchObject({
      inReplyTo: '<a@example.com>',
      references: '<root@example.com> <a@example.com>',
    });
  });

  test.each(['', 'Quote', 'Re: Re: quote'])(
    'a reply with subject %j has one "Re:"',
    async (subject) => {
      await receiveEmail(server, { to: business.address, subject: 'RE: AW: Quote' });

      expect(await sendEmail(business, { subject })).toMatchObject({ subject: 'Re: Quote' });
    },
  );

  test('a new subject starts a new thread', async () => {
    await receiveEmail(server, { to: business.address });

    expect((await sendAndCatchEmail({ subject: 'Invoice' })).inReplyTo).toBeUndefined();
  });

  test('repeating the subject of an unanswered email adds no "Re:"', async () => {
    await sendEmail(business, { subject: 'Invoice' });

    expect(await sendEmail(business, { subject: 'Invoice' })).toMatchObject({ subject: 'Invoice' });
  });

  test('cannot reply to an item of another business', async () => {
    const { id } = await sendEmail(await server.createBusiness());

    await expect(sendEmail(business, { replyToItemId: id })).rejects.toMatchObject({ status: 404 });
  });
});

describe('a reply to a contact form', () => {
  async function receiveFormItem() {
    await receiveEmail(server, {
      to: business.address,
      from: 'form@example.com',
      replyTo: CUSTOMER_EMAIL,
    });
    return (await business.listNewestItems())[0]!;
  }

  test.each(['form@example.com', CUSTOMER_EMAIL])(
    'addressed to %s goes to Reply-To',
    async (to) => {
      const { id } = await receiveFormItem();

      expect((await sendAndCatchEmail({ to, replyToItemId: id })).envelopeTo).toEqual([
        CUSTOMER_EMAIL,
      ]);
    },
  );

  test('stays in the conversation of a saved sender', async () => {
    const contact = await business.api.createContact({
      name: 'Site',
      emails: ['form@example.com'],
    });
    const { id } = await receiveFormItem();

    expect(await sendEmail(business, { replyToItemId: id })).toMatchObject({
      conversationId: contact.id,
    });
  });
});

describe('files', () => {
  test('sends an attachment unchanged, under its name', async () => {
    const content = Buffer.from('part,price\nelbow,4\n');
    const { id } = await business.api.uploadFile({ name: 'Devis été.csv', content });
    const { attachments } = await sendAndCatchEmail({ attachmentIds: [id] });

    expect(attachments).toMatchObject([{ filename: 'Devis été.csv', mimeType: 'text/csv' }]);
    expect(Buffer.from(attachments[0]!.content as ArrayBuffer)).toEqual(content);
  });

  test('embeds the logo by Content-ID', async () => {
    const upload = await business.api.uploadFile({
      name: 'logo.png',
      content: await createSolidPng(),
    });
    await business.api.updateSignature({ name: 'Rosa', text: '', logoUploadId: upload.id });
    const { html, attachments } = await sendAndCatchEmail();

    expect(attachments).toMatchObject([{ mimeType: 'image/png', related: true }]);
    expect(html).toContain(`src="cid:${attachments[0]!.contentId!.slice(1, -1)}"`);
  });
});

test('streamSentEmail yields an outbound item as a message', async () => {
  const item = await sendEmail(business, { subject: 'Quote' });

  const file = await buffer(streamSentEmail(server.context.db, business.workspaceId, item));

  expect(await PostalMime.parse(file)).toMatchObject({ subject: 'Quote' });
});
