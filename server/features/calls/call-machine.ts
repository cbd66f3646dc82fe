import type { Row } from '../../platform/db/database';
import type { CallState, RingingDevice } from '../../platform/db/tables/calls';
import type { CallEndReason } from '../../providers/call-control';

export type Call = Row<'calls'>;

export type CallMachineEvent =
  | { type: 'acknowledge'; deviceId: string }
  | { type: 'answer'; deviceId: string }
  | { type: 'decline'; memberId: string; hasText: boolean }
  | { type: 'hang_up'; deviceId: string }
  /** `deviceIds` have signed out, been removed or turned calls off. */
  | { type: 'unsubscribe'; deviceIds: string[] }
  | { type: 'acknowledge_timeout' }
  | { type: 'state_timeout'; state: CallState }
  | { type: 'provider_connected'; connectedAt: string }
  | { type: 'provider_ended'; reason: CallEndReason };

/** Sends the call to voicemail unless a device is ringing or still has time to acknowledge. */
function keepRinging(call: Call, ringingDevices: RingingDevice[]): Call {
  const isRinging = ringingDevices.some(
    (device) => device.hasAcknowledged || !call.isAcknowledgementOverdue,
  );
  return { ...call, ringingDevices, state: isRinging ? 'ringing' : 'voicemail' };
}

export function findRingingDevice(call: Call, deviceId: string): RingingDevice | undefined {
  return call.ringingDevices.find((device) => device.deviceId === deviceId);
}

function getNextRingingCall(call: Call, event: CallMachineEvent): Call {
  const devices = call.ringingDevices;
  switch (event.type) {
    case 'acknowledge': {
      const device = findRingingDevice(call, event.deviceId);
      if (!device || device.hasAcknowledged) return call;
      const otherDevices = devices.filter((other) => other !== device);
      return keepRinging(call, [...otherDevices, { ...device, hasAcknowledged: true }]);
    }
    case 'answer': {
      const device = findRingingDevice(call, event.deviceId);
      if (!device) return call;
      return { ...call, state: 'connecting', deviceId: device.deviceId, memberId: device.memberId };
    }
    case 'decline':
      return keepRinging(
        { ...call, hasDeclineText: call.hasDeclineText || event.hasText },
        devices.filter((device) => device.memberId !== event.memberId),
      );
    case 'unsubscribe':
      return keepRinging(
        call,
        devices.filter((device) => !event.deviceIds.includes(device.deviceId)),
      );
    case 'acknowledge_timeout':
      return keepRinging({ ...call, isAcknowledgementOverdue: true }, devices);
    default:
      return call;
  }
}

/** A caller who has not been connected still gets voicemail. Any other call ends. */
function abandonCall(call: Call, endReason: CallEndReason): Call {
  const isCallerWaiting = call.state === 'ringing' || call.state === 'connecting';
  return isCallerWaiting ? { ...call, state: 'voicemail' } : { ...call, state: 'ended', endReason };
}

/**
 * The call state machine. Returns `call` itself for a duplicate, late or irrelevant event. No state
 * is entered twice, so a timeout identifies its timer by the state that it was set for.
 */
export function getNextCall(call: Call, event: CallMachineEvent): Call {
  if (call.state === 'ended') return call;
  switch (event.type) {
    case 'provider_ended':
      return { ...call, state: 'ended', endReason: event.reason };
    case 'provider_connected':
      return call.state === 'connecting' || call.state === 'dialing'
        ? { ...call, state: 'active', connectedAt: event.connectedAt }
        : call;
    case 'hang_up':
      return isClaimedByDevice(call, event.deviceId) ? abandonCall(call, 'hung_up') : call;
    case 'state_timeout':
      return event.state === call.state ? abandonCall(call, 'failed') : call;
    default:
      return call.state === 'ringing' ? getNextRingingCall(call, event) : call;
  }
}

type ClaimedCall = Call & { state: 'connecting' | 'dialing' | 'active' };

/** True from the moment that a member answers or places the call until they are off it. */
export function isClaimed(call: Call): call is ClaimedCall {
  return call.state === 'connecting' || call.state === 'dialing' || call.state === 'active';
}

export function isClaimedByDevice(call: Call, deviceId: string): call is ClaimedCall {
  return isClaimed(call) && call.deviceId === deviceId;
}
