import type { BackgroundTasks } from '../background-tasks';
import type { EventBus } from '../event-bus';
import { sendMessage, type Connection } from './connection-registry';
import type { Lane, LaneConnection, LaneListeners } from './lane';

/** Dispatches socket events to the listeners of each lane. */
export interface LaneRouter {
  getLane: (name: string) => Lane;
  dispatchConnect: (connection: Connection) => void;
  dispatchMessage: (connection: Connection, lane: string, payload: unknown) => void;
  dispatchDisconnect: (connection: Connection) => void;
}

function getLaneConnection(connection: Connection, lane: string): LaneConnection {
  const laneConnection: LaneConnection = connection.laneConnections.get(lane) ?? {
    device: connection.device,
    send: (payload) => sendMessage(connection, { type: 'lane', lane, payload }),
  };
  connection.laneConnections.set(lane, laneConnection);
  return laneConnection;
}

export function createLaneRouter(bus: EventBus, backgroundTasks: BackgroundTasks): LaneRouter {
  const registrations: ({ lane: string } & LaneListeners)[] = [];

  function dispatchLifecycleEvent(
    connection: Connection,
    name: 'onConnect' | 'onDisconnect',
  ): void {
    for (const { lane, [name]: listener } of registrations) {
      if (listener) {
        backgroundTasks.start(`${lane}.${name}`, () =>
          listener(getLaneConnection(connection, lane)),
        );
      }
    }
  }

  return {
    getLane: (lane) => ({
      sendToDevice: (deviceId, payload) =>
        bus.publish({ type: 'device_message', deviceId, lane, payload }),
      sendToWorkspace: (workspaceId, payload) =>
        bus.publish({ type: 'workspace_message', workspaceId, lane, payload }),
      addListeners: (listeners) => registrations.push({ lane, ...listeners }),
    }),
    dispatchConnect: (connection) => dispatchLifecycleEvent(connection, 'onConnect'),
    dispatchDisconnect: (connection) => dispatchLifecycleEvent(connection, 'onDisconnect'),
    dispatchMessage(connection, messageLane, payload) {
      for (const { lane, onMessage } of registrations) {
        if (lane !== messageLane || !onMessage) continue;
        backgroundTasks.start(`${lane}.onMessage`, () =>
          onMessage(getLaneConnection(connection, lane), payload),
        );
      }
    },
  };
}
