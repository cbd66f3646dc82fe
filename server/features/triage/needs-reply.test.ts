import type { InboxFilter } from '@inbox/core/models/conversation';
import type { TestBusiness } from '../../../test/support/test-business';
import { insertInboundItems } from '../../../test/support/test-items';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { enqueueJob } from '../../platform/jobs/jobs';
import { releaseScheduledItemJob } from '../inbox/send-queue';

const FIRST_TEXT_TIME = '2026-10-02T17:04:11.000Z';
const FAR_FUTURE = '2999-01-01T00:00:00.000Z';

const server = setUpTestServer();
let business: TestBusiness;
let id: string;

beforeEach(async () => {
  business = await server.createBusiness();
  await business.receiveText('Can you come today?', { received_at: FIRST_TEXT_TIME });
  ({ id } = await business.getNewestConversation());
});

async function listConversations(filter: InboxFilter) {
  return (await business.api.listConversations({ filter })).conversations;
}

const waitForLastItemStatus = (lastItemStatus: string) =>
  waitUntil(async () =>
    expect(await business.getNewestConversation()).toMatchObject({ lastItemStatus }),
  );

async function sendReply(expectedStatus: string) {
  const item = await business.sendText('Yes');
  await waitForLastItemStatus(expectedStatus);
  return item;
}

async function releaseScheduledText(itemId: string) {
  const { workspaceId } = business;
  await enqueueJob(server.context.db, releaseScheduledItemJob, { workspaceId, itemId });
  await waitForLastItemStatus('delivered');
}

describe('needs reply', () => {
  const stillWaiting = [{ waitingSince: FIRST_TEXT_TIME }];

  test('counts from the oldest unanswered item', async () => {
    await business.receiveText('Hello?');

    expect(await listConversations('needs_reply')).toMatchObject(stillWaiting);
  });

  test('is not cleared by reading', async () => {
    await business.api.markConversationRead({ id });

    expect(await listConversations('needs_reply')).toMatchObject(stillWaiting);
  });

  test('is not cleared by a failed send', async () => {
    jest
      .spyOn(server.smsNetwork, 'sendSms')
      .mockResolvedValue({ outcome: 'rejected', reason: 'Filtered.' });
    await sendReply('failed');

    expect(await listConversations('needs_reply')).toMatchObject(stillWaiting);
  });

  test('is not cleared by an auto-reply', async () => {
    await insertInboundItems(server, business, [
      { direction: 'out', status: 'delivered', autoReply: true },
    ]);

    expect(await listConversations('needs_reply')).toMatchObject(stillWaiting);
  });

  test('is cleared by a reply', async () => {
    await sendReply('delivered');

    expect(await listConversations('needs_reply')).toEqual([]);
  });

  test('is cleared by a scheduled reply once it is sent', async () => {
    const reply = await business.sendText('Yes', { sendAt: FAR_FUTURE });
    await releaseScheduledText(reply.id);

    expect(await listConversations('needs_reply')).toEqual([]);
  });

  test('is not cleared by a text that was scheduled before the customer wrote again', async () => {
    const reminder = await business.sendText('See you at 9', { sendAt: FAR_FUTURE });
    await business.receiveText('The pipe has burst');
    await releaseScheduledText(reminder.id);

    expect(await listConversations('needs_reply')).toMatchObject(stillWaiting);
  });

  test('is restored when a sent reply later fails', async () => {
    jest.spyOn(server.smsNetwork, 'sendSms').mockResolvedValue({ outcome: 'accepted' });
    const reply = await sendReply('sent');

    await server.smsNetwork.postReceipt({ idempotency_key: reply.id, status: 'failed' });

    expect(await listConversations('needs_reply')).toMatchObject(stillWaiting);
  });

  test('is cleared by a connected call', async () => {
    await insertInboundItems(server, business, [{ kind: 'call', status: 'answered' }]);

    expect(await listConversations('needs_reply')).toEqual([]);
  });

  test('is cleared by Done', async () => {
    await business.api.updateConversation({ id, waitingSince: null });

    expect(await listConversations('needs_reply')).toEqual([]);
  });

  test('is not set by a short code', async () => {
    await business.receiveText('Your code is 1234', { from: '55501' });

    expect(await listConversations('needs_reply')).toMatchObject([{ id }]);
  });
});
