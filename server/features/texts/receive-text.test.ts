import { INBOUND_SMS_PATH } from '@inbox/core/contract/sms-callbacks';
import { LIMITS } from '@inbox/core/limits';
import { createSmsNetwork } from '@inbox/dev/stand-ins/sms-network';
import inboundSmsRecord from '../../../test/stand-ins/inbound-sms-record.json';
import type { TestBusiness } from '../../../test/support/test-business';
import { CLOSED_WEEK } from '../../../test/support/test-hours';
import { createSolidPng } from '../../../test/support/test-images';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

test('stores the carrier’s record as an item', async () => {
  const recipient = await server.createBusiness({ number: inboundSmsRecord.to });

  await server.smsNetwork.postInboundText(inboundSmsRecord);

  expect(await recipient.listNewestItems()).toMatchObject([
    {
      kind: 'sms',
      direction: 'in',
      status: 'received',
      fromAddr: '+14155550123',
      body: 'Are you open Saturday?',
      occurredAt: '2026-10-02T17:04:11.000Z',
    },
  ]);
});

test('rejects a callback signed with another secret', async () => {
  const network = createSmsNetwork({
    origin: server.origin,
    callbackSecret: `whsec_${'A'.repeat(32)}`,
  });

  await expect(
    network.postInboundText({ ...inboundSmsRecord, to: business.number }),
  ).rejects.toMatchObject({ status: 401 });
});

test('rejects an unsigned callback', async () => {
  const response = await server.api.fetchPath(INBOUND_SMS_PATH, {
    method: 'POST',
    body: JSON.stringify(inboundSmsRecord),
  });

  expect(response.status).toBe(401);
});

async function postTextFourTimes() {
  const record = { received_at: new Date().toISOString() };
  const postText = () => business.receiveText('Hello', record);
  await postText();
  await postText();
  await Promise.all([postText(), postText()]);
}

test('a text posted twice in a row and twice at once is one item, one unread and one alert', async () => {
  await business.api.registerPushToken({ pushToken: 'owner-token' });

  await postTextFourTimes();
  await server.context.backgroundTasks.waitUntilIdle();

  expect(await business.listNewestItems()).toHaveLength(1);
  expect(await business.getNewestConversation()).toMatchObject({ unreadCount: 1 });
  expect(server.push.sentAlerts).toMatchObject([{ title: '(415) 555-0123', body: 'Hello' }]);
});

test('a text posted twice in a row and twice at once gets one auto-reply', async () => {
  await business.api.updateBusinessHours({ days: CLOSED_WEEK });

  await postTextFourTimes();

  expect(await business.listNewestItems()).toMatchObject([
    { autoReply: false },
    { autoReply: true },
  ]);
});

test('identical texts with different carrier IDs are two items', async () => {
  for (const id of ['SM1', 'SM2']) {
    await business.receiveText('OK', { id, received_at: '2026-10-02T17:04:11Z' });
  }

  expect(await business.listNewestItems()).toHaveLength(2);
});

test('a late text sorts by received_at and leaves the summary at the newer one', async () => {
  await business.receiveText('second', { received_at: '2026-10-02T17:05:00Z' });
  await business.receiveText('first', { received_at: '2026-10-02T10:04:00-07:00' });

  expect(await business.listNewestItems()).toMatchObject([{ body: 'first' }, { body: 'second' }]);
  expect(await business.getNewestConversation()).toMatchObject({
    snippet: 'second',
    lastActivityAt: '2026-10-02T17:05:00.000Z',
  });
});

test('simultaneous first texts from one number create one conversation', async () => {
  await Promise.all(['a', 'b', 'c', 'd'].map((body) => business.receiveText(body)));

  expect((await business.api.listConversations()).conversations).toMatchObject([
    { unreadCount: 4 },
  ]);
});

test.each(['55501', 'ACME'])('accepts the sender %s', async (from) => {
  await business.receiveText('Your code is 1234', { from });

  expect((await business.api.listConversations()).contacts).toMatchObject([{ phones: [from] }]);
});

test('three pictures and no words are one item with three attachments', async () => {
  const picture = { content_base64: (await createSolidPng()).toString('base64') };

  await business.receiveText('', { media: [picture, picture, picture] });

  const attachment = { contentType: 'image/png', image: { width: 40, height: 20 } };
  expect(await business.listNewestItems()).toMatchObject([
    { attachments: [attachment, attachment, attachment] },
  ]);
});

test('refuses more than 5 MB of media', async () => {
  const content_base64 = Buffer.alloc(LIMITS.textAttachmentBytes + 1).toString('base64');

  await expect(business.receiveText('', { media: [{ content_base64 }] })).rejects.toMatchObject({
    status: 413,
  });
});

test('refuses a text to an unknown number', async () => {
  await expect(business.receiveText('Hello', { to: '+14155550199' })).rejects.toMatchObject({
    status: 404,
  });
});

test('refuses a text to a canceled business', async () => {
  await business.setPlan({ planStatus: 'canceled' });

  await expect(business.receiveText('Hello')).rejects.toMatchObject({ code: 'plan_canceled' });
});

test('announces the new sequence on the socket', async () => {
  const socket = await business.connectSocket();

  await business.receiveText('Hello');

  const { sequence } = await business.getNewestConversation();
  await waitUntil(() => expect(socket.messages).toContainEqual({ type: 'sequence', sequence }));
});
