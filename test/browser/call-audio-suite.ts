import { measureRms } from '@inbox/dev/carrier/audio/pcm';
import type { Page } from 'playwright-core';
import { CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { waitUntil } from '../support/wait-until';
import { getButton, getField, openTab } from './app-actions';
import type { BrowserHarness } from './set-up-browser-test';

export const CUSTOMER_FREQUENCY_HZ = 1200;
/** Longer than any pause in the microphone's speech. */
const MEASUREMENT_DURATION_SEC = 1;

/** A phone registered as CUSTOMER_PHONE, which sends CUSTOMER_FREQUENCY_HZ during a call. */
export interface CustomerPhone {
  dial: (number: string) => Promise<void>;
  answerNextCall: () => Promise<void>;
  recordAudio: (durationSec: number) => Promise<Int16Array>;
  getReceivedDigits: () => string;
  waitForCallEnd: () => Promise<unknown>;
  stop: () => unknown;
}

/** Collects the page's audio elements, which the app does not attach to the document. */
function trackAudioElements(page: Page) {
  return page.evaluateHandle(() => {
    const elements: HTMLAudioElement[] = [];
    window.Audio = class extends Audio {
      constructor(source?: string) {
        super(source);
        elements.push(this);
      }
    };
    return elements;
  });
}

/** Runs in the page. Returns the strongest frequency of the stream that is being played. */
async function measurePlayedFrequency(elements: HTMLAudioElement[]) {
  const player = elements.find(({ srcObject, paused, muted }) => srcObject && !paused && !muted);
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(player?.srcObject as MediaStream).connect(analyser);
  while (context.currentTime < 0.2) await new Promise(requestAnimationFrame);
  const spectrum = new Float32Array(analyser.frequencyBinCount);
  analyser.getFloatFrequencyData(spectrum);
  await context.close();
  return (spectrum.indexOf(Math.max(...spectrum)) * context.sampleRate) / analyser.fftSize;
}

/** Tests calls between the real app and a customer's phone. `harness` needs a speech microphone. */
export function describeCallAudio(
  harness: BrowserHarness,
  startCustomerPhone: () => Promise<CustomerPhone>,
) {
  let business: TestBusiness;
  let page: Page;
  let audioElements: Awaited<ReturnType<typeof trackAudioElements>>;
  let customer: CustomerPhone;

  beforeEach(async () => {
    customer = await startCustomerPhone();
    business = await harness.createBusiness();
    page = await harness.openApp(business);
    audioElements = await trackAudioElements(page);
  });
  afterEach(() => customer.stop());

  async function connectInboundCall() {
    await customer.dial(business.number);
    await getButton(page, 'Answer').click();
  }

  async function connectOutboundCall() {
    await openTab(page, 'Dialer');
    await getField(page, 'Phone number').fill(CUSTOMER_PHONE);
    await getButton(page, 'Call').click();
    await customer.answerNextCall();
  }

  const measureCustomerRms = async () =>
    measureRms(await customer.recordAudio(MEASUREMENT_DURATION_SEC));
  const waitForSpeech = () =>
    waitUntil(async () => expect(await measureCustomerRms()).toBeGreaterThan(0.01));

  describe.each([
    ['inbound', connectInboundCall],
    ['outbound', connectOutboundCall],
  ])('an %s call', (_direction, connectCall) => {
    beforeEach(async () => {
      await connectCall();
      await page.getByRole('timer').waitFor();
    });

    test('carries audio each way, and none from the app while it is muted', async () => {
      await waitUntil(async () => {
        const frequencyHz = await audioElements.evaluate(measurePlayedFrequency);
        expect(Math.abs(frequencyHz - CUSTOMER_FREQUENCY_HZ)).toBeLessThan(30);
      });
      await waitForSpeech();

      await getButton(page, 'Mute').click();
      await waitUntil(async () => expect(await measureCustomerRms()).toBeLessThan(0.001));

      await getButton(page, 'Unmute').click();
      await waitForSpeech();
    });

    test('passes keypad digits and the hang-up to the customer', async () => {
      await getButton(page, 'Keypad').click();
      for (const name of ['1', '1', '0', 'Star', 'Pound']) {
        await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
      }
      await waitUntil(() => expect(customer.getReceivedDigits()).toBe('110*#'));

      await getButton(page, 'Hang up').click();
      await customer.waitForCallEnd();
    });
  });
}
