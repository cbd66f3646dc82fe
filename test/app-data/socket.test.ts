import { createSocket, HEARTBEAT_TIMEOUT_MS } from '../../app/data/sync/create-socket';

const HEARTBEAT = { data: JSON.stringify({ type: 'sequence', sequence: 1 }) };

function createFakeConnection() {
  return { send: jest.fn(), close: jest.fn(), onmessage: jest.fn(), onclose: jest.fn() };
}

function connectSocket() {
  const connections: ReturnType<typeof createFakeConnection>[] = [];
  const listeners = { onConnect: jest.fn(), onMessage: jest.fn(), onDisconnect: jest.fn() };
  const socket = createSocket({
    ...listeners,
    apiUrl: 'https://api.test',
    createWebSocket() {
      connections.push(createFakeConnection());
      return connections.at(-1) as unknown as WebSocket;
    },
  });
  socket.setToken('token');
  connections[0]!.onmessage(HEARTBEAT);
  return { socket, connections, ...listeners };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('replaces a connection whose heartbeats stop', () => {
  const { connections } = connectSocket();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 1000);

  expect(connections[0]!.close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('keeps a live connection on resume', () => {
  const { socket, connections } = connectSocket();

  socket.resume();

  expect(connections).toHaveLength(1);
});

it('reconnects on resume after a suspension in which no timer ran', () => {
  const { socket, connections } = connectSocket();
  jest.setSystemTime(Date.now() + HEARTBEAT_TIMEOUT_MS);

  socket.resume();

  expect(connections).toHaveLength(2);
});

it.each(['reconnect', 'resume'] as const)('resets its backoff on %s', (methodName) => {
  const { socket, connections } = connectSocket();
  // Every attempt times out, which raises the backoff to its maximum.
  jest.advanceTimersByTime(10 * HEARTBEAT_TIMEOUT_MS);

  socket[methodName]();
  const failedConnection = connections.at(-1)!;
  failedConnection.onclose();
  jest.advanceTimersByTime(500);

  expect(connections.at(-1)).not.toBe(failedConnection);
});

it('does not reconnect after the token is cleared', () => {
  const { socket, connections } = connectSocket();

  socket.setToken(null);
  connections[0]!.onclose();
  jest.runAllTimers();

  expect(connections).toHaveLength(1);
});

it('ignores a message of an unknown type', () => {
  const { connections, onMessage } = connectSocket();
  onMessage.mockClear();

  connections[0]!.onmessage({ data: JSON.stringify({ type: 'presence' }) });

  expect(onMessage).not.toHaveBeenCalled();
});
