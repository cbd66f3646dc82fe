import type { CallParty, CallUpdate } from '@inbox/core/contract/calls';
import {
  createFakeCalling,
  createFakeSystemCallScreen,
} from '../../../test/stand-ins/fake-calling';
import type { SystemCallScreen } from '../../providers/calling';
import { createEmitter } from '../../providers/create-emitter';
import { createCallController } from './create-call-controller';
import { createCurrentCallStore } from './current-call';

const PARTY: CallParty = {
  conversationId: 'conversation',
  address: '+14155550123',
  name: 'Maria Lopez',
  lastMessage: null,
  canReceiveTexts: true,
};

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function startController(systemCallScreen?: SystemCallScreen) {
  const updates = createEmitter<[unknown]>();
  const services = {
    calling: createFakeCalling(systemCallScreen),
    lane: { send: jest.fn(), onMessage: updates.subscribe, onConnect: () => jest.fn() },
    placeCall: jest.fn(async () => ({ ticket: 'ticket', party: PARTY })),
    answerCall: jest.fn(async () => ({ ticket: 'ticket' })),
    declineCall: jest.fn(async () => ({})),
    endCall: jest.fn(async () => ({})),
    requestMicrophone: jest.fn(async () => true),
    showMessage: jest.fn(),
  };
  const store = createCurrentCallStore();
  const controller = createCallController(services, store);
  const sendUpdate = (callId: string, status: CallUpdate['status']) =>
    updates.emit({ callId, status, party: PARTY, outcome: null, handledByMemberId: null });
  return { ...services, controller, store, sendUpdate, stop: controller.start() };
}

test('the microphone is requested in advance if calls can be answered while locked', () => {
  const { requestMicrophone } = startController(createFakeSystemCallScreen());

  expect(requestMicrophone).toHaveBeenCalledTimes(1);
});

test('the microphone is not requested in advance without a system call screen', () => {
  const { requestMicrophone } = startController();

  expect(requestMicrophone).not.toHaveBeenCalled();
});

test('a call does not ring if its end was reported first', () => {
  const { store, sendUpdate } = startController();

  sendUpdate('first', 'ended');
  sendUpdate('first', 'ringing');

  expect(store.getCall()).toBeNull();
});

test('a ring stops if the server stops replying', () => {
  const { store, sendUpdate } = startController();
  sendUpdate('first', 'ringing');

  jest.advanceTimersByTime(12_000);

  expect(store.getCall()).toBeNull();
});

test('a ring continues after the timers were paused in the background', () => {
  const { store, sendUpdate } = startController();
  sendUpdate('first', 'ringing');

  jest.setSystemTime(Date.now() + 20_000);
  jest.advanceTimersToNextTimer();

  expect(store.getCall()).toMatchObject({ status: 'ringing' });
});

test('a second caller is not acknowledged until the first call has ended', () => {
  const { lane, sendUpdate } = startController();
  const acknowledgement = { type: 'acknowledge', callId: 'second' };

  sendUpdate('first', 'ringing');
  sendUpdate('second', 'ringing');
  expect(lane.send).not.toHaveBeenCalledWith(acknowledgement);

  sendUpdate('first', 'ended');
  expect(lane.send).toHaveBeenCalledWith(acknowledgement);
});

test('a double tap on Answer claims the call once', async () => {
  const { controller, answerCall, sendUpdate } = startController();
  sendUpdate('first', 'ringing');

  await Promise.all([controller.answerCall(), controller.answerCall()]);

  expect(answerCall).toHaveBeenCalledTimes(1);
});

test('a ring that the system refused is reported as a new call when it is answered', async () => {
  const systemCallScreen = createFakeSystemCallScreen();
  systemCallScreen.reportIncoming.mockRejectedValue(new Error('Filtered by Do Not Disturb'));
  const { controller, sendUpdate } = startController(systemCallScreen);
  sendUpdate('first', 'ringing');
  await flushPromises();

  await controller.answerCall();

  expect(systemCallScreen.reportOutgoing.mock.calls).toMatchObject([[{ callId: 'first' }]]);
});

test('audio that connects after a hang-up is left at once', async () => {
  const { controller, calling } = startController();
  calling.join.mockImplementation(async () => {
    controller.hangUp();
    return calling.audio;
  });

  await controller.placeCall('first', PARTY.address);
  await flushPromises();

  expect(calling.audio.leave).toHaveBeenCalled();
});

test('a call that is hung up during its request is never joined', async () => {
  const { controller, calling } = startController();

  const request = controller.placeCall('first', PARTY.address);
  controller.hangUp();
  await request;
  await flushPromises();

  expect(calling.join).not.toHaveBeenCalled();
});

test('Mute pressed while connecting applies to the audio', async () => {
  const { controller, calling } = startController();

  void controller.placeCall('first', PARTY.address);
  controller.setMuted(true);
  await flushPromises();

  expect(calling.audio.setMuted).toHaveBeenCalledWith(true);
});

test('a call left open by an earlier run of the app is ended', () => {
  const { endCall, sendUpdate } = startController();

  sendUpdate('first', 'active');

  expect(endCall).toHaveBeenCalledWith('first');
});

test('a call answered by another instance with the same sign-in is not ended', () => {
  const { endCall, sendUpdate } = startController();

  for (const status of ['ringing', 'connecting', 'active'] as const) sendUpdate('first', status);

  expect(endCall).not.toHaveBeenCalled();
});

test('stopping the controller, as at sign-out, leaves the audio', async () => {
  const { controller, calling, stop } = startController();
  await controller.placeCall('first', PARTY.address);
  await flushPromises();

  stop();

  expect(calling.audio.leave).toHaveBeenCalled();
});
