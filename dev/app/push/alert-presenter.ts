import type { Push } from '@inbox/app/providers/push';
import type { Alert } from '@inbox/core/models/alert';

/** Does what the operating system does with a remote notification. */
export interface AlertPresenter extends Pick<Push, 'onAlertOpened'> {
  presentAlert: (alert: Alert) => void;
}
