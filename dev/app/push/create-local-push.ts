import { createEmitter } from '@inbox/app/providers/create-emitter';
import type { ProviderContext } from '@inbox/app/providers/providers';
import type { Push } from '@inbox/app/providers/push';
import { alertSchema, type Alert } from '@inbox/core/models/alert';
import * as v from 'valibot';
import { createAlertPresenter } from './create-alert-presenter';

/** Receives alerts on the app's own socket, so only while the app is open. */
export function createLocalPush({ lane }: ProviderContext): Push {
  const presenter = createAlertPresenter();
  const receivedAlerts = createEmitter<[Alert]>();
  const suppressionRules = new Set<(alert: Alert) => boolean>();
  // The server's stand-in addresses devices by session, but tokens must differ between devices.
  const token = `local-${Math.random().toString(36).slice(2)}`;

  lane.onMessage((payload) => {
    const alert = v.parse(alertSchema, payload);
    receivedAlerts.emit(alert);
    const isSuppressed = [...suppressionRules].some((shouldSuppress) => shouldSuppress(alert));
    if (!isSuppressed) presenter.presentAlert(alert);
  });

  return {
    getToken: () => Promise.resolve(token),
    onAlertReceived: receivedAlerts.subscribe,
    onAlertOpened: presenter.onAlertOpened,
    suppressAlerts(shouldSuppress) {
      suppressionRules.add(shouldSuppress);
      return () => {
        suppressionRules.delete(shouldSuppress);
      };
    },
  };
}
