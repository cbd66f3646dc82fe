import { randomUUID } from 'node:crypto';
import { createApiClient } from '@inbox/dev/client/api-client';
import {
  connectRecordingSocket,
  CUSTOMER_PHONE,
  TEST_PASSWORD,
  type TestBusiness,
} from '../../../test/support/test-business';
import { connectCallDevice, receiveCall } from '../../../test/support/test-calls';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer({
  RING_TIMEOUT_MS: '600000',
  RING_ACKNOWLEDGE_TIMEOUT_MS: '600000',
});
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

test('Decline stops the member’s other devices', async () => {
  const { email } = await business.api.getAccount();
  const { token } = await server.api.signIn({ email, password: TEST_PASSWORD });
  const tablet = await connectCallDevice({
    connectSocket: () => connectRecordingSocket(server.origin, token),
  });
  const call = await receiveCall(server, business);

  await business.api.declineCall({ id: call.id });

  await tablet.waitForStatus(call, 'ended');
  await expect(createApiClient(server.origin, token).answerCall({ id: call.id })).rejects.toThrow();
});

test('Decline with a text sends that text and no automatic one', async () => {
  await business.api.updateBusinessHours({ missedCallTextEnabled: true });
  const call = await receiveCall(server, business);

  await business.api.declineCall({ id: call.id, text: { id: randomUUID(), body: 'In 5 min' } });
  await call.end();

  expect(await business.listNewestItems()).toMatchObject([
    { kind: 'call', status: 'missed' },
    { kind: 'sms', body: 'In 5 min', toAddr: CUSTOMER_PHONE, autoReply: false },
  ]);
});

test('Decline with a text still declines a withheld caller', async () => {
  const call = await receiveCall(server, business, { from: 'anonymous' });

  await expect(
    business.api.declineCall({ id: call.id, text: { id: randomUUID(), body: 'In 5 min' } }),
  ).rejects.toThrow('This caller can’t be texted.');
  expect(await call.getState()).toBe('voicemail');
});
