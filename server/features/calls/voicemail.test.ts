import { OTHER_CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { receiveCall } from '../../../test/support/test-calls';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';

const server = setUpTestServer();
let business: TestBusiness;
let call: Awaited<ReturnType<typeof receiveCall>>;

beforeEach(async () => {
  business = await server.createBusiness();
  call = await receiveCall(server, business);
  await business.api.declineCall({ id: call.id });
});

function waitForTranscriptStatus(transcriptStatus: string) {
  return waitUntil(async () => {
    const items = await business.listNewestItems();
    expect(items).toMatchObject([{ kind: 'voicemail', transcriptStatus }]);
    return items[0]!;
  });
}

/** Waits for the transcript too, so that its job cannot reach the next test's spy. */
async function leaveVoicemail(words: string, durationSec?: number) {
  await call.leaveVoicemail(words, durationSec);
  return waitForTranscriptStatus('done');
}

test('a voicemail is pending until its transcript returns', async () => {
  let finishTranscription!: (result: { text: string }) => void;
  const transcription = new Promise<{ text: string }>((resolve) => (finishTranscription = resolve));
  jest.spyOn(server.transcription, 'transcribe').mockReturnValue(transcription);

  await call.leaveVoicemail('audio');
  await waitForTranscriptStatus('pending');
  finishTranscription({ text: 'My sink is leaking' });

  expect(await waitForTranscriptStatus('done')).toMatchObject({ transcript: 'My sink is leaking' });
});

test('the transcription provider is warmed up while the caller is in voicemail', async () => {
  server.transcription.warmUp = jest.fn();
  const { id } = await receiveCall(server, business);

  await business.api.declineCall({ id });

  await waitUntil(() => expect(server.transcription.warmUp).toHaveBeenCalled());
});

test('a recording of 2 seconds is a voicemail', async () => {
  expect(await leaveVoicemail('Call me', 2)).toMatchObject({ id: call.id, durationSec: 2 });
});

test('a recording under 2 seconds is a missed call', async () => {
  await call.leaveVoicemail('Oh', 1.9);

  expect(await business.listNewestItems()).toMatchObject([
    { kind: 'call', status: 'missed', recordingUrl: null },
  ]);
});

test('a redelivered voicemail counts as unread once and alerts once', async () => {
  await business.api.registerPushToken({ pushToken: 'owner' });

  await Promise.all([leaveVoicemail('Call me'), leaveVoicemail('Call me')]);
  await server.context.backgroundTasks.waitUntilIdle();

  expect(await business.getNewestConversation()).toMatchObject({ unreadCount: 1 });
  expect(server.push.sentAlerts).toMatchObject([{ topic: 'voicemail' }]);
});

test('a voicemail is unread even if its missed call was already read', async () => {
  const { id } = await business.getNewestConversation();
  await business.api.markConversationRead({ id });

  await leaveVoicemail('Call me');

  expect(await business.getNewestConversation()).toMatchObject({ unreadCount: 1 });
});

test('the recording is served by byte range', async () => {
  const { recordingUrl } = await leaveVoicemail('0123456789');

  const response = await business.api.fetchPath(recordingUrl!, { headers: { range: 'bytes=2-4' } });

  expect([response.status, response.headers.get('content-type')]).toEqual([206, 'audio/wav']);
  expect(await response.text()).toBe('234');
});

test('a transcript is searchable', async () => {
  await leaveVoicemail('The garbage disposal is jammed');

  const { conversations } = await business.api.listConversations({ q: 'disposal' });

  expect(conversations).toMatchObject([{ snippet: 'The garbage disposal is jammed' }]);
});

test('a recording without speech says so', async () => {
  await leaveVoicemail(' \0 ');

  expect(await business.getNewestConversation()).toMatchObject({ snippet: 'No speech detected' });
});

test('a failed transcription is retried', async () => {
  jest.spyOn(server.transcription, 'transcribe').mockRejectedValueOnce(new Error('Crashed'));

  expect(await leaveVoicemail('Call me')).toMatchObject({ transcript: 'Call me' });
});

test('the recording stays playable after transcription has failed', async () => {
  jest.spyOn(server.transcription, 'transcribe').mockRejectedValue(new Error('Crashed'));

  await call.leaveVoicemail('audio');

  const { recordingUrl } = await waitForTranscriptStatus('failed');
  expect(await (await business.api.fetchPath(recordingUrl!)).text()).toBe('audio');
});

test('a transcript with another contact’s number suggests that they are the same person', async () => {
  await business.api.createContact({ name: 'Maria', phones: [OTHER_CUSTOMER_PHONE] });

  await leaveVoicemail('Call me on 415-555-0124.');

  expect(await business.getNewestConversation()).toMatchObject({
    suggestedAddress: OTHER_CUSTOMER_PHONE,
  });
});
