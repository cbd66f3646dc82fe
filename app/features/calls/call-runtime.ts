import type { CallUpdate } from '@inbox/core/contract/calls';
import type { Emitter } from '../../providers/create-emitter';
import type { CallServices } from './call-services';
import type { CallSession } from './call-session';
import type { CurrentCallStore } from './current-call';

/** The state that the user's actions and the server's updates share. */
export interface CallRuntime {
  services: CallServices;
  store: CurrentCallStore;
  /** The session of the current call, or of the last one. */
  session?: CallSession;
  /** Updates can arrive out of order, and must not revive these calls. */
  finishedCallIds: Set<string>;
  /** Emits the update with which the server ended the current call. */
  remoteEnds: Emitter<[CallUpdate]>;
}
