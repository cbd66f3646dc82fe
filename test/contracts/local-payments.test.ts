import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { createLocalPayments } from '@inbox/dev/stand-ins/payments/local-payments';
import { startPaymentService } from '@inbox/dev/stand-ins/payments/start-payment-service';
import { submitCheckout } from '@inbox/dev/stand-ins/payments/subscribe-business';
import { describePaymentsContract } from './payments-contract';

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
