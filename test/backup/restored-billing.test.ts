import { changePlan } from '@inbox/server/features/billing/manage-plan';
import { runDailyBilling } from '@inbox/server/features/billing/reconcile-subscriptions';
import { getSubscription } from '@inbox/server/features/billing/subscriptions';
import { DAY_MS } from '@inbox/server/platform/time';
import type { TestServer } from '../support/test-server';
import { createSubscriber, type TestSubscriber } from '../support/test-subscriber';
import { setUpRestorableServers } from './set-up-restorable-servers';

// The rest of the trial, then one paid month.
const DAYS_UNTIL_RENEWAL = 14 + 31;

const startServer = setUpRestorableServers();
let originalServer: TestServer;
let business: TestSubscriber;
let dump: Buffer;

beforeEach(async () => {
  const { server, createDump } = await startServer();
  originalServer = server;
  business = await createSubscriber(server);
  await business.subscribeTo('solo');
  dump = createDump();
});

/** Only the database goes back: the time and the payment provider's records stay current. */
async function restoreDump() {
  const { server } = await startServer(dump);
  server.context.providers.payments = originalServer.context.providers.payments;
  server.clock.setTime(originalServer.clock.now());
  return server;
}

test('a renewal paid after the dump is not charged again', async () => {
  await business.runDailyBillingAfterDays(DAYS_UNTIL_RENEWAL);

  await runDailyBilling((await restoreDump()).context);

  expect(business.listChargedCents()).toEqual([1200, 1200]);
});

test('a renewal paid after the dump extends the restored subscription', async () => {
  await business.runDailyBillingAfterDays(DAYS_UNTIL_RENEWAL);
  const { context } = await restoreDump();

  await runDailyBilling(context);

  expect(await getSubscription(context.db, business.workspaceId)).toEqual(
    await business.getSubscription(),
  );
});

test('a renewal paid at its second attempt is not charged again', async () => {
  const { declinedRefs } = originalServer.paymentService;
  declinedRefs.add((await business.getSubscription()).providerRef!);
  await business.runDailyBillingAfterDays(DAYS_UNTIL_RENEWAL);
  declinedRefs.clear();
  await business.runDailyBillingAfterDays(3);
  const { context, clock } = await restoreDump();

  await runDailyBilling(context);
  clock.advanceBy(3 * DAY_MS);
  await runDailyBilling(context);

  expect(business.listChargedCents()).toEqual([1200, 1200]);
});

test('an upgrade paid after the dump is not charged again when the owner repeats it', async () => {
  await business.subscribeTo('business');

  await changePlan((await restoreDump()).context, business.workspaceId, 'business');

  expect(business.listChargedCents()).toEqual([1200, expect.any(Number)]);
});
