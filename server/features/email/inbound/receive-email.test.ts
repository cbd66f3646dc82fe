import { getFileUrl } from '@inbox/core/models/file-urls';
import type { SendMailOptions } from 'nodemailer';
import type { TestBusiness } from '../../../../test/support/test-business';
import { createSolidPng } from '../../../../test/support/test-images';
import { CUSTOMER_EMAIL, receiveEmail } from '../../../../test/support/test-mail';
import { setUpTestServer } from '../../../../test/support/test-server';
import { waitUntil } from '../../../../test/support/wait-until';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const HEADERS = `From: ${CUSTOMER_EMAIL}\r\nSubject: Quote\r\nMessage-ID: <a@example.org>\r\n`;

/** Returns the newest item. */
async function receiveItem(message: SendMailOptions = {}) {
  await receiveEmail(server, { to: business.address, ...message });
  return (await business.listNewestItems()).at(-1)!;
}

const receiveRawItem = (raw: string | Buffer) =>
  receiveItem({ raw, envelope: { from: CUSTOMER_EMAIL, to: business.address } });

async function getContactEmails(conversationId: string) {
  return (await business.api.getContact({ id: conversationId })).emails;
}

test('stores the sender, recipients, subject and text', async () => {
  const item = await receiveItem({ from: 'Jo Lee <Jo@Example.org>', cc: 'Sam <sam@example.org>' });

  expect(item).toMatchObject({
    kind: 'email',
    direction: 'in',
    fromAddr: CUSTOMER_EMAIL,
    toAddr: business.address,
    subject: 'Leaking tap',
    body: 'Can you come on Friday?',
    email: { fromName: 'Jo Lee', cc: ['sam@example.org'], isAutomatic: false, mayBeForged: false },
  });
});

test('ignores the Date header', async () => {
  server.clock.setTime('2026-10-02T12:00:00Z');
  const item = await receiveItem({ date: new Date('1999-01-01') });

  expect(item.occurredAt).toMatch(/^2026-10-02/);
});

test('pushes an alert', async () => {
  await business.api.registerPushToken({ pushToken: business.deviceId });
  const { conversationId } = await receiveItem();

  await waitUntil(() =>
    expect(server.push.sentAlerts).toMatchObject([{ topic: 'email', conversationId }]),
  );
});

test('stores mail for a canceled plan', async () => {
  await business.setPlan({ planStatus: 'canceled' });

  expect(await receiveItem()).toMatchObject({ subject: 'Leaking tap' });
});

test('suggests the contact whose number the email mentions', async () => {
  await business.receiveText('Hello');
  await receiveItem({ text: 'I texted from (415) 555-0123.' });

  expect(await business.getNewestConversation()).toMatchObject({
    suggestedAddress: '+14155550123',
  });
});

test('suggests no contact from the text of a forward', async () => {
  await business.receiveText('Hello');
  await receiveItem({ subject: 'Fwd: Leak', text: 'Call me on (415) 555-0123.' });

  expect(await business.getNewestConversation()).toMatchObject({ suggestedAddress: null });
});

describe('the envelope chooses the workspace', () => {
  test('one email to two workspaces makes one item in each', async () => {
    const otherBusiness = await server.createBusiness();
    await receiveEmail(server, { to: [business.address, otherBusiness.address] });

    expect(await business.listNewestItems()).toMatchObject([{ toAddr: business.address }]);
    expect(await otherBusiness.listNewestItems()).toMatchObject([
      { toAddr: otherBusiness.address },
    ]);
  });

  test('a business in Bcc only receives the email', async () => {
    const item = await receiveItem({ to: 'sam@example.org', bcc: business.address });

    expect(item).toMatchObject({ toAddr: business.address, email: { to: ['sam@example.org'] } });
  });

  test('a business named only in a header receives nothing', async () => {
    const otherBusiness = await server.createBusiness();
    await receiveRawItem(`${HEADERS}To: ${otherBusiness.address}\r\n\r\nHi`);

    expect((await otherBusiness.api.listConversations()).conversations).toEqual([]);
  });
});

