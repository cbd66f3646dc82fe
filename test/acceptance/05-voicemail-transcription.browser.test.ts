import type { SoftphoneCall } from '@inbox/dev/carrier/softphone/softphone-call';
import type { Page } from 'playwright-core';
import { getButton, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { setUpSoftphones } from '../browser/set-up-softphones';
import type { TestBusiness } from '../support/test-business';

jest.setTimeout(300_000);

const TRANSCRIPT_TIMEOUT_MS = 150_000;
const MIN_WORD_RECALL = 0.85;

const SHORT_MESSAGE = `Hello, this is Maria. The water heater in my basement is leaking all over
  the floor. Please call me back tomorrow morning, as early as you can.`;

const LONG_MESSAGE = `Good afternoon. My name is Daniel, and I am calling about the house on the
  corner of the main street, next to the school. We moved in last month and we have found a number
  of problems. The first one is in the kitchen, where the water takes a very long time to drain.
  We tried to clean the pipe ourselves, but that did not help at all. The second problem is in the
  bathroom upstairs. Every time somebody takes a shower, a dark mark appears on the ceiling of the
  living room, and it seems to be getting bigger every week. My wife is worried that the floor
  might be damaged. There is also a strange noise in the wall at night, which sounds like somebody
  knocking on a door. Our neighbor told us that you did some work for her last summer, and she was
  very happy with the result. We would like to know how much it would cost to have you look at
  everything on the same day. I work from home on Monday and Thursday, so those days would be best
  for us. If you need to come on another day, I can leave the key with my brother, who lives across
  the road. We have a large dog, but he is friendly and he will stay in the garden. Please let me
  know before the weekend, because my parents are coming to visit. If I do not pick up, you
  can send me a message and I will answer as soon as my meeting is over. I am sorry that this has
  been such a long story. Thank you very much for your help, and have a nice evening.`;

const harness = setUpBrowserTest({ RING_TIMEOUT_MS: '2000' });
const startPhone = setUpSoftphones(harness);

type RecordMessage = (call: SoftphoneCall) => Promise<void>;

async function leaveMessage(business: TestBusiness, recordMessage: RecordMessage) {
  const call = await (await startPhone()).dial(business.number);
  await call.waitForBeep();
  await recordMessage(call);
  call.hangUp();
  return business;
}

async function openConversation(business: TestBusiness) {
  const page = await harness.openApp(business);
  await getButton(page, /\(415\) 555-0123/).click();
  return page;
}

const splitWords = (text: string): string[] => text.toLowerCase().match(/[a-z]+/g) ?? [];

/** Waits for the transcript, and returns the share of the words of `message` that are in it. */
async function measureWordRecall(page: Page, message: string) {
  const card = page.getByTestId('timeline-voicemail').filter({ hasNotText: 'Transcribing' });
  const shownWords = new Set(splitWords(await card.innerText({ timeout: TRANSCRIPT_TIMEOUT_MS })));
  const spokenWords = [...new Set(splitWords(message))];
  return spokenWords.filter((word) => shownWords.has(word)).length / spokenWords.length;
}

/** Delays the real transcription until the returned function is called. */
function holdTranscription() {
  const { transcription } = harness.context.providers;
  const { transcribe } = transcription;
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  transcription.transcribe = (audio) => released.then(() => transcribe(audio));
  return release;
}

// Calls take real time, so these three run in the background of the first test.
let oneSecondMessage: Promise<TestBusiness>;
let delayedMessage: Promise<TestBusiness>;
let longMessage: Promise<TestBusiness>;

beforeAll(async () => {
  longMessage = leaveMessage(await harness.createBusiness(), (call) => call.speak(LONG_MESSAGE));
  oneSecondMessage = leaveMessage(await harness.createBusiness(), (call) => call.speak('Hello?'));
  delayedMessage = leaveMessage(await harness.createBusiness(), async (call) => {
    await call.playSilence(5);
    await call.speak(SHORT_MESSAGE);
  });
});

test('Acceptance check 5: a 10-second message is pending and playable, then transcribed', async () => {
  const releaseTranscription = holdTranscription();
  const business = await harness.createBusiness();
  await leaveMessage(business, (call) => call.speak(SHORT_MESSAGE));

  const page = await openConversation(business);
  await waitForText(page, 'Transcribing voicemail…');
  await getButton(page, 'Play voicemail').click();
  await waitForText(page, /^0:0[1-9] \/ 0:10$/);
  releaseTranscription();

  expect(await measureWordRecall(page, SHORT_MESSAGE)).toBeGreaterThan(MIN_WORD_RECALL);
});

test('Acceptance check 5: a message that starts with 5 seconds of silence is transcribed', async () => {
  const page = await openConversation(await delayedMessage);

  expect(await measureWordRecall(page, SHORT_MESSAGE)).toBeGreaterThan(MIN_WORD_RECALL);
});

test('Acceptance check 5: a 1-second message is a missed call', async () => {
  const business = await oneSecondMessage;
  const page = await openConversation(business);

  await page.getByTestId('timeline-call').getByText('Missed call').waitFor();
  expect(await business.listNewestItems()).toMatchObject([{ kind: 'call', recordingUrl: null }]);
});

test('Acceptance check 5: a 90-second message is transcribed', async () => {
  const business = await longMessage;
  const page = await openConversation(business);

  expect(await measureWordRecall(page, LONG_MESSAGE)).toBeGreaterThan(MIN_WORD_RECALL);
  expect((await business.listNewestItems())[0]!.durationSec).toBeGreaterThanOrEqual(90);
});
