import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import * as v from 'valibot';
import { getClientNetwork } from '../../platform/client-network';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { defineJob, enqueueJob } from '../../platform/jobs/jobs';
import { renderSystemMail } from '../../platform/mail/render-system-mail';
import { computeSha256, generateToken } from '../../platform/secrets';
import { addMilliseconds, HOUR_MS } from '../../platform/time';
import { hashNewPassword } from './passwords';
import { disconnectDevices } from './sessions';
import { throttleAttempt } from './throttle';
import { replacePassword } from './users';

export const FORGOT_PASSWORD_PATH = `${WEB_ACCOUNT_PATH}/forgot-password`;
export const RESET_PAGE_PATH = '/reset-password';
const RESET_LINK_LIFETIME_MS = HOUR_MS;

export const sendResetLinkJob = defineJob({
  name: 'send-reset-link',
  pool: 'mail',
  payloadSchema: v.object({ userId: v.nullable(v.string()) }),
});

/**
 * Queues a job even without an account, so that neither the response nor its timing reveals one.
 * The payload holds no address, because a job can outlive the account.
 */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  clientIp: string,
): Promise<void> {
  await throttleAttempt(context, [
    { key: `reset:ip:${getClientNetwork(clientIp)}`, limit: 30, windowMs: HOUR_MS },
    { key: `reset:account:${email}`, limit: 5, windowMs: HOUR_MS },
  ]);
  const user = await context.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  await enqueueJob(context.db, sendResetLinkJob, { userId: user?.id ?? null });
}

export async function sendResetLink(
  { db, clock, mailer, settings }: ServerContext,
  userId: string | null,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    // A deleted owner's row remains, without a password, until the business is erased.
    .where('passwordHash', '!=', '')
    .executeTakeFirst();
  if (!user) return;
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.now(), RESET_LINK_LIFETIME_MS);
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: computeSha256(token), userId: user.id, expiresAt })
    .execute();
  const mail = renderSystemMail({
    subject: 'Reset your password',
    message: `Someone asked to reset the Business Phone Inbox password for ${user.email}.`,
    action: {
      label: 'Choose a new password',
      url: `${settings.publicUrl}${RESET_PAGE_PATH}?token=${token}`,
    },
    footnote: 'The link works once, for an hour. If it wasn’t you, you can ignore this email.',
  });
  await mailer.sendSystemMail({ to: user.email, ...mail });
}

/** Returns the email of the user whose password `token` resets, unless it is expired or spent. */
export async function findResetEmail(
  { db, clock }: ServerContext,
  token: string,
): Promise<string | undefined> {
  const user = await db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select('email')
    .where('tokenHash', '=', computeSha256(token))
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirst();
  return user?.email;
}

/** Spends `token` and ends all of the user's sessions. Returns false if it is expired or spent. */
export async function resetPassword(
  context: ServerContext,
  token: string,
  password: string,
): Promise<boolean> {
  const passwordHash = await hashNewPassword(password, 'password');
  const deviceIds = await context.db.transaction().execute(async (tx) => {
    const reset = await tx
      .deleteFrom('passwordResets')
      .where('tokenHash', '=', computeSha256(token))
      .where('expiresAt', '>', context.clock.now().toISOString())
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
