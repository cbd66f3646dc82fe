import type { Page } from 'playwright-core';
import { CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { waitUntil } from '../support/wait-until';
import { getButton, getField, openTab, waitForText } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';
import { setUpSpeechMicrophone } from './speech-microphone';

const harness = setUpBrowserTest({}, setUpSpeechMicrophone());
let business: TestBusiness;

beforeEach(async () => {
  business = await harness.createBusiness();
});

async function reachVoicemail(phone: Page) {
  const hours = await business.api.getBusinessHours();
  const days = hours.days.map((day) => ({ ...day, open: false }));
  await business.api.updateBusinessHours({ ...hours, days, greeting: 'Hello.' });
  await getButton(phone, 'Call').click();
  await waitForText(phone, 'Recording your voicemail');
}

async function ringCustomerPhone() {
  const phone = await harness.openCustomerPhone();
  await waitForText(phone, 'Calls from the business ring here');
  const app = await harness.openApp(business);
  await openTab(app, 'Dialer');
  await getField(app, 'Phone number').fill(CUSTOMER_PHONE);
  await getButton(app, 'Call').click();
  return { phone, app };
}

function waitForTranscript(expected: RegExp) {
  return waitUntil(async () => {
    const items = await business.listNewestItems();
    expect(items.find(({ kind }) => kind === 'voicemail')?.transcript).toMatch(expected);
  }, 40_000);
}

test('speaks typed words into a voicemail', async () => {
  const phone = await harness.openCustomerPhone();
  await reachVoicemail(phone);
  await getField(phone, 'Words to say').fill('There is water all over my kitchen floor again.');
  await getButton(phone, 'Say').click();
  await waitForText(phone, 'Said');
  await getButton(phone, 'Hang up').click();

  await waitForTranscript(/kitchen floor/i);
});

test('sends the microphone into a voicemail', async () => {
  const phone = await harness.openPage('about:blank');
  let sentFrameCount = 0;
  phone.on('websocket', (socket) => socket.on('framesent', () => (sentFrameCount += 1)));
  await phone.goto(harness.customerPhoneUrl);
  await reachVoicemail(phone);
  await phone.getByLabel('Talk through my microphone').check();
  await waitUntil(() => expect(sentFrameCount).toBeGreaterThan(300));
  await getButton(phone, 'Hang up').click();

  await waitForTranscript(/monday|morning/i);
});

test('takes a call from the business and shows its keypad digits', async () => {
  const { phone, app } = await ringCustomerPhone();
  await getButton(phone, 'Answer').click();
  await app.getByRole('timer').waitFor();
  await getButton(app, 'Keypad').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Pound' }).click();

  await waitForText(phone, 'Keys pressed: #');
});

test('declines a call from the business as busy', async () => {
  const { phone, app } = await ringCustomerPhone();
  await getButton(phone, 'Decline').click();

  await waitForText(app, /busy/i);
});
