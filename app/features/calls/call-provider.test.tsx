import { randomUUID } from 'node:crypto';
import { CALLS_LANE } from '@inbox/core/contract/calls';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { DeviceEventEmitter, Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { denyMicrophone, renderCalls } from '../../../test/app/render-calls';
import { pressButton, selectOption } from '../../../test/app/user-actions';
import { createFakePush } from '../../../test/stand-ins/fake-push';
import { buildMember, MEMBER_ID, WORKSPACE_ID } from '../../../test/stand-ins/model-builders';

const queryButton = (name: string) => screen.queryByRole('button', { name });

describe('an incoming call', () => {
  test('shows the caller, the business and the last message', async () => {
    await (await renderCalls()).startRing();

    expect(screen.getByRole('heading', { name: 'Maria Lopez' })).toBeOnTheScreen();
    expect(screen.getByText('Calling Acme Plumbing')).toBeOnTheScreen();
    expect(screen.getByText('My sink is leaking')).toBeOnTheScreen();
  });

  test('is acknowledged', async () => {
    const { backend, callId, startRing } = await renderCalls();

    await startRing();

    await waitFor(() =>
      expect(backend.listLaneMessages(CALLS_LANE)).toContainEqual({ type: 'acknowledge', callId }),
    );
  });

  test('rings and vibrates until the caller hangs up', async () => {
    const { startRing, sendUpdate } = await renderCalls();
    await startRing();
    await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalled());
    const ringtone = jest.mocked(createAudioPlayer).mock.results[0]!.value;

    sendUpdate('ended');

    await waitFor(() => expect(Vibration.cancel).toHaveBeenCalled());
    expect(ringtone.pause).toHaveBeenCalled();
  });

  test('says which teammate answered', async () => {
    const teammate = buildMember({ id: randomUUID(), displayName: 'Sam', role: 'teammate' });
    const app = await renderCalls({ business: { members: [buildMember(), teammate] } });
    await app.startRing();

    app.sendUpdate('ended', { outcome: 'answered_elsewhere', handledByMemberId: teammate.id });

    expect(await screen.findByText('Answered by Sam')).toBeOnTheScreen();
  });

  test('says that the member answered on another device', async () => {
    const app = await renderCalls();
    await app.startRing();

    app.sendUpdate('ended', { outcome: 'answered_elsewhere', handledByMemberId: MEMBER_ID });

    expect(await screen.findByText('Answered on your other device')).toBeOnTheScreen();
  });

  test('can be declined with a text', async () => {
    const { backend, callId, startRing } = await renderCalls();
    await startRing();

    await pressButton('Decline with a text');
    await pressButton("I'm on my way.");

    await waitFor(() =>
      expect(backend.listRequests('declineCall')).toMatchObject([
        { id: callId, text: { body: "I'm on my way." } },
      ]),
    );
  });

  test('can be declined with a saved reply', async () => {
    const savedReply = {
      id: randomUUID(),
      workspaceId: WORKSPACE_ID,
      title: 'Photo',
      body: 'Text me a photo.',
      position: 0,
    };
    const { backend, startRing } = await renderCalls({ business: { savedReplies: [savedReply] } });
    await startRing();

    await pressButton('Decline with a text');
    await pressButton('Photo');

    await waitFor(() =>
      expect(backend.listRequests('declineCall')).toMatchObject([
        { text: { body: savedReply.body } },
      ]),
    );
  });

  test('offers no text to a caller who cannot receive one', async () => {
    const { startRing, party } = await renderCalls();

    await startRing({ party: { ...party, canReceiveTexts: false } });

    expect(queryButton('Decline with a text')).not.toBeOnTheScreen();
  });

  test('is not answered while the microphone is denied', async () => {
    const { backend, startRing } = await renderCalls();
    await startRing();
    denyMicrophone();

    await pressButton('Answer');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(backend.listRequests('answerCall')).toEqual([]);
  });

  test('opens its conversation if its alert is opened after it ended', async () => {
    const push = createFakePush();
    const { backend, callId, party, sendUpdate } = await renderCalls({ push });
    const alert = { topic: 'calls', priority: 'high', title: '', body: '' } as const;
    act(() => push.openAlert({ ...alert, callId, conversationId: party.conversationId }));
    await waitFor(() => expect(backend.listLaneMessages(CALLS_LANE)).not.toEqual([]));

    sendUpdate('ended');

    expect(await screen.findByText('Are you open Saturday?')).toBeOnTheScreen();
  });
});

