import { notificationRoutes, type NotificationPrefs } from '@inbox/core/contract/notifications';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import { clearPushToken } from './send-alert';

async function getNotificationPrefs(db: Database, memberId: string): Promise<NotificationPrefs> {
  const { mutedTopics } = await db
    .selectFrom('members')
    .select('mutedTopics')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return {
    calls: !mutedTopics.includes('calls'),
    sms: !mutedTopics.includes('sms'),
    email: !mutedTopics.includes('email'),
    voicemail: !mutedTopics.includes('voicemail'),
  };
}

export function createNotificationsFeature(context: ServerContext): Feature {
  const { db } = context;
  return {
    routes: bindRoutes(notificationRoutes, {
      getNotificationPrefs: ({ actor }) => getNotificationPrefs(db, actor.memberId),
      updateNotificationPrefs: ({ input, actor }) =>
        writeAsMember(context, actor, async ({ tx }) => {
          const prefs = { ...(await getNotificationPrefs(tx, actor.memberId)), ...input };
          const mutedTopics = Object.entries(prefs)
            .filter(([, isEnabled]) => !isEnabled)
            .map(([topic]) => topic);
          await tx
            .updateTable('members')
            .set({ mutedTopics })
            .where('id', '=', actor.memberId)
            .execute();
          return prefs;
        }),
      async registerPushToken({ input: { pushToken }, actor }) {
        // A phone that signed out offline left its token on the previous user's session.
        if (pushToken) await clearPushToken(db, pushToken);
        await db
          .updateTable('sessions')
          .set({ pushToken })
          .where('id', '=', actor.deviceId)
          .execute();
        return {};
      },
    }),
  };
}
