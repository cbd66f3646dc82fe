import { formatPlanDate } from '@inbox/core/rules/plans';
import type { FastifyReply } from 'fastify';
import { getSubscription } from '../../features/billing/subscriptions';
import { getWorkspace } from '../../features/workspaces/workspaces';
import type { ServerContext } from '../../platform/context';
import { Form } from '../components/form';
import { IconList } from '../components/icon-list';
import { generateCsrfToken } from '../csrf';
import { PATHS } from '../paths';
import { sendConfirmationPage } from './send-account-page';

const STOPPED_FEATURES = [
  'Calls and texts to your number are refused.',
  'You can’t call, or send texts or email.',
];
const KEPT_FEATURES = [
  'You can read and export your inbox.',
  'Email sent to you is still saved.',
  'You can restart with the same number.',
];

export async function sendCancelPage(
  { db, clock }: ServerContext,
  reply: FastifyReply,
  workspaceId: string,
): Promise<FastifyReply> {
  const { status, periodEndsAt } = await getSubscription(db, workspaceId);
  if (status === 'trialing' || status === 'canceled') return reply.redirect(PATHS.overview);

  const { timeZone } = await getWorkspace(db, workspaceId);
  return sendConfirmationPage(
    reply,
    'Cancel your plan?',
    <>
      <p>
        {new Date(periodEndsAt) <= clock.now()
          ? 'This month hasn’t been paid for, so your plan ends right away.'
          : `Everything keeps working until ${formatPlanDate(periodEndsAt, timeZone)}.`}{' '}
        You won’t be charged again.
      </p>
      <h2>What stops then</h2>
      <IconList icon="cross" lines={STOPPED_FEATURES} />
      <h2>What stays</h2>
      <IconList icon="check" lines={KEPT_FEATURES} />
      <Form action={PATHS.cancel} csrfToken={generateCsrfToken(reply)}>
        <button className="danger">Cancel plan</button>
      </Form>
    </>,
  );
}
