import type { Alert } from '@inbox/core/models/alert';
import type { Unsubscribe } from './lane';

export interface Push {
  /** Returns the token by which the server's push provider addresses this device. */
  getToken: () => Promise<string>;
  onAlertReceived: (listener: (alert: Alert) => void) => Unsubscribe;
  /** Called when the user taps an alert, including the one that launched the app. */
  onAlertOpened: (listener: (alert: Alert) => void) => Unsubscribe;
  /** An alert that arrives in the foreground is not presented if `shouldSuppress` returns true. */
  suppressAlerts: (shouldSuppress: (alert: Alert) => boolean) => Unsubscribe;
}
