export type Unsubscribe = () => void;

/** A named channel on the authenticated socket. Payloads sent while it is closed are dropped. */
export interface Lane {
  send: (payload: unknown) => void;
  onMessage: (listener: (payload: unknown) => void) => Unsubscribe;
  /** Called after every successful authentication, reconnects included. */
  onConnect: (listener: () => void) => Unsubscribe;
}
