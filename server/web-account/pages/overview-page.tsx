import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';
import { listBillingHistory } from '../../features/billing/charges';
import { getSubscription } from '../../features/billing/subscriptions';
import { loadBusiness } from '../../features/sync/load-business';
import { getWorkspace } from '../../features/workspaces/workspaces';
import type { ServerContext } from '../../platform/context';
import { OpenAppLink } from '../../platform/pages/open-app-link';
import { BillingHistory } from '../components/billing-history';
import { CurrentPlanCard } from '../components/current-plan-card';
import { DataSection } from '../components/data-section';
import { PlanComparison } from '../components/plan-comparison';
import { generateCsrfToken } from '../csrf';
import { PATHS } from '../paths';
import type { WebUser } from '../web-sessions';
import { sendAccountCardPage, sendAccountPage } from './send-account-page';

const NOTICES = {
  paid: { tone: 'success', message: 'Thank you. Your payment went through.' },
  declined: {
    tone: 'danger',
    message: 'The card was declined, so nothing has changed. Try another card.',
  },
  unpaid: { tone: 'warning', message: 'Checkout wasn’t finished, so nothing has changed yet.' },
  changed: { tone: 'success', message: 'Your plan has been changed.' },
  card_changed: { tone: 'success', message: 'Your new card is saved.' },
  canceled: { tone: 'warning', message: 'Your plan is canceled. You won’t be charged again.' },
  resumed: { tone: 'success', message: 'Your plan will renew as usual.' },
};

export type NoticeName = keyof typeof NOTICES;

const noticeQuerySchema = v.object({ notice: v.picklist(Object.keys(NOTICES) as NoticeName[]) });

export function redirectToOverview(reply: FastifyReply, notice: NoticeName): FastifyReply {
  return reply.redirect(`${PATHS.overview}?notice=${notice}`, 303);
}

export async function sendOwnerOverview(
  { db, settings }: ServerContext,
  reply: FastifyReply,
  workspaceId: string,
): Promise<FastifyReply> {
  const { query } = reply.request;
  const notice = v.is(noticeQuerySchema, query) ? NOTICES[query.notice] : null;
  const { workspace, number, address } = await loadBusiness(
    db,
    await getWorkspace(db, workspaceId),
  );
  const subscription = await getSubscription(db, workspaceId);
  const charges = await listBillingHistory(db, workspaceId);
  return sendAccountPage(
    reply,
    'Your account',
    <main className="page">
      {notice && (
        <p className={`notice ${notice.tone}`} role="status">
          {notice.message}
        </p>
      )}
      <div className="stack">
        <div>
          <h1>{workspace.name}</h1>
          <p className="secondary small">{formatPhoneNumber(number)}</p>
          <p className="secondary small">{address}</p>
        </div>
        <CurrentPlanCard
          subscription={subscription}
          timeZone={workspace.timeZone}
          csrfToken={generateCsrfToken(reply)}
        />
      </div>
      <PlanComparison subscription={subscription} prices={settings} />
      <BillingHistory charges={charges} timeZone={workspace.timeZone} />
      <DataSection />
    </main>,
  );
}

export function sendNonOwnerOverview(
  reply: FastifyReply,
  { email, membership }: WebUser,
): FastifyReply {
  const title = membership ? 'The owner manages the plan' : 'You don’t have a business yet';
  return sendAccountCardPage(
    reply,
    title,
    <>
      <p>
        {membership
          ? 'You’re a teammate, so there is nothing to pay here. Ask the owner to change the plan or export the inbox.'
          : 'Open the app to pick your number and address, or to join a team. Your plan appears here once your business is set up.'}
      </p>
      <p className="secondary small">Signed in as {email}</p>
      <OpenAppLink />
      <a className="button plain danger" href={PATHS.delete}>
        Delete my account
      </a>
    </>,
  );
}
