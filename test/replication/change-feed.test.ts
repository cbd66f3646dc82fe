import { apiContract, type RouteName } from '@inbox/core/contract/api-contract';
import type { Changes } from '@inbox/core/contract/sync';
import { contactSchema } from '@inbox/core/models/contact';
import { conversationSchema } from '@inbox/core/models/conversation';
import { itemSchema } from '@inbox/core/models/item';
import type { ApiClient } from '@inbox/dev/client/api-client';
import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';
import * as v from 'valibot';
import { changesReceived, replicaSlice, rowsReceived } from '../../app/data/replica/replica-slice';
import { createEmptyReplica, type Replica } from '../../app/data/replica/replica-state';
import type { TestBusiness } from '../support/test-business';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { createWrites } from './create-writes';

const server = setUpTestServer();

const PROPERTY_TIMEOUT_MS = 180_000;
const WRITE_NAMES = Object.keys(createWrites(server, {} as TestBusiness));
const WRITE_ROUTE_NAMES = (Object.keys(apiContract) as RouteName[]).filter(
  (name) => apiContract[name].method !== 'GET',
);
const UNREPLICATED_ROUTE_NAMES: RouteName[] = [
  'signUp',
  'signIn',
  'signOut',
  'requestPasswordReset',
  'changePassword',
  'lookUpInvite',
  'reserveNumber',
  'createWorkspace',
  'deleteAccount',
  'updateNotificationPrefs',
  'registerPushToken',
];

const stepArbitrary = fc.record({
  choice: fc.nat(999),
  /** The responses that arrive after the write, each counted back from the newest. */
  responseOffsets: fc.array(fc.nat(12), { maxLength: 6 }),
});

/** Every write once, in any order. */
const stepsArbitrary = fc
  .shuffledSubarray(WRITE_NAMES, { minLength: WRITE_NAMES.length })
  .chain((names) =>
    fc.tuple(...names.map((name) => stepArbitrary.map((step) => ({ name, ...step })))),
  );

const indexById = (rows: { id: string }[]) => Object.fromEntries(rows.map((row) => [row.id, row]));

/** A snapshot omits blocked conversations, and contacts that have no conversation. */
function expectReplicaToEqual(replica: Replica, snapshot: Changes) {
  const isListed = (id: string) => replica.conversations[id]?.isBlocked === false;
  const selectListed = (rows: Record<string, { id: string; conversationId?: string }>) =>
    indexById(Object.values(rows).filter((row) => isListed(row.conversationId ?? row.id)));

  expect(replica.business).toEqual(snapshot.business);
  for (const table of ['conversations', 'contacts', 'items'] as const) {
    expect(selectListed(replica[table])).toEqual(indexById(snapshot[table]));
  }
}

/** The app's replica, starting from a snapshot. The test decides when a response reaches it. */
async function createDevice(api: ApiClient) {
  let replica = createEmptyReplica();

  function applyResponse(response: UnknownAction) {
    replica = replicaSlice.reducer(replica, response);
  }

  async function requestChanges() {
    const { cursor: since, historyId } = replica;
    const changes = await api.getChanges({ since: since ?? undefined, historyId });
    // A second snapshot would hide any error in the changes before it.
    expect(changes.isSnapshot).toBe(since === null);
    return changesReceived({ since, changes });
  }

  const toWriteResponse = (output: unknown) =>
    rowsReceived({
      generation: replica.generation,
      rows: {
        items: [output].filter((row) => v.is(itemSchema, row)),
        contacts: [output].filter((row) => v.is(contactSchema, row)),
        conversations: [output].filter((row) => v.is(conversationSchema, row)),
      },
    });

  async function expectToConverge() {
    // Jobs also write, so the two requests can see different sequences.
    const snapshot = await waitUntil(async () => {
      applyResponse(await requestChanges());
      const changes = await api.getChanges();
      expect(changes.sequence).toBe(replica.cursor);
      return changes;
    });
    expectReplicaToEqual(replica, snapshot);
  }

  applyResponse(await requestChanges());
  return { applyResponse, requestChanges, toWriteResponse, expectToConverge };
}

/** Also observes the requests with which a write creates its target. */
function observeWriteRequests(api: ApiClient, onResponse: (output: unknown) => Promise<unknown>) {
  const methods = WRITE_ROUTE_NAMES.map((name) => [
    name,
    async (input: never) => {
      const output = await api[name](input);
      await onResponse(output);
      return output;
    },
  ]);
  return { ...api, ...Object.fromEntries(methods) };
}

async function createBusinessWithHistory() {
  const business = await server.createBusiness();
  await business.setPlan({ plan: 'business' });
  await business.receiveText('Are you open Saturday?');
  await business.receiveText('Is Tuesday OK?', { from: '+14155550120' });
  return business;
}

/** An arbitrary order includes writes that the server refuses, such as a text after STOP. */
function ignoreRefusal(error: { status?: number }) {
  if (![400, 403, 404, 409, 422].includes(error.status ?? 0)) throw error;
}

test('the writes include every route that changes replicated data', () => {
  const coveredNames = [...WRITE_NAMES, ...UNREPLICATED_ROUTE_NAMES];

  expect(WRITE_ROUTE_NAMES.filter((name) => !coveredNames.includes(name))).toEqual([]);
});

test(
  'after each write, the old snapshot plus changes equals a fresh snapshot',
  async () => {
    const acceptedNames = new Set<string>();
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const business = await createBusinessWithHistory();
      const { expectToConverge } = await createDevice(business.api);
      const api = observeWriteRequests(business.api, expectToConverge);
      const writes = createWrites(server, { ...business, api });

      for (const { name, choice } of steps) {
        await writes[name]!(choice).then(() => acceptedNames.add(name), ignoreRefusal);
        await expectToConverge();
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 2, endOnFailure: true });
    expect(WRITE_NAMES.filter((name) => !acceptedNames.has(name))).toEqual([]);
  },
  PROPERTY_TIMEOUT_MS,
);

test(
  'the replica equals a fresh snapshot after delayed, repeated, reordered and lost responses',
  async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const business = await createBusinessWithHistory();
      const device = await createDevice(business.api);
      const responses: UnknownAction[] = [];
      const api = observeWriteRequests(business.api, async (output) =>
        responses.push(device.toWriteResponse(output), await device.requestChanges()),
      );
      const writes = createWrites(server, { ...business, api });

      for (const { name, choice, responseOffsets } of steps) {
        await writes[name]!(choice).catch(ignoreRefusal);
        responses.push(await device.requestChanges());
        responseOffsets
          .flatMap((offset) => responses.at(-1 - offset) ?? [])
          .forEach(device.applyResponse);
      }
      responses.toReversed().forEach(device.applyResponse);

      await device.expectToConverge();
    });

    await fc.assert(property, { seed: 2, numRuns: 2, endOnFailure: true });
  },
  PROPERTY_TIMEOUT_MS,
);
