import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import { describeSubscription } from '@inbox/core/rules/plans';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { listMembers } from '../team/members';
import { getWorkspace } from '../workspaces/workspaces';
import { getSubscription } from './subscriptions';

const SUBJECTS_BY_STATUS = {
  trialing: 'Your free trial ends soon',
  past_due: 'Your payment didn’t go through',
  canceled: 'Your plan has ended',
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
  await mailer.sendSystemMail({
    to: owner.email,
    subject: SUBJECTS_BY_STATUS[subscription.status],
    text: [
      describeSubscription(subscription, workspace.timeZone).explanation,
      `Manage the plan for ${workspace.name} in your web account:`,
      settings.publicUrl + WEB_ACCOUNT_PATH,
    ].join('\n\n'),
  });
}
