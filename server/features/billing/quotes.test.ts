import type { SubscriptionRow } from '../../platform/db/tables/billing';
import { formatPrice, quotePlanChange, quoteRenewal } from './quotes';

const PRICES = { soloPriceCents: 1200, businessPriceCents: 2900 };
const toTimestamp = (date: string) => new Date(date).toISOString();

const PAID_SOLO: SubscriptionRow = {
  workspaceId: 'workspace',
  plan: 'solo',
  paidPlan: 'solo',
  status: 'active',
  providerRef: 'card',
  billingAnchor: toTimestamp('2027-04-01'),
  periodEndsAt: toTimestamp('2027-05-01'),
  nextActionAt: toTimestamp('2027-05-01'),
  cancelAtPeriodEnd: false,
  graceEndsAt: null,
};
const TRIAL: SubscriptionRow = {
  ...PAID_SOLO,
  status: 'trialing',
  paidPlan: null,
  periodEndsAt: PAID_SOLO.billingAnchor,
};

test('an upgrade halfway through the period costs half the price difference', () => {
  expect(quotePlanChange(PAID_SOLO, 'business', PRICES, new Date('2027-04-16'))).toMatchObject({
    amountCents: 850,
    periodEndsAt: PAID_SOLO.periodEndsAt,
  });
});

test('an upgrade in the last minute of the period is not free', () => {
  const quote = quotePlanChange(PAID_SOLO, 'business', PRICES, new Date('2027-04-30T23:59Z'));

  expect(quote?.amountCents).toBe(50);
});

test('buying Solo during the trial keeps the remaining trial days', () => {
  const quote = quotePlanChange(TRIAL, 'solo', PRICES, new Date('2027-03-20'));

  expect(quote?.periodEndsAt).toBe(toTimestamp('2027-05-01'));
});

test('buying Business during the trial starts the paid month at once', () => {
  const quote = quotePlanChange(TRIAL, 'business', PRICES, new Date('2027-03-20'));

  expect(quote).toMatchObject({ amountCents: 2900, periodEndsAt: toTimestamp('2027-04-20') });
});

test('paying while past due does not make the grace days free', () => {
  const quote = quotePlanChange(
    { ...PAID_SOLO, status: 'past_due' },
    'solo',
    PRICES,
    new Date('2027-05-10'),
  );

  expect(quote?.periodEndsAt).toBe(toTimestamp('2027-06-01'));
});

test('a billing day of the 31st returns after February', () => {
  const subscription = { ...PAID_SOLO, billingAnchor: toTimestamp('2027-01-31') };

  expect(quoteRenewal(subscription, PRICES, new Date('2027-02-28')).periodEndsAt).toBe(
    toTimestamp('2027-03-31'),
  );
});

test.each([
  [1200, '$12'],
  [850, '$8.50'],
])('formats %i cents as %s', (amountCents, expected) => {
  expect(formatPrice(amountCents)).toBe(expected);
});
