import { randomUUID } from 'node:crypto';
import { createApiClient } from '@inbox/dev/client/api-client';
import {
  connectRecordingSocket,
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  TEST_PASSWORD,
  type TestBusiness,
} from '../../../test/support/test-business';
import { connectCallDevice, receiveCall } from '../../../test/support/test-calls';
import { setUpTestServer } from '../../../test/support/test-server';
import { addTeammate, type TestTeammate } from '../../../test/support/test-teammate';
import { waitUntil } from '../../../test/support/wait-until';
import { findRingingDevice } from './call-machine';
import { findCall } from './call-store';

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

async function acknowledgeRing(member: TestBusiness | TestTeammate, call: { id: string }) {
  const device = await connectCallDevice(member);
  device.sendAcknowledgement(call);
  await waitUntil(async () => {
    const row = await findCall(server.context.db, call.id);
    expect(findRingingDevice(row!, member.deviceId)?.hasAcknowledged).toBe(true);
  });
  return device;
}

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
  await acknowledgeRing(business, call);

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

describe('with a teammate', () => {
  let teammate: TestTeammate;
  let call: Awaited<ReturnType<typeof receiveCall>>;

  beforeEach(async () => {
    teammate = await addTeammate(server, business, { displayName: 'Sam' });
    call = await receiveCall(server, business);
  });

  test('one of two simultaneous answers wins', async () => {
    const results = await Promise.allSettled(
      [business, teammate].map(({ api }) => api.answerCall({ id: call.id })),
    );

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'answered_elsewhere' } },
    ]);
    expect(server.callControl.listCommands(call.id)).toMatchObject([{ name: 'admit' }]);
  });

  test('the other devices see who answered', async () => {
    const device = await acknowledgeRing(business, call);

    await teammate.api.answerCall({ id: call.id });

    expect(await device.waitForStatus(call, 'ended')).toMatchObject({
      outcome: 'answered_elsewhere',
      handledByMemberId: teammate.memberId,
    });
  });

  test('the owner’s phone rings on after the teammate declines', async () => {
    await acknowledgeRing(business, call);
    await call.expireAcknowledgeTimeout();

    await teammate.api.declineCall({ id: call.id });

    await expect(business.api.answerCall({ id: call.id })).resolves.toHaveProperty('ticket');
  });

  test('the last decline sends the caller to voicemail', async () => {
    await teammate.api.declineCall({ id: call.id });
    await business.api.declineCall({ id: call.id });

    expect(await call.getState()).toBe('voicemail');
  });

  test('a removed member stops counting as ringing', async () => {
    await acknowledgeRing(teammate, call);
    await business.api.declineCall({ id: call.id });

    await business.api.removeMember({ id: teammate.memberId });

    await call.waitForCommand('sendToVoicemail');
    expect(await call.getState()).toBe('voicemail');
  });

  test('a member cannot hang up another member’s call', async () => {
    await teammate.api.answerCall({ id: call.id });
    await call.connect();

    await business.api.endCall({ id: call.id });

    expect(await call.getState()).toBe('active');
  });

  test('a second caller rings the member who is free', async () => {
    await teammate.api.answerCall({ id: call.id });

    const { id } = await receiveCall(server, business, { from: OTHER_CUSTOMER_PHONE });

    await expect(business.api.answerCall({ id })).resolves.toHaveProperty('ticket');
  });
});
