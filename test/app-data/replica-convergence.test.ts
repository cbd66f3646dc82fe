import type { ConversationPage, ItemPage } from '@inbox/core/contract/inbox';
import { encodePageCursor } from '@inbox/core/contract/page-cursor';
import type { Conversation } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { isCovered, sortNewestFirst, type Coverage } from '../../app/data/replica/coverage';
import {
  changesReceived,
  conversationPageReceived,
  itemPageReceived,
  replicaSlice,
} from '../../app/data/replica/replica-slice';
import { createEmptyReplica, type Replica } from '../../app/data/replica/replica-state';
import { trimReplica } from '../../app/data/replica/trim-replica';
import { createDefaultHandlers } from '../stand-ins/fake-backend-handlers';
import { createFakeBackendState, type FakeBackendState } from '../stand-ins/fake-backend-state';

// More than a snapshot and a page hold, so that the list and some timelines are partly cached.
const CONVERSATION_COUNT = 160;
const LONG_TIMELINE_LENGTH = 70;

const getTimestamp = (second: number) => new Date(second * 1000).toISOString();
const getCursor = (coverage?: Coverage) =>
  typeof coverage === 'object' ? encodePageCursor(coverage) : undefined;
const getElement = <Element>(elements: Element[], index: number) =>
  elements[index % elements.length]!;

function createServer() {
  const server = createFakeBackendState({}, () => undefined);
  const { data, publish } = server;
  let second = 0;
  const listItems = (id: string) =>
    [...data.items.values()].filter((item) => item.conversationId === id);
  // Steps concentrate on every 20th conversation, so that they interact.
  const getId = (index: number) => getElement([...data.conversations.keys()], index * 20);
  const addItems = (length: number, contact = {}) =>
    server.addThread({
      contact,
      items: Array.from({ length }, () => ({ occurredAt: getTimestamp(++second) })),
    });
  for (let index = 0; index < CONVERSATION_COUNT; index++) {
    addItems(index % 40 === 0 ? LONG_TIMELINE_LENGTH : 1);
  }

  const writes = {
    receiveText: (index: number) => addItems(1, data.contacts.get(getId(index))),
    updateOldestItem: (index: number) =>
      publish({
        items: listItems(getId(index))
          .slice(0, 1)
          .map((item) => ({ ...item, body: `Edit ${++second}` })),
      }),
    deleteOldestItem: (index: number) =>
      publish({
        tombstones: listItems(getId(index))
          .slice(0, 1)
          .map(({ id }) => ({ entity: 'item', id, replacedById: null })),
      }),
    mergeContacts(index: number) {
      const tombstone = { id: getId(index), replacedById: getId(index + 2) };
      publish({
        items: listItems(tombstone.id).map((item) => ({
          ...item,
          conversationId: tombstone.replacedById,
        })),
        tombstones: [
          { entity: 'contact', ...tombstone },
          { entity: 'conversation', ...tombstone },
        ],
      });
    },
  };
  return { ...server, writes, getId };
}

/** A request is answered at once, but its response waits until a step delivers it. */
function createSimulation() {
  const server = createServer();
  const handlers = createDefaultHandlers(server, new Map());
  const responses: UnknownAction[] = [];
  let replica = createEmptyReplica();
  const applyResponse = (response?: UnknownAction) =>
    (replica = response ? replicaSlice.reducer(replica, response) : replica);
  const fetchChanges = (since: number | null) =>
    changesReceived({ since: replica.cursor, changes: server.getChanges(since ?? undefined) });

  const steps = {
    ...server.writes,
    pullChanges: () => applyResponse(fetchChanges(replica.cursor)),
    requestDelta: () => responses.push(fetchChanges(replica.cursor)),
    requestSnapshot: () => responses.push(fetchChanges(null)),
    requestConversationPage() {
      const cursor = getCursor(replica.listCoverage.all);
      const page = handlers.listConversations!({ filter: 'all', cursor }) as ConversationPage;
      responses.push(
        conversationPageReceived({ generation: replica.generation, filter: 'all', page }),
      );
    },
    requestItemPage(index: number) {
      const id = server.getId(index);
      const page = handlers.listItems!({
        id,
        cursor: getCursor(replica.timelineCoverage[id]),
      }) as ItemPage;
      responses.push(itemPageReceived({ generation: replica.generation, page }));
    },
    // A response stays in the list, so that it can be delivered again.
    deliverResponse: (index: number) => applyResponse(getElement(responses, index)),
    deliverAllReversed: () => responses.toReversed().forEach(applyResponse),
    restartApp() {
      replica = trimReplica(replica);
      responses.length = 0;
    },
  };
  steps.pullChanges();
  return { server, steps };
}

function listCoveredRows(rows: Iterable<Conversation | Item>, coverage: Coverage | undefined) {
  return sortNewestFirst([...rows].filter((row) => isCovered(row, coverage))).map(
    ({ id, sequence }) => `${id}@${sequence}`,
  );
}

function expectCoveredRowsToMatch(replica: Replica, { data }: FakeBackendState) {
  const listCoverage = replica.listCoverage.all;
  expect(listCoveredRows(Object.values(replica.conversations), listCoverage)).toEqual(
    listCoveredRows(data.conversations.values(), listCoverage),
  );
  const listTimelines = (items: Item[]) =>
    Object.entries(replica.timelineCoverage).map(([id, coverage]) =>
      listCoveredRows(
        items.filter((item) => item.conversationId === id),
        coverage,
      ),
    );
  expect(listTimelines(Object.values(replica.items))).toEqual(
    listTimelines([...data.items.values()]),
  );
}

it('matches the server without gaps after delayed, repeated and reordered responses', () => {
  const stepNames = Object.keys(createSimulation().steps);
  const stepArbitrary = fc.tuple(fc.constantFrom(...stepNames), fc.nat(7));

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), (plannedSteps) => {
      const { server, steps } = createSimulation();
      for (const [name, index] of plannedSteps) steps[name as keyof typeof steps](index);
      steps.pullChanges();
      steps.deliverAllReversed();

      expectCoveredRowsToMatch(steps.pullChanges(), server);
    }),
    { seed: 6, numRuns: 150 },
  );
});
