import { randomUUID } from 'node:crypto';
import type {
  CheckoutRequest,
  FinalCheckoutResult,
  Payments,
} from '@inbox/server/providers/payments';

export const CHECKOUT_DECISIONS = ['approve', 'approve_once', 'decline'] as const;

/** "approve_once" pays the checkout with a card whose later charges are declined. */
export type CheckoutDecision = (typeof CHECKOUT_DECISIONS)[number];

export interface LocalCheckout extends CheckoutRequest {
  /** Undefined while the checkout is open. */
  result?: FinalCheckoutResult;
}

export interface LocalPayments {
  payments: Payments;
  /** Every amount that was taken, oldest first. */
  ledger: { subscriptionRef: string; amountCents: number }[];
  /** The subscriptionRefs whose charges are declined. Canceling adds one; tests may too. */
  declinedRefs: Set<string>;
  findCheckout: (checkoutRef: string) => LocalCheckout | undefined;
  /** Does nothing unless the checkout is open. */
  decideCheckout: (checkoutRef: string, decision: CheckoutDecision) => void;
}

/**
 * Keeps its state in memory. A subscriptionRef starts with the decision that created it, so
 * subscriptions in the development database behave the same after a restart.
 */
export function createLocalPayments(
  getCheckoutUrl: (checkoutRef: string) => string,
): LocalPayments {
  const checkouts = new Map<string, LocalCheckout>();
  const statusesByKey = new Map<string, 'paid' | 'declined'>();
  const declinedRefs = new Set<string>();
  const ledger: LocalPayments['ledger'] = [];

  function chargeCard(subscriptionRef: string, amountCents: number): 'paid' | 'declined' {
    if (!subscriptionRef.startsWith('approve:') || declinedRefs.has(subscriptionRef)) {
      return 'declined';
    }
    ledger.push({ subscriptionRef, amountCents });
    return 'paid';
  }

  const payments: Payments = {
    startCheckout(request) {
      const checkoutRef = randomUUID();
      checkouts.set(checkoutRef, { ...request });
      return Promise.resolve({ checkoutRef, url: getCheckoutUrl(checkoutRef) });
    },
    getCheckoutResult(checkoutRef) {
      const checkout = checkouts.get(checkoutRef);
      return Promise.resolve(checkout?.result ?? { status: checkout ? 'open' : 'abandoned' });
    },
    closeCheckout(checkoutRef) {
      const checkout = checkouts.get(checkoutRef);
      const result = checkout?.result ?? { status: 'abandoned' };
      if (checkout) checkout.result = result;
      return Promise.resolve(result);
    },
    chargeSubscription({ subscriptionRef, idempotencyKey, amountCents }) {
      const status = statusesByKey.get(idempotencyKey) ?? chargeCard(subscriptionRef, amountCents);
      statusesByKey.set(idempotencyKey, status);
      return Promise.resolve({ status });
    },
    cancelSubscription(subscriptionRef) {
      declinedRefs.add(subscriptionRef);
      return Promise.resolve();
    },
  };

  return {
    payments,
    ledger,
    declinedRefs,
    findCheckout: (checkoutRef) => checkouts.get(checkoutRef),
    decideCheckout(checkoutRef, decision) {
      const checkout = checkouts.get(checkoutRef);
      if (!checkout || checkout.result) return;
      if (decision === 'decline') {
        checkout.result = { status: 'declined' };
        return;
      }
      const subscriptionRef = `${decision}:${checkout.customerEmail}:${checkoutRef}`;
      checkout.result = { status: 'paid', subscriptionRef };
      if (checkout.amountCents > 0) {
        ledger.push({ subscriptionRef, amountCents: checkout.amountCents });
      }
    },
  };
}
