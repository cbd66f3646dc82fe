import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { listSubscribedDevices } from '../notifications/send-alert';
import type { Call } from './call-machine';
import { listLiveCalls } from './call-store';
import { applyCallEvent } from './call-transitions';

export async function listRingingCalls(db: Database, workspaceId: string): Promise<Call[]> {
  const liveCalls = await listLiveCalls(db, workspaceId);
  return liveCalls.filter((call) => call.state === 'ringing');
}

/** Stops every call that rings for a member who has just answered or placed another. */
export async function declineRingingCalls(
  context: ServerContext,
  write: WorkspaceWrite,
  memberId: string,
): Promise<void> {
  for (const call of await listRingingCalls(write.tx, write.workspace.id)) {
    await applyCallEvent(context, write, call, { type: 'decline', memberId, hasText: false });
  }
}

/** Stops counting the devices that have signed out, been removed or turned calls off. */
export async function dropUnsubscribedDevices(
  context: ServerContext,
  write: WorkspaceWrite,
): Promise<void> {
  const { tx, workspace } = write;
  const subscribedDevices = await listSubscribedDevices(tx, workspace.id, 'calls');
  const subscribedIds = new Set(subscribedDevices.map((device) => device.deviceId));
  for (const call of await listRingingCalls(tx, workspace.id)) {
    const deviceIds = call.ringingDevices
      .map((device) => device.deviceId)
      .filter((deviceId) => !subscribedIds.has(deviceId));
    await applyCallEvent(context, write, call, { type: 'unsubscribe', deviceIds });
  }
}
