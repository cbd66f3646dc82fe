import { CALLS_LANE, type CallUpdate } from '@inbox/core/contract/calls';
import type { ServerContext } from '../../platform/context';
import { findRingingDevice, isClaimed, isClaimedByDevice, type Call } from './call-machine';

function getStatus(call: Call, deviceId: string): CallUpdate['status'] {
  if (isClaimedByDevice(call, deviceId)) return call.state;
  return call.state === 'ringing' && findRingingDevice(call, deviceId) ? 'ringing' : 'ended';
}

function getOutcome(call: Call, deviceId: string): CallUpdate['outcome'] {
  if (call.deviceId !== deviceId) return isClaimed(call) ? 'answered_elsewhere' : null;
  if (call.state === 'voicemail') return 'failed';
  const { endReason } = call;
  return endReason === 'busy' || endReason === 'no_answer' || endReason === 'failed'
    ? endReason
    : null;
}

export function getCallUpdate(call: Call, deviceId: string): CallUpdate {
  return {
    callId: call.id,
    status: getStatus(call, deviceId),
    party: call.party,
    outcome: getOutcome(call, deviceId),
    handledByMemberId: call.memberId,
  };
}

/** Sends an update to each device whose status differs between `previous` and `call`. */
export function publishCallUpdates(context: ServerContext, call: Call, previous?: Call): void {
  const deviceIds = new Set((previous ?? call).ringingDevices.map((device) => device.deviceId));
  if (call.deviceId) deviceIds.add(call.deviceId);
  for (const deviceId of deviceIds) {
    const update = getCallUpdate(call, deviceId);
    if (!previous || getStatus(previous, deviceId) !== update.status) {
      context.getLane(CALLS_LANE).sendToDevice(deviceId, update);
    }
  }
}
