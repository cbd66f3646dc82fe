import type { CallParty } from '@inbox/core/contract/calls';
import type { Calling } from '../../providers/calling';
import type { Lane } from '../../providers/lane';

/** What the call logic needs from the server, the device and the screen. */
export interface CallServices {
  calling: Calling;
  lane: Lane;
  placeCall: (input: { id: string; to: string }) => Promise<{ ticket: string; party: CallParty }>;
  answerCall: (callId: string) => Promise<{ ticket: string }>;
  declineCall: (callId: string, textBody?: string) => Promise<unknown>;
  endCall: (callId: string) => Promise<unknown>;
  /** Resolves to whether the microphone may be used. */
  requestMicrophone: () => Promise<boolean>;
  showMessage: (message: string) => void;
}
