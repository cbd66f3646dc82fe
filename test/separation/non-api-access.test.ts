import { randomUUID } from 'node:crypto';
import { CALLS_LANE } from '@inbox/core/contract/calls';
import { UNAUTHORIZED_CLOSE_CODE } from '@inbox/core/contract/socket';
import { TYPING_LANE } from '@inbox/core/contract/triage';
import { endSubscription } from '@inbox/server/features/billing/subscriptions';
import { writeWorkspace } from '@inbox/server/platform/workspace-write';
import { readZip } from '../support/read-zip';
import { connectRecordingSocket } from '../support/test-business';
import { receiveCall } from '../support/test-calls';
import { receiveEmail } from '../support/test-mail';
import { setUpTestServer } from '../support/test-server';
import { addTeammate } from '../support/test-teammate';
import { waitUntil } from '../support/wait-until';
import {
  createWebAccountClient,
  signInToWebAccount,
  type WebAccountClient,
} from '../support/web-account-client';
import { listBusinessRows } from './list-business-rows';
import { CALLBACK_ROUTES, PAGE_ROUTES } from './non-api-routes';
import {
  createPopulatedBusiness,
  LONG_RING_ENVIRONMENT,
  type PopulatedBusiness,
} from './populated-business';

const server = setUpTestServer(LONG_RING_ENVIRONMENT);
let business: PopulatedBusiness;
let otherBusiness: PopulatedBusiness;

beforeAll(async () => {
  business = await createPopulatedBusiness(server);
  otherBusiness = await createPopulatedBusiness(server);
});

const listPages = (...roles: string[]) =>
  Object.keys(PAGE_ROUTES).filter((route) => roles.includes(PAGE_ROUTES[route]!));

function requestPage(client: WebAccountClient, route: string) {
  const [method, path = ''] = route
    .replace(':plan', 'solo')
    .replace(':chargeId', business.ids.charge)
    .split(' ');
  return method === 'GET' ? client.fetchPath(path) : client.submitForm(path);
}

describe('the web account', () => {
  let teammateClient: WebAccountClient;
  let removedClient: WebAccountClient;
  let otherOwnerClient: WebAccountClient;

  beforeAll(async () => {
    const removedMember = await addTeammate(server, business);
    removedClient = await signInToWebAccount(server.origin, removedMember);
    await business.api.removeMember({ id: removedMember.memberId });
    teammateClient = await signInToWebAccount(server.origin, business.teammate);
    otherOwnerClient = await signInToWebAccount(server.origin, otherBusiness);
  });

  test.each(listPages('user', 'owner'))('%s sends a visitor to sign in', async (route) => {
    const { headers } = await requestPage(createWebAccountClient(server.origin), route);

    expect(headers.get('location')).toBe('/account/sign-in');
  });

  test.each(listPages('owner'))('%s refuses a teammate', async (route) => {
    expect((await requestPage(teammateClient, route)).status).toBe(403);
  });

  test.each(listPages('owner'))('%s refuses a removed member', async (route) => {
    expect((await requestPage(removedClient, route)).status).toBe(403);
  });

  test.each(listPages('user'))('%s shows a removed member nothing', async (route) => {
    expect(await (await requestPage(removedClient, route)).text()).not.toContain(
      business.secretWord,
    );
  });

  test('does not confirm another business’s payment', async () => {
    const { status } = await requestPage(otherOwnerClient, 'GET /account/checkouts/:chargeId');

    expect(status).toBe(404);
  });

  test('exports only the owner’s business', async () => {
    const response = await otherOwnerClient.fetchPath('/account/export');

    const entries = readZip(Buffer.from(await response.arrayBuffer()));
    const exportedText = entries.map(({ content }) => content).join();
    expect(new Set(exportedText.match(/secret[0-9a-f]{8}/g))).toEqual(
      new Set([otherBusiness.secretWord]),
    );
  });

  test('lets another business change nothing of the first', async () => {
    const rowsBefore = await listBusinessRows(server.context.db, business);

    for (const route of listPages('user', 'owner')) {
      await (await requestPage(otherOwnerClient, route)).text();
    }

    expect(await listBusinessRows(server.context.db, business)).toEqual(rowsBefore);
  });
});

test('a file link cannot be pointed at another business', async () => {
  const { url } = await otherBusiness.api.getFileLink({ id: otherBusiness.ids.file });

  const alteredUrl = url
    .replace(otherBusiness.ids.file, business.ids.file)
    .replace(otherBusiness.workspaceId, business.workspaceId);

  expect((await server.api.fetchPath(alteredUrl)).status).toBe(403);
});

test.each(CALLBACK_ROUTES)('%s takes no Bearer token in place of a signature', async (route) => {
  const [method, path = ''] = route.split(' ');

  const response = await business.api.fetchPath(path, { method, body: '{}' });

  expect(await response.json()).toMatchObject({ code: 'invalid_signature' });
});

