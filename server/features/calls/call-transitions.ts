import type { ServerContext } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs/jobs';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { getBusinessHours } from '../hours/business-hours';
import { scheduleDeadlines } from './call-deadlines';
import { completeCallItem, findOrInsertCallItem } from './call-items';
import { getNextCall, type Call, type CallMachineEvent } from './call-machine';
import { chooseGreeting } from './call-routing';
import { getCall, insertCall, updateCall, type NewCall } from './call-store';
import { publishCallUpdates } from './call-updates';
import { hangUpJob, sendToVoicemailJob } from './provider-commands';

async function startVoicemail(write: WorkspaceWrite, call: Call): Promise<void> {
  const { tx, workspace } = write;
  await findOrInsertCallItem(write, call);
  const hours = await getBusinessHours(tx, workspace.id);
  const greeting = chooseGreeting(hours, workspace.timeZone, new Date(call.startedAt));
  await enqueueJob(tx, sendToVoicemailJob, { callId: call.id, greeting });
}

async function enterState(
  context: ServerContext,
  write: WorkspaceWrite,
  call: Call,
): Promise<void> {
  await scheduleDeadlines(write.tx, context.settings, call);
  if (call.state === 'active') await findOrInsertCallItem(write, call);
  if (call.state === 'voicemail') await startVoicemail(write, call);
  if (call.state === 'ended') await completeCallItem(context, write, call);
}

export async function startCall(
  context: ServerContext,
  write: WorkspaceWrite,
  newCall: NewCall,
): Promise<Call> {
  const call = await insertCall(write, newCall);
  await enterState(context, write, call);
  write.afterCommit(() => publishCallUpdates(context, call));
  return call;
}

/** Applies `event` to a call that was read in the same write, with the effects of its new state. */
export async function applyCallEvent(
  context: ServerContext,
  write: WorkspaceWrite,
  previous: Call,
  event: CallMachineEvent,
): Promise<Call> {
  const call = getNextCall(previous, event);
  if (call === previous) return call;
  await updateCall(write, call);
  if (call.state !== previous.state) await enterState(context, write, call);
  if (call.state === 'ended' && event.type !== 'provider_ended') {
    await enqueueJob(write.tx, hangUpJob, { callId: call.id });
  }
  write.afterCommit(() => publishCallUpdates(context, call, previous));
  return call;
}

/** Applies `event` in a write of its own. */
export function dispatchCallEvent(
  context: ServerContext,
  { workspaceId, id }: Pick<Call, 'workspaceId' | 'id'>,
  event: CallMachineEvent,
): Promise<Call> {
  return writeWorkspace(context, workspaceId, async (write) =>
    applyCallEvent(context, write, await getCall(write, id), event),
  );
}
