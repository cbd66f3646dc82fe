import { describePaymentsContract } from '../../../test/contracts/payments-contract';
import { LOOPBACK_HOST } from '../../server/ports';
import { createLocalPayments } from './local-payments';
import { startPaymentService } from './start-payment-service';
import { submitCheckout } from './subscribe-business';

describePaymentsContract('local stand-in', async () => {
  const { payments, ledger, stop } = await startPaymentService({
    host: LOOPBACK_HOST,
    publicHost: LOOPBACK_HOST,
    port: 0,
  });
  const listChargedCents = (subscriptionRef: string) =>
    ledger
      .filter((entry) => entry.subscriptionRef === subscriptionRef)
      .map((entry) => entry.amountCents);
  return { payments, submitCheckout, listChargedCents, stop };
});

test('a subscription renews after the stand-in restarts', async () => {
  const firstRun = createLocalPayments(String);
  const { checkoutRef } = await firstRun.payments.startCheckout({
    amountCents: 1200,
    description: 'Solo',
    customerEmail: 'owner@example.com',
    returnUrl: '/',
  });
  firstRun.decideCheckout(checkoutRef, 'approve');

  const result = await createLocalPayments(String).payments.chargeSubscription({
    ...firstRun.ledger[0]!,
    idempotencyKey: 'renewal-1',
    description: 'Solo',
  });

  expect(result).toEqual({ status: 'paid' });
});
