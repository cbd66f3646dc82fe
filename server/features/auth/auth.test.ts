import { UNAUTHORIZED_CLOSE_CODE } from '@inbox/core/contract/socket';
import { createApiClient } from '@inbox/dev/client/api-client';
import type { TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { computeSha256 } from '../../platform/secrets';
import { DAY_MS, MINUTE_MS } from '../../platform/time';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const signIn = (password = business.password, email = business.email) =>
  server.api.signIn({ email, password });

async function failSignIn(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(signIn('wrong-password')).rejects.toMatchObject({ status: 401 });
  }
}

describe('sign-up', () => {
  test.each(['short', 'Password1', '12345678', 'aaaaaaaaaa', 'x'.repeat(129)])(
    'rejects the password %j',
    async (password) => {
      await expect(server.api.signUp({ email: 'new@example.com', password })).rejects.toMatchObject(
        { status: 400, field: 'password' },
      );
    },
  );

  test('rejects an email that differs from an existing one only in case', async () => {
    const credentials = { email: business.email.toUpperCase(), password: business.password };

    await expect(server.api.signUp(credentials)).rejects.toMatchObject({
      status: 409,
      field: 'email',
    });
  });

  test('stores an argon2id hash', async () => {
    const user = await server.context.db
      .selectFrom('users')
      .select('passwordHash')
      .executeTakeFirstOrThrow();

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  test('ignores case and surrounding space in the email', async () => {
    const { token } = await signIn(business.password, ` ${business.email.toUpperCase()} `);

    expect(await createApiClient(server.origin, token).getAccount()).toMatchObject({
      userId: business.userId,
    });
  });

  test('gives the same error for an unknown email and a wrong password', async () => {
    const wrongPasswordError = await signIn('wrong-password').catch((error) => error);

    await expect(signIn(business.password, 'nobody@example.com')).rejects.toMatchObject({
      status: 401,
      message: wrongPasswordError.message,
    });
  });

  test('is throttled after ten failures', async () => {
    await failSignIn(10);

    await expect(signIn()).rejects.toMatchObject({ status: 429 });
  });

  test('works again when the throttle window ends', async () => {
    await failSignIn(10);
    server.clock.advanceBy(16 * MINUTE_MS);

    await expect(signIn()).resolves.toHaveProperty('token');
  });
});

describe('a session', () => {
  test('is stored as the hash of its token', async () => {
    const { tokenHash } = await server.context.db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('id', '=', business.deviceId)
      .executeTakeFirstOrThrow();

    expect(tokenHash).toEqual(computeSha256(business.token));
  });

  test('expires 90 days after its last use', async () => {
    server.clock.advanceBy(91 * DAY_MS);

    await expect(business.api.getAccount()).rejects.toMatchObject({ status: 401 });
  });

  test('is extended by use', async () => {
    server.clock.advanceBy(60 * DAY_MS);
    await business.api.getAccount();
    server.clock.advanceBy(60 * DAY_MS);

    await expect(business.api.getAccount()).resolves.toMatchObject({ email: business.email });
  });

  test('ends at sign-out, together with its socket', async () => {
    const socket = await business.connectSocket();

    await business.api.signOut();

    expect(await socket.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
    await expect(business.api.getAccount()).rejects.toMatchObject({ status: 401 });
  });
});

describe('changing the password', () => {
  const newPassword = 'brass-ball-valve';

  test('requires the current password', async () => {
    await expect(
      business.api.changePassword({ currentPassword: 'wrong', newPassword }),
    ).rejects.toMatchObject({ status: 400, field: 'currentPassword' });
  });

  test('ends the other sessions only', async () => {
    const otherDevice = createApiClient(server.origin, (await signIn()).token);

    await business.api.changePassword({ currentPassword: business.password, newPassword });

    await expect(otherDevice.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(business.api.getAccount()).resolves.toMatchObject({ email: business.email });
  });
});
