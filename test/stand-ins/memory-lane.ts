import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Lane as AppLane } from '@inbox/app/providers/lane';
import { createLogger } from '@inbox/server/platform/logger';
import type { Lane, LaneConnection, LaneListeners } from '@inbox/server/platform/socket/lane';

/** Both ends of one provider lane, joined in memory instead of by the app's socket. */
export function createMemoryLane() {
  const serverListeners: LaneListeners[] = [];
  const connections = new Set<LaneConnection>();

  function sendToMatching(field: 'deviceId' | 'workspaceId', id: string, payload: unknown) {
    for (const connection of connections) {
      if (connection.device[field] === id) connection.send(payload);
    }
  }

  const serverLane: Lane = {
    addListeners: (listeners) => serverListeners.push(listeners),
    sendToDevice: (id, payload) => sendToMatching('deviceId', id, payload),
    sendToWorkspace: (id, payload) => sendToMatching('workspaceId', id, payload),
  };

  /** The device starts connected. */
  function addDevice() {
    const events = new EventEmitter();
    const connection: LaneConnection = {
      device: { deviceId: randomUUID(), memberId: randomUUID(), workspaceId: randomUUID() },
      send: (payload) => connections.has(connection) && events.emit('message', payload),
    };

    function subscribe(eventName: string, listener: (payload?: unknown) => void) {
      events.on(eventName, listener);
      return () => events.off(eventName, listener);
    }

    function connect() {
      connections.add(connection);
      for (const { onConnect } of serverListeners) onConnect?.(connection);
      events.emit('connect');
    }

    function disconnect() {
      connections.delete(connection);
      for (const { onDisconnect } of serverListeners) onDisconnect?.(connection);
    }

    const lane: AppLane = {
      onMessage: (listener) => subscribe('message', listener),
      onConnect: (listener) => subscribe('connect', listener),
      send(payload) {
        if (!connections.has(connection)) return;
        for (const { onMessage } of serverListeners) onMessage?.(connection, payload);
      },
    };
    connect();
    return { lane, deviceId: connection.device.deviceId, connect, disconnect };
  }

  return { providerContext: { lane: serverLane, logger: createLogger('silent') }, addDevice };
}
