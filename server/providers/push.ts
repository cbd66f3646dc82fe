import type { Alert } from '@inbox/core/models/alert';
import type { Closable } from './provider-context';

export interface PushTarget {
  deviceId: string;
  pushToken: string;
}

export interface Push extends Closable {
  /** After "invalid_token" the server deletes the device's token. */
  sendAlert: (target: PushTarget, alert: Alert) => Promise<'accepted' | 'invalid_token'>;
}
