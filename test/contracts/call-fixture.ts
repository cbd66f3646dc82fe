import { randomUUID } from 'node:crypto';
import type { Calling } from '@inbox/app/providers/calling';
import { measureToneAmplitude, TONE_AMPLITUDE } from '@inbox/dev/carrier/audio/pcm';
import type { ReceivedAudio } from '@inbox/dev/carrier/audio/received-audio';
import type { Softphone } from '@inbox/dev/carrier/softphone/start-softphone';
import type { CallControl, CallEvent } from '@inbox/server/providers/call-control';
import { waitUntil } from '../support/wait-until';

type AudioReceiver = Pick<ReceivedAudio, 'recordAudio'>;

export interface TestDevice extends AudioReceiver {
  calling: Calling;
  /** The device's microphone picks up a constant tone of this frequency. */
  microphoneFrequencyHz: number;
  isMicrophoneOpen: () => boolean;
}

/** What a provider supplies, fresh for each test, to the call control and calling suites. */
export interface CallFixture {
  callControl: CallControl;
  /** Registered with `callControl.onCallEvent`. It resolves unless a test changes it. */
  handleEvent: jest.Mock<Promise<void>, [CallEvent]>;
  device: TestDevice;
  phone: Pick<Softphone, 'dial' | 'waitForCall'>;
  businessNumber: string;
  customerNumber: string;
}

export function waitForTone(receiver: AudioReceiver, frequencyHz: number) {
  return waitUntil(async () => {
    const amplitude = measureToneAmplitude(await receiver.recordAudio(0.2), frequencyHz);
    expect(amplitude).toBeGreaterThan(TONE_AMPLITUDE / 4);
  });
}

/** Returns the steps of a call. They read `fixture` when called, so it can be filled in later. */
export function createCallSteps(fixture: CallFixture) {
  const listEvents = () => fixture.handleEvent.mock.calls.map(([event]) => event);

  function waitForEvent<Type extends CallEvent['type']>(type: Type) {
    return waitUntil(() => {
      const event = listEvents().find((candidate) => candidate.type === type);
      if (!event) throw new Error(`No "${type}" event has been delivered`);
      return event as Extract<CallEvent, { type: Type }>;
    });
  }

  async function joinCall(ticket: string) {
    const onDisconnect = jest.fn();
    return { onDisconnect, audio: await fixture.device.calling.join(ticket, { onDisconnect }) };
  }

  async function ringInboundCall() {
    const phoneCall = await fixture.phone.dial(fixture.businessNumber);
    return { phoneCall, callId: (await waitForEvent('incoming')).callId };
  }

  async function admitInboundCall() {
    const call = await ringInboundCall();
    const { ticket } = (await fixture.callControl.admit({ callId: call.callId }))!;
    return { ...call, ticket };
  }

  async function answerInboundCall() {
    const call = await admitInboundCall();
    const joinedCall = await joinCall(call.ticket);
    await call.phoneCall.waitForAnswer();
    return { ...call, ...joinedCall };
  }

  async function placeOutboundCall(to = fixture.customerNumber) {
    const callId = randomUUID();
    const from = fixture.businessNumber;
    return { callId, ...(await fixture.callControl.placeCall({ callId, from, to })) };
  }

  async function ringOutboundCall() {
    const { callId, ticket } = await placeOutboundCall();
    return { callId, ...(await joinCall(ticket)), phoneCall: await fixture.phone.waitForCall() };
  }

  const sendToVoicemail = (callId: string, { greeting = 'Hello.', maxDurationSec = 60 } = {}) =>
    fixture.callControl.sendToVoicemail({ callId, greeting, maxDurationSec });

  return {
    listEvents,
    waitForEvent,
    waitForEndReason: async () => (await waitForEvent('ended')).reason,
    joinCall,
    ringInboundCall,
    admitInboundCall,
    answerInboundCall,
    placeOutboundCall,
    ringOutboundCall,
    sendToVoicemail,
  };
}
