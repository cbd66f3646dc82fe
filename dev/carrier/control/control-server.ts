import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { LOOPBACK_HOST } from '../../server/ports';
import { createDeferred } from '../create-deferred';
import {
  createControlChannel,
  type Command,
  type CommandResult,
  type MessageFromCarrier,
  type MessageToCarrier,
} from './control-protocol';
import type { EventQueue, Subscriber } from './event-queue';

interface ControlServerOptions {
  port: number;
  acknowledgementTimeoutMs: number;
  eventQueue: EventQueue;
  executeCommand: (command: Command) => Promise<CommandResult>;
}

export interface ControlServer {
  url: string;
  stop: () => void;
}

function serveConnection(socket: WebSocket, options: ControlServerOptions): void {
  const { acknowledgementTimeoutMs, eventQueue, executeCommand } = options;
  const channel = createControlChannel<MessageFromCarrier, MessageToCarrier>(socket);
  const resolversByDeliveryId = new Map<number, (isHandled: boolean) => void>();
  let deliveryCount = 0;

  const deliverEvent: Subscriber = async (event) => {
    const deliveryId = (deliveryCount += 1);
    const { promise, resolve } = createDeferred<boolean>();
    const timeout = setTimeout(() => resolve(false), acknowledgementTimeoutMs);
    resolversByDeliveryId.set(deliveryId, resolve);
    channel.send({ type: 'event', deliveryId, event });
    const isHandled = await promise;
    clearTimeout(timeout);
    resolversByDeliveryId.delete(deliveryId);
    return isHandled;
  };

  channel.onMessage((message) => {
    switch (message.type) {
      case 'subscribe':
        eventQueue.addSubscriber(deliverEvent);
        break;
      case 'event_result':
        resolversByDeliveryId.get(message.deliveryId)?.(message.isHandled);
        break;
      case 'command':
        void executeCommand(message.command).then((result) =>
          channel.send({ type: 'command_result', commandId: message.commandId, result }),
        );
    }
  });
  socket.on('close', () => {
    eventQueue.removeSubscriber(deliverEvent);
    for (const resolve of resolversByDeliveryId.values()) resolve(false);
  });
}

/** The control socket has no authentication, so it binds loopback and refuses web pages. */
export async function startControlServer(options: ControlServerOptions): Promise<ControlServer> {
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port: options.port,
    verifyClient: ({ origin }: { origin?: string }) => origin === undefined,
  });
  server.on('connection', (socket) => serveConnection(socket, options));
  await once(server, 'listening');
  return {
    url: `ws://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
