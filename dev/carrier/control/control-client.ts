import type { CallEvent } from '@inbox/server/providers/call-control';
import { WebSocket } from 'ws';
import {
  createControlChannel,
  type Command,
  type CommandResult,
  type ControlChannel,
  type MessageFromCarrier,
  type MessageToCarrier,
} from './control-protocol';

const RECONNECT_DELAY_MS = 250;
const COMMAND_TIMEOUT_MS = 20_000;

/** Resolves with whether `event` was handled. The carrier redelivers it otherwise. */
type EventHandler = (event: CallEvent) => Promise<boolean>;

interface PendingCommand {
  message: MessageToCarrier;
  resolve: (result: CommandResult) => void;
  reject: (error: Error) => void;
}

/** A connection to the carrier's control socket that reconnects until it is closed. */
export interface ControlClient {
  /** Waits for a connection if there is none. Rejects after COMMAND_TIMEOUT_MS. */
  sendCommand: (command: Command) => Promise<CommandResult>;
  subscribe: (handler: EventHandler) => void;
  close: () => void;
}

export function createControlClient(controlUrl: string): ControlClient {
  const pendingCommandsById = new Map<number, PendingCommand>();
  let socket: WebSocket;
  let channel: ControlChannel<MessageToCarrier, MessageFromCarrier>;
  let handleEvent: EventHandler | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let commandCount = 0;

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
  }

  function connect(): void {
    socket = new WebSocket(controlUrl);
    channel = createControlChannel(socket);
    // Delivery IDs are per connection, so a result must not be sent on a later one.
    const { send } = channel;
    socket.on('close', scheduleReconnect);
    socket.on('open', () => {
      if (handleEvent) send({ type: 'subscribe' });
      for (const { message } of pendingCommandsById.values()) send(message);
    });
    channel.onMessage((message) => {
      if (message.type === 'command_result') {
        pendingCommandsById.get(message.commandId)?.resolve(message.result);
        return;
      }
      void handleEvent?.(message.event).then((isHandled) =>
        send({ type: 'event_result', deliveryId: message.deliveryId, isHandled }),
      );
    });
  }

  connect();

  return {
    sendCommand(command) {
      const commandId = (commandCount += 1);
      const message: MessageToCarrier = { type: 'command', commandId, command };
      const timeout = setTimeout(() => {
        const error = new Error(`Command "${command.name}" to ${controlUrl} timed out`);
        pendingCommandsById.get(commandId)?.reject(error);
      }, COMMAND_TIMEOUT_MS);
      return new Promise<CommandResult>((resolve, reject) => {
        pendingCommandsById.set(commandId, { message, resolve, reject });
        channel.send(message);
      }).finally(() => {
        clearTimeout(timeout);
        pendingCommandsById.delete(commandId);
      });
    },
    subscribe(handler) {
      handleEvent = handler;
      channel.send({ type: 'subscribe' });
    },
    close() {
      clearTimeout(reconnectTimer);
      socket.off('close', scheduleReconnect).terminate();
      for (const { reject } of pendingCommandsById.values()) {
        reject(new Error('The control client was closed'));
      }
    },
  };
}
