import { DateTime } from 'luxon';
import { createApiClient } from '../client/api-client';
import { createAdjustableClock, type AdjustableClock } from '../server/adjustable-clock';
import { allocateFreeAddresses } from '../server/ports';
import { startFullStack, type FullStack } from '../server/start-full-stack';
import type { StackOptions } from '../server/start-stack';
import type { DemoAccount } from './create-demo-account';
import { DEMO_BUSINESS } from './demo-business';
import { DEMO_CUSTOMERS, type DemoCustomer, type DemoTime } from './demo-history';
import { replayEvent } from './replay-event';

function resolveTime(time: DemoTime): Date {
  const now = DateTime.now().setZone(DEMO_BUSINESS.timeZone);
  if ('minutesAgo' in time) return now.minus({ minutes: time.minutesAgo }).toJSDate();
  return now.minus({ days: time.daysAgo }).set({ hour: time.hour, minute: time.minute }).toJSDate();
}

async function replayCustomer(
  stack: FullStack,
  clock: AdjustableClock,
  account: DemoAccount,
  customer: DemoCustomer,
): Promise<void> {
  const { name, phone, email, events } = customer;
  const { id } = await createApiClient(stack.origin, account.ownerToken).createContact({
    name,
    phones: phone ? [phone] : [],
    emails: email ? [email] : [],
  });
  for (const event of events) {
    clock.setTime(resolveTime(event.time));
    await replayEvent(stack, account, { ...customer, id }, event);
  }
}

/**
 * Gives the demo business a week of history, through a second server whose clock is set back. That
 * server has its own ports and runs no jobs, so no other user's work sees that clock.
 */
export async function replayDemoHistory(
  options: Pick<StackOptions, 'databaseUrl' | 'environment'>,
  account: DemoAccount,
): Promise<void> {
  const clock = createAdjustableClock();
  const addresses = await allocateFreeAddresses();
  const stack = await startFullStack({ ...options, addresses, clock, shouldRunJobs: false });
  try {
    for (const customer of DEMO_CUSTOMERS) await replayCustomer(stack, clock, account, customer);
  } finally {
    await stack.stop();
  }
}
