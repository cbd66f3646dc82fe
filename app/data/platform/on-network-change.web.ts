import type { Unsubscribe } from '../../providers/lane';
import { addWindowListener } from './add-window-listener.web';

/** In Chromium, NetInfo ignores these events, and follows only `navigator.connection`. */
export function onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe {
  return addWindowListener(['online', 'offline'], () => listener(navigator.onLine));
}
