import type { SoftphoneCall } from '@inbox/dev/carrier/softphone/softphone-call';
import { startSoftphone } from '@inbox/dev/carrier/softphone/start-softphone';
import { CUSTOMER_PHONE } from '../support/test-business';
import { CUSTOMER_FREQUENCY_HZ, describeCallAudio } from './call-audio-suite';
import { setUpBrowserTest } from './set-up-browser-test';
import { setUpSpeechMicrophone } from './speech-microphone';

const harness = setUpBrowserTest({}, setUpSpeechMicrophone());

describeCallAudio(harness, async () => {
  const phone = await startSoftphone({ sipPort: harness.sipPort, number: CUSTOMER_PHONE });
  let call: SoftphoneCall;

  function startTone(newCall: SoftphoneCall) {
    call = newCall;
    void call.playTone(CUSTOMER_FREQUENCY_HZ, 60);
  }

  return {
    dial: async (number) => startTone(await phone.dial(number)),
    async answerNextCall() {
      const incomingCall = await phone.waitForCall();
      incomingCall.answer();
      startTone(incomingCall);
    },
    recordAudio: (durationSec) => call.recordAudio(durationSec),
    getReceivedDigits: () => call.getReceivedDigits(),
    waitForCallEnd: () => call.ended,
    stop: phone.stop,
  };
});
