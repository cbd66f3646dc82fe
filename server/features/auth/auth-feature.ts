import { authRoutes } from '@inbox/core/contract/auth';
import { getClientNetwork } from '../../platform/client-network';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindJob, createRecurringJob } from '../../platform/jobs/jobs';
import { deleteExpiredQuotas } from '../../platform/quotas';
import { HOUR_MS } from '../../platform/time';
import {
  deleteExpiredResets,
  requestPasswordReset,
  sendResetLink,
  sendResetLinkJob,
} from './password-reset';
import { registerPasswordResetPage } from './password-reset-page';
import { hashNewPassword } from './passwords';
import { createSession, deleteExpiredSessions, disconnectDevices, endSession } from './sessions';
import { throttleAttempt } from './throttle';
import {
  authenticateUser,
  confirmPassword,
  getUserEmail,
  insertUser,
  replacePassword,
} from './users';

export function createAuthFeature(context: ServerContext): Feature {
  const { db, clock, settings } = context;
  return {
    routes: bindRoutes(authRoutes, {
      async signUp({ input: { email, password }, clientIp }) {
        await throttleAttempt(context, [
          {
            key: `sign-up:ip:${getClientNetwork(clientIp)}`,
            limit: settings.hourlySignUpLimit,
            windowMs: HOUR_MS,
          },
        ]);
        const passwordHash = await hashNewPassword(password, 'password');
        const userId = await insertUser(db, { email, passwordHash, createdAt: clock.now() });
        return createSession(db, userId, clock.now());
      },
      async signIn({ input, clientIp }) {
        const userId = await authenticateUser(context, { ...input, clientIp });
        return createSession(db, userId, clock.now());
      },
      async signOut({ actor }) {
        await endSession(context, actor.deviceId);
        return {};
      },
      async requestPasswordReset({ input, clientIp }) {
        await requestPasswordReset(context, input.email, clientIp);
        return {};
      },
      async changePassword({ input, actor: { userId, deviceId }, clientIp }) {
        await confirmPassword(context, {
          userId,
          clientIp,
          password: input.currentPassword,
          field: 'currentPassword',
        });
        const passwordHash = await hashNewPassword(input.newPassword, 'newPassword');
        const deviceIds = await db
          .transaction()
          .execute((tx) => replacePassword(tx, { userId, passwordHash, exceptDeviceId: deviceId }));
        disconnectDevices(context, deviceIds);
        return {};
      },
      async getAccount({ actor: { userId, deviceId, membership } }) {
        return {
          userId,
          deviceId,
          email: await getUserEmail(db, userId),
          membership: membership && {
            memberId: membership.memberId,
            workspaceId: membership.workspaceId,
          },
          allowedCountries: context.settings.allowedCountries,
        };
      },
    }),
    jobs: [
      bindJob(sendResetLinkJob, ({ userId }) => sendResetLink(context, userId)),
      createRecurringJob('delete-expired-credentials', '17 3 * * *', async () => {
        await deleteExpiredSessions(db, clock.now());
        await deleteExpiredResets(db, clock.now());
        await deleteExpiredQuotas(db, clock.now());
      }),
    ],
    registerHttp: (scope) => registerPasswordResetPage(scope, context),
  };
}
