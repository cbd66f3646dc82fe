import type { onboardingRoutes } from '@inbox/core/contract/onboarding';
import type { RouteInput, RouteOutput } from '@inbox/core/contract/route';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import { claimFreeAddress } from '../addresses/free-addresses';
import { insertTrialSubscription } from '../billing/subscriptions';
import { insertDefaultHours } from '../hours/business-hours';
import { activateReservedNumber } from '../numbers/business-numbers';
import { insertDefaultSignature } from '../signature/signatures';
import { insertOwnerMember, lockUser } from '../team/members';

type CreateRoute = typeof onboardingRoutes.createWorkspace;

export function createWorkspace(
  { db, clock, settings }: Pick<ServerContext, 'db' | 'clock' | 'settings'>,
  userId: string,
  { name, localPart, timeZone }: RouteInput<CreateRoute>,
): Promise<RouteOutput<CreateRoute>> {
  return db.transaction().execute(async (tx) => {
    const { email, hasMembership } = await lockUser(tx, userId);
    if (hasMembership) {
      throw new ApiError(409, {
        code: 'has_workspace',
        message: 'Your business is already set up.',
      });
    }

    const workspace = await tx
      .insertInto('workspaces')
      .values({ name, timeZone, ownerId: userId, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    const number = await activateReservedNumber(tx, userId, workspace.id);
    const address = await claimFreeAddress(tx, workspace.id, {
      localPart,
      mailDomain: settings.mailDomain,
    });
    await insertOwnerMember(tx, workspace, email);
    await insertDefaultHours(tx, workspace);
    await insertDefaultSignature(tx, workspace);
    await insertTrialSubscription(tx, workspace, settings.trialDays);
    return { number, address };
  });
}
