import { DateTime } from 'luxon';
import PostalMime from 'postal-mime';
import { createApiClient, type ApiClient } from '../client/api-client';
import { onboardBusiness } from '../client/onboard-business';
import { waitUntil } from '../client/wait-until';
import type { AdjustableClock } from '../server/adjustable-clock';
import type { FullStack } from '../server/start-full-stack';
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

/** Creates the demo business and a week of its history, in a new database. */
export async function seedDemoIfNeeded(stack: FullStack, clock: AdjustableClock): Promise<void> {
  const { context } = stack.server;
  // Address rows are never deleted, so one shows that the database has been used before.
  if (await context.db.selectFrom('emailAddresses').select('id').limit(1).executeTakeFirst())
    return;

  console.log('Creating the demo business…');
  const business = await onboardBusiness(stack.origin, DEMO_BUSINESS);
  const { workspaceId } = await business.api.getBusinessHours();
  await subscribeBusiness(context, workspaceId, 'business');
  await applyDemoSettings(business.api);
  const teammate = await addDemoTeammate(stack, business.api);
  for (const customer of DEMO_CUSTOMERS)
    await replayCustomer({ stack, business, teammate }, clock, customer);
  clock.reset();
}
