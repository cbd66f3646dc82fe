import type { Access, Route } from '@inbox/core/contract/route';
import type { Member, PlanStatus } from '@inbox/core/models/business';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

export interface Membership {
  memberId: string;
  workspaceId: string;
  role: Member['role'];
  planStatus: PlanStatus;
}

export interface Session {
  deviceId: string;
  userId: string;
  membership: Membership | null;
}

export type MemberActor = Omit<Session, 'membership'> & Membership;

export interface ActorByAccess extends Record<Access, unknown> {
  public: null;
  user: Session;
  member: MemberActor;
  owner: MemberActor;
}

export type FindSession = (token: string) => Promise<Session | null>;

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Sign in to continue.' });
}

export async function requireSession(
  request: FastifyRequest,
  findSession: FindSession,
): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token ? await findSession(token) : null;
  if (!session) throw createUnauthorizedError();
  return session;
}

export function requireMembership({ membership, ...session }: Session): MemberActor {
  if (!membership) {
    throw new ApiError(403, {
      code: 'no_workspace',
      message: 'Finish setting up your business first.',
    });
  }
  return { ...session, ...membership };
}

export function createPlanCanceledError(): ApiError {
  return new ApiError(402, {
    code: 'plan_canceled',
    message: 'Your plan has ended, so the inbox is read-only. Restart it in your web account.',
  });
}

export function assertPlanNotCanceled({ planStatus }: { planStatus: PlanStatus }): void {
  if (planStatus === 'canceled') throw createPlanCanceledError();
}

export async function authorizeRequest(
  route: Route,
  request: FastifyRequest,
  findSession: FindSession,
): Promise<ActorByAccess[Access]> {
  if (route.access === 'public') return null;
  const session = await requireSession(request, findSession);
  if (route.access === 'user') return session;

  const actor = requireMembership(session);
  if (route.access === 'owner' && actor.role !== 'owner') {
    throw new ApiError(403, { code: 'owner_only', message: 'Only the owner can do this.' });
  }
  if (route.method !== 'GET' && !route.allowedWhenCanceled) assertPlanNotCanceled(actor);
  return actor;
}
