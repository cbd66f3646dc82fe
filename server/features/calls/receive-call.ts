import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { normalizeSender } from '@inbox/core/rules/phone-numbers';
import { toSingleLine, toStorableText } from '@inbox/core/rules/storable-text';
import type { ServerContext } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs/jobs';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { findOrCreateContact } from '../contacts/contact-store';
import { getBusinessHours } from '../hours/business-hours';
import {
  listSubscribedDevices,
  sendAlertToDevices,
  type SubscribedDevice,
} from '../notifications/send-alert';
import { findWorkspaceIdByNumber } from '../numbers/business-numbers';
import { isClaimed } from './call-machine';
import { shouldRing } from './call-routing';
import { isCallIdUsed, listLiveCalls } from './call-store';
import { startCall } from './call-transitions';
import { hangUpJob } from './provider-commands';

const MAX_CALLER_ID_LENGTH = 64;

interface IncomingCall {
  callId: string;
  from: string;
  to: string;
}

function normalizeCallerId(callerId: string): string {
  return normalizeSender(toSingleLine(toStorableText(callerId), MAX_CALLER_ID_LENGTH));
}

async function listDevicesToRing(
  { tx, workspace, now }: WorkspaceWrite,
  caller: Contact,
): Promise<SubscribedDevice[]> {
  const hours = await getBusinessHours(tx, workspace.id);
  if (isContactBlocked(caller) || !shouldRing(hours, workspace.timeZone, now)) return [];
  const claimedCalls = (await listLiveCalls(tx, workspace.id)).filter(isClaimed);
  const devices = await listSubscribedDevices(tx, workspace.id, 'calls');
  return devices.filter(({ memberId }) => !claimedCalls.some((call) => call.memberId === memberId));
}

async function routeCall(
  context: ServerContext,
  write: WorkspaceWrite,
  { callId, from, to }: IncomingCall,
): Promise<void> {
  const contact = await findOrCreateContact(write, from);
  const devices = await listDevicesToRing(write, contact);
  const { party } = await startCall(context, write, {
    id: callId,
    direction: 'in',
    state: devices.length > 0 ? 'ringing' : 'voicemail',
    businessNumber: to,
    contact,
    address: from,
    ringingDevices: devices.map(({ deviceId, memberId }) => ({
      deviceId,
      memberId,
      hasAcknowledged: false,
    })),
  });
  write.afterCommit(() =>
    sendAlertToDevices(context, devices, {
      topic: 'calls',
      priority: 'high',
      title: party.name,
      body: 'Incoming call',
      conversationId: party.conversationId,
      callId,
    }),
  );
}

/** Rings the business, sends the caller to voicemail or refuses the call. Idempotent by call ID. */
export async function receiveCall(context: ServerContext, incoming: IncomingCall): Promise<void> {
  const { callId } = incoming;
  const from = normalizeCallerId(incoming.from);
  const to = normalizeCallerId(incoming.to);
  const workspaceId = await findWorkspaceIdByNumber(context.db, to);
  if (!workspaceId) return enqueueJob(context.db, hangUpJob, { callId });

  await writeWorkspace(context, workspaceId, async (write) => {
    if (await isCallIdUsed(write.tx, callId)) return;
    const isCanceled = write.workspace.planStatus === 'canceled';
    if (isCanceled) await enqueueJob(write.tx, hangUpJob, { callId });
    else await routeCall(context, write, { callId, from, to });
  });
}
