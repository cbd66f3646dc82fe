import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@inbox/core/contract/socket';
import { MEGABYTE } from '@inbox/core/limits';
import type { Device, LaneConnection } from './lane';

const MAX_BUFFERED_BYTES = MEGABYTE;

export interface Connection {
  socket: WebSocket;
  device: Device;
  /** False from a ping until its pong. */
  isResponsive: boolean;
  laneConnections: Map<string, LaneConnection>;
}

export function sendMessage({ socket }: Connection, message: ServerMessage): void {
  // A client that has stopped reading reconnects and catches up through the change feed.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** The authenticated sockets of this process, indexed by workspace ID and by device ID. */
export interface ConnectionRegistry {
  add: (connection: Connection) => void;
  remove: (connection: Connection) => void;
  listById: (workspaceOrDeviceId: string) => Connection[];
  listAll: () => Connection[];
}

export function createConnectionRegistry(): ConnectionRegistry {
  const connections = new Set<Connection>();
  const connectionsById = new Map<string, Connection[]>();
  const listById = (id: string): Connection[] => connectionsById.get(id) ?? [];

  return {
    add(connection) {
      connections.add(connection);
      for (const id of [connection.device.workspaceId, connection.device.deviceId]) {
        connectionsById.set(id, [...listById(id), connection]);
      }
    },
    remove(connection) {
      connections.delete(connection);
      for (const id of [connection.device.workspaceId, connection.device.deviceId]) {
        const remaining = listById(id).filter((other) => other !== connection);
        if (remaining.length > 0) connectionsById.set(id, remaining);
        else connectionsById.delete(id);
      }
    },
    listById,
    listAll: () => [...connections],
  };
}
