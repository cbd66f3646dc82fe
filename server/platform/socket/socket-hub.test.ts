import { UNAUTHORIZED_CLOSE_CODE } from '@inbox/core/contract/socket';
import { LIMITS } from '@inbox/core/limits';
import { connectRecordingSocket, type TestBusiness } from '../../../test/support/test-business';
import {
  setUpTestServer,
  startTestServer,
  type TestServer,
} from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

test('closes a socket with an unknown token', async () => {
  await expect(connectRecordingSocket(server.origin, 'unknown')).rejects.toThrow(
    String(UNAUTHORIZED_CLOSE_CODE),
  );
});

test('closes a socket that sends more than 64 KB', async () => {
  const socket = await business.connectSocket();

  socket.sendOnLane('echo', 'x'.repeat(LIMITS.socketMessageBytes));

  expect(await socket.closed).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

test('passes a lane message to its listener with the sending device', async () => {
  server.context
    .getLane('echo')
    .addListeners({ onMessage: ({ device, send }, payload) => send([device.deviceId, payload]) });
  const socket = await business.connectSocket();

  socket.sendOnLane('echo', 'hello');

  await waitUntil(() =>
    expect(socket.listLanePayloads('echo')).toEqual([[business.deviceId, 'hello']]),
  );
});

describe('a socket on a second server', () => {
  let secondServer: TestServer;

  beforeAll(async () => {
    secondServer = await startTestServer(server.databaseUrl);
  });
  afterAll(() => secondServer.stop());

  test('receives a message sent to its device', async () => {
    const socket = await connectRecordingSocket(secondServer.origin, business.token);

    server.context.getLane('echo').sendToDevice(business.deviceId, 'hello');

    await waitUntil(() => expect(socket.listLanePayloads('echo')).toEqual(['hello']));
  });

  test('is closed at sign-out', async () => {
    const socket = await connectRecordingSocket(secondServer.origin, business.token);

    await business.api.signOut();

    expect(await socket.closed).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});
