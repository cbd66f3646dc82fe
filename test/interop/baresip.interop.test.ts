import { createTone } from '@inbox/dev/carrier/audio/pcm';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { CUSTOMER_FREQUENCY_HZ, describeCallAudio } from '../browser/call-audio-suite';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { setUpSpeechMicrophone } from '../browser/speech-microphone';
import { CUSTOMER_PHONE } from '../support/test-business';
import { startBaresip } from './baresip';

const harness = setUpBrowserTest({}, setUpSpeechMicrophone());

describeCallAudio(harness, async () => {
  const baresip = await startBaresip({
    number: CUSTOMER_PHONE,
    carrierSipPort: harness.sipPort,
    dnsAddress: harness.dnsServer.address,
    microphoneSamples: createTone([CUSTOMER_FREQUENCY_HZ], 60),
  });

  return {
    async dial(number) {
      baresip.sendCommand('dial', `sip:${number}@${LOOPBACK_HOST}:${harness.sipPort}`);
    },
    async answerNextCall() {
      await baresip.waitForEvent('CALL_INCOMING');
      baresip.sendCommand('accept');
    },
    getReceivedDigits() {
      const events = baresip.listEvents('CALL_DTMF_START');
      return events.map(({ param }) => param).join('');
    },
    recordAudio: baresip.recordAudio,
    waitForCallEnd: () => baresip.waitForEvent('CALL_CLOSED'),
    stop: baresip.stop,
  };
});
