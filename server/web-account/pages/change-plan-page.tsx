import type { Business, Plan } from '@inbox/core/models/business';
import { formatPlanDate, PLAN_FEATURES } from '@inbox/core/rules/plans';
import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import {
  formatPrice,
  getPriceCents,
  quotePlanChange,
  type Quote,
} from '../../features/billing/quotes';
import { getSubscription } from '../../features/billing/subscriptions';
import { loadBusiness } from '../../features/sync/load-business';
import { getWorkspace } from '../../features/workspaces/workspaces';
import type { ServerContext } from '../../platform/context';
import { Form } from '../components/form';
import { IconList } from '../components/icon-list';
import { getPlanChangeLabel } from '../components/plan-comparison';
import { generateCsrfToken } from '../csrf';
import { PATHS } from '../paths';
import { sendConfirmationPage } from './send-account-page';

function listDowngradeEffects({ members, senderAddresses, address }: Business): string[] {
  const teammates = members.filter(
    ({ role, status }) => role === 'teammate' && status !== 'removed',
  );
  return [
    ...senderAddresses
      .filter((senderAddress) => senderAddress !== address)
      .map((extraAddress) => `${extraAddress} stops sending and receiving email.`),
    ...teammates.map(({ status, displayName, email }) =>
      status === 'active'
        ? `${displayName} is signed out and removed from the team.`
        : `The invite to ${email} stops working.`,
    ),
    'You can’t use your own domain, extra addresses or teammates.',
  ];
}

function DowngradeEffects({ business }: { business: Business }): ReactNode {
  return (
    <>
      <h2>What stops right away</h2>
      <IconList icon="cross" lines={listDowngradeEffects(business)} />
      <h2>What stays</h2>
      <IconList
        icon="check"
        lines={[`Your number and ${business.address}.`, 'All of your history and contacts.']}
      />
    </>
  );
}

function describePayment(quote: Quote | null): { note: string; buttonLabel: string } {
  if (!quote) {
    return {
      note: 'This month is already paid for, and isn’t refunded.',
      buttonLabel: 'Confirm change',
    };
  }
  if (quote.kind === 'upgrade') {
    return {
      note: 'Your saved card is charged the difference for the rest of this period.',
      buttonLabel: `Pay ${formatPrice(quote.amountCents)} and upgrade`,
    };
  }
  return {
    note: 'You enter your card on the next page. Cancel any time.',
    buttonLabel: 'Continue to payment',
  };
}

export async function sendChangePlanPage(
  { db, settings, clock }: ServerContext,
  reply: FastifyReply,
  workspaceId: string,
  plan: Plan,
): Promise<FastifyReply> {
  const subscription = await getSubscription(db, workspaceId);
  const title = getPlanChangeLabel(subscription, plan);
  if (!title) return reply.redirect(PATHS.overview);

  const business = await loadBusiness(db, await getWorkspace(db, workspaceId));
  const quote = quotePlanChange(subscription, plan, settings, clock.now());
  const periodEndDate = formatPlanDate(
    (quote ?? subscription).periodEndsAt,
    business.workspace.timeZone,
  );
  const { note, buttonLabel } = describePayment(quote);
  const quotedCents = quote?.amountCents ?? 0;
  const keepsTrialDays = subscription.status === 'trialing' && plan === 'solo';
  const isDowngrade = subscription.plan === 'business' && plan === 'solo';
  return sendConfirmationPage(
    reply,
    title,
    <>
      {isDowngrade ? (
        <DowngradeEffects business={business} />
      ) : (
        <IconList icon="check" lines={PLAN_FEATURES[plan]} />
      )}
      <hr />
      <div>
        <p className="price">
          {formatPrice(quotedCents)} <span>today</span>
        </p>
        <p>
          {subscription.cancelAtPeriodEnd
            ? `Your plan still ends on ${periodEndDate}.`
            : `Then ${formatPrice(getPriceCents(settings, plan))} a month from ${periodEndDate}.`}
          {keepsTrialDays && ' You keep the rest of your free trial.'}
        </p>
      </div>
      <p className="secondary small">{note}</p>
      <Form action={`${PATHS.plans}/${plan}`} csrfToken={generateCsrfToken(reply)}>
        <input type="hidden" name="quotedCents" value={quotedCents} />
        <button>{buttonLabel}</button>
      </Form>
    </>,
  );
}
