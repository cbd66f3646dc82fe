import {
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  type TestBusiness,
} from '../../../test/support/test-business';
import { acknowledgeRing, connectCallDevice, receiveCall } from '../../../test/support/test-calls';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

// The tests expire these timeouts themselves.
const server = setUpTestServer({
  RING_TIMEOUT_MS: '600000',
  RING_ACKNOWLEDGE_TIMEOUT_MS: '600000',
});
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
  await business.api.registerPushToken({ pushToken: business.deviceId });
});

const listAlerts = () =>
  server.push.sentAlerts.filter((alert) => alert.deviceId === business.deviceId);

async function answerNewCall() {
  const call = await receiveCall(server, business);
  await business.api.answerCall({ id: call.id });
  await call.connect();
  return call;
}

test('the ring names the caller and their last message', async () => {
  await business.api.createContact({ name: 'Maria Lopez', phones: [CUSTOMER_PHONE] });
  await business.receiveText('My sink is leaking');
  const device = await connectCallDevice(business);

  const call = await receiveCall(server, business);

  const { party } = await device.waitForStatus(call, 'ringing');
  expect(party).toMatchObject({ name: 'Maria Lopez', lastMessage: 'My sink is leaking' });
});

test('the ring shows the caller’s last message after a reply and a missed call', async () => {
  await business.receiveText('My sink is leaking');
  await business.sendText('Please call me');
  await (await receiveCall(server, business)).end();
  const device = await connectCallDevice(business);

  const call = await receiveCall(server, business);

  const { party } = await device.waitForStatus(call, 'ringing');
  expect(party.lastMessage).toBe('My sink is leaking');
});

test('a ring sends a high-priority alert with the call ID', async () => {
  const call = await receiveCall(server, business);

  await waitUntil(() =>
    expect(listAlerts()).toMatchObject([{ priority: 'high', callId: call.id }]),
  );
});

test('a device that connects during the ring is rung', async () => {
  const call = await receiveCall(server, business);

  const device = await connectCallDevice(business);

  expect(await device.waitForStatus(call, 'ringing')).toMatchObject({ callId: call.id });
});

test('a call that ended while the app was disconnected does not ring on reconnect', async () => {
  const endedCall = await receiveCall(server, business);
  await endedCall.end();
  const laterCall = await receiveCall(server, business);

  const device = await connectCallDevice(business);

  await device.waitForStatus(laterCall, 'ringing');
  expect(device.listUpdates(endedCall)).toEqual([]);
  expect(await business.listNewestItems()).toMatchObject([{ kind: 'call', status: 'missed' }]);
});

test('acknowledging an ended call reports that it ended', async () => {
  const call = await receiveCall(server, business);
  await call.end();
  const device = await connectCallDevice(business);

  device.sendAcknowledgement(call);

  expect(await device.waitForStatus(call, 'ended')).toMatchObject({ outcome: null });
});

test('a call that no device acknowledges goes to voicemail', async () => {
  const call = await receiveCall(server, business);

  await call.expireAcknowledgeTimeout();

  expect(await call.waitForCommand('sendToVoicemail')).toMatchObject({ maxDurationSec: 180 });
});

test('an acknowledged call rings until the ring timeout', async () => {
  const call = await receiveCall(server, business);
  await acknowledgeRing(server, business, call);

  await call.expireAcknowledgeTimeout();
  expect(await call.getState()).toBe('ringing');

  await call.expireStateTimeout();
  expect(await call.getState()).toBe('voicemail');
});

test('an answered call is one read item with its member and duration', async () => {
  const call = await answerNewCall();
  server.clock.advanceBy(90_000);

  await business.api.endCall({ id: call.id });
  await call.waitForCommand('hangUp');
  await call.end('hung_up');

  const items = await business.listNewestItems();
  expect(items).toMatchObject([{ status: 'answered', handledByMemberId: business.memberId }]);
  expect(items[0]!.durationSec).toBeGreaterThanOrEqual(90);
  expect(await business.getNewestConversation()).toMatchObject({ unreadCount: 0 });
});

test('a connected call clears Needs reply', async () => {
  await business.receiveText('Call me');

  await answerNewCall();

  expect(await business.getNewestConversation()).toMatchObject({ waitingSince: null });
});

test('a caller gets voicemail if the answering device never joins', async () => {
  const call = await receiveCall(server, business);
  await business.api.answerCall({ id: call.id });

  await call.expireStateTimeout();

  await call.waitForCommand('sendToVoicemail');
  expect(await business.listNewestItems()).toMatchObject([
    { status: 'missed', handledByMemberId: null },
  ]);
});

test('a caller gets voicemail if the provider fails to admit the device', async () => {
  const call = await receiveCall(server, business);
  server.callControl.failNextCommand('admit');

  await expect(business.api.answerCall({ id: call.id })).rejects.toMatchObject({
    code: 'call_failed',
  });
  expect(await call.getState()).toBe('voicemail');
});

test('a call that has gone to voicemail cannot be answered', async () => {
  const call = await receiveCall(server, business);
  await business.api.declineCall({ id: call.id });

  await expect(business.api.answerCall({ id: call.id })).rejects.toMatchObject({
    code: 'call_ended',
  });
});

test('another business cannot answer the call', async () => {
  const call = await receiveCall(server, business);
  const otherBusiness = await server.createBusiness();

  await expect(otherBusiness.api.answerCall({ id: call.id })).rejects.toMatchObject({
    status: 404,
  });
});

test('a second caller does not disturb the call in progress', async () => {
  const device = await connectCallDevice(business);
  const firstCall = await answerNewCall();

  const secondCall = await receiveCall(server, business, { from: OTHER_CUSTOMER_PHONE });
  await secondCall.waitForCommand('sendToVoicemail');
  await secondCall.end();

  expect(await firstCall.getState()).toBe('active');
  expect(await business.listNewestItems()).toMatchObject([{ id: secondCall.id, status: 'missed' }]);
  expect(device.listUpdates(secondCall)).toEqual([]);
  expect(listAlerts().map((alert) => alert.callId)).not.toContain(secondCall.id);
});

test('answering one of two ringing calls sends the other to voicemail', async () => {
  const otherCall = await receiveCall(server, business, { from: OTHER_CUSTOMER_PHONE });

  await answerNewCall();

  expect(await otherCall.getState()).toBe('voicemail');
});
