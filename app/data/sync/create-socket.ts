import {
  HEARTBEAT_INTERVAL_MS,
  serverMessageSchema,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@inbox/core/contract/socket';
import * as v from 'valibot';
import { getBackoffDelay } from './get-backoff-delay';

const CONNECT_TIMEOUT_MS = 10_000;
const HEARTBEAT_GRACE_MS = 5000;
export const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + HEARTBEAT_GRACE_MS;

const encodedMessageSchema = v.pipe(v.string(), v.parseJson(), serverMessageSchema);

interface SocketOptions {
  apiUrl: string;
  createWebSocket: (url: string) => WebSocket;
  /** Called after each authentication, before the first message is delivered. */
  onConnect: () => void;
  onMessage: (message: ServerMessage) => void;
  /** Called when an established connection or a connection attempt fails. */
  onDisconnect: () => void;
}

export interface Socket {
  /** Keeps a connection open with `token`, or none if it is null. */
  setToken: (token: string | null) => void;
  /** Drops the message unless the socket is authenticated. */
  sendMessage: (message: ClientMessage) => void;
  /** Replaces the connection at once, and resets the backoff. */
  reconnect: () => void;
  /** Like `reconnect`, but keeps a connection that is opening or has had a recent heartbeat. */
  resume: () => void;
}

export function createSocket(options: SocketOptions): Socket {
  let token: string | null = null;
  let webSocket: WebSocket | null = null;
  let isAuthenticated = false;
  let lastActivityTime = 0;
  let failureCount = 0;
  /** The watchdog while a connection exists, else the delay before the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection(): void {
    const closingSocket = webSocket;
    webSocket = null;
    isAuthenticated = false;
    clearTimeout(timer);
    closingSocket?.close();
  }

  function handleFailure(): void {
    closeConnection();
    startTimer(openConnection, getBackoffDelay(failureCount));
    failureCount += 1;
    options.onDisconnect();
  }

  function handleMessage(data: unknown): void {
    lastActivityTime = Date.now();
    startTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
    if (!isAuthenticated) {
      isAuthenticated = true;
      failureCount = 0;
      options.onConnect();
    }
    // A newer server may send message types that this version does not know.
    const result = v.safeParse(encodedMessageSchema, data);
    if (result.success) options.onMessage(result.output);
  }

  function openConnection(): void {
    closeConnection();
    if (token === null) return;
    const authentication: ClientMessage = { type: 'authenticate', token };
    const connection = options.createWebSocket(options.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    const handleClose = (): void => {
      if (connection === webSocket) handleFailure();
    };
    connection.onopen = () => connection.send(JSON.stringify(authentication));
    connection.onmessage = (event) => {
      if (connection === webSocket) handleMessage(event.data);
    };
    connection.onerror = handleClose;
    connection.onclose = handleClose;
    webSocket = connection;
    lastActivityTime = Date.now();
    startTimer(handleFailure, CONNECT_TIMEOUT_MS);
  }

  return {
    setToken(newToken) {
      if (newToken === token) return;
      token = newToken;
      openConnection();
    },
    sendMessage(message) {
      if (isAuthenticated) webSocket?.send(JSON.stringify(message));
    },
    reconnect() {
      failureCount = 0;
      openConnection();
    },
    resume() {
      failureCount = 0;
      // Timers do not run while the app is suspended, so the watchdog may not have fired.
      const isStale = Date.now() - lastActivityTime > HEARTBEAT_INTERVAL_MS + HEARTBEAT_GRACE_MS;
      if (!webSocket || isStale) openConnection();
    },
  };
}