describe('an active call', () => {
  let app: Awaited<ReturnType<typeof renderCalls>>;

  beforeEach(async () => {
    app = await renderCalls();
    await app.answerCall();
  });

  test.each([
    ['Mute', 'setMuted'],
    ['Speaker', 'setSpeakerOn'],
  ] as const)('%s calls %s', async (label, method) => {
    await pressButton(label);

    expect(app.calling.audio[method]).toHaveBeenCalledWith(true);
  });

  test('the keypad sends digits', async () => {
    app.backend.handle('listContacts', () => ({ contacts: [], nextCursor: null }));
    // The Dialer, under the call screen, has keys with the same labels.
    await selectOption('Contacts');

    for (const label of ['Keypad', '4 GHI', 'Pound']) await pressButton(label);

    expect(app.calling.audio.sendDigits.mock.calls).toEqual([['4'], ['#']]);
  });

  test('Hang up leaves the audio and tells the server', async () => {
    await pressButton('Hang up');

    await waitFor(() => expect(app.backend.listRequests('endCall')).toEqual([{ id: app.callId }]));
    expect(app.calling.audio.leave).toHaveBeenCalled();
  });

  test('shrinks to a bar above the conversation', async () => {
    await pressButton('Conversation');

    expect(await screen.findByText('Are you open Saturday?')).toBeOnTheScreen();
    expect(screen.getByHintText('Returns to the call')).toHaveTextContent(/^Maria Lopez/);
  });

  test('keeps the screen awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('lost audio ends the call with a message', async () => {
    app.calling.join.mock.calls[0]![1].onDisconnect();

    expect(await screen.findByText('The call was dropped.')).toBeOnTheScreen();
    expect(queryButton('Hang up')).not.toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () =>
      fireEvent(screen.getByRole('heading', { name: 'Maria Lopez' }), 'requestClose');

    test('does not dismiss a ringing call', async () => {
      await (await renderCalls()).startRing();

      pressBack();

      expect(queryButton('Answer')).toBeOnTheScreen();
    });

    test('shrinks an active call to the bar', async () => {
      await (await renderCalls()).answerCall();

      pressBack();

      expect(await screen.findByHintText('Returns to the call')).toBeOnTheScreen();
    });
  });
}

describe('the proximity sensor', () => {
  const inCallManager = jest.mocked(InCallManager);
  // iOS turns the screen off and on by itself.
  const expectedScreenChangeCount = Platform.OS === 'android' ? 1 : 0;

  test('is off while a call rings', async () => {
    await (await renderCalls()).startRing();

    expect(inCallManager.startProximitySensor).not.toHaveBeenCalled();
  });

  test('starts when the call is answered', async () => {
    await (await renderCalls()).answerCall();

    expect(inCallManager.startProximitySensor).toHaveBeenCalledTimes(1);
  });

  test.each(['Speaker', 'Hang up'])('stops at %s', async (label) => {
    await (await renderCalls()).answerCall();

    await pressButton(label);

    await waitFor(() => expect(inCallManager.stopProximitySensor).toHaveBeenCalledTimes(1));
  });

  test('turns the screen off at the ear', async () => {
    await (await renderCalls()).answerCall();

    DeviceEventEmitter.emit('Proximity', { isNear: true });

    expect(inCallManager.turnScreenOff).toHaveBeenCalledTimes(expectedScreenChangeCount);
  });

  test('turns the screen on again if the call ends at the ear', async () => {
    const { answerCall, sendUpdate } = await renderCalls();
    await answerCall();
    DeviceEventEmitter.emit('Proximity', { isNear: true });

    sendUpdate('ended');

    await waitFor(() => expect(inCallManager.stopProximitySensor).toHaveBeenCalled());
    expect(inCallManager.turnScreenOn).toHaveBeenCalledTimes(expectedScreenChangeCount);
  });
});
