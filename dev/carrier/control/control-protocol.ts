import { deserialize, serialize } from 'node:v8';
import type { CallEvent } from '@inbox/server/providers/call-control';
import type { WebSocket } from 'ws';

/** Every command is safe to repeat, because a client resends it after a reconnect. */
export type Command =
  | { name: 'place_call'; callId: string; from: string; to: string }
  | { name: 'admit'; callId: string }
  | { name: 'join'; ticket: string; offer: string }
  | { name: 'send_to_voicemail'; callId: string; greeting: string; maxDurationSec: number }
  | { name: 'hang_up'; callId: string }
  /** Completes once a server has acknowledged `event`. */
  | { name: 'publish_event'; event: CallEvent };

/** A ticket for "place_call" and "admit", an SDP answer for "join", and otherwise null. */
export type CommandResult = string | null;

export type MessageToCarrier =
  | { type: 'subscribe' }
  | { type: 'command'; commandId: number; command: Command }
  | { type: 'event_result'; deliveryId: number; isHandled: boolean };

export type MessageFromCarrier =
  | { type: 'command_result'; commandId: number; result: CommandResult }
  | { type: 'event'; deliveryId: number; event: CallEvent };

export interface ControlChannel<Outgoing, Incoming> {
  /** A no-op unless the socket is open. */
  send: (message: Outgoing) => void;
  onMessage: (listener: (message: Incoming) => void) => void;
}

/** Both ends are Node processes of this project. V8 serialization carries recordings as binary. */
export function createControlChannel<Outgoing, Incoming>(
  socket: WebSocket,
): ControlChannel<Outgoing, Incoming> {
  // ws emits "close" after every error, and both ends recover there.
  socket.on('error', () => undefined);
  return {
    send(message) {
      if (socket.readyState === socket.OPEN) socket.send(serialize(message));
    },
    onMessage: (listener) =>
      socket.on('message', (data: Buffer) => listener(deserialize(data) as Incoming)),
  };
}
