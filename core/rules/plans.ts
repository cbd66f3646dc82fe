import { DateTime } from 'luxon';
import type { Subscription } from '../contract/billing';
import { LIMITS } from '../limits';
import type { Plan } from '../models/business';

/** The owner is warned this many days before the trial ends. */
export const TRIAL_WARNING_DAYS = 3;

export const PLAN_NAMES: Record<Plan, string> = { solo: 'Solo', business: 'Business' };

export const PLAN_FEATURES: Record<Plan, string[]> = {
  solo: [
    'One local or toll-free number',
    'A free email address',
    'Calls, texts and email in one inbox',
    'Voicemail transcribed into text',
  ],
  business: [
    'Everything in Solo',
    'Email on your own domain',
    `Up to ${LIMITS.extraAddressCount} extra addresses`,
    `Up to ${LIMITS.teammateCount} teammates`,
  ],
};

export function formatPlanDate(timestamp: string, timeZone: string): string {
  return DateTime.fromISO(timestamp, { zone: timeZone, locale: 'en-US' }).toLocaleString(
    DateTime.DATE_MED,
  );
}

interface StatusBadge {
  statusLabel: string;
  tone: 'info' | 'success' | 'warning' | 'danger';
}

export const STATUS_BADGES: Record<Subscription['status'] | 'ending', StatusBadge> = {
  trialing: { statusLabel: 'Free trial', tone: 'info' },
  active: { statusLabel: 'Active', tone: 'success' },
  ending: { statusLabel: 'Ending', tone: 'warning' },
  past_due: { statusLabel: 'Past due', tone: 'warning' },
  canceled: { statusLabel: 'Canceled', tone: 'danger' },
};

/** Says what happens next and when, in the same words in the app, on the web and by email. */
export function describeSubscription(
  { status, periodEndsAt, graceEndsAt, cancelAtPeriodEnd }: Subscription,
  timeZone: string,
): StatusBadge & { explanation: string } {
  const date = formatPlanDate(graceEndsAt ?? periodEndsAt, timeZone);
  const explanations = {
    trialing: `Your free trial ends on ${date}. Without a plan, calls and texts stop then.`,
    active: `Your plan renews on ${date}.`,
    ending: `Your plan won’t renew. Everything works until ${date}.`,
    past_due: `Your last payment didn’t go through. Unless it’s paid, calls and texts stop on ${date}.`,
    canceled: 'Your plan has ended. Calls and texts don’t reach you, and the inbox is read-only.',
  };
  const state = cancelAtPeriodEnd ? 'ending' : status;
  return { ...STATUS_BADGES[state], explanation: explanations[state] };
}

export function isTrialEndingSoon({ status, periodEndsAt }: Subscription, now: Date): boolean {
  const warningStart = DateTime.fromISO(periodEndsAt, { zone: 'utc' }).minus({
    days: TRIAL_WARNING_DAYS,
  });
  return status === 'trialing' && now >= warningStart.toJSDate();
}
