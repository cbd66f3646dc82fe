import type { Unsubscribe } from '../../providers/lane';

/** Browsers have no access to the proximity sensor. */
export function startProximitySensor(): Unsubscribe {
  return () => undefined;
}
