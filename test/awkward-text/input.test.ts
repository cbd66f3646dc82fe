import { randomUUID } from 'node:crypto';
import { encodeCursor } from '@inbox/server/platform/http/cursor';
import { sql } from 'kysely';
import { listApiRoutes, type ApiRoute } from '../separation/api-routes';
import { PAGE_ROUTES } from '../separation/non-api-routes';
import {
  createPopulatedBusiness,
  LONG_RING_ENVIRONMENT,
  type PopulatedBusiness,
} from '../separation/populated-business';
import { callRoute, createRouteInputs } from '../separation/route-inputs';
import { connectSmtpClient } from '../support/smtp-client';
import { CUSTOMER_PHONE } from '../support/test-business';
import { receiveCall } from '../support/test-calls';
import { closeAllWeek, CUSTOMER_EMAIL, receiveEmail } from '../support/test-mail';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { signInToWebAccount } from '../support/web-account-client';
import { AWKWARD_TEXTS, replaceEachString } from './awkward-texts';

const TEXTS = Object.values(AWKWARD_TEXTS);

const server = setUpTestServer(LONG_RING_ENVIRONMENT);
let business: PopulatedBusiness;

beforeAll(async () => {
  business = await createPopulatedBusiness(server);
  await closeAllWeek(business);
});

const resetThrottles = () => server.context.db.deleteFrom('quotas').execute();

beforeEach(resetThrottles);

describe.each(Object.entries(AWKWARD_TEXTS))('%s', (_, text) => {
  const getRefusalStatus = (error: { status: number }) => error.status;

  test('in any field of a callback causes no server error', async () => {
    const { postInboundText, postReceipt } = server.smsNetwork;
    const media = [{ name: 'a', content_base64: 'YQ==' }];
    const record = {
      id: '',
      from: CUSTOMER_PHONE,
      to: business.number,
      body: 'a',
      received_at: new Date().toISOString(),
      media,
    };
    const { id } = await business.sendText('a', { sendAt: '2999-01-01T00:00:00Z' });
    const receipt = { idempotency_key: id, status: 'failed', reason: 'a' } as const;

    const statuses = await Promise.all(
      [
        ...replaceEachString(record, text).map(postInboundText),
        ...replaceEachString(receipt, text).map(postReceipt),
      ].map((request) => request.catch(getRefusalStatus)),
    );

    expect(statuses).not.toContain(500);
  });

  test('as the sender and body of a text is stored', async () => {
    await expect(business.receiveText(text, { from: text.slice(0, 100) })).resolves.toBeUndefined();
  });

  test('as a caller ID and a transcript is stored', async () => {
    const call = await receiveCall(server, business, { from: text });
    await call.leaveVoicemail(text);

    await waitUntil(async () => {
      const { items } = await business.api.listRecentCalls();
      expect(items.find(({ id }) => id === call.id)).toMatchObject({ transcriptStatus: 'done' });
    });
  });

  test.each([
    ['raw', text],
    ['encoded', `=?utf-16le?B?${Buffer.from(text, 'utf16le').toString('base64')}?=`],
  ])('%s in every header and part of a mail is stored and rendered', async (_, value) => {
    const raw = [
      ...['From', 'Reply-To', 'To', 'Cc'].map(
        (name) => `${name}: ${value} <"${value}"@example.org>`,
      ),
      ...['Message-ID', 'References'].map((name) => `${name}: <${value}@example.org>`),
      ...['Subject', 'Date', 'DKIM-Signature'].map((name) => `${name}: ${value}`),
      ...['Content-Type: multipart/mixed; boundary=b', '', '--b', '', text],
      ...['--b', 'Content-Type: text/html', '', `<p title="${text}">&#0;&#xD83D;${text}`],
      ...[
        '--b',
        `Content-Type: image/png; name="${value}"`,
        `Content-ID: <${value}>`,
        '',
        text,
        '--b--',
      ],
    ].join('\r\n');
    const { sequence } = await business.api.getChanges();

    await receiveEmail(server, { envelope: { from: CUSTOMER_EMAIL, to: business.address }, raw });

    const { items } = await business.api.getChanges({ since: sequence });
    const email = items.find(({ kind, direction }) => kind === 'email' && direction === 'in');
    expect((await business.api.getEmailHtml({ id: email!.id })).html).not.toContain('<script');
  });

  test('in the SMTP envelope causes no temporary failure', async () => {
    const client = await connectSmtpClient(server.smtpPort);
    const word = text.replace(/[\s<>]/g, '').slice(0, 60);

    const replies = [
      await client.sendCommands(`EHLO ${word}`, `MAIL FROM:<${word}@example.org>`),
      await client.sendCommands(`RCPT TO:<${word}@${word}>`),
      await client.sendCommands(`RCPT TO:<${business.address}>`, 'DATA', '\r\nHello\r\n.'),
    ];
    client.socket.destroy();

    expect(replies.filter((reply) => !/^[25]/.test(reply))).toEqual([]);
  });

  test('inside a cursor causes no server error', async () => {
    const cursor = encodeCursor([text, randomUUID()]);
    const { listContacts, listConversations } = business.api;

    const requests = [listContacts({ cursor }), listConversations({ cursor })];

    expect(
      await Promise.all(requests.map((request) => request.catch(getRefusalStatus))),
    ).not.toContain(500);
  });

  test('in the path, query and form of any page causes no server error or markup', async () => {
    const client = await signInToWebAccount(server.origin, business);
    const fields = { email: text, password: text, notice: text, code: text, token: text };
    const query = new URLSearchParams(fields);
    const pathSegment = encodeURIComponent(query.get('code')!);
    const routes = [
      ...Object.keys(PAGE_ROUTES),
      'GET /join',
      'GET /reset-password',
      'POST /reset-password',
    ];

    // These pages take no text, and would end the session or change the plan.
    for (const route of routes.filter(
      (other) => !/sign-out|export|card|cancel|resume/.test(other),
    )) {
      const [method, path = ''] = route.replace(/:\w+|\*/, () => pathSegment).split(' ');
      const response = await (method === 'GET'
        ? client.fetchPath(`${path}?${query}`)
        : client.submitForm(path, fields));

      expect([route, response.status]).not.toEqual([route, 500]);
      expect(await response.text()).not.toContain('<script');
    }
  });
});

