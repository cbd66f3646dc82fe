import type { Plan } from '@inbox/core/models/business';
import { DateTime } from 'luxon';
import type { ChargeRow, SubscriptionRow } from '../../platform/db/tables/billing';
import type { Settings } from '../../settings';

// Card processors refuse smaller amounts.
const MINIMUM_CHARGE_CENTS = 50;

export type Prices = Pick<Settings, 'soloPriceCents' | 'businessPriceCents'>;

/** What a charge would cost and what it would buy. */
export type Quote = Pick<
  ChargeRow,
  'kind' | 'plan' | 'amountCents' | 'billingAnchor' | 'periodEndsAt'
>;

export function getPriceCents(prices: Prices, plan: Plan): number {
  return plan === 'solo' ? prices.soloPriceCents : prices.businessPriceCents;
}

export function formatPrice(amountCents: number): string {
  return (amountCents / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
    trailingZeroDisplay: 'stripIfInteger',
  });
}

function addMonths(timestamp: string, monthCount: number): Date {
  return DateTime.fromISO(timestamp, { zone: 'utc' }).plus({ months: monthCount }).toJSDate();
}

/** Returns the first monthly anniversary of `billingAnchor` that is later than `now`. */
function getPeriodEnd(billingAnchor: string, now: Date): string {
  let monthCount = 1;
  while (addMonths(billingAnchor, monthCount) <= now) monthCount += 1;
  return addMonths(billingAnchor, monthCount).toISOString();
}

export function quoteRenewal(
  { plan, billingAnchor }: SubscriptionRow,
  prices: Prices,
  now: Date,
): Quote {
  return {
    kind: 'renewal',
    plan,
    amountCents: getPriceCents(prices, plan),
    billingAnchor,
    periodEndsAt: getPeriodEnd(billingAnchor, now),
  };
}

function quoteCheckout(
  subscription: SubscriptionRow,
  plan: Plan,
  prices: Prices,
  now: Date,
): Quote {
  const { status } = subscription;
  // Paying for Solo early keeps the rest of the trial, and paying late covers the grace days used.
  const keepsAnchor = (status === 'trialing' && plan === 'solo') || status === 'past_due';
  const billingAnchor = keepsAnchor ? subscription.billingAnchor : now.toISOString();
  return {
    ...quoteRenewal({ ...subscription, plan, billingAnchor }, prices, now),
    kind: 'checkout',
  };
}

/** Charges the price difference for the time that is left in the period. */
function quoteUpgrade(
  { billingAnchor, periodEndsAt }: SubscriptionRow,
  prices: Prices,
  now: Date,
): Quote {
  const periodEndMs = Date.parse(periodEndsAt);
  const monthDurationMs = periodEndMs - addMonths(periodEndsAt, -1).getTime();
  const remainingMonths = (periodEndMs - now.getTime()) / monthDurationMs;
  const proratedCents = Math.round(
    (prices.businessPriceCents - prices.soloPriceCents) * remainingMonths,
  );
  const amountCents = Math.max(proratedCents, MINIMUM_CHARGE_CENTS);
  return { kind: 'upgrade', plan: 'business', amountCents, billingAnchor, periodEndsAt };
}

/** Returns null if the payment for the current period already covers `plan`. */
export function quotePlanChange(
  subscription: SubscriptionRow,
  plan: Plan,
  prices: Prices,
  now: Date,
): Quote | null {
  if (subscription.status !== 'active') return quoteCheckout(subscription, plan, prices, now);
  const isCovered = plan === 'solo' || subscription.paidPlan === 'business';
  return isCovered ? null : quoteUpgrade(subscription, prices, now);
}

export function quoteCardChange({ plan, billingAnchor, periodEndsAt }: SubscriptionRow): Quote {
  return { kind: 'card_change', plan, amountCents: 0, billingAnchor, periodEndsAt };
}
