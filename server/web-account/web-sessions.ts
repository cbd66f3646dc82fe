import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import type { Membership } from '../platform/http/access';
import { ApiError } from '../platform/http/api-error';
import { computeSha256, generateToken } from '../platform/secrets';
import { addMilliseconds, HOUR_MS } from '../platform/time';
import { PATHS } from './paths';

const SESSION_COOKIE_NAME = 'account_session';
const SESSION_LIFETIME_MS = 12 * HOUR_MS;

const currentPasswordDigest = sql<Buffer>`sha256(convert_to(users.password_hash, 'UTF8'))`;

export interface WebUser {
  userId: string;
  email: string;
  membership: Omit<Membership, 'planStatus'> | null;
}

export function getCookieOptions({ settings }: ServerContext): CookieSerializeOptions {
  return {
    path: PATHS.overview,
    httpOnly: true,
    // "strict" would withhold the cookie on the return from the payment provider's site.
    sameSite: 'lax',
    secure: settings.publicUrl.startsWith('https:'),
  };
}

/** Returns an empty string for a visitor who is not signed in. */
export function getSessionToken(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE_NAME] ?? '';
}

export async function startWebSession(
  context: ServerContext,
  reply: FastifyReply,
  userId: string,
): Promise<void> {
  const { db, clock } = context;
  const token = generateToken();
  await db
    .insertInto('webSessions')
    .values({
      userId,
      tokenHash: computeSha256(token),
      passwordDigest: db
        .selectFrom('users')
        .select(currentPasswordDigest.as('digest'))
        .where('id', '=', userId),
      expiresAt: addMilliseconds(clock.now(), SESSION_LIFETIME_MS),
    })
    .execute();
  reply.setCookie(SESSION_COOKIE_NAME, token, getCookieOptions(context));
}

export async function endWebSession(context: ServerContext, reply: FastifyReply): Promise<void> {
  const tokenHash = computeSha256(getSessionToken(reply.request));
  await context.db.deleteFrom('webSessions').where('tokenHash', '=', tokenHash).execute();
  reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(context));
}

/** Throws a 401 ApiError, which the error handler turns into a redirect to the sign-in page. */
export async function requireWebUser(
  { db, clock }: ServerContext,
  request: FastifyRequest,
): Promise<WebUser> {
  const user = await db
    .selectFrom('webSessions')
    .innerJoin('users', 'users.id', 'webSessions.userId')
    .select(['userId', 'email'])
    .where('tokenHash', '=', computeSha256(getSessionToken(request)))
    .where('passwordDigest', '=', currentPasswordDigest)
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow(
      () => new ApiError(401, { code: 'unauthorized', message: 'Sign in to continue.' }),
    );
  const membership = await db
    .selectFrom('members')
    .select(['id as memberId', 'workspaceId', 'role'])
    .where('userId', '=', user.userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  return { ...user, membership: membership ?? null };
}

/** Returns the ID of the workspace that the signed-in user owns. */
export async function requireOwnedWorkspaceId(
  context: ServerContext,
  request: FastifyRequest,
): Promise<string> {
  const { membership } = await requireWebUser(context, request);
  if (membership?.role !== 'owner') {
    throw new ApiError(403, {
      code: 'owner_only',
      message: 'Only the owner of a business can manage its plan or export its data.',
    });
  }
  return membership.workspaceId;
}

export async function deleteExpiredWebSessions({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('webSessions').where('expiresAt', '<=', clock.now().toISOString()).execute();
}
