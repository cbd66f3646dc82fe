import type { Page } from 'playwright-core';
import {
  getButton,
  getField,
  openSetting,
  returnToInbox,
  selectOption,
  toggleSwitch,
  waitForText,
} from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { setUpSoftphones } from '../browser/set-up-softphones';
import type { TestBusiness } from '../support/test-business';
import { createWeek } from '../support/test-hours';
import { receiveEmail } from '../support/test-mail';
import {
  chooseConversationOption,
  editHoursSetting,
  getInboxRow,
  listTextBodies,
  sendMessage,
  transcribeGreeting,
  waitForTexts,
} from './story-actions';
import { getStoryTime, setStoryTime } from './story-clock';

const PHONES = {
  Dana: '+14155550131',
  Marcus: '+14155550132',
  Priya: '+14155550133',
  Tom: '+14155550134',
  Elena: '+14155550135',
};
const SPAMMER_PHONE = '+12125550188';

const harness = setUpBrowserTest();
const startPhone = setUpSoftphones(harness);
let business: TestBusiness;
let app: Page;

const callBusiness = async (from: string) => (await startPhone(from)).dial(business.number);

async function ringAndHangUp(from: string) {
  const call = await callBusiness(from);
  await getButton(app, 'Answer').waitFor();
  call.hangUp();
}

async function startTheDay() {
  business = await harness.createBusiness();
  await business.api.updateBusinessHours({ days: createWeek({ start: '08:00' }) });
  for (const [name, phone] of Object.entries(PHONES)) {
    await business.api.createContact({ name, phones: [phone] });
  }
  await setStoryTime(harness, getStoryTime('Monday', '08:30'));
  app = await harness.openApp(business);
  await setStoryTime(harness, getStoryTime('Monday', '09:00'));
}

async function turnOnTextBackAfterFirstMissedCall() {
  await ringAndHangUp(PHONES.Dana);
  await waitForText(app, 'Text callers you miss?');
  await getButton(app, 'Turn on').click();
  await waitForText(app, 'Missed-call text is on');
  expect(listTextBodies(business, PHONES.Dana)).toEqual([]);
}

async function textNextMissedCallerInOwnWords() {
  await openSetting(app, 'Business hours');
  await editHoursSetting(app, 'Missed-call text', () =>
    getField(app, 'Message').fill('Under a sink. Text me a photo of the problem.'),
  );
  await returnToInbox(app);

  await ringAndHangUp(PHONES.Marcus);
  await waitForTexts(business, PHONES.Marcus, [/^Under a sink/]);
}

async function declineCallWithText() {
  const call = await callBusiness(PHONES.Priya);
  await getButton(app, 'Decline with a text').click();
  await getButton(app, /with a customer/).click();
  await waitForTexts(business, PHONES.Priya, [/with a customer/]);
  call.hangUp();
}

async function clearNeedsReply() {
  await business.receiveText('Thanks, it stopped by itself', { from: PHONES.Priya });
  await selectOption(app, 'Needs reply · 3');

  await getInboxRow(app, /Dana.*Waiting/).click();
  await sendMessage(app, 'Sorry I missed you. What do you need?');
  await returnToInbox(app);

  await getInboxRow(app, /Priya.*Waiting/).click();
  await chooseConversationOption(app, 'Mark done');
  await returnToInbox(app);

  await getInboxRow(app, /Marcus.*Waiting/).click();
  await chooseConversationOption(app, 'Snooze');
  await getButton(app, /^This evening/).click();
  await returnToInbox(app);

  await waitForText(app, 'Nobody is waiting');
  await selectOption(app, 'All');
}

async function blockSpammer() {
  await business.receiveText('You are pre-approved for a loan', { from: SPAMMER_PHONE });
  await getInboxRow(app, 'pre-approved').click();
  await chooseConversationOption(app, 'Block');
  await waitForText(app, 'They can’t ring or alert you');
  await returnToInbox(app);

  const call = await callBusiness(SPAMMER_PHONE);
  await call.waitForAnswer();
  expect(await getButton(app, 'Answer').count()).toBe(0);
  call.hangUp();
  await business.receiveText('Last chance', { from: SPAMMER_PHONE });

  await openSetting(app, 'Blocked');
  await getButton(app, '(212) 555-0188').click();
  await waitForText(app, 'Last chance');
  await app.getByLabel('Blocked, back').click();
  await returnToInbox(app);
  expect(await getInboxRow(app, '(212) 555-0188').count()).toBe(0);
}

