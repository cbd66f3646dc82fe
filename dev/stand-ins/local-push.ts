import type { Alert } from '@inbox/core/models/alert';
import type { LaneConnection } from '@inbox/server/platform/socket/lane';
import type { ProviderContext } from '@inbox/server/providers/provider-context';
import type { Push } from '@inbox/server/providers/push';

const MAX_QUEUED_ALERT_COUNT = 20;

/** Sends each Alert on the "push" lane, or queues it until the device's socket next connects. */
export function createLocalPush({ lane }: ProviderContext): Push {
  const connectionsByDeviceId = new Map<string, LaneConnection[]>();
  const queuedAlertsByDeviceId = new Map<string, Alert[]>();
  const listConnections = (deviceId: string): LaneConnection[] =>
    connectionsByDeviceId.get(deviceId) ?? [];
  const listQueuedAlerts = (deviceId: string): Alert[] =>
    queuedAlertsByDeviceId.get(deviceId) ?? [];

  lane.addListeners({
    onConnect(connection) {
      const { deviceId } = connection.device;
      connectionsByDeviceId.set(deviceId, [...listConnections(deviceId), connection]);
      for (const alert of listQueuedAlerts(deviceId)) connection.send(alert);
      queuedAlertsByDeviceId.delete(deviceId);
    },
    onDisconnect(connection) {
      const { deviceId } = connection.device;
      connectionsByDeviceId.set(
        deviceId,
        listConnections(deviceId).filter((other) => other !== connection),
      );
    },
  });

  return {
    sendAlert({ deviceId }, alert) {
      lane.sendToDevice(deviceId, alert);
      // A ring alert is not queued: the call will have ended by the next connection.
      if (listConnections(deviceId).length === 0 && !alert.callId) {
        queuedAlertsByDeviceId.set(
          deviceId,
          [...listQueuedAlerts(deviceId), alert].slice(-MAX_QUEUED_ALERT_COUNT),
        );
      }
      return Promise.resolve('accepted');
    },
  };
}
