import { createApiClient } from '@inbox/dev/client/api-client';
import { INVALID_PUSH_TOKEN } from '../../../test/stand-ins/recording-push';
import type { TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
  await business.api.registerPushToken({ pushToken: 'phone' });
});

/** Delivers a text, and returns the push tokens that were alerted. */
async function collectAlertedTokens() {
  await business.receiveText('Hello');
  await server.context.backgroundTasks.waitUntilIdle();
  return server.push.sentAlerts
    .splice(0)
    .map((alert) => alert.pushToken)
    .sort();
}

test('alerts each of a member’s devices', async () => {
  const { token } = await server.api.signIn({ email: business.email, password: business.password });
  await createApiClient(server.origin, token).registerPushToken({ pushToken: 'tablet' });

  expect(await collectAlertedTokens()).toEqual(['phone', 'tablet']);
});

test('sends no alert for a topic that is turned off', async () => {
  await business.api.updateNotificationPrefs({ sms: false });

  expect(await collectAlertedTokens()).toEqual([]);
});

test('changing one toggle keeps the others', async () => {
  await business.api.updateNotificationPrefs({ email: false });
  await business.api.updateNotificationPrefs({ calls: false });

  expect(await business.api.getNotificationPrefs()).toEqual({
    calls: false,
    sms: true,
    email: false,
    voicemail: true,
  });
});

test('sends no alert after sign-out', async () => {
  await business.api.signOut();

  expect(await collectAlertedTokens()).toEqual([]);
});

test('sends no alert to a phone that another user has since signed in on', async () => {
  const otherBusiness = await server.createBusiness();
  await otherBusiness.api.registerPushToken({ pushToken: 'phone' });

  expect(await collectAlertedTokens()).toEqual([]);
});

test('deletes a token that the provider reports as invalid', async () => {
  await business.api.registerPushToken({ pushToken: INVALID_PUSH_TOKEN });

  expect(await collectAlertedTokens()).toEqual([INVALID_PUSH_TOKEN]);
  expect(await collectAlertedTokens()).toEqual([]);
});
