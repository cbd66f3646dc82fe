import { buffer } from 'node:stream/consumers';
import type { Page } from 'playwright-core';
import PostalMime from 'postal-mime';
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
import { followLink, openWebAccount } from '../browser/web-account-actions';
import { readZip } from '../support/read-zip';
import { CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { CUSTOMER_EMAIL, receiveEmail } from '../support/test-mail';
import { addTeammate } from '../support/test-teammate';
import {
  chooseConversationOption,
  editHoursSetting,
  getInboxRow,
  transcribeGreeting,
  waitForTexts,
} from './story-actions';
import { getStoryTime, setStoryTime } from './story-clock';

const PRIVATE_NOTE = 'She is allergic to ammonia';
const SPREADSHEET_FORMULA = '=1+1 guests, is that OK?';
const ATTACHMENT = { filename: 'colors.txt', content: 'Copper, not red' };

const harness = setUpBrowserTest();
const startPhone = setUpSoftphones(harness);
let salon: TestBusiness;
let ownerApp: Page;
let samApp: Page;
let kimApp: Page;

const callSalon = async () => (await startPhone()).dial(salon.number);

async function signInTeam() {
  await setStoryTime(harness, getStoryTime('Monday', '08:00'));
  salon = await harness.createBusiness({ name: 'Studio Rosa' });
  const contact = { name: 'Jo Park', phones: [CUSTOMER_PHONE], emails: [CUSTOMER_EMAIL] };
  await salon.api.createContact(contact);
  samApp = await harness.openApp(await addTeammate(harness, salon, { displayName: 'Sam' }));
  kimApp = await harness.openApp(await addTeammate(harness, salon, { displayName: 'Kim' }));
  ownerApp = await harness.openApp(salon);
  await setStoryTime(harness, getStoryTime('Monday', '08:30'));
}

async function setLunchBreakHolidayAndGreetings() {
  await openSetting(ownerApp, 'Business hours');
  await editHoursSetting(ownerApp, 'Edit hours', async () => {
    await getButton(ownerApp, 'Set hours for Monday').click();
    await getButton(ownerApp, 'More options for Monday').click();
    await getButton(ownerApp, /^Add a second opening/).click();
    await getField(ownerApp, 'Monday reopens').fill('13:30');
    await getButton(ownerApp, 'Copy to all days').click();
  });
  await editHoursSetting(ownerApp, 'Holidays', async () => {
    await getButton(ownerApp, 'Add a date').click();
    await getField(ownerApp, 'Holiday 1').fill(getStoryTime('Tuesday', '00:00').toISODate()!);
  });
  await editHoursSetting(ownerApp, 'Calls and voicemail', async () => {
    await getField(ownerApp, 'Voicemail greeting').fill('We are all with a customer.');
    await getField(ownerApp, 'Greeting while closed').fill('Nobody is here at the moment.');
  });
  await returnToInbox(ownerApp);
}

async function playOpenGreetingOnceAllDecline() {
  await setStoryTime(harness, getStoryTime('Monday', '10:00'));
  const call = await callSalon();
  await Promise.all([ownerApp, samApp, kimApp].map((app) => getButton(app, 'Decline').click()));
  expect(await transcribeGreeting(harness, call)).toMatch(/customer/i);
}

async function playClosedGreetingAtLunch() {
  await setStoryTime(harness, getStoryTime('Monday', '13:15'));
  await getButton(kimApp, 'Status: Closed').waitFor();
  expect(await transcribeGreeting(harness, await callSalon())).toMatch(/moment/i);
}

async function showWhoAnsweredAfterLunch() {
  await setStoryTime(harness, getStoryTime('Monday', '13:30'));
  await callSalon();
  await getButton(samApp, 'Answer').waitFor();
  await getButton(kimApp, 'Answer').click();
  await waitForText(samApp, 'Answered by Kim');
  await kimApp.getByRole('timer').waitFor();
  await getButton(kimApp, 'Hang up').click();
}

async function assignToSamWithPrivateNote() {
  await salon.receiveText('Can I get a color on Friday?');
  await getInboxRow(ownerApp, 'Jo Park').click();
  await selectOption(ownerApp, 'Note');
  await getField(ownerApp, 'Private note').fill(PRIVATE_NOTE);
  await getButton(ownerApp, 'Add note').click();
  await chooseConversationOption(ownerApp, 'Assign');
  await selectOption(ownerApp, 'Sam');
  await returnToInbox(ownerApp);

  await getInboxRow(samApp, 'Assigned to you').click();
  await waitForText(samApp, PRIVATE_NOTE);
}

async function showKimThatSamIsReplying() {
  await getInboxRow(kimApp, 'Assigned to Sam').click();
  await waitForText(kimApp, PRIVATE_NOTE);

  await getField(samApp, 'Message').fill('Friday at 3 is free.');
  await waitForText(kimApp, 'Sam is replying');
  await getButton(samApp, 'Send').click();

  await waitForText(kimApp, /^Sam · .*Delivered$/);
  await waitForTexts(salon, CUSTOMER_PHONE, [/^Friday at 3 is free/]);
}

async function takeMessagesOnHoliday() {
  await setStoryTime(harness, getStoryTime('Tuesday', '10:00'));
  await salon.receiveText(SPREADSHEET_FORMULA);
  await waitForTexts(salon, CUSTOMER_PHONE, [/^Friday at 3 is free/, /closed right now/]);
  await receiveEmail(harness, { to: salon.address, subject: 'Ideas', attachments: [ATTACHMENT] });

  const call = await callSalon();
  await call.waitForBeep();
  await call.speak('Hello, this is Jo. I will see you on Friday afternoon.');
  call.hangUp();
  await kimApp.getByTestId('timeline-voicemail').waitFor();
}

async function ringOutsideHours() {
  await openSetting(ownerApp, 'Business hours');
  await editHoursSetting(ownerApp, 'Calls and voicemail', () =>
    toggleSwitch(ownerApp, 'Ring me outside hours too'),
  );
  const call = await callSalon();
  await getButton(ownerApp, 'Answer').waitFor();
  call.hangUp();
}

async function downloadAndOpenExport() {
  const webAccount = await openWebAccount(harness, salon);
  const [download] = await Promise.all([
    webAccount.waitForEvent('download'),
    followLink(webAccount, 'Download export'),
  ]);
  const files = readZip(await buffer(await download.createReadStream()));
  const readText = (pathPrefix: string) =>
    files.find(({ path }) => path.startsWith(pathPrefix))!.content.toString();

  expect(readText('contacts.vcf')).toContain('FN:Jo Park');
  expect(readText('history.csv')).toContain('"Friday at 3 is free.",,"Sam"');
  expect(readText('history.csv')).toContain(`"'${SPREADSHEET_FORMULA}"`);
  expect(await PostalMime.parse(readText('emails/'))).toMatchObject({ subject: 'Ideas' });
  expect(readText('attachments/')).toBe(ATTACHMENT.content);
  expect(readText('voicemails/')).toMatch(/^RIFF/);
}

test('a salon of three shares its hours and inbox, and exports its history', async () => {
  await signInTeam();
  await setLunchBreakHolidayAndGreetings();
  await playOpenGreetingOnceAllDecline();
  await playClosedGreetingAtLunch();
  await showWhoAnsweredAfterLunch();
  await assignToSamWithPrivateNote();
  await showKimThatSamIsReplying();
  await takeMessagesOnHoliday();
  await ringOutsideHours();
  await downloadAndOpenExport();
}, 300_000);
