import type { Alert } from '@inbox/core/models/alert';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { defineBatchedSelect } from '../../platform/db/define-batched-select';

export interface SubscribedDevice {
  deviceId: string;
  memberId: string;
  pushToken: string | null;
}

const selectSubscribedDevices = defineBatchedSelect(
  { workspaceId: 'uuid', topic: 'text' },
  (db, { workspaceId, topic }) =>
    db
      .selectFrom('members')
      .innerJoin('sessions', 'sessions.userId', 'members.userId')
      .select(['sessions.id as deviceId', 'members.id as memberId', 'pushToken'])
      .where('workspaceId', '=', workspaceId)
      .where('status', '=', 'active')
      .where(sql<boolean>`${topic} != all(muted_topics)`),
);

/** Returns every device of the active members who have not turned `topic` off. */
export function listSubscribedDevices(
  db: Database,
  workspaceId: string,
  topic: Alert['topic'],
): Promise<SubscribedDevice[]> {
  return selectSubscribedDevices(db, { workspaceId, topic });
}

/** Best effort: call it after the commit. One device's failure does not affect the others. */
export function sendAlertToDevices(
  { db, providers, backgroundTasks }: ServerContext,
  devices: SubscribedDevice[],
  alert: Alert,
): void {
  for (const { deviceId, pushToken } of devices) {
    if (!pushToken) continue;
    backgroundTasks.start('send-alert', async () => {
      const result = await providers.push.sendAlert({ deviceId, pushToken }, alert);
      if (result === 'invalid_token') await clearPushToken(db, pushToken);
    });
  }
}

export async function sendAlert(
  context: ServerContext,
  workspaceId: string,
  alert: Alert,
): Promise<void> {
  sendAlertToDevices(
    context,
    await listSubscribedDevices(context.db, workspaceId, alert.topic),
    alert,
  );
}

export async function clearPushToken(db: Database, pushToken: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .execute();
}
