import type { TestBusiness } from '../../../test/support/test-business';
import { connectCallDevice, createTestCall, receiveCall } from '../../../test/support/test-calls';
import { setUpTestServer, startTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { deleteCall } from './call-store';

const server = setUpTestServer({
  RING_ACKNOWLEDGE_TIMEOUT_MS: '600000',
  TRANSCRIPT_TIMEOUT_MS: '300',
  LOG_LEVEL: 'silent',
});
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

async function receiveCallOnStoppedServer(environment: Record<string, string>) {
  const otherServer = await startTestServer(server.databaseUrl, environment);
  const { id } = await receiveCall(otherServer, business).finally(otherServer.stop);
  return createTestCall(server, id);
}

test('a call received by a server that has stopped is answered on another', async () => {
  const device = await connectCallDevice(business);
  const call = await receiveCallOnStoppedServer({ RING_ACKNOWLEDGE_TIMEOUT_MS: '600000' });
  await device.waitForStatus(call, 'ringing');

  await business.api.answerCall({ id: call.id });
  await call.connect();

  expect(await device.waitForStatus(call, 'active')).toMatchObject({ callId: call.id });
});

test('a call received by a server that has stopped reaches voicemail', async () => {
  const call = await receiveCallOnStoppedServer({ RING_TIMEOUT_MS: '1000' });

  await waitUntil(async () => expect(await call.getState()).toBe('voicemail'));
});

test('a failed command is issued again', async () => {
  const call = await receiveCall(server, business);
  server.callControl.failNextCommand('sendToVoicemail');

  await business.api.declineCall({ id: call.id });

  expect(await call.waitForCommand('sendToVoicemail')).toMatchObject({ callId: call.id });
});

test('a call whose end is never reported is hung up and then deleted', async () => {
  const call = await receiveCall(server, business);
  await business.api.answerCall({ id: call.id });
  await call.connect();

  await call.expireStateTimeout();
  await call.waitForCommand('hangUp');
  await call.expireStateTimeout();

  expect(await call.getState()).toBeUndefined();
  expect(await business.listNewestItems()).toMatchObject([{ status: 'answered' }]);
});

test('a caller is hung up on if the call’s row is deleted during the ring', async () => {
  const call = await receiveCall(server, business);
  await deleteCall(server.context.db, call.id);

  await call.expireStateTimeout();

  expect(await call.waitForCommand('hangUp')).toMatchObject({ callId: call.id });
});

test('a recording that arrives after the call timed out is kept', async () => {
  const call = await receiveCall(server, business);
  await call.expireStateTimeout();
  await call.expireStateTimeout();

  await call.leaveVoicemail('Call me');

  expect(await business.listNewestItems()).toMatchObject([{ kind: 'voicemail' }]);
});

test('a transcript that does not return in time has failed', async () => {
  jest.spyOn(server.transcription, 'transcribe').mockReturnValue(new Promise(() => undefined));

  await (await receiveCall(server, business)).leaveVoicemail('Call me');

  await waitUntil(async () =>
    expect((await business.getNewestConversation()).snippet).toBe('Transcript unavailable'),
  );
});
