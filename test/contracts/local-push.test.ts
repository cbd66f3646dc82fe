import { createLocalPush } from '@inbox/dev/stand-ins/local-push';
import { createMemoryLane } from '../stand-ins/memory-lane';
import { describePushContract } from './push-contract';

const memoryLane = createMemoryLane();

describePushContract({
  push: createLocalPush(memoryLane.providerContext),
  async addDevice() {
    const { lane, deviceId, connect, disconnect } = memoryLane.addDevice();
    const receivedAlerts: unknown[] = [];
    lane.onMessage((alert) => receivedAlerts.push(alert));
    return { target: { deviceId, pushToken: deviceId }, receivedAlerts, connect, disconnect };
  },
});
