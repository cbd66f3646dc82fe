import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import { computeSha256, generateToken } from '../../platform/secrets';
import { addMilliseconds, HOUR_MS } from '../../platform/time';
import { hashNewPassword } from './passwords';
import { disconnectDevices } from './sessions';
import { throttleAttempt } from './throttle';
import { replacePassword } from './users';

export const RESET_PAGE_PATH = '/reset-password';
const RESET_LINK_LIFETIME_MS = HOUR_MS;

export const sendResetLinkJob = defineJob({
  name: 'send-reset-link',
  pool: 'mail',
  payloadSchema: v.object({ email: v.string() }),
});

/** The job looks up the account, so neither the response nor its timing reveals one. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  clientIp: string,
): Promise<void> {
  await throttleAttempt(context, [
    { key: `reset:ip:${clientIp}`, limit: 30, windowMs: HOUR_MS },
    { key: `reset:account:${email}`, limit: 5, windowMs: HOUR_MS },
  ]);
  await enqueueJob(context.db, sendResetLinkJob, { email });
}

export async function sendResetLink(
  { db, clock, mailer, settings }: ServerContext,
  email: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) return;
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.now(), RESET_LINK_LIFETIME_MS);
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: computeSha256(token), userId: user.id, expiresAt })
    .execute();
  await mailer.sendSystemMail({
    to: email,
    subject: 'Reset your password',
    text: [
      'Open this link to choose a new password for Business Phone Inbox:',
      `${settings.publicUrl}${RESET_PAGE_PATH}?token=${token}`,
      'It works once, for an hour. If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  });
}

export async function isResetTokenValid(
  { db, clock }: ServerContext,
  token: string,
): Promise<boolean> {
  const reset = await db
    .selectFrom('passwordResets')
    .select('expiresAt')
    .where('tokenHash', '=', computeSha256(token))
    .executeTakeFirst();
  return reset !== undefined && new Date(reset.expiresAt) > clock.now();
}

/** Spends `token` and ends all of the user's sessions. Returns false if it is expired or spent. */
export async function resetPassword(
  context: ServerContext,
  token: string,
  password: string,
): Promise<boolean> {
  if (!(await isResetTokenValid(context, token))) return false;
  const passwordHash = await hashNewPassword(password, 'password');
  const deviceIds = await context.db.transaction().execute(async (tx) => {
    const reset = await tx
      .deleteFrom('passwordResets')
      .where('tokenHash', '=', computeSha256(token))
      .returning('userId')
      .executeTakeFirst();
    return reset && replacePassword(tx, { userId: reset.userId, passwordHash });
  });
  if (!deviceIds) return false;
  disconnectDevices(context, deviceIds);
  return true;
}

export async function deleteExpiredResets(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('passwordResets').where('expiresAt', '<', now.toISOString()).execute();
}
