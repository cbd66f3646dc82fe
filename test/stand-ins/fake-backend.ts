import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ApiContract, RouteName } from '@inbox/core/contract/api-contract';
import type { RouteInput } from '@inbox/core/contract/route';
import {
  clientMessageSchema,
  SOCKET_PATH,
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
} from '@inbox/core/contract/socket';
import type { Attachment } from '@inbox/core/models/item';
import * as v from 'valibot';
import { WebSocketServer, type WebSocket } from 'ws';
import { createDefaultHandlers, SESSION_TOKEN, type RouteHandler } from './fake-backend-handlers';
import { getResponse, type Router } from './fake-backend-http';
import { createFakeBackendState, type FakeBackendOptions } from './fake-backend-state';

export { FakeApiError } from './fake-backend-handlers';
export type { FakeBackendOptions };

/** An in-process stand-in for the server, on real HTTP and WebSocket connections over loopback. */
export async function startFakeBackend(options: FakeBackendOptions = {}) {
  let isReachable = true;
  let isSessionValid = true;
  const sockets = new Set<WebSocket>();
  const laneMessages: { lane: string; payload: unknown }[] = [];
  const broadcast = (message: ServerMessage) =>
    sockets.forEach((socket) => socket.send(JSON.stringify(message)));
  const announceSequence = () => broadcast({ type: 'sequence', sequence: state.data.sequence });

  const state = createFakeBackendState(options, announceSequence);
  const uploads = new Map<string, Attachment>();
  const defaultHandlers = createDefaultHandlers(state, uploads);
  const router: Router = {
    handlers: { ...defaultHandlers },
    requests: [],
    uploads,
    isValidToken: (token) => isSessionValid && token !== undefined,
  };

  const server = createServer(async (request, response) => {
    const result = isReachable ? await getResponse(router, request) : null;
    // A handler that makes the backend unreachable loses its own response.
    if (!result || !isReachable) return void request.socket.destroy();
    response.writeHead(result.status, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(result.body));
  });
  const socketServer = new WebSocketServer({ server, path: SOCKET_PATH });
  const terminateSockets = () => socketServer.clients.forEach((socket) => socket.terminate());
  socketServer.on('connection', (socket) => {
    if (!isReachable) return socket.terminate();
    socket.on('close', () => sockets.delete(socket));
    socket.on('message', (data) => {
      const message = v.parse(clientMessageSchema, JSON.parse(String(data)));
      if (message.type === 'lane') return void laneMessages.push(message);
      if (!router.isValidToken(message.token)) return socket.close(UNAUTHORIZED_CLOSE_CODE);
      sockets.add(socket);
      announceSequence();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...state,
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    token: SESSION_TOKEN,
    uploads,
    defaultHandlers,
    /** Sets a route's handler. It may throw a FakeApiError. */
    handle<Name extends RouteName>(name: Name, handler: RouteHandler<Name>) {
      Object.assign(router.handlers, { [name]: handler });
    },
    restoreHandler(name: RouteName) {
      Object.assign(router.handlers, { [name]: defaultHandlers[name] });
    },
    /** Returns the parsed input of each request to the route, oldest first. */
    listRequests: <Name extends RouteName>(name: Name) =>
      router.requests
        .filter((request) => request.name === name)
        .map(({ input }) => input as RouteInput<ApiContract[Name]>),
    /** Reaches only authenticated sockets: first wait for `hasSocket()`. */
    sendOnLane: (lane: string, payload: unknown) => broadcast({ type: 'lane', lane, payload }),
    listLaneMessages: (lane: string) =>
      laneMessages.filter((message) => message.lane === lane).map(({ payload }) => payload),
    hasSocket: () => sockets.size > 0,
    /** While unreachable, the backend drops every connection, which takes the app offline. */
    setReachable(value: boolean) {
      isReachable = value;
      if (!isReachable) terminateSockets();
    },
    /** While the session is invalid, every token gets a 401. */
    setSessionValid(value: boolean) {
      isSessionValid = value;
      if (!isSessionValid) sockets.forEach((socket) => socket.close(UNAUTHORIZED_CLOSE_CODE));
    },
    async close() {
      isReachable = false;
      terminateSockets();
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type FakeBackend = Awaited<ReturnType<typeof startFakeBackend>>;