describe('the socket', () => {
  const listLanes = () => [CALLS_LANE, TYPING_LANE, ...Object.keys(server.context.providers)];

  /** Resolves once the server has handled, and answered, everything that `socket` has sent. */
  async function waitForReplies(socket: Awaited<ReturnType<typeof connectRecordingSocket>>) {
    async function sendEcho() {
      const conversationId = randomUUID();
      socket.sendOnLane(TYPING_LANE, { conversationId });
      await waitUntil(() => expect(JSON.stringify(socket.messages)).toContain(conversationId));
    }
    await sendEcho();
    await server.context.backgroundTasks.waitUntilIdle();
    await sendEcho();
  }

  test('refuses a signed-out client', async () => {
    await expect(connectRecordingSocket(server.origin, '')).rejects.toThrow(
      `${UNAUTHORIZED_CLOSE_CODE}`,
    );
  });

  test('closes when its member is removed', async () => {
    const teammate = await addTeammate(server, business);
    const socket = await teammate.connectSocket();

    await business.api.removeMember({ id: teammate.memberId });

    expect(await socket.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('refuses a removed member who has signed in again', async () => {
    const { memberId, email, password } = await addTeammate(server, business);
    await business.api.removeMember({ id: memberId });
    const { token } = await server.api.signIn({ email, password });

    await expect(connectRecordingSocket(server.origin, token)).rejects.toThrow(
      `${UNAUTHORIZED_CLOSE_CODE}`,
    );
  });

  test('carries no event of one business to another, on any lane', async () => {
    const socket = await otherBusiness.connectSocket();
    await waitForReplies(socket);
    socket.messages.length = 0;

    await business.receiveText('Hello');
    await receiveCall(server, business);
    for (const lane of listLanes()) {
      server.context.getLane(lane).sendToWorkspace(business.workspaceId, {});
      server.context.getLane(lane).sendToDevice(business.deviceId, {});
    }
    await waitForReplies(socket);

    const echo = { lane: TYPING_LANE, payload: { memberId: otherBusiness.memberId } };
    expect(socket.messages.filter(({ type }) => type === 'lane')).toMatchObject([echo, echo]);
  });

  describe('with the first business’s IDs in a message on every lane', () => {
    async function sendForeignIds() {
      const { workspaceId, deviceId, ids } = business;
      const payload = {
        type: 'acknowledge',
        callId: ids.ringingCall,
        conversationId: ids.contact,
        workspaceId,
        deviceId,
      };
      const socket = await otherBusiness.connectSocket();
      for (const lane of listLanes()) socket.sendOnLane(lane, payload);
      await waitForReplies(socket);
      return socket;
    }

    test('tells the sender nothing about the call', async () => {
      const { messages } = await sendForeignIds();

      expect(JSON.stringify(messages)).not.toContain(business.ids.ringingCall);
    });

    test('relays nothing to the first', async () => {
      const socket = await business.connectSocket();

      await sendForeignIds();
      await waitForReplies(socket);

      expect(JSON.stringify(socket.messages)).not.toContain(otherBusiness.memberId);
    });

    test('changes nothing of the first', async () => {
      const rowsBefore = await listBusinessRows(server.context.db, business);

      await sendForeignIds();

      expect(await listBusinessRows(server.context.db, business)).toEqual(rowsBefore);
    });
  });
});

describe('a canceled business', () => {
  let canceled: PopulatedBusiness;

  beforeAll(async () => {
    canceled = await createPopulatedBusiness(server);
    await writeWorkspace(server.context, canceled.workspaceId, (write) =>
      endSubscription(server.context, write),
    );
  });

  test('refuses a text', async () => {
    await expect(canceled.receiveText('Hello')).rejects.toMatchObject({ code: 'plan_canceled' });
  });

  test('refuses a call', async () => {
    const call = await receiveCall(server, canceled);

    expect(await call.waitForCommand('hangUp')).toMatchObject({ callId: call.id });
  });

  test('is told of a new email on its socket', async () => {
    const socket = await canceled.connectSocket();

    await receiveEmail(server, { to: canceled.address });

    const { sequence, lastItemKind } = await canceled.getNewestConversation();
    expect(lastItemKind).toBe('email');
    await waitUntil(() => expect(socket.messages).toContainEqual({ type: 'sequence', sequence }));
  });

  test.each([
    'GET /account',
    'GET /account/export',
    'GET /account/delete',
    'POST /account/plans/:plan',
  ])('can use %s', async (route) => {
    const response = await requestPage(await signInToWebAccount(server.origin, canceled), route);
    await response.arrayBuffer();

    expect(response.status).toBeLessThan(400);
  });
});
