import { setUpTestServer } from '../../../test/support/test-server';
import { createSubscriber, type TestSubscriber } from '../../../test/support/test-subscriber';
import { waitUntil } from '../../../test/support/wait-until';
import { DAY_MS } from '../../platform/time';
import { listBillingHistory } from './charges';
import { runDailyBilling, settlePendingCharges } from './reconcile-subscriptions';

const server = setUpTestServer();
let business: TestSubscriber;

beforeEach(async () => {
  business = await createSubscriber(server);
});

const getPlanStatus = async () => (await business.getWorkspace()).planStatus;
const listOwnerMail = () =>
  server.mailCatcher.messages
    .filter((mail) => mail.envelopeTo.includes(business.email))
    .map((mail) => mail.raw);

/** Makes the provider charge this business, and then fail before it responds. */
function dropChargeResponses() {
  const { payments } = server.paymentService;
  const { chargeSubscription } = payments;
  return jest.spyOn(payments, 'chargeSubscription').mockImplementation(async (charge) => {
    const result = await chargeSubscription(charge);
    if (charge.subscriptionRef.includes(business.email)) throw new Error('Connection reset');
    return result;
  });
}

describe('trial', () => {
  test('starts with onboarding, on Solo, for 14 days', async () => {
    const { createdAt } = await business.getWorkspace();

    expect(await business.api.getSubscription()).toMatchObject({
      plan: 'solo',
      status: 'trialing',
      periodEndsAt: new Date(Date.parse(createdAt) + 14 * DAY_MS).toISOString(),
    });
  });

  test('is still active after 13 days', async () => {
    await business.runDailyBillingAfterDays(13);

    expect(await getPlanStatus()).toBe('active');
  });

  test('mails the owner three days before it ends', async () => {
    await business.runDailyBillingAfterDays(11);

    await waitUntil(() =>
      expect(listOwnerMail()).toEqual([expect.stringContaining('Your free trial ends soon')]),
    );
  });

  test('makes the inbox read-only after 14 days', async () => {
    await business.runDailyBillingAfterDays(14);

    await expect(business.sendText('Hello')).rejects.toMatchObject({ code: 'plan_canceled' });
  });
});

describe('renewal', () => {
  beforeEach(() => business.subscribeTo('business'));

  test('charges once if the job runs concurrently and again', async () => {
    server.clock.advanceBy(31 * DAY_MS);
    await Promise.all([runDailyBilling(server.context), runDailyBilling(server.context)]);
    await runDailyBilling(server.context);

    expect(business.listChargedCents()).toEqual([2900, 2900]);
  });

  test('keeps the plan active while the provider fails', async () => {
    dropChargeResponses();
    await business.runDailyBillingAfterDays(31);

    expect(await getPlanStatus()).toBe('active');
  });

  test('completes without a second charge after a lost response', async () => {
    const chargeSpy = dropChargeResponses();
    await business.runDailyBillingAfterDays(31);
    chargeSpy.mockRestore();
    await settlePendingCharges(server.context);

    expect(business.listChargedCents()).toEqual([2900, 2900]);
    expect(await listBillingHistory(server.context.db, business.workspaceId)).toMatchObject([
      { kind: 'renewal', status: 'paid' },
      { kind: 'checkout', status: 'paid' },
    ]);
  });

  test('of one business is not prevented by a failure for another', async () => {
    const otherBusiness = await createSubscriber(server);
    await otherBusiness.subscribeTo('business');
    dropChargeResponses();
    await business.runDailyBillingAfterDays(31);

    expect(otherBusiness.listChargedCents()).toEqual([2900, 2900]);
  });
});

describe('declined renewal', () => {
  let subscriptionRef: string;

  beforeEach(async () => {
    await business.subscribeTo('business');
    subscriptionRef = (await business.getSubscription()).providerRef!;
    server.paymentService.declinedRefs.add(subscriptionRef);
    await business.runDailyBillingAfterDays(31);
  });

  test('makes the plan past due', async () => {
    expect(await getPlanStatus()).toBe('past_due');
  });

  test('mails the owner', async () => {
    await waitUntil(() =>
      expect(listOwnerMail()).toEqual([expect.stringContaining('Your last payment')]),
    );
  });

  test('leaves sending available during the grace period', async () => {
    await business.runDailyBillingAfterDays(13);

    await expect(business.sendText('Hello')).resolves.toMatchObject({ status: 'queued' });
  });

  test('cancels the plan 14 days after the first failure, despite retries', async () => {
    await business.runDailyBillingAfterDays(13);
    await business.runDailyBillingAfterDays(1);

    expect(await getPlanStatus()).toBe('canceled');
  });

  test('is retried after three days', async () => {
    server.paymentService.declinedRefs.delete(subscriptionRef);
    await business.runDailyBillingAfterDays(3);

    expect(await getPlanStatus()).toBe('active');
  });

  test('is not retried after the owner pays at checkout', async () => {
    await business.subscribeTo('business');
    await business.runDailyBillingAfterDays(14);

    expect(business.listChargedCents()).toEqual([2900, 2900]);
    expect(await getPlanStatus()).toBe('active');
  });
});

test.each([{ plan: 'business' }, { planStatus: 'canceled' }] as const)(
  'corrects a workspace that has drifted to %j',
  async (drift) => {
    await business.setPlan(drift);
    await runDailyBilling(server.context);

    expect(await business.getWorkspace()).toMatchObject({ plan: 'solo', planStatus: 'active' });
  },
);
