import { DateTime } from 'luxon';
import PostalMime from 'postal-mime';
import { createApiClient, type ApiClient } from '../client/api-client';
import { onboardBusiness } from '../client/onboard-business';
import { waitUntil } from '../client/wait-until';
import { createAdjustableClock, type AdjustableClock } from '../server/adjustable-clock';
import { runStatement } from '../server/local-database';
import { allocateFreeAddresses } from '../server/ports';
import { startFullStack, type FullStack } from '../server/start-full-stack';
import type { StackOptions } from '../server/start-stack';
import { subscribeBusiness } from '../stand-ins/payments/subscribe-business';
import { DEMO_BUSINESS, DEMO_TEAMMATE } from './demo-business';
import { DEMO_CUSTOMERS, type DemoCustomer, type DemoTime } from './demo-history';
import { applyDemoSettings } from './demo-settings';
import { replayEvent, type DemoContext } from './replay-event';

function resolveTime(time: DemoTime): Date {
  const now = DateTime.now().setZone(DEMO_BUSINESS.timeZone);
  if ('minutesAgo' in time) return now.minus({ minutes: time.minutesAgo }).toJSDate();
  return now.minus({ days: time.daysAgo }).set({ hour: time.hour, minute: time.minute }).toJSDate();
}

async function addDemoTeammate(
  { origin, mailCatcher }: FullStack,
  ownerApi: ApiClient,
): Promise<DemoContext['teammate']> {
  const { email, displayName } = DEMO_TEAMMATE;
  const member = await ownerApi.inviteTeammate({ email });
  const inviteLink = await waitUntil(async () => {
    const { text = '' } = await PostalMime.parse(
      mailCatcher.messages.find((mail) => mail.envelopeTo.includes(email))?.raw ?? '',
    );
    const [link] = /^http\S+/m.exec(text) ?? [];
    if (!link) throw new Error(`No invite link was mailed to ${email}`);
    return link;
  });
  const { token } = await createApiClient(origin).joinTeam({
    code: inviteLink,
    displayName,
    password: DEMO_BUSINESS.password,
  });
  return { api: createApiClient(origin, token), memberId: member.id };
}

async function replayCustomer(
  context: DemoContext,
  clock: AdjustableClock,
  customer: DemoCustomer,
): Promise<void> {
  const { name, phone, email, events } = customer;
  const { id } = await context.business.api.createContact({
    name,
    phones: phone ? [phone] : [],
    emails: email ? [email] : [],
  });
  for (const event of events) {
    clock.setTime(resolveTime(event.time));
    await replayEvent(context, { ...customer, id }, event);
  }
}

async function createDemoBusiness(stack: FullStack, clock: AdjustableClock): Promise<void> {
  const { context } = stack.server;
  const business = await onboardBusiness(stack.origin, DEMO_BUSINESS);
  const { workspaceId } = await business.api.getBusinessHours();
  await subscribeBusiness(context, workspaceId, 'business');
  await applyDemoSettings(business.api);
  const teammate = await addDemoTeammate(stack, business.api);
  for (const customer of DEMO_CUSTOMERS)
    await replayCustomer({ stack, business, teammate }, clock, customer);
}

/** Address rows are never deleted, so one shows that the database has been used before. */
async function isDatabaseUsed(databaseUrl: string): Promise<boolean> {
  const hasRows = async (query: string): Promise<boolean> =>
    (await runStatement(databaseUrl, query)).rows.length > 0;
  const isMigrated = await hasRows("select from pg_tables where tablename = 'email_addresses'");
  return isMigrated && hasRows('select from email_addresses limit 1');
}

/**
 * Creates the demo business and a week of its history, in a new database. It runs a server of its
 * own on free ports, because no other client may reach a server whose clock is set back.
 */
export async function seedDemoIfNeeded(
  options: Pick<StackOptions, 'databaseUrl' | 'environment' | 'dnsZoneFile'>,
): Promise<void> {
  if (await isDatabaseUsed(options.databaseUrl)) return;

  console.log('Creating the demo business…');
  const clock = createAdjustableClock();
  const stack = await startFullStack({
    ...options,
    clock,
    addresses: await allocateFreeAddresses(),
  });
  await createDemoBusiness(stack, clock).finally(stack.stop);
}
