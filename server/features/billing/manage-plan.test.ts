import { submitCheckout } from '@inbox/dev/stand-ins/payments/subscribe-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { createSubscriber, type TestSubscriber } from '../../../test/support/test-subscriber';
import { addTeammate } from '../../../test/support/test-teammate';
import { waitUntil } from '../../../test/support/wait-until';
import { DAY_MS, HOUR_MS } from '../../platform/time';
import { cancelPlan, changePlan, resumePlan, startCardChange } from './manage-plan';
import { settlePendingCharges } from './reconcile-subscriptions';

const server = setUpTestServer();
let business: TestSubscriber;

beforeEach(async () => {
  business = await createSubscriber(server);
});

const upgradePlan = () => changePlan(server.context, business.workspaceId, 'business');
const downgradePlan = () => changePlan(server.context, business.workspaceId, 'solo');

describe('checkout', () => {
  test('leaves the plan unchanged until it is paid', async () => {
    await business.startCheckout('business');
    await settlePendingCharges(server.context);

    expect(await business.getWorkspace()).toMatchObject({ plan: 'solo' });
  });

  test('is applied although the browser never returns', async () => {
    await submitCheckout(await business.startCheckout('business'), 'approve');
    await settlePendingCharges(server.context);

    expect(await business.getWorkspace()).toMatchObject({ plan: 'business', planStatus: 'active' });
  });

  test('leaves the trial running if it is declined', async () => {
    await business.subscribeTo('business', 'decline');

    expect(await business.getSubscription()).toMatchObject({ plan: 'solo', status: 'trialing' });
  });

  test('charges once if it is opened and approved in two tabs', async () => {
    const firstUrl = await business.startCheckout('business');
    const secondUrl = await business.startCheckout('business');
    await submitCheckout(firstUrl, 'approve');
    await submitCheckout(secondUrl, 'approve');

    expect(business.listChargedCents()).toEqual([2900]);
  });

  test('is not started again after a payment that the server has not seen yet', async () => {
    await submitCheckout(await business.startCheckout('business'), 'approve');

    expect(await upgradePlan()).toEqual({ status: 'changed' });
  });

  test('cannot be paid after an hour', async () => {
    const checkoutUrl = await business.startCheckout('business');
    server.clock.advanceBy(HOUR_MS);
    await settlePendingCharges(server.context);
    await submitCheckout(checkoutUrl, 'approve');

    expect(business.listChargedCents()).toEqual([]);
  });

  test('announces the changed business to an open app', async () => {
    const socket = await business.connectSocket();
    const { sequence: previousSequence } = await business.getWorkspace();
    await business.subscribeTo('business');

    const { businessSequence } = await business.getWorkspace();
    expect(businessSequence).toBeGreaterThan(previousSequence);
    await waitUntil(() =>
      expect(socket.messages).toContainEqual({ type: 'sequence', sequence: businessSequence }),
    );
  });

  test('restarts a canceled plan', async () => {
    await business.runDailyBillingAfterDays(14);
    await business.subscribeTo('solo');

    await expect(business.sendText('We’re back')).resolves.toMatchObject({ status: 'queued' });
  });
});

describe('upgrade', () => {
  test('charges the saved card once for concurrent requests', async () => {
    await business.subscribeTo('solo');
    await Promise.allSettled(Array.from({ length: 5 }, upgradePlan));

    expect(business.listChargedCents()).toEqual([1200, expect.any(Number)]);
    expect(await business.getWorkspace()).toMatchObject({ plan: 'business' });
  });

  test('leaves Solo active if the card is declined', async () => {
    await business.subscribeTo('solo', 'approve_once');

    expect(await upgradePlan()).toEqual({ status: 'declined' });
    expect(await business.getWorkspace()).toMatchObject({ plan: 'solo', planStatus: 'active' });
  });

  test('is free in a period that was already paid for as Business', async () => {
    await business.subscribeTo('business');
    await downgradePlan();
    await upgradePlan();

    expect(business.listChargedCents()).toEqual([2900]);
  });

  test('is charged after a downgrade that renewed at the Solo price', async () => {
    await business.subscribeTo('business');
    await downgradePlan();
    await business.runDailyBillingAfterDays(31);
    await upgradePlan();

    expect(business.listChargedCents()).toEqual([2900, 1200, expect.any(Number)]);
  });
});

describe('downgrade', () => {
  beforeEach(() => business.subscribeTo('business'));

  test('signs teammates out at once', async () => {
    const teammate = await addTeammate(server, business);
    await downgradePlan();

    await expect(teammate.api.listConversations()).rejects.toMatchObject({ status: 401 });
  });

  test('keeps the history', async () => {
    await business.receiveText('Is Tuesday OK?');
    await downgradePlan();

    expect(await business.listNewestItems()).toMatchObject([{ body: 'Is Tuesday OK?' }]);
  });
});

describe('cancellation', () => {
  beforeEach(async () => {
    await business.subscribeTo('business');
    await cancelPlan(server.context, business.workspaceId);
  });

  test('leaves the plan active during the paid period', async () => {
    await business.runDailyBillingAfterDays(27);

    expect(await business.getWorkspace()).toMatchObject({ planStatus: 'active' });
  });

  test('ends the plan instead of renewing it', async () => {
    await business.runDailyBillingAfterDays(31);

    expect(await business.getWorkspace()).toMatchObject({ planStatus: 'canceled' });
    expect(business.listChargedCents()).toEqual([2900]);
  });

  test('discards the saved card once the plan ends', async () => {
    const { providerRef } = await business.getSubscription();
    await business.runDailyBillingAfterDays(31);

    await waitUntil(() => expect(server.paymentService.declinedRefs).toContain(providerRef));
  });

  test('is undone by resuming', async () => {
    await resumePlan(server.context, business.workspaceId);
    await business.runDailyBillingAfterDays(31);

    expect(business.listChargedCents()).toEqual([2900, 2900]);
  });

  test('cannot be undone after the period, even before the daily job has run', async () => {
    server.clock.advanceBy(31 * DAY_MS);

    await expect(resumePlan(server.context, business.workspaceId)).rejects.toMatchObject({
      status: 409,
    });
  });
});

test('canceling a past-due plan ends it at once', async () => {
  await business.subscribeTo('business', 'approve_once');
  await business.runDailyBillingAfterDays(31);
  await cancelPlan(server.context, business.workspaceId);

  expect(await business.getWorkspace()).toMatchObject({ planStatus: 'canceled' });
});

test('canceling between the period end and the daily job does not renew', async () => {
  await business.subscribeTo('business');
  server.clock.advanceBy(31 * DAY_MS);
  await cancelPlan(server.context, business.workspaceId);

  expect(business.listChargedCents()).toEqual([2900]);
});

test('a changed card is first charged at the renewal', async () => {
  await business.subscribeTo('business', 'approve_once');
  await submitCheckout(await startCardChange(server.context, business.workspaceId), 'approve');
  await business.runDailyBillingAfterDays(31);

  expect(business.listChargedCents()).toEqual([2900, 2900]);
});
