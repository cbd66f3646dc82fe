import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import { describeSubscription } from '@inbox/core/rules/plans';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import { renderSystemMail } from '../../platform/mail/render-system-mail';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { listMembers } from '../team/members';
import { getWorkspace } from '../workspaces/workspaces';
import { getSubscription } from './subscriptions';

const NOTICES_BY_STATUS = {
  trialing: { subject: 'Your free trial ends soon', actionLabel: 'Choose a plan' },
  past_due: { subject: 'Your plan is past due', actionLabel: 'Pay now' },
  canceled: { subject: 'Your plan has ended', actionLabel: 'Restart your plan' },
};

export const sendBillingNoticeJob = defineJob({
  name: 'send-billing-notice',
  pool: 'mail',
  payloadSchema: v.object({ workspaceId: v.string() }),
});

export function queueBillingNotice({ tx, workspace }: WorkspaceWrite): Promise<void> {
  return enqueueJob(tx, sendBillingNoticeJob, { workspaceId: workspace.id });
}

/** Mails the owner the current state, unless they have paid or deleted the account meanwhile. */
export async function sendBillingNotice(
  { db, mailer, settings }: ServerContext,
  workspaceId: string,
): Promise<void> {
  const workspace = await getWorkspace(db, workspaceId);
  const subscription = await getSubscription(db, workspaceId);
  const owner = (await listMembers(db, workspaceId)).find((member) => member.role === 'owner');
  if (subscription.status === 'active' || owner?.status !== 'active') return;
  const { subject, actionLabel } = NOTICES_BY_STATUS[subscription.status];
  const mail = renderSystemMail({
    subject,
    message: describeSubscription(subscription, workspace.timeZone).explanation,
    action: { label: actionLabel, url: settings.publicUrl + WEB_ACCOUNT_PATH },
    footnote: `This is about the plan for ${workspace.name}. Sign in with the email and password you use in the app.`,
  });
  await mailer.sendSystemMail({ to: owner.email, ...mail });
}