describe('redelivery', () => {
  test('copies with different trace headers make one item', async () => {
    await Promise.all(
      [1, 2, 3].map((attempt) =>
        receiveRawItem(`Received: by relay${attempt}\r\n${HEADERS}\r\nHi`),
      ),
    );

    expect(await business.listNewestItems()).toHaveLength(1);
  });

  test('a copy leaves no second file', async () => {
    await receiveRawItem(`${HEADERS}\r\nHi`);
    await receiveRawItem(`${HEADERS}\r\nHi`);

    const files = server.context.db
      .selectFrom('files')
      .select('name')
      .where('workspaceId', '=', business.workspaceId);
    expect(await files.execute()).toEqual([{ name: 'original.eml' }]);
  });

  test('different messages with one Message-ID are both kept', async () => {
    await receiveRawItem(`${HEADERS}\r\nFriday`);
    await receiveRawItem(`${HEADERS}\r\nMonday`);

    expect(await business.listNewestItems()).toMatchObject([
      { body: 'Friday' },
      { body: 'Monday' },
    ]);
  });

  test('equal messages without Message-ID or Date are both kept', async () => {
    await receiveRawItem('Subject: Alarm\r\n\r\nDoor opened');
    await receiveRawItem('Subject: Alarm\r\n\r\nDoor opened');

    expect(await business.listNewestItems()).toHaveLength(2);
  });
});

describe('files', () => {
  test('an inline image that the HTML never refers to is listed and downloads', async () => {
    const content = await createSolidPng();
    const { attachments } = await receiveItem({
      html: '<p>See the photo</p>',
      attachments: [{ filename: 'leak.png', cid: 'unused@example.org', content }],
    });

    expect(attachments).toMatchObject([{ name: 'leak.png' }]);
    const response = await business.api.fetchPath(attachments[0]!.url);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
  });

  test('Outlook’s winmail.dat is listed beside the text and downloads', async () => {
    const content = Buffer.from('789f3e220100', 'hex');
    const item = await receiveItem({
      attachments: [{ filename: 'winmail.dat', contentType: 'application/ms-tnef', content }],
    });

    expect(item).toMatchObject({
      body: 'Can you come on Friday?',
      attachments: [{ name: 'winmail.dat' }],
    });
    const response = await business.api.fetchPath(item.attachments[0]!.url);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
  });

  test('a message that the parser rejects is shown, and its original downloads', async () => {
    const nestedParts = Array.from(
      { length: 300 },
      (_, depth) => `Content-Type: multipart/mixed; boundary=b${depth}x\r\n\r\n--b${depth}x\r\n`,
    );
    const raw = `${HEADERS}${nestedParts.join('')}\r\nHi\r\n`;
    const item = await receiveRawItem(raw);

    expect(item).toMatchObject({
      subject: 'Quote',
      body: expect.stringContaining('couldn’t read'),
    });
    const response = await business.api.fetchPath(getFileUrl(item.email!.rawFileId!));
    expect(await response.text()).toBe(raw);
  });
});

test('stores a message with NUL in every field', async () => {
  const item = await receiveRawItem(
    [
      'From: =?utf-8?Q?J=00o?= <jo@example.org>',
      'Cc: s\0am@example.org',
      'Subject: =?utf-8?Q?Qu=00ote?=',
      'Message-ID: <a\0@example.org>',
      'Content-Type: text/html',
      '',
      '<p>H\0i</p>',
    ].join('\r\n'),
  );

  expect(item).toMatchObject({ subject: 'Quote', body: 'Hi', email: { fromName: 'Jo' } });
});

describe('a contact form’s email', () => {
  const formMail = { from: 'form@example.com', replyTo: CUSTOMER_EMAIL };

  test('belongs to the person in Reply-To', async () => {
    const { conversationId } = await receiveItem(formMail);

    expect(await getContactEmails(conversationId)).toEqual([CUSTOMER_EMAIL]);
  });

  test('needs a reply even if the form is a no-reply address', async () => {
    await receiveItem({ ...formMail, from: 'no-reply@example.com' });

    expect((await business.getNewestConversation()).waitingSince).not.toBeNull();
  });

  test('stays with a sender whom the owner has blocked', async () => {
    const blockedContact = await business.api.blockAddress({ address: formMail.from });
    await receiveEmail(server, { ...formMail, to: business.address });

    expect((await business.api.listItems({ id: blockedContact.id })).items).toHaveLength(1);
  });
});

describe('DMARC', () => {
  test.each([
    ['bank.test', 'v=spf1 -all', true],
    ['shop.test', 'v=spf1 ip4:127.0.0.1 -all', false],
  ])('mail from %s with the record %j may be forged: %s', async (host, spfRecord, expected) => {
    const { publishRecord } = server.dnsServer;
    publishRecord({ type: 'TXT', host: `_dmarc.${host}`, value: 'v=DMARC1; p=reject' });
    publishRecord({ type: 'TXT', host, value: spfRecord });

    expect((await receiveItem({ from: `jo@${host}` })).email?.mayBeForged).toBe(expected);
  });
});
