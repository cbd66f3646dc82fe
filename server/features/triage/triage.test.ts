import { randomUUID } from 'node:crypto';
import { TYPING_LANE } from '@inbox/core/contract/triage';
import type { InboxFilter } from '@inbox/core/models/conversation';
import type { TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { addTeammate } from '../../../test/support/test-teammate';
import { waitUntil } from '../../../test/support/wait-until';
import { writeWorkspace } from '../../platform/workspace-write';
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

    await writeWorkspace(server.context, workspaceId, (write) =>
      endSnoozes(write, FIRST_TEXT_TIME),
    );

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
