import type { Unsubscribe } from '../../providers/lane';
import { addWindowListener } from './add-window-listener.web';

export function onExternalStorageChange(listener: () => void): Unsubscribe {
  // A page receives no storage event while it is in the back/forward cache.
  return addWindowListener(['storage', 'pageshow'], listener);
}
