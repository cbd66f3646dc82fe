import { createInviteCode } from '@inbox/server/features/team/invite-codes';
import type { Database } from '@inbox/server/platform/db/database';
import { createApiClient } from '../client/api-client';
import { onboardBusiness } from '../client/onboard-business';
import type { Stack } from '../server/start-stack';
import { subscribeBusiness } from '../stand-ins/payments/subscribe-business';
import { DEMO_BUSINESS, DEMO_TEAMMATE } from './demo-business';
import { applyDemoSettings } from './demo-settings';

export interface DemoAccount {
  number: string;
  address: string;
  ownerToken: string;
  teammateToken: string;
  teammateId: string;
}

/** Address rows are never deleted, so one shows that the database has been used before. */
export async function isDatabaseNew(db: Database): Promise<boolean> {
  return !(await db.selectFrom('emailAddresses').select('id').limit(1).executeTakeFirst());
}

/** Onboards the demo business on the Business plan, with its settings and one teammate. */
export async function createDemoAccount({
  origin,
  server: { context },
}: Stack): Promise<DemoAccount> {
  const { api, number, address, token: ownerToken } = await onboardBusiness(origin, DEMO_BUSINESS);
  const { workspaceId } = await api.getBusinessHours();
  await subscribeBusiness(context, workspaceId, 'business');
  await applyDemoSettings(api);

  const { id: teammateId } = await api.inviteTeammate({ email: DEMO_TEAMMATE.email });
  const { token: teammateToken } = await createApiClient(origin).joinTeam({
    code: await createInviteCode(context.db, teammateId),
    displayName: DEMO_TEAMMATE.displayName,
    password: DEMO_BUSINESS.password,
  });
  return { number, address, ownerToken, teammateToken, teammateId };
}
