import { createApiClient } from '@inbox/dev/client/api-client';
import type { TestBusiness } from '../../test/support/test-business';
import { setUpTestServer } from '../../test/support/test-server';
import { waitUntil } from '../../test/support/wait-until';
import {
  createWebAccountClient,
  signInToWebAccount,
  type WebAccountClient,
} from '../../test/support/web-account-client';
import { listSubscribedDevices } from '../features/notifications/send-alert';
import { HOUR_MS } from '../platform/time';

const server = setUpTestServer({ PUBLIC_URL: 'https://inbox.test' });
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const submitSignIn = (fields: Record<string, string> = {}) =>
  createWebAccountClient(server.origin).submitForm('/account/sign-in', {
    email: business.email,
    password: business.password,
    ...fields,
  });

async function expectSignedOut(client: WebAccountClient) {
  const response = await client.fetchPath('/account');
  expect(response.headers.get('location')).toBe('/account/sign-in');
}

describe('sign-in form', () => {
  test('is where a visitor is redirected', () =>
    expectSignedOut(createWebAccountClient(server.origin)));

  test('accepts an email with capitals and surrounding space', async () => {
    const response = await submitSignIn({ email: ` ${business.email.toUpperCase()} ` });

    expect(response.headers.get('location')).toBe('/account');
  });

  test('sets an HttpOnly, SameSite and Secure cookie', async () => {
    const [cookie] = (await submitSignIn()).headers.getSetCookie();

    expect(cookie!.split('; ').slice(1).sort()).toEqual([
      'HttpOnly',
      'Path=/account',
      'SameSite=Lax',
      'Secure',
    ]);
  });

  test('keeps the typed email after a wrong password', async () => {
    const html = await (await submitSignIn({ password: 'wrong-password' })).text();

    expect(html).toContain('That email and password don’t match.');
    expect(html).toContain(`value="${business.email}"`);
  });

  test('escapes markup in the typed email', async () => {
    const html = await (await submitSignIn({ email: '"><b>bold' })).text();

    expect(html).toContain('value="&quot;&gt;&lt;b&gt;bold"');
  });

  test('is refused with a page if it has no CSRF token', async () => {
    const response = await submitSignIn({ _csrf: '' });

    expect([response.status, response.headers.get('content-type')]).toEqual([
      403,
      'text/html; charset=utf-8',
    ]);
  });
});

describe('web session', () => {
  let client: WebAccountClient;

  beforeEach(async () => {
    client = await signInToWebAccount(server.origin, business);
  });

  test('is not a device that rings', async () => {
    const devices = await listSubscribedDevices(server.context.db, business.workspaceId, 'calls');

    expect(devices.map((device) => device.deviceId)).toEqual([business.deviceId]);
  });

  test('is not a Bearer token', async () => {
    const api = createApiClient(server.origin, client.cookies.get('account_session'));

    await expect(api.getAccount()).rejects.toMatchObject({ status: 401 });
  });

  test('refuses the CSRF token of another session', async () => {
    const otherClient = await signInToWebAccount(server.origin, business);
    client.cookies.set('_csrf', otherClient.cookies.get('_csrf')!);
    const response = await client.submitForm('/account/cancel', {
      _csrf: await otherClient.fetchCsrfToken(),
    });

    expect(response.status).toBe(403);
  });

  test('cannot be reused after sign-out', async () => {
    const token = client.cookies.get('account_session')!;
    await client.submitForm('/account/sign-out');
    client.cookies.set('account_session', token);

    await expectSignedOut(client);
  });

  test('ends when the password changes', async () => {
    await business.api.changePassword({
      currentPassword: business.password,
      newPassword: 'brass-gate-valve',
    });

    await expectSignedOut(client);
  });

  test('expires after 12 hours', async () => {
    server.clock.advanceBy(12 * HOUR_MS);

    await expectSignedOut(client);
  });
});

test('the forgot-password form mails a reset link', async () => {
  await createWebAccountClient(server.origin).submitForm('/account/forgot-password', {
    email: business.email,
  });

  await waitUntil(() =>
    expect(server.mailCatcher.messages).toMatchObject([
      { envelopeTo: [business.email], raw: expect.stringContaining('Reset your password') },
    ]),
  );
});
