import type { WebSocket } from '@fastify/websocket';
import {
  clientMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientMessage,
} from '@inbox/core/contract/socket';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { BusEvent } from '../event-bus';
import type { FindSession } from '../http/access';
import {
  createConnectionRegistry,
  sendMessage,
  type Connection,
  type ConnectionRegistry,
} from './connection-registry';
import { announceSequences, pingConnections } from './heartbeat';
import type { Device, Lane } from './lane';
import { createLaneRouter } from './lane-router';
import { startTimerWheel } from './timer-wheel';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

const encodedClientMessageSchema = v.pipe(v.string(), v.parseJson(), clientMessageSchema);

export interface SocketHub {
  acceptSocket: (socket: WebSocket) => void;
  getLane: (name: string) => Lane;
  close: () => void;
}

function parseClientMessage(data: Buffer): ClientMessage | null {
  const result = v.safeParse(encodedClientMessageSchema, data.toString());
  return result.success ? result.output : null;
}

function deliverBusEvent(registry: ConnectionRegistry, event: BusEvent): void {
  const targetId = 'deviceId' in event ? event.deviceId : event.workspaceId;
  for (const connection of registry.listById(targetId)) {
    if (event.type === 'device_revoked') {
      connection.socket.close(UNAUTHORIZED_CLOSE_CODE);
    } else if (event.type === 'sequence') {
      sendMessage(connection, { type: 'sequence', sequence: event.sequence });
    } else {
      sendMessage(connection, { type: 'lane', lane: event.lane, payload: event.payload });
    }
  }
}

export function createSocketHub(
  { db, bus, backgroundTasks }: Pick<ServerContext, 'db' | 'bus' | 'backgroundTasks'>,
  findSession: FindSession,
): SocketHub {
  const registry = createConnectionRegistry();
  const laneRouter = createLaneRouter(bus, backgroundTasks);
  let isClosed = false;

  bus.subscribe((event) => deliverBusEvent(registry, event));

  function sendHeartbeats(connections: Connection[]): void {
    pingConnections(connections);
    backgroundTasks.start('socket-heartbeat', () => announceSequences(db, connections));
  }

  // Sent together, the heartbeats of thousands of sockets would make requests queue.
  const heartbeats = startTimerWheel(HEARTBEAT_INTERVAL_MS, sendHeartbeats);

  async function openConnection(socket: WebSocket, device: Device): Promise<void> {
    const connection: Connection = {
      socket,
      device,
      isResponsive: true,
      laneConnections: new Map(),
    };
    registry.add(connection);
    heartbeats.add(connection);
    socket.on('pong', () => {
      connection.isResponsive = true;
    });
    socket.on('message', (data: Buffer) => {
      // A revoked socket can still send until its closing handshake completes.
      if (socket.readyState !== socket.OPEN) return;
      const message = parseClientMessage(data);
      if (message?.type === 'lane') {
        laneRouter.dispatchMessage(connection, message.lane, message.payload);
      } else {
        socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Expected a "lane" message');
      }
    });
    socket.on('close', () => {
      registry.remove(connection);
      heartbeats.remove(connection);
      if (!isClosed) laneRouter.dispatchDisconnect(connection);
    });
    // Read after registration, so that no write can fall between the two.
    await announceSequences(db, [connection]);
    if (socket.readyState === socket.OPEN) laneRouter.dispatchConnect(connection);
  }

  async function authenticateSocket(
    socket: WebSocket,
    message: ClientMessage | null,
  ): Promise<void> {
    const session = message?.type === 'authenticate' ? await findSession(message.token) : null;
    if (!session?.membership) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
    } else if (socket.readyState === socket.OPEN) {
      const { memberId, workspaceId } = session.membership;
      await openConnection(socket, { deviceId: session.deviceId, memberId, workspaceId });
    }
  }

  return {
    acceptSocket(socket) {
      const authenticationTimer = setTimeout(
        () => socket.terminate(),
        AUTHENTICATION_TIMEOUT_MS,
      ).unref();
      socket.once('message', (data: Buffer) => {
        backgroundTasks.start('socket-authentication', async () => {
          await authenticateSocket(socket, parseClientMessage(data));
          clearTimeout(authenticationTimer);
        });
      });
    },
    getLane: laneRouter.getLane,
    close() {
      isClosed = true;
      heartbeats.stop();
      for (const { socket } of registry.listAll()) socket.terminate();
    },
  };
}
