import { randomUUID } from 'node:crypto';
import type { SendMailOptions } from 'nodemailer';
import type { TestBusiness } from '../../../../test/support/test-business';
import {
  closeAllWeek,
  CUSTOMER_EMAIL,
  receiveEmail,
  waitForSentEmail,
} from '../../../../test/support/test-mail';
import { setUpTestServer } from '../../../../test/support/test-server';
import { waitUntil } from '../../../../test/support/wait-until';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
  await closeAllWeek(business);
});

const receiveAfterHours = (message: SendMailOptions = {}) =>
  receiveEmail(server, { to: business.address, ...message });

async function countAutoReplies({ api } = business) {
  const { items } = await api.getChanges();
  return items.filter((item) => item.autoReply).length;
}

test('sends the after-hours reply in the thread, marked as automatic', async () => {
  await receiveAfterHours({ messageId: '<a@example.org>' });

  expect(await waitForSentEmail(server, business.address)).toMatchObject({
    envelopeTo: [CUSTOMER_EMAIL],
    subject: 'Re: Leaking tap',
    inReplyTo: '<a@example.org>',
    text: expect.stringContaining((await business.api.getBusinessHours()).afterHoursEmail),
    raw: expect.stringContaining('\r\nAuto-Submitted: auto-replied\r\n'),
  });
});

test('simultaneous emails from one contact get one reply', async () => {
  await Promise.all([1, 2, 3, 4].map(() => receiveAfterHours()));

  expect(await countAutoReplies()).toBe(1);
});

test('sends at most 60 replies an hour', async () => {
  for (let index = 0; index < 61; index++) {
    await receiveAfterHours({ from: `customer${index}@example.org` });
  }

  expect(await countAutoReplies()).toBe(60);
});

test('a failure report with an empty envelope sender gets no reply', async () => {
  await receiveAfterHours({
    subject: 'Failure notice',
    envelope: { from: '', to: business.address },
  });

  expect(await countAutoReplies()).toBe(0);
});

test.each<[string, SendMailOptions]>([
  ['list mail', { headers: { 'List-Id': '<news.example.org>' } }],
  ['a no-reply sender', { from: 'no-reply@example.org', replyTo: CUSTOMER_EMAIL }],
  ['a no-reply Reply-To', { replyTo: 'no-reply@example.org' }],
])('%s gets no reply', async (_, message) => {
  await receiveAfterHours(message);

  expect(await countAutoReplies()).toBe(0);
});

test('mail that fails DMARC gets no reply', async () => {
  server.dnsServer.publishRecord({
    type: 'TXT',
    host: '_dmarc.bank.test',
    value: 'v=DMARC1; p=none',
  });
  await receiveAfterHours({ from: 'jo@bank.test' });

  expect(await countAutoReplies()).toBe(0);
});

test('an email between two closed businesses brings one reply and no loop', async () => {
  const sender = await server.createBusiness();
  await closeAllWeek(sender);
  await sender.api.sendEmail({ id: randomUUID(), to: business.address, subject: 'Parts' });

  await waitUntil(async () =>
    expect(await sender.listNewestItems()).toMatchObject([
      { direction: 'out', status: 'sent' },
      { direction: 'in', subject: 'Re: Parts', email: { isAutomatic: true } },
    ]),
  );
  expect([await countAutoReplies(business), await countAutoReplies(sender)]).toEqual([1, 0]);
});
