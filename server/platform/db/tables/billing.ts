import type { Subscription } from '@inbox/core/contract/billing';
import type { Plan } from '@inbox/core/models/business';
import type { Timestamp } from '../column-types';

export interface SubscriptionRow extends Subscription {
  workspaceId: string;
  /** The plan that the current period was paid for. It stays "business" after a downgrade. */
  paidPlan: Plan | null;
  /** The provider's subscriptionRef. Null during the trial and once canceled. */
  providerRef: string | null;
  /** Periods end a whole number of months after this, so February does not move the billing day. */
  billingAnchor: string;
  /** When the daily job must next remind, renew, retry or end. Null once canceled. */
  nextActionAt: string | null;
}

/** Saved as "pending" before the provider is called, so that a crash loses no payment. */
export interface ChargeRow {
  /** Also the idempotency key. */
  id: string;
  workspaceId: string;
  /** "checkout" and "card_change" happen on the provider's page. The others use the saved card. */
  kind: 'checkout' | 'card_change' | 'renewal' | 'upgrade';
  status: 'pending' | 'paid' | 'declined' | 'abandoned';
  amountCents: number;
  /** `plan`, `billingAnchor` and `periodEndsAt` are copied to the subscription on payment. */
  plan: Plan;
  billingAnchor: string;
  periodEndsAt: string;
  /** The checkoutRef once the provider has returned one, or the subscriptionRef to charge. */
  providerRef: string | null;
  createdAt: string;
}

export interface BillingTables {
  subscriptions: SubscriptionRow;
  charges: ChargeRow;
  webSessions: {
    tokenHash: Buffer;
    userId: string;
    /** SHA-256 of the password hash at sign-in. A new password therefore ends the session. */
    passwordDigest: Buffer;
    expiresAt: Timestamp;
  };
}
