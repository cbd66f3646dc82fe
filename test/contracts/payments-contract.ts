import { randomUUID } from 'node:crypto';
import type { Payments } from '@inbox/server/providers/payments';

export interface PaymentsHarness {
  payments: Payments;
  /** Acts as the customer on the provider's page, and returns the URL that it redirects to. */
  submitCheckout: (
    url: string,
    decision: 'approve' | 'approve_once' | 'decline',
  ) => Promise<string>;
  /** Reads the provider's own records of what it took from a saved card, oldest first. */
  listChargedCents: (subscriptionRef: string) => Promise<number[]> | number[];
  stop: () => Promise<void>;
}

const RETURN_URL = 'https://inbox.example.com/account/checkouts/1';

export function describePaymentsContract(
  name: string,
  startHarness: () => Promise<PaymentsHarness>,
) {
  describe(`Payments contract: ${name}`, () => {
    let harness: PaymentsHarness;
    let payments: Payments;

    beforeAll(async () => {
      harness = await startHarness();
      payments = harness.payments;
    });
    afterAll(() => harness.stop());

    const startCheckout = (amountCents = 1200) =>
      payments.startCheckout({
        amountCents,
        description: 'Solo, one month',
        customerEmail: 'owner@example.com',
        returnUrl: RETURN_URL,
      });

    const chargeSubscription = (
      subscriptionRef: string,
      idempotencyKey = randomUUID(),
      amountCents = 2900,
    ) =>
      payments.chargeSubscription({
        subscriptionRef,
        idempotencyKey,
        amountCents,
        description: 'Business, one month',
      });

    async function createSubscription(
      decision: 'approve' | 'approve_once' = 'approve',
      amountCents?: number,
    ) {
      const { checkoutRef, url } = await startCheckout(amountCents);
      await harness.submitCheckout(url, decision);
      const result = await payments.getCheckoutResult(checkoutRef);
      if (result.status !== 'paid') throw new Error(`Checkout is ${result.status}, expected paid`);
      return result.subscriptionRef;
    }

    test('a new checkout is open', async () => {
      const { checkoutRef } = await startCheckout();

      expect(await payments.getCheckoutResult(checkoutRef)).toEqual({ status: 'open' });
    });

    test('an approved checkout charges its amount', async () => {
      expect(await harness.listChargedCents(await createSubscription())).toEqual([1200]);
    });

    test('a declined checkout reports "declined"', async () => {
      const { checkoutRef, url } = await startCheckout();
      await harness.submitCheckout(url, 'decline');

      expect(await payments.getCheckoutResult(checkoutRef)).toEqual({ status: 'declined' });
    });

    test('the checkout page redirects to returnUrl', async () => {
      const { url } = await startCheckout();

      expect(await harness.submitCheckout(url, 'approve')).toContain(RETURN_URL);
    });

    test('a checkout of 0 cents saves a card without charging it', async () => {
      const subscriptionRef = await createSubscription('approve', 0);
      await chargeSubscription(subscriptionRef);

      expect(await harness.listChargedCents(subscriptionRef)).toEqual([2900]);
    });

    test('a closed checkout cannot be paid', async () => {
      const { checkoutRef, url } = await startCheckout();
      await payments.closeCheckout(checkoutRef);
      await Promise.allSettled([harness.submitCheckout(url, 'approve')]);

      expect(await payments.getCheckoutResult(checkoutRef)).toEqual({ status: 'abandoned' });
    });

    test('closing a paid checkout returns the payment', async () => {
      const { checkoutRef, url } = await startCheckout();
      await harness.submitCheckout(url, 'approve');

      expect(await payments.closeCheckout(checkoutRef)).toMatchObject({ status: 'paid' });
    });

    test('concurrent charges with one idempotency key charge once', async () => {
      const subscriptionRef = await createSubscription();
      const key = randomUUID();
      const results = await Promise.all([
        chargeSubscription(subscriptionRef, key),
        chargeSubscription(subscriptionRef, key),
      ]);

      expect(results).toEqual([{ status: 'paid' }, { status: 'paid' }]);
      expect(await harness.listChargedCents(subscriptionRef)).toEqual([1200, 2900]);
    });

    test('a key repeated with another amount returns the first result', async () => {
      const subscriptionRef = await createSubscription();
      const key = randomUUID();
      await chargeSubscription(subscriptionRef, key);

      expect(await chargeSubscription(subscriptionRef, key, 500)).toEqual({ status: 'paid' });
      expect(await harness.listChargedCents(subscriptionRef)).toEqual([1200, 2900]);
    });

    test('a key repeated with a canceled subscription returns the first result', async () => {
      const canceledRef = await createSubscription();
      await payments.cancelSubscription(canceledRef);
      const key = randomUUID();
      await chargeSubscription(await createSubscription(), key);

      expect(await chargeSubscription(canceledRef, key)).toEqual({ status: 'paid' });
    });

    test('a refused card is a "declined" result, not an error', async () => {
      const subscriptionRef = await createSubscription('approve_once');

      expect(await chargeSubscription(subscriptionRef)).toEqual({ status: 'declined' });
    });

    test('a canceled subscription cannot be charged', async () => {
      const subscriptionRef = await createSubscription();
      await payments.cancelSubscription(subscriptionRef);

      expect(await chargeSubscription(subscriptionRef)).toEqual({ status: 'declined' });
    });

    test('cancelSubscription is idempotent', async () => {
      const subscriptionRef = await createSubscription();
      await payments.cancelSubscription(subscriptionRef);

      await expect(payments.cancelSubscription(subscriptionRef)).resolves.toBeUndefined();
    });
  });
}
