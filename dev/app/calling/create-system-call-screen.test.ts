import { Platform } from 'react-native';
import { createSystemCallScreen } from './create-system-call-screen';

const CALL = { callId: 'call-1', displayName: 'Rosa Díaz', phoneNumber: '+14155550123' };
const { callId } = CALL;
const SESSION_ID = 'session-1';

const createRouteEvent = (portType: string) => ({ currentRoute: { outputs: [{ portType }] } });

const createIntentEvent = (ageMs: number) => ({
  handle: CALL.phoneNumber,
  meta: { timestamp: new Date(Date.now() - ageMs).toISOString() },
});

/** Like expo-callkit-telecom, it emits an event for the app's requests as well as the user's. */
function setUpScreen() {
  const listeners: Record<string, (event: object) => void> = {};
  const addListener = (name: string) => (listener: () => void) => (listeners[name] = listener);
  const emit = (name: string, event = {}) => listeners[name]!({ id: SESSION_ID, ...event });
  const system = {
    addCallAnsweredListener: addListener('answered'),
    addCallSessionRemovedListener: addListener('removed'),
    addSetMutedActionListener: addListener('muted'),
    addDTMFListener: addListener('digits'),
    addSetHeldActionListener: addListener('held'),
    addAudioRouteChangedListener: addListener('route'),
    addCallIntentReceivedListener: addListener('intent'),
    getActiveCallSession: async () => ({ id: SESSION_ID }),
    startOutgoingCall: jest.fn(async () => SESSION_ID),
    answerCall: jest.fn(() => emit('answered', { requestId: 'request-1' })),
    setMuted: jest.fn((_id, isMuted) => emit('muted', { isMuted })),
    setHeld: jest.fn((_id, isOnHold) => emit('held', { isOnHold })),
    endCall: jest.fn(() => emit('removed')),
    reportCallEnded: jest.fn(() => emit('removed')),
    reportIncomingCall: jest.fn(),
    reportOutgoingCallConnected: jest.fn(),
    fulfillIncomingCallConnected: jest.fn(),
    failIncomingCallConnected: jest.fn(),
  };
  const screen = createSystemCallScreen(system as never);
  const actions: unknown[] = [];
  screen.onAction((action) => actions.push(action));
  return { screen, system, actions, emit };
}

test('shows the caller’s name, which on iOS requires omitting the number', async () => {
  const { screen, system } = setUpScreen();
  await screen.reportIncoming(CALL);

  expect(system.reportIncomingCall.mock.lastCall[0].caller).toEqual({
    id: CALL.phoneNumber,
    displayName: CALL.displayName,
    phoneNumber: Platform.OS === 'ios' ? undefined : CALL.phoneNumber,
  });
});

test('passes on the user’s input under the app’s callId', async () => {
  const { screen, actions, emit } = setUpScreen();
  await screen.reportIncoming(CALL);
  emit('answered', { requestId: 'request-1' });
  emit('muted', { isMuted: true });
  emit('digits', { digits: '5' });
  emit('removed');

  expect(actions).toEqual([
    { type: 'answer', callId },
    { type: 'mute', callId, isMuted: true },
    { type: 'digits', callId, digits: '5' },
    { type: 'end', callId },
  ]);
});

test('does not echo the app’s reports as actions', async () => {
  const { screen, actions } = setUpScreen();
  await screen.reportIncoming(CALL);
  await screen.reportAnswered(callId);
  await screen.reportMuted(callId, true);
  await screen.reportEnded(callId, 'local_ended');

  expect(actions).toEqual([]);
});

test('fulfills the answer request only once audio is connected', async () => {
  const { screen, system } = setUpScreen();
  await screen.reportIncoming(CALL);
  await screen.reportAnswered(callId);
  expect(system.fulfillIncomingCallConnected).not.toHaveBeenCalled();

  await screen.reportConnected(callId);
  expect(system.fulfillIncomingCallConnected.mock.calls).toEqual([['request-1']]);
});

test('fulfills an answer request that arrives after audio is connected', async () => {
  const { screen, system, emit } = setUpScreen();
  await screen.reportIncoming(CALL);
  await screen.reportConnected(callId);
  emit('answered', { requestId: 'late-request' });

  expect(system.fulfillIncomingCallConnected.mock.calls).toEqual([['late-request']]);
});

test('fails the answer request of a call that ends before audio is connected', async () => {
  const { screen, system } = setUpScreen();
  await screen.reportIncoming(CALL);
  await screen.reportAnswered(callId);
  await screen.reportEnded(callId, 'answered_elsewhere');

  expect(system.failIncomingCallConnected).toHaveBeenCalledWith(SESSION_ID, 'request-1');
});

test('passes on a hold, and its end after requestResume', async () => {
  const { screen, actions, emit } = setUpScreen();
  await screen.reportOutgoing(CALL);
  emit('held', { isOnHold: true });
  await screen.requestResume(callId);

  expect(actions).toEqual([
    { type: 'hold', callId, isOnHold: true },
    { type: 'hold', callId, isOnHold: false },
  ]);
});

test('passes on only the route changes to and from the speaker', async () => {
  const { screen, actions, emit } = setUpScreen();
  await screen.reportOutgoing(CALL);
  for (const portType of ['builtInReceiver', 'builtInSpeaker', 'bluetoothHFP', 'headphones']) {
    emit('route', createRouteEvent(portType));
  }

  expect(actions).toEqual([
    { type: 'speaker', callId, isSpeakerOn: true },
    { type: 'speaker', callId, isSpeakerOn: false },
  ]);
});

test('ignores the route of a ringing call', async () => {
  const { screen, actions, emit } = setUpScreen();
  await screen.reportIncoming(CALL);
  emit('route', createRouteEvent('builtInSpeaker'));

  expect(actions).toEqual([]);
});

test('passes on a call back from the system’s recent calls', () => {
  const { screen, emit } = setUpScreen();
  const listener = jest.fn();
  screen.onDialRequest(listener);
  emit('intent', createIntentEvent(0));

  expect(listener).toHaveBeenCalledWith(CALL.phoneNumber);
});

test('drops a call back that was queued for a minute, as it is until a sign-in', () => {
  const { screen, emit } = setUpScreen();
  const listener = jest.fn();
  screen.onDialRequest(listener);
  emit('intent', createIntentEvent(60_000));

  expect(listener).not.toHaveBeenCalled();
});

test('reports an outgoing call as connected', async () => {
  const { screen, system } = setUpScreen();
  await screen.reportOutgoing(CALL);
  await screen.reportConnected(callId);

  expect(system.reportOutgoingCallConnected).toHaveBeenCalledWith(SESSION_ID);
});

test('ends a call whose first report is still pending', async () => {
  const { screen, system } = setUpScreen();
  await Promise.all([
    screen.reportIncoming(CALL),
    screen.reportEnded(callId, 'answered_elsewhere'),
  ]);

  expect(system.reportCallEnded).toHaveBeenCalledWith(SESSION_ID, 'answeredElsewhere');
});

test('a second call that the system refuses does not affect the first', async () => {
  const { screen, system, actions, emit } = setUpScreen();
  await screen.reportOutgoing(CALL);
  system.reportIncomingCall.mockRejectedValue(new Error('A call session already exists'));
  await expect(screen.reportIncoming({ ...CALL, callId: 'call-2' })).rejects.toThrow();
  await screen.reportEnded('call-2', 'unanswered');
  emit('removed');

  expect(actions).toEqual([{ type: 'end', callId }]);
});
