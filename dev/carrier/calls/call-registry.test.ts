import { createCallSteps, waitForTone } from '../../../test/contracts/call-fixture';
import { setUpTestCarrier } from '../../../test/support/test-carrier';
import { waitUntil } from '../../../test/support/wait-until';
import { decodeWav } from '../audio/codecs';
import { measureToneAmplitude, TONE_AMPLITUDE } from '../audio/pcm';
import { RINGBACK_FREQUENCIES_HZ } from '../audio/ringback';

const fixture = setUpTestCarrier();
const steps = createCallSteps(fixture);

test('the device hears ringback while an outbound call rings', async () => {
  await steps.ringOutboundCall();

  await waitForTone(fixture.device, RINGBACK_FREQUENCIES_HZ[0]!);
});

test('a call to a number with no phone fails', async () => {
  const { ticket } = await steps.placeOutboundCall('+14155550199');
  // The call can end before or after `join` resolves.
  await Promise.allSettled([steps.joinCall(ticket)]);

  expect(await steps.waitForEndReason()).toBe('failed');
});

test('a device that leaves cancels its outbound call', async () => {
  const { audio, phoneCall } = await steps.ringOutboundCall();
  audio.leave();

  expect(await phoneCall.ended).toBe('remote_hung_up');
  expect(await steps.waitForEndReason()).toBe('device_left');
});

test('a repeated placeCall does not restart an ended call', async () => {
  const { callId } = await steps.placeOutboundCall();
  const call = { callId, from: fixture.businessNumber, to: fixture.customerNumber };
  const { hangUp, placeCall } = fixture.callControl;
  const [, { ticket }] = await Promise.all([hangUp(call), placeCall(call)]);

  await expect(steps.joinCall(ticket)).rejects.toThrow('refused');
});

test('a newer ticket replaces a connected device without ending the call', async () => {
  const { callId, phoneCall, onDisconnect } = await steps.answerInboundCall();
  await steps.joinCall((await fixture.callControl.admit({ callId }))!.ticket);

  await waitUntil(() => expect(onDisconnect).toHaveBeenCalled());
  await waitForTone(phoneCall, fixture.device.microphoneFrequencyHz);
});

test('a join request that the closed socket dropped is sent again on reconnect', async () => {
  const { socket } = fixture.device;
  const { ticket, phoneCall } = await steps.admitInboundCall();
  const send = jest.spyOn(socket.lane, 'send');
  socket.disconnect();
  const joining = steps.joinCall(ticket);
  await waitUntil(() => expect(send).toHaveBeenCalled());
  socket.connect();

  await joining;
  await phoneCall.waitForAnswer();
});

test.each(['', 'not SDP', 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 0\r\n'])(
  'refuses the offer %j',
  async (offer) => {
    const { lane } = fixture.device.socket;
    const { ticket } = await steps.admitInboundCall();
    const response = new Promise((resolve) => lane.onMessage(resolve));
    lane.send({ requestId: 1, ticket, offer });

    expect(await response).toEqual({ requestId: 1, answer: null });
  },
);

test('a voicemail holds the audio that the caller sent', async () => {
  const { callId, phoneCall } = await steps.ringInboundCall();
  await steps.sendToVoicemail(callId, { greeting: '' });
  await phoneCall.waitForBeep();
  await phoneCall.playTone(500, 0.5);
  phoneCall.hangUp();

  const { recording } = await steps.waitForEvent('ended');
  expect(measureToneAmplitude(decodeWav(recording!.content), 500)).toBeCloseTo(TONE_AMPLITUDE, 1);
});
