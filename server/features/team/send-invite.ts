import { JOIN_TEAM_PATH } from '@inbox/core/app-links';
import { INVITE_LIFETIME_DAYS } from '@inbox/core/rules/team';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { defineJob } from '../../platform/jobs/jobs';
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
  await mailer.sendSystemMail({
    to: invite.email,
    subject: `Join ${invite.businessName} on Business Phone Inbox`,
    text: [
      `${invite.businessName} invited you to answer its calls, texts and email in Business Phone Inbox.`,
      'Open this link on your phone:',
      `${settings.publicUrl}/${JOIN_TEAM_PATH}?code=${code}`,
      'Or open the app, tap “Join a team” and enter this code:',
      code,
      `It works once, for ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
    ].join('\n\n'),
  });
}
