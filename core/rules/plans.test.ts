import type { Subscription } from '../contract/billing';
import { isTrialEndingSoon } from './plans';

const TRIAL: Subscription = {
  plan: 'solo',
  status: 'trialing',
  periodEndsAt: '2027-03-15T12:00:00.000Z',
  cancelAtPeriodEnd: false,
  graceEndsAt: null,
};

test.each([
  ['2027-03-12T11:59:59Z', false],
  ['2027-03-12T12:00:00Z', true],
])('at %s, isTrialEndingSoon is %s', (now, expected) => {
  expect(isTrialEndingSoon(TRIAL, new Date(now))).toBe(expected);
});

test('a paid period that is about to renew is not an ending trial', () => {
  expect(isTrialEndingSoon({ ...TRIAL, status: 'active' }, new Date('2027-03-15'))).toBe(false);
});
