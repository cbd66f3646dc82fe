import type { Changes } from '@inbox/core/contract/sync';
import type { UnknownAction } from '@reduxjs/toolkit';
import { sortNewestFirst } from '../../app/data/replica/coverage';
import {
  changesReceived,
  itemPageReceived,
  replicaSlice,
  rowsReceived,
} from '../../app/data/replica/replica-slice';
import { createEmptyReplica, resolveContactId } from '../../app/data/replica/replica-state';
import { searchReplica } from '../../app/data/replica/search-replica';
import { trimReplica } from '../../app/data/replica/trim-replica';
import { buildBusiness, buildItem, buildThread } from '../stand-ins/model-builders';

type Thread = ReturnType<typeof buildThread>;

const NO_ROWS = { business: null, conversations: [], contacts: [], items: [], tombstones: [] };

const reduceActions = (...actions: UnknownAction[]) =>
  actions.reduce(replicaSlice.reducer, createEmptyReplica());

const receiveDelta = (since: number, changes: Partial<Changes>) =>
  changesReceived({
    since,
    changes: {
      ...NO_ROWS,
      sequence: since + 1,
      historyId: 'history',
      isSnapshot: false,
      ...changes,
    },
  });

const receiveSnapshot = (threads: Thread[], sequence = 1, since: number | null = null) =>
  changesReceived({
    since,
    changes: {
      sequence,
      historyId: 'history',
      isSnapshot: true,
      business: buildBusiness(),
      conversations: threads.map((thread) => thread.conversation),
      contacts: threads.map((thread) => thread.contact),
      items: threads.flatMap((thread) => thread.items),
      tombstones: [],
    },
  });

describe('reducer', () => {
  const [thread, otherThread] = [buildThread(), buildThread()];

  it('keeps the row with the higher sequence', () => {
    const conversation = { ...thread.conversation, sequence: 2, unreadCount: 3 };

    const replica = reduceActions(
      receiveSnapshot([thread]),
      receiveDelta(1, { conversations: [conversation] }),
      rowsReceived({ generation: 1, rows: { conversations: [thread.conversation] } }),
    );

    expect(replica.conversations[conversation.id]).toEqual(conversation);
  });

  it('does not let a late page restore a deleted item', () => {
    const replica = reduceActions(
      receiveSnapshot([thread]),
      receiveDelta(1, {
        tombstones: [{ entity: 'item', id: thread.items[0]!.id, sequence: 2, replacedById: null }],
      }),
      itemPageReceived({ generation: 1, page: { ...thread, nextCursor: null } }),
    );

    expect(replica.items).toEqual({});
  });

  it('stores a conversation that was created again after its deletion', () => {
    const { id } = thread.conversation;

    const replica = reduceActions(
      receiveSnapshot([thread]),
      receiveDelta(1, {
        sequence: 3,
        tombstones: [{ entity: 'conversation', id, sequence: 2, replacedById: null }],
        conversations: [{ ...thread.conversation, sequence: 3 }],
      }),
    );

    expect(replica.conversations[id]).toMatchObject({ sequence: 3 });
  });

  it('resolves a merged ID and its items to the surviving conversation', () => {
    const tombstone = { id: thread.contact.id, sequence: 2, replacedById: otherThread.contact.id };

    const replica = reduceActions(
      receiveSnapshot([thread, otherThread]),
      receiveDelta(1, {
        tombstones: [
          { entity: 'contact', ...tombstone },
          { entity: 'conversation', ...tombstone },
        ],
      }),
    );

    expect(resolveContactId(replica, thread.contact.id)).toBe(otherThread.contact.id);
    expect(replica.items[thread.items[0]!.id]!.conversationId).toBe(otherThread.contact.id);
  });

  it('resolves a merged ID that a snapshot names', () => {
    const tombstone = { id: thread.contact.id, sequence: 2, replacedById: otherThread.contact.id };

    const replica = reduceActions(
      receiveSnapshot([thread, otherThread]),
      receiveDelta(1, { isSnapshot: true, tombstones: [{ entity: 'contact', ...tombstone }] }),
    );

    expect(resolveContactId(replica, thread.contact.id)).toBe(otherThread.contact.id);
  });

  it('replaces everything with the snapshot of a server restored to a lower sequence', () => {
    const replica = reduceActions(
      receiveSnapshot([thread], 90),
      receiveSnapshot([otherThread], 40, 90),
    );

    expect(replica.cursor).toBe(40);
    expect(Object.keys(replica.conversations)).toEqual([otherThread.conversation.id]);
  });

  it('discards a page that was requested before the latest snapshot', () => {
    const replica = reduceActions(
      receiveSnapshot([thread]),
      receiveSnapshot([], 900, 1),
      itemPageReceived({ generation: 1, page: { ...thread, nextCursor: null } }),
    );

    expect(replica.conversations).toEqual({});
  });
});

it('sorts items by occurredAt, with ties broken by ID', () => {
  const items = [
    buildItem({ id: 'c', occurredAt: '2026-10-02T09:00:00.000Z' }),
    buildItem({ id: 'a', occurredAt: '2026-10-02T10:00:00.000Z' }),
    buildItem({ id: 'b', occurredAt: '2026-10-02T10:00:00.000Z' }),
  ];

  expect(sortNewestFirst(items).map(({ id }) => id)).toEqual(['b', 'a', 'c']);
});

describe('trimReplica', () => {
  const getSavedLength = (threads: Thread[]) =>
    JSON.stringify(trimReplica(reduceActions(receiveSnapshot(threads)))).length;
  const buildThreads = (length: number, body: string) =>
    Array.from({ length }, () => buildThread({ items: [{ body }] }));

  it('saves as much for 20,000 conversations as for 200', () => {
    expect(getSavedLength(buildThreads(20_000, 'Hello'))).toBe(
      getSavedLength(buildThreads(200, 'Hello')),
    );
  });

  it('bounds the saved text of very long emails', () => {
    expect(getSavedLength(buildThreads(100, 'x'.repeat(100_000)))).toBeLessThan(1_200_000);
  });
});

describe('searchReplica', () => {
  const thread = buildThread({
    contact: { name: 'José O’Neil', phones: ['+14155550177'], emails: ['jose@example.com'] },
    items: [{ body: 'The water heater is leaking' }, { body: 'Thanks' }],
  });
  const replica = reduceActions(receiveSnapshot([thread, buildThread()]));

  it.each(['jose oneil', '(415) 555-017', '0177', 'jose@example', 'HEATER lea'])(
    'finds %j',
    (query) => {
      expect(searchReplica(replica, 'all', query)).toMatchObject([
        { conversationId: thread.contact.id },
      ]);
    },
  );

  it.each(['heater thanks', '%', '.*'])('finds nothing for %j', (query) => {
    expect(searchReplica(replica, 'all', query)).toEqual([]);
  });
});
