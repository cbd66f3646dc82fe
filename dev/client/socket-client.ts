import { once } from 'node:events';
import {
  serverMessageSchema,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@inbox/core/contract/socket';
import * as v from 'valibot';
import { WebSocket } from 'ws';

export interface SocketClient {
  sendOnLane: (lane: string, payload: unknown) => void;
  /** Resolves with the close code. */
  closed: Promise<number>;
  close: () => void;
}

/** Resolves once the server has accepted `token`. */
export async function connectSocket(
  origin: string,
  token: string,
  onMessage: (message: ServerMessage) => void,
): Promise<SocketClient> {
  const socket = new WebSocket(origin.replace(/^http/, 'ws') + SOCKET_PATH);
  const sendMessage = (message: ClientMessage): void => socket.send(JSON.stringify(message));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data: Buffer) =>
    onMessage(v.parse(serverMessageSchema, JSON.parse(data.toString()))),
  );

  await once(socket, 'open');
  sendMessage({ type: 'authenticate', token });
  const firstEvent = await Promise.race([once(socket, 'message'), closed]);
  if (typeof firstEvent === 'number') throw new Error(`Socket closed with code ${firstEvent}`);
  return {
    sendOnLane: (lane, payload) => sendMessage({ type: 'lane', lane, payload }),
    closed,
    close: () => socket.close(),
  };
}
