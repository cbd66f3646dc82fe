import { randomUUID } from 'node:crypto';
import { TYPING_LANE } from '@inbox/core/contract/triage';
import type { InboxFilter } from '@inbox/core/models/conversation';
import type { TestBusiness } from '../../../test/support/test-business';
import { insertInboundItems } from '../../../test/support/test-items';
import { setUpTestServer } from '../../../test/support/test-server';
import { addTeammate } from '../../../test/support/test-teammate';
import { waitUntil } from '../../../test/support/wait-until';
import { enqueueJob } from '../../platform/jobs/jobs';
import { writeWorkspace } from '../../platform/workspace-write';
import { releaseScheduledItemJob } from '../inbox/send-queue';
import { endSnoozes } from './end-snoozes';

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

describe('a snoozed conversation', () => {
  test('is listed only under the snoozed filter', async () => {
    await business.api.updateConversation({ id, snoozedUntil: FAR_FUTURE });

    expect(await listConversations('all')).toEqual([]);
    expect(await listConversations('snoozed')).toMatchObject([{ id }]);
  });

  test('returns unread at its time', async () => {
    await business.api.updateConversation({
      id,
      unreadCount: 0,
      snoozedUntil: new Date().toISOString(),
    });

    await waitUntil(async () => expect(await listConversations('unread')).toMatchObject([{ id }]));
  });

  test('stays snoozed when an earlier snooze comes due', async () => {
    const { workspaceId } = business;
    await business.api.updateConversation({ id, snoozedUntil: FAR_FUTURE });

    await writeWorkspace(server.context, workspaceId, (write) => endSnoozes(write, FIRST_TEXT_TIME));

    expect(await listConversations('snoozed')).toMatchObject([{ id }]);
  });

  test('returns when the customer writes again', async () => {
    await business.api.updateConversation({ id, snoozedUntil: FAR_FUTURE });

    await business.receiveText('Hello?');

    expect(await listConversations('all')).toMatchObject([{ id }]);
  });
});

test('a snooze that arrives after a block does not outlast the block', async () => {
  await business.api.setContactBlocked({ id, isBlocked: true });
  await business.api.updateConversation({ id, snoozedUntil: FAR_FUTURE });

  await business.api.setContactBlocked({ id, isBlocked: false });

  expect(await listConversations('all')).toMatchObject([{ id }]);
});

test('a conversation cannot be assigned to a member of another business', async () => {
  const { memberId } = await server.createBusiness();

  await expect(business.api.updateConversation({ id, assigneeId: memberId })).rejects.toMatchObject(
    { field: 'assigneeId' },
  );
});

describe('assigning', () => {
  async function collectAssignmentAlerts(assigneeId: string) {
    await business.api.registerPushToken({ pushToken: `owner-${business.deviceId}` });
    await business.api.updateConversation({ id, assigneeId });
    await server.context.backgroundTasks.waitUntilIdle();
    return server.push.sentAlerts.splice(0).filter(({ title }) => title.startsWith('Assigned'));
  }

  test('alerts only the assignee', async () => {
    const { api, memberId, deviceId } = await addTeammate(server, business);
    await api.registerPushToken({ pushToken: 'teammate' });

    expect(await collectAssignmentAlerts(memberId)).toMatchObject([
      { deviceId, title: 'Assigned to you: (415) 555-0123', body: 'Can you come today?' },
    ]);
  });

  test('to oneself alerts nobody', async () => {
    expect(await collectAssignmentAlerts(business.memberId)).toEqual([]);
  });
});

describe('a private note', () => {
  const addNote = () =>
    business.api.addNote({ id: randomUUID(), conversationId: id, body: 'Pays late' });

  test('leaves the snippet and the wait unchanged', async () => {
    await addNote();

    expect(await business.getNewestConversation()).toMatchObject({
      snippet: 'Can you come today?',
      waitingSince: FIRST_TEXT_TIME,
    });
  });

  test('cannot be queued by Retry', async () => {
    const note = await addNote();

    expect(await business.api.retryItem({ id: note.id })).toEqual(note);
  });

  test('cannot be sent as a text under its ID', async () => {
    const note = await addNote();

    await expect(business.sendText('Hello', { id: note.id })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });
});

test('a typing event is relayed with the sender’s own member ID', async () => {
  const [sender, receiver] = await Promise.all([
    business.connectSocket(),
    business.connectSocket(),
  ]);

  sender.sendOnLane(TYPING_LANE, { conversationId: id, memberId: 'forged' });

  await waitUntil(() =>
    expect(receiver.listLanePayloads(TYPING_LANE)).toEqual([
      { conversationId: id, memberId: business.memberId },
    ]),
  );
});
