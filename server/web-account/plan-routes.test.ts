import { submitCheckout } from '@inbox/dev/stand-ins/payments/subscribe-business';
import { TEST_PASSWORD } from '../../test/support/test-business';
import { setUpTestServer } from '../../test/support/test-server';
import { createSubscriber, type TestSubscriber } from '../../test/support/test-subscriber';
import { addTeammate } from '../../test/support/test-teammate';
import { signInToWebAccount, type WebAccountClient } from '../../test/support/web-account-client';
import { addMilliseconds, HOUR_MS } from '../platform/time';

const server = setUpTestServer();
let business: TestSubscriber;
let client: WebAccountClient;

beforeEach(async () => {
  business = await createSubscriber(server);
  client = await signInToWebAccount(server.origin, business);
});

async function startCheckout() {
  const startSpy = jest.spyOn(server.paymentService.payments, 'startCheckout');
  const response = await client.submitForm('/account/plans/business');
  return {
    checkoutUrl: response.headers.get('location')!,
    returnUrl: startSpy.mock.calls[0]![0].returnUrl,
  };
}

async function signInAsTeammate() {
  await business.subscribeTo('business');
  const { email } = await addTeammate(server, business);
  return signInToWebAccount(server.origin, { email, password: TEST_PASSWORD });
}

test('returning from an approved checkout changes the plan', async () => {
  const { checkoutUrl } = await startCheckout();
  await client.fetchPath(await submitCheckout(checkoutUrl, 'approve'));

  expect(await business.getWorkspace()).toMatchObject({ plan: 'business' });
});

test('opening the return URL without paying changes nothing', async () => {
  const { returnUrl } = await startCheckout();
  const response = await client.fetchPath(returnUrl);

  expect(response.headers.get('location')).toBe('/account?notice=unpaid');
  expect(await business.getWorkspace()).toMatchObject({ plan: 'solo' });
});

test('the return URL of another business is not found', async () => {
  const { returnUrl } = await startCheckout();
  const otherClient = await signInToWebAccount(server.origin, await server.createBusiness());

  expect((await otherClient.fetchPath(returnUrl)).status).toBe(404);
});

test('a provider outage is explained on a page', async () => {
  jest
    .spyOn(server.paymentService.payments, 'startCheckout')
    .mockRejectedValue(new Error('Connection refused'));
  const response = await client.submitForm('/account/plans/business');

  expect([response.status, await response.text()]).toEqual([
    503,
    expect.stringContaining('We can’t reach the payment service.'),
  ]);
});

describe('an upgrade form', () => {
  const UPGRADE_PATH = '/account/plans/business';
  let quotedCents: string;

  beforeEach(async () => {
    await business.subscribeTo('solo');
    const { periodEndsAt } = await business.getSubscription();
    server.clock.setTime(addMilliseconds(periodEndsAt, -HOUR_MS));
    client = await signInToWebAccount(server.origin, business);
    quotedCents = /name="quotedCents" value="(\d+)"/.exec(
      await client.fetchHtml(UPGRADE_PATH),
    )![1]!;
  });

  test('charges the price that it shows', async () => {
    await client.submitForm(UPGRADE_PATH, { quotedCents });

    expect(business.listChargedCents()).toEqual([1200, Number(quotedCents)]);
  });

  test('is refused if a renewal has raised the price since it was opened', async () => {
    server.clock.advanceBy(2 * HOUR_MS);

    expect((await client.submitForm(UPGRADE_PATH, { quotedCents })).status).toBe(409);
    expect(business.listChargedCents()).toEqual([1200, 1200]);
  });
});

test('the downgrade page names the invite that will stop', async () => {
  await business.subscribeTo('business');
  await business.api.inviteTeammate({ email: 'sam@example.com' });

  expect(await client.fetchHtml('/account/plans/solo')).toContain(
    'The invite to sam@example.com stops working.',
  );
});

test('a teammate is told that the owner manages the plan', async () => {
  const teammateClient = await signInAsTeammate();

  expect(await teammateClient.fetchHtml('/account')).toContain('The owner manages the plan');
});

test('a user without a business is sent to the app', async () => {
  const credentials = { email: 'new@example.com', password: TEST_PASSWORD };
  await server.api.signUp(credentials);
  const userClient = await signInToWebAccount(server.origin, credentials);

  expect(await userClient.fetchHtml('/account')).toContain('You don’t have a business yet');
});

test.each(['/account/unknown', '/account/plans/gold'])('%s is a 404 page', async (path) => {
  const response = await client.fetchPath(path);

  expect([response.status, response.headers.get('content-type')]).toEqual([
    404,
    'text/html; charset=utf-8',
  ]);
});
