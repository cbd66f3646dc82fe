import { sql } from 'kysely';
import { requestResetLink } from '../../../test/support/request-reset-link';
import type { TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { HOUR_MS } from '../../platform/time';

const NEW_PASSWORD = 'brass-ball-valve';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const submitPassword = (link: string, password: string) =>
  fetch(link, { method: 'POST', body: new URLSearchParams({ password }) });

test('the mailed link sets a new password, even after it has been opened', async () => {
  const link = await requestResetLink(server, business.email);
  await fetch(link);

  await submitPassword(link, NEW_PASSWORD);

  await expect(
    server.api.signIn({ email: business.email, password: NEW_PASSWORD }),
  ).resolves.toHaveProperty('token');
});

test('a reset ends every session', async () => {
  await submitPassword(await requestResetLink(server, business.email), NEW_PASSWORD);

  await expect(business.api.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('a link works once', async () => {
  const link = await requestResetLink(server, business.email);
  await submitPassword(link, NEW_PASSWORD);

  expect((await submitPassword(link, 'another-new-password')).status).toBe(410);
});

test('a link expires after an hour', async () => {
  const link = await requestResetLink(server, business.email);
  server.clock.advanceBy(HOUR_MS);

  expect((await submitPassword(link, NEW_PASSWORD)).status).toBe(410);
});

test('a rejected password does not spend the link', async () => {
  const link = await requestResetLink(server, business.email);

  expect(await (await submitPassword(link, 'password')).text()).toContain('too common');
  expect((await submitPassword(link, NEW_PASSWORD)).status).toBe(200);
});

test('the response does not reveal that an email has no account', async () => {
  await expect(server.api.requestPasswordReset({ email: 'nobody@example.com' })).resolves.toEqual(
    {},
  );
});

test('a job whose mail is refused stores no address', async () => {
  const refusal = Object.assign(new Error(`Unknown user ${business.email}`), { responseCode: 550 });
  jest.spyOn(server.mailCatcher, 'acceptMail').mockRejectedValue(refusal);
  const selectFailedJobs = sql`
    select payload, last_error from graphile_worker._private_jobs where last_error is not null`;

  await server.api.requestPasswordReset({ email: business.email });

  const failedJobs = await waitUntil(async () => {
    const { rows } = await selectFailedJobs.execute(server.context.db);
    expect(rows).not.toEqual([]);
    return rows;
  });
  expect(JSON.stringify(failedJobs)).not.toContain(business.email);
});
