import { measureRms } from '@inbox/dev/carrier/audio/pcm';
import { waitUntil } from '../support/wait-until';
import { createCallSteps, waitForTone, type CallFixture } from './call-fixture';

const PHONE_FREQUENCY_HZ = 1200;

/** The behaviour that the app relies on in any Calling provider. */
export function describeCallingContract(fixture: CallFixture) {
  const steps = createCallSteps(fixture);

  async function answerOutboundCall() {
    const call = await steps.ringOutboundCall();
    call.phoneCall.answer();
    return call;
  }

  describe.each([
    ['inbound', steps.answerInboundCall],
    ['outbound', answerOutboundCall],
  ])('an answered %s call', (_direction, answerCall) => {
    test('carries audio from the device to the phone', async () => {
      const { phoneCall } = await answerCall();

      await waitForTone(phoneCall, fixture.device.microphoneFrequencyHz);
    });

    test('carries audio from the phone to the device', async () => {
      const { phoneCall } = await answerCall();
      void phoneCall.playTone(PHONE_FREQUENCY_HZ, 20);

      await waitForTone(fixture.device, PHONE_FREQUENCY_HZ);
    });
  });

  test('setMuted silences the microphone until it is unmuted', async () => {
    const { audio, phoneCall } = await steps.answerInboundCall();
    await waitForTone(phoneCall, fixture.device.microphoneFrequencyHz);

    audio.setMuted(true);
    await waitUntil(async () => {
      expect(measureRms(await phoneCall.recordAudio(0.2))).toBeLessThan(0.001);
    });

    audio.setMuted(false);
    await waitForTone(phoneCall, fixture.device.microphoneFrequencyHz);
  });

  test('sendDigits delivers every digit in order, repeats included', async () => {
    const { audio, phoneCall } = await steps.answerInboundCall();
    audio.sendDigits('110');
    audio.sendDigits('*#');

    await waitUntil(() => expect(phoneCall.getReceivedDigits()).toBe('110*#'));
  });

  test('leave ends the call without calling onDisconnect', async () => {
    const { audio, phoneCall, onDisconnect } = await steps.answerInboundCall();
    audio.leave();

    expect(await phoneCall.ended).toBe('remote_hung_up');
    expect(await steps.waitForEndReason()).toBe('device_left');
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('leave releases the microphone, and can be repeated', async () => {
    const { audio } = await steps.answerInboundCall();
    audio.leave();
    audio.leave();

    expect(fixture.device.isMicrophoneOpen()).toBe(false);
  });

  test('a remote hang-up calls onDisconnect and releases the microphone', async () => {
    const { phoneCall, onDisconnect } = await steps.answerInboundCall();
    phoneCall.hangUp();

    await waitUntil(() => expect(onDisconnect).toHaveBeenCalledTimes(1));
    expect(fixture.device.isMicrophoneOpen()).toBe(false);
  });

  test('join rejects an unknown ticket and releases the microphone', async () => {
    await expect(steps.joinCall('unknown-ticket')).rejects.toThrow();

    expect(fixture.device.isMicrophoneOpen()).toBe(false);
  });
}
