import type { CallParty } from '@inbox/core/contract/calls';
import type { Item } from '@inbox/core/models/item';
import type { CallEndReason } from '../../../providers/call-control';
import type { Json, Timestamp } from '../column-types';

/** "connecting" is an inbound call that a device has claimed but has not yet joined. */
export type CallState = 'ringing' | 'connecting' | 'dialing' | 'active' | 'voicemail' | 'ended';

export interface RingingDevice {
  deviceId: string;
  memberId: string;
  hasAcknowledged: boolean;
}

export interface CallTables {
  /** Live and recently ended calls. A call's history is the item with the same ID. */
  calls: {
    id: string;
    workspaceId: string;
    direction: Item['direction'];
    state: CallState;
    businessNumber: string;
    party: Json<CallParty>;
    startedAt: Timestamp;
    connectedAt: Timestamp | null;
    ringingDevices: Json<RingingDevice[]>;
    /** Once set, a device that has not acknowledged no longer counts as ringing. */
    isAcknowledgementOverdue: boolean;
    /** The device and member that answered or placed the call. */
    deviceId: string | null;
    memberId: string | null;
    hasDeclineText: boolean;
    endReason: CallEndReason | null;
  };
}
