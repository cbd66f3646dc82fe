import type { Unsubscribe } from '../../providers/lane';

export function addWindowListener(
  eventNames: (keyof WindowEventMap)[],
  listener: () => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}
