import type { Alert } from '@inbox/core/models/alert';
import { createEmitter } from '../../app/providers/create-emitter';
import type { Push } from '../../app/providers/push';

/** The app's push provider, driven by the test. */
export function createFakePush() {
  const receivedAlerts = createEmitter<[Alert]>();
  const openedAlerts = createEmitter<[Alert]>();
  const suppressionRules = new Set<(alert: Alert) => boolean>();
  const push: Push = {
    getToken: async () => 'fake-push-token',
    onAlertReceived: receivedAlerts.subscribe,
    onAlertOpened: openedAlerts.subscribe,
    suppressAlerts(rule) {
      suppressionRules.add(rule);
      return () => suppressionRules.delete(rule);
    },
  };
  return {
    ...push,
    receiveAlert: receivedAlerts.emit,
    openAlert: openedAlerts.emit,
    isSuppressed: (alert: Alert) => [...suppressionRules].some((rule) => rule(alert)),
  };
}
