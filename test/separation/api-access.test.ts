import { channel } from 'node:diagnostics_channel';
import { createApiClient, type ApiClient } from '@inbox/dev/client/api-client';
import type { FastifyInstance } from 'fastify';
import { holdLock } from '../support/hold-lock';
import { setUpTestServer } from '../support/test-server';
import { API_ROUTES, listApiRoutes, type ApiRoute } from './api-routes';
import { listBusinessRows } from './list-business-rows';
import { CALLBACK_ROUTES, OTHER_ROUTES, PAGE_ROUTES } from './non-api-routes';
import {
  createPopulatedBusiness,
  LONG_RING_ENVIRONMENT,
  type PopulatedBusiness,
} from './populated-business';
import { callRoute, createRouteInputs } from './route-inputs';

/** The routes that refuse their test input for a reason other than access. */
const PERMITTED_FAILURES: Partial<Record<ApiRoute, string>> = {
  'POST /v1/numbers/reservation': 'has_number',
  'POST /v1/workspace': 'has_workspace',
  'POST /v1/team/invites/accept': 'wrong_account',
  'POST /v1/me/deletion': 'invalid_input',
};

const routeSets: Set<string>[] = [];
const fastifyChannel = channel('fastify.initialization');

function recordRoutes(message: unknown) {
  const routes = new Set<string>();
  routeSets.push(routes);
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    routes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
  });
}

beforeAll(() => fastifyChannel.subscribe(recordRoutes));
afterAll(() => void fastifyChannel.unsubscribe(recordRoutes));

const server = setUpTestServer(LONG_RING_ENVIRONMENT);
let business: PopulatedBusiness;

beforeEach(async () => {
  business = await createPopulatedBusiness(server);
});

const getPermittedOutcome = (route: ApiRoute) => PERMITTED_FAILURES[route] ?? 'ok';

/** Calls each route in order. An outcome is "ok" or the error's code. */
async function expectOutcomes(
  api: ApiClient,
  routes: ApiRoute[],
  getExpected: (route: ApiRoute) => string,
) {
  const inputs = createRouteInputs(business);
  const outcomes: string[] = [];
  for (const route of routes) {
    const { status, text } = await callRoute(api, route, inputs[route]);
    outcomes.push(`${route}: ${status === 200 ? 'ok' : JSON.parse(text).code}`);
  }
  expect(outcomes).toEqual(routes.map((route) => `${route}: ${getExpected(route)}`));
}

test('every registered route has a stated access rule', () => {
  // The stand-ins are Fastify servers too.
  const registeredRoutes = routeSets.find((routes) => routes.has('GET /healthz'))!;

  const statedRoutes = [
    ...listApiRoutes(),
    ...Object.keys(PAGE_ROUTES),
    ...CALLBACK_ROUTES,
    ...OTHER_ROUTES,
  ];
  expect([...registeredRoutes].sort()).toEqual(statedRoutes.sort());
});

test('the owner can call every route', async () => {
  await expectOutcomes(business.api, listApiRoutes(), getPermittedOutcome);
});

test('a signed-out client can call only the public routes', async () => {
  await expectOutcomes(server.api, listApiRoutes(), (route) =>
    API_ROUTES[route][0] === 'anyone' ? 'ok' : 'unauthorized',
  );
});

test('a teammate can call every route except the owner’s', async () => {
  await expectOutcomes(business.teammate.api, listApiRoutes(), (route) =>
    API_ROUTES[route][0] === 'owner' ? 'owner_only' : getPermittedOutcome(route),
  );
});

test('a canceled business is read-only', async () => {
  await business.setPlan({ planStatus: 'canceled' });

  await expectOutcomes(business.api, listApiRoutes(), (route) =>
    API_ROUTES[route][1] === 'refused' ? 'plan_canceled' : getPermittedOutcome(route),
  );
});

describe('a removed member', () => {
  test('cannot use their token', async () => {
    await business.api.removeMember({ id: business.ids.teammate });

    await expectOutcomes(
      business.teammate.api,
      listApiRoutes('user', 'member', 'owner'),
      () => 'unauthorized',
    );
  });

  test('has no business after signing in again', async () => {
    const { email, password, memberId } = business.teammate;
    await business.api.removeMember({ id: memberId });

    const { token } = await server.api.signIn({ email, password });

    await expectOutcomes(
      createApiClient(server.origin, token),
      listApiRoutes('member', 'owner'),
      () => 'no_workspace',
    );
  });

  test('cannot complete a write that was waiting for the lock', async () => {
    const { api, memberId } = business.teammate;
    const lock = await holdLock(
      server.databaseUrl,
      'select from workspaces where id = $1 for update',
      [business.workspaceId],
    );
    const route = 'PUT /v1/texts/:id';
    const response = callRoute(api, route, createRouteInputs(business)[route]);
    await lock.waitForWaiter();

    await lock.client.query("update members set status = 'removed' where id = $1", [memberId]);
    await lock.commit();

    expect((await response).status).toBe(401);
  });
});

describe('another business', () => {
  let otherBusiness: PopulatedBusiness;

  beforeEach(async () => {
    otherBusiness = await createPopulatedBusiness(server);
  });

  /** Each request is valid for `otherBusiness` except for one ID, which is the first business's. */
  async function callWithForeignIds() {
    const inputTables = [
      ...Object.entries(business.ids).map(([name, id]) =>
        createRouteInputs({ ...otherBusiness, ids: { ...otherBusiness.ids, [name]: id } }),
      ),
      createRouteInputs(otherBusiness, () => business.ids.scheduledText),
    ];
    const foreignId = new RegExp(Object.values(business.ids).join('|'));
    const responses = [];
    for (const inputs of inputTables) {
      for (const route of listApiRoutes()) {
        if (!foreignId.test(JSON.stringify(inputs[route] ?? {}))) continue;
        responses.push({ route, ...(await callRoute(otherBusiness.api, route, inputs[route])) });
      }
    }
    return responses;
  }

  async function callWithOwnIds() {
    const inputs = createRouteInputs(otherBusiness);
    const responses = [];
    for (const route of listApiRoutes()) {
      // Without an input, a search route lists every row instead.
      if (route.startsWith('GET')) {
        responses.push({ route, ...(await callRoute(otherBusiness.api, route)) });
      }
      responses.push({ route, ...(await callRoute(otherBusiness.api, route, inputs[route])) });
    }
    return responses;
  }

  test('is refused wherever it names a row of the first', async () => {
    const responses = await callWithForeignIds();

    expect(responses.map(({ route }) => route)).toEqual(
      expect.arrayContaining(listApiRoutes().filter((route) => route.includes(':id'))),
    );
    expect(responses.filter(({ status }) => ![400, 404, 409].includes(status))).toEqual([]);
  });

  test('receives nothing of the first from its own requests', async () => {
    const secrets = [business.secretWord, business.workspaceId, ...Object.values(business.ids)];

    const responses = await callWithOwnIds();

    expect(responses.filter(({ text }) => secrets.some((secret) => text.includes(secret)))).toEqual(
      [],
    );
  });

  test('changes nothing of the first', async () => {
    const rowsBefore = await listBusinessRows(server.context.db, business);

    await callWithForeignIds();
    await callWithOwnIds();

    expect(await listBusinessRows(server.context.db, business)).toEqual(rowsBefore);
  });
});