async function tellCallerWhenJobEnds() {
  await setStoryTime(harness, getStoryTime('Monday', '13:27'));
  await getButton(app, 'Status: Open').click();
  await getButton(app, /^For 1 hour/).click();
  await getButton(app, 'Status: On a job until 2:30 PM').waitFor();

  expect(await transcribeGreeting(harness, await callBusiness(PHONES.Tom))).toMatch(/job until/i);
  await waitForTexts(business, PHONES.Tom, [/on a job until 2:30 PM/]);
}

async function callBackAfterJob() {
  const phone = await startPhone(PHONES.Tom);
  await setStoryTime(harness, getStoryTime('Monday', '14:31'));
  await getButton(app, 'Status: Open').waitFor();

  await getButton(app, 'Call back Tom').click();
  (await phone.waitForCall()).answer();
  await app.getByRole('timer').waitFor();
  await getButton(app, 'Hang up').click();
  await app.getByText('While you were on a job').waitFor({ state: 'detached' });
}

async function joinEmailToKnownCaller() {
  await receiveEmail(harness, {
    from: 'dana@example.org',
    to: business.address,
    subject: 'Water heater quote',
    text: 'What would a new one cost?\n\nDana\ncell 415.555.0131',
  });
  await getInboxRow(app, 'dana@example.org').click();
  await waitForText(app, 'Same person as Dana?');
  await getButton(app, 'Join').click();

  await app.getByTestId('timeline-call').waitFor();
  await app.getByTestId('timeline-email').waitFor();
  await returnToInbox(app);
}

async function scheduleTextForOpening(body: string) {
  await getField(app, 'Message').fill(body);
  await getButton(app, 'Send later').click();
  await getButton(app, /^When we open/).click();
  await waitForText(app, /Scheduled · Tomorrow at 8:00/);
}

async function scheduleReplyWhenSnoozeEnds() {
  await setStoryTime(harness, getStoryTime('Monday', '18:00'));
  await getInboxRow(app, /^Unread, Marcus/).click();

  await scheduleTextForOpening('I can come at 9.');
  await getButton(app, 'Cancel message').click();
  await waitForText(app, 'Message canceled');
  await scheduleTextForOpening('I can come at 11.');
  await returnToInbox(app);
}

async function getUrgentAlertAtNight() {
  await openSetting(app, 'Business hours');
  await editHoursSetting(app, 'After-hours replies', () =>
    toggleSwitch(app, 'Let customers reply URGENT'),
  );
  await returnToInbox(app);

  await setStoryTime(harness, getStoryTime('Monday', '23:00'));
  await business.receiveText('Water is coming through the ceiling', { from: PHONES.Elena });
  await waitForTexts(business, PHONES.Elena, [/closed right now.*reply URGENT/]);
  await business.receiveText('urgent!!', { from: PHONES.Elena });

  await app.locator('[aria-description^="Urgent: Elena"]').waitFor();
  await getInboxRow(app, /Elena.*, Urgent, Waiting/).waitFor();
}

async function sendScheduledTextAtOpening() {
  expect(listTextBodies(business, PHONES.Marcus)).toHaveLength(1);
  await setStoryTime(harness, getStoryTime('Tuesday', '08:00'));
  await waitForTexts(business, PHONES.Marcus, [/^Under a sink/, /^I can come at 11/]);
  expect(listTextBodies(business, SPAMMER_PHONE)).toEqual([]);
}

test('a plumber who works alone loses no lead in a day', async () => {
  await startTheDay();
  await turnOnTextBackAfterFirstMissedCall();
  await textNextMissedCallerInOwnWords();
  await declineCallWithText();
  await clearNeedsReply();
  await blockSpammer();
  await tellCallerWhenJobEnds();
  await callBackAfterJob();
  await joinEmailToKnownCaller();
  await scheduleReplyWhenSnoozeEnds();
  await getUrgentAlertAtNight();
  await sendScheduledTextAtOpening();
}, 300_000);