test('the route inputs set every text field that OpenAPI lists', async () => {
  const { paths } = await (await server.api.fetchPath('/openapi.json')).json();
  const inputs = createRouteInputs(business);

  const missingFields = listApiRoutes().flatMap((route) => {
    const [method = '', path = ''] = route.replace(':id', '{id}').toLowerCase().split(' ');
    const { parameters = [], requestBody } = paths[path]?.[method] ?? {};
    const schemas = { ...requestBody?.content['application/json'].schema.properties };
    for (const { name, schema } of parameters) schemas[name] = schema;
    return Object.keys(schemas)
      .filter((name) => JSON.stringify(schemas[name]).includes('"string"'))
      .filter((name) => inputs[route]?.[name] === undefined)
      .map((name) => `${route}: ${name}`);
  });

  expect(missingFields).toEqual([]);
});

/** Each variant gets new IDs, because an idempotent route ignores the text of a repeated request. */
function listInputVariants(route: ApiRoute, text: string) {
  const createVariants = () => replaceEachString(createRouteInputs(business)[route], text);
  return createVariants().map((_, index) => createVariants()[index]);
}

test.each(listApiRoutes())('no text in any field of %s causes a server error', async (route) => {
  const failingInputs = [];

  for (const input of TEXTS.flatMap((text) => listInputVariants(route, text))) {
    let { status } = await callRoute(business.api, route, input);
    if (status === 429) {
      await resetThrottles();
      ({ status } = await callRoute(business.api, route, input));
    }
    if (status >= 500) failingInputs.push(input);
  }

  expect(failingInputs).toEqual([]);
});

test('none of the text has made a job fail', async () => {
  const selectUnfinishedJobs = sql`
    select task_identifier, last_error from graphile_worker.jobs
    where run_at <= now() or last_error is not null`;

  await waitUntil(async () =>
    expect((await selectUnfinishedJobs.execute(server.context.db)).rows).toEqual([]),
  );
});
