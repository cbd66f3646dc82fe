import { act, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { denyMicrophone, renderCalls } from '../../../test/app/render-calls';
import { fillField, pressButton } from '../../../test/app/user-actions';
import { createFakeSystemCallScreen } from '../../../test/stand-ins/fake-calling';
import { CUSTOMER_PHONE } from '../../../test/stand-ins/model-builders';

const systemCallScreen = createFakeSystemCallScreen();

test('the app plays no ringtone of its own', async () => {
  await (await renderCalls({ systemCallScreen })).answerCall();

  expect(systemCallScreen.reportIncoming).toHaveBeenCalledTimes(1);
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('the app rings by itself if the system refuses the call', async () => {
  systemCallScreen.reportIncoming.mockRejectedValueOnce(new Error('Refused'));

  await (await renderCalls({ systemCallScreen })).startRing();

  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
});

test.each([
  ['answer', 'answerCall'],
  ['end', 'declineCall'],
] as const)('"%s" on a ringing call requests %s', async (type, routeName) => {
  const { backend, callId, startRing } = await renderCalls({ systemCallScreen });
  await startRing();

  await act(async () => systemCallScreen.emitAction({ type, callId }));

  await waitFor(() => expect(backend.listRequests(routeName)).toEqual([{ id: callId }]));
});

test('the end of a call is reported', async () => {
  const { callId, answerCall, sendUpdate } = await renderCalls({ systemCallScreen });
  await answerCall();

  sendUpdate('ended');

  await waitFor(() =>
    expect(systemCallScreen.reportEnded).toHaveBeenCalledWith(callId, 'remote_ended'),
  );
});

test('an outgoing call that the system refuses is not joined', async () => {
  systemCallScreen.reportOutgoing.mockRejectedValueOnce(new Error('Refused'));
  const { backend, calling } = await renderCalls({ systemCallScreen });

  await fillField('Phone number', '4155550123');
  await pressButton('Call');

  await waitFor(() => expect(backend.listRequests('endCall')).toHaveLength(1));
  expect(calling.join).not.toHaveBeenCalled();
});

test('a call that the system answered without the microphone is reported again at Answer', async () => {
  const { callId, startRing } = await renderCalls({ systemCallScreen });
  await startRing();
  denyMicrophone();
  await act(async () => systemCallScreen.emitAction({ type: 'answer', callId }));
  await screen.findByText('Calls need the microphone');

  await pressButton('Answer');

  await waitFor(() => expect(systemCallScreen.reportOutgoing).toHaveBeenCalledTimes(1));
});

test('the Speaker button follows the system’s audio route', async () => {
  const { callId, answerCall } = await renderCalls({ systemCallScreen });
  await answerCall();

  act(() => systemCallScreen.emitAction({ type: 'speaker', callId, isSpeakerOn: true }));

  expect(await screen.findByRole('button', { name: 'Speaker, on' })).toBeOnTheScreen();
});

test('a dial request places a call', async () => {
  const { backend } = await renderCalls({ systemCallScreen });

  act(() => systemCallScreen.emitDialRequest(CUSTOMER_PHONE));

  await waitFor(() =>
    expect(backend.listRequests('placeCall')).toMatchObject([{ to: CUSTOMER_PHONE }]),
  );
});

describe('a call that the system holds', () => {
  let app: Awaited<ReturnType<typeof renderCalls>>;
  const setOnHold = (isOnHold: boolean) =>
    act(() => systemCallScreen.emitAction({ type: 'hold', callId: app.callId, isOnHold }));

  beforeEach(async () => {
    app = await renderCalls({ systemCallScreen });
    await app.answerCall();
    setOnHold(true);
  });

  test('is muted', () => {
    expect(app.calling.audio.setMuted).toHaveBeenLastCalledWith(true);
  });

  test('is unmuted when the hold ends', () => {
    setOnHold(false);

    expect(app.calling.audio.setMuted).toHaveBeenLastCalledWith(false);
  });

  test('stays muted after the hold if the user muted it', () => {
    act(() => systemCallScreen.emitAction({ type: 'mute', callId: app.callId, isMuted: true }));

    setOnHold(false);

    expect(app.calling.audio.setMuted).toHaveBeenLastCalledWith(true);
  });

  test('can be resumed', async () => {
    await pressButton('Resume');

    expect(systemCallScreen.requestResume).toHaveBeenCalledWith(app.callId);
  });
});
