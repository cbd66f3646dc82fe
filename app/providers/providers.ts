import type { Calling } from './calling';
import type { Lane } from './lane';
import type { Push } from './push';

export interface ProviderContext {
  /** The "telephony" lane for calling, and the "push" lane for push. */
  lane: Lane;
}

export interface ProviderFactories {
  /** Without it the app reports that calls are unavailable. */
  calling?: (context: ProviderContext) => Calling;
  /** Without it the inbox still updates over the socket. */
  push?: (context: ProviderContext) => Push;
}
