import type { CallAcknowledgement } from '@inbox/core/contract/calls';
import type { Lane } from '../../providers/lane';

/** Tells the server that this device can take the call. It replies with the call's status. */
export function acknowledgeCall(lane: Lane, callId: string): void {
  lane.send({ type: 'acknowledge', callId } satisfies CallAcknowledgement);
}
