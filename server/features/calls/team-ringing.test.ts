import { OTHER_CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { acknowledgeRing, receiveCall } from '../../../test/support/test-calls';
import { setUpTestServer } from '../../../test/support/test-server';
import { addTeammate, type TestTeammate } from '../../../test/support/test-teammate';

const server = setUpTestServer({
  RING_TIMEOUT_MS: '600000',
  RING_ACKNOWLEDGE_TIMEOUT_MS: '600000',
});
let business: TestBusiness;
let teammate: TestTeammate;
let call: Awaited<ReturnType<typeof receiveCall>>;

beforeEach(async () => {
  business = await server.createBusiness();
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
  const device = await acknowledgeRing(server, business, call);

  await teammate.api.answerCall({ id: call.id });

  expect(await device.waitForStatus(call, 'ended')).toMatchObject({
    outcome: 'answered_elsewhere',
    handledByMemberId: teammate.memberId,
  });
});

test('the owner’s phone rings on after the teammate declines', async () => {
  await acknowledgeRing(server, business, call);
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
  await acknowledgeRing(server, teammate, call);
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
