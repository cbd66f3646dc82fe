import { JOIN_TEAM_PATH } from '@inbox/core/app-links';
import { INVITE_LIFETIME_DAYS } from '@inbox/core/rules/team';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { defineJob } from '../../platform/jobs/jobs';
import { renderSystemMail } from '../../platform/mail/render-system-mail';
import { createInviteCode, formatInviteCode } from './invite-codes';

export const sendInviteJob = defineJob({
  name: 'send-invite',
  pool: 'mail',
  payloadSchema: v.object({ memberId: v.string() }),
});

/** The job creates the code, so that no job payload holds one. */
export async function sendInvite(
  { db, mailer, settings }: ServerContext,
  memberId: string,
): Promise<void> {
  const invite = await db
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['email', 'workspaces.name as businessName'])
    .where('members.id', '=', memberId)
    .where('status', '=', 'invited')
    .executeTakeFirst();
  if (!invite) return;
  const code = formatInviteCode(await createInviteCode(db, memberId));
  const mail = renderSystemMail({
    subject: `Join ${invite.businessName} on Business Phone Inbox`,
    message: `${invite.businessName} invited you to answer its calls, texts and email. Open this on the phone you’ll use.`,
    action: { label: 'Join the team', url: `${settings.publicUrl}/${JOIN_TEAM_PATH}?code=${code}` },
    code: { instruction: 'Or open the app, tap “Join a team” and enter this code:', value: code },
    footnote: `The invite works once, for ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  });
  await mailer.sendSystemMail({ to: invite.email, ...mail });
}
