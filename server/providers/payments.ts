import type { Closable } from './provider-context';

export interface CheckoutRequest {
  /** In US cents. With 0, the checkout only saves a card. */
  amountCents: number;
  description: string;
  customerEmail: string;
  /** Where the provider sends the browser afterward, whatever the result. */
  returnUrl: string;
}

export interface Checkout {
  checkoutRef: string;
  /** The provider's own page, so that no card number reaches this server. */
  url: string;
}

export type FinalCheckoutResult =
  /** `subscriptionRef` identifies the saved card and the customer's consent to charge it. */
  { status: 'paid'; subscriptionRef: string } | { status: 'declined' } | { status: 'abandoned' };

export type CheckoutResult = FinalCheckoutResult | { status: 'open' };

export interface SubscriptionCharge {
  subscriptionRef: string;
  /**
   * Repeating a key must return the first result and must not charge again. After a restore from
   * backup, a key can recur weeks later and with another `subscriptionRef` or `amountCents`.
   */
  idempotencyKey: string;
  /** In US cents. */
  amountCents: number;
  description: string;
}

/** The server decides when and how much to charge. The provider never renews by itself. */
export interface Payments extends Closable {
  startCheckout: (request: CheckoutRequest) => Promise<Checkout>;
  /** A result other than "open" never changes. */
  getCheckoutResult: (checkoutRef: string) => Promise<CheckoutResult>;
  /** Idempotent. Makes an open checkout unpayable, and returns the checkout's final result. */
  closeCheckout: (checkoutRef: string) => Promise<FinalCheckoutResult>;
  /** "declined" is final. A thrown error or a timeout is retried with the same idempotencyKey. */
  chargeSubscription: (charge: SubscriptionCharge) => Promise<{ status: 'paid' | 'declined' }>;
  /** Idempotent. Discards the saved card, so that later charges are declined. */
  cancelSubscription: (subscriptionRef: string) => Promise<void>;
}
