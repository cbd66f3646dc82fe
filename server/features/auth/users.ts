import { getClientNetwork } from '../../platform/client-network';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { ApiError, createFieldError } from '../../platform/http/api-error';
import { refundQuota, resetQuota, type Quota } from '../../platform/quotas';
import { MINUTE_MS } from '../../platform/time';
import { verifyPassword } from './passwords';
import { deleteUserSessions } from './sessions';
import { throttleAttempt } from './throttle';

const SIGN_IN_WINDOW_MS = 15 * MINUTE_MS;

function getAccountQuota(email: string): Quota {
  return { key: `sign-in:account:${email}`, limit: 10, windowMs: SIGN_IN_WINDOW_MS };
}

/** Returns the new user's ID. Throws a 409 ApiError if `email` is in use. */
export async function insertUser(
  db: Database,
  user: { email: string; passwordHash: string; createdAt: Date },
): Promise<string> {
  const row = await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!row) {
    const message = 'That email already has an account. Sign in instead.';
    throw new ApiError(409, { code: 'email_taken', field: 'email', message });
  }
  return row.id;
}

export async function getUserEmail(db: Database, userId: string): Promise<string> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return email;
}

interface Credentials {
  email: string;
  password: string;
  clientIp: string;
}

async function findUserIdByCredentials(
  context: ServerContext,
  { email, password, clientIp }: Credentials,
): Promise<string | null> {
  const quotas = [
    { key: `sign-in:ip:${getClientNetwork(clientIp)}`, limit: 50, windowMs: SIGN_IN_WINDOW_MS },
    getAccountQuota(email),
  ];
  // Counted first and refunded on success, so that parallel guesses cannot outrun the limit.
  await throttleAttempt(context, quotas);
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isValid) return null;
  for (const quota of quotas) await refundQuota(context.db, quota);
  return user.id;
}

/** Returns the user's ID. The 401 ApiError is the same for an unknown email and a wrong password. */
export async function authenticateUser(
  context: ServerContext,
  credentials: Credentials,
): Promise<string> {
  const userId = await findUserIdByCredentials(context, credentials);
  if (!userId) {
    const message = 'That email and password don’t match.';
    throw new ApiError(401, { code: 'invalid_credentials', field: 'password', message });
  }
  return userId;
}

/** Re-checks a signed-in user's password. Throws a 400 ApiError for `field` if it is wrong. */
export async function confirmPassword(
  context: ServerContext,
  {
    userId,
    password,
    clientIp,
    field,
  }: Omit<Credentials, 'email'> & { userId: string; field: string },
): Promise<void> {
  const email = await getUserEmail(context.db, userId);
  if (!(await findUserIdByCredentials(context, { email, password, clientIp }))) {
    throw createFieldError(field, 'That password isn’t right.');
  }
}

/** Also deletes the user's reset links and other sessions, and returns those device IDs. */
export async function replacePassword(
  tx: Database,
  {
    userId,
    passwordHash,
    exceptDeviceId,
  }: { userId: string; passwordHash: string; exceptDeviceId?: string },
): Promise<string[]> {
  const { email } = await tx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await tx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await resetQuota(tx, getAccountQuota(email));
  return deleteUserSessions(tx, userId, exceptDeviceId);
}
