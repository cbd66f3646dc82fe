import { synthesizeSpeech } from '@inbox/dev/carrier/audio/synthesize-speech';
import { applyDemoSettings } from '@inbox/dev/demo/demo-settings';
import type { Page } from 'playwright-core';
import { CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { createSolidPng } from '../support/test-images';
import { CUSTOMER_EMAIL, receiveEmail } from '../support/test-mail';
import { getButton, getField, openSetting, openTab, signIn, waitForText } from './app-actions';
import { findAxeViolations } from './find-axe-violations';
import { setUpBrowserTest } from './set-up-browser-test';
import { setUpSoftphones } from './set-up-softphones';
import { signUpAndReserveNumber } from './sign-up-and-reserve-number';

/** Each key starts the name of a button that opens a screen, and maps to that screen's buttons. */
interface ScreenTree {
  [buttonPrefix: string]: ScreenTree;
}

const SETTINGS_TREE: ScreenTree = {
  'Business hours': {
    'Edit hours': {},
    Holidays: {},
    'After-hours replies': {},
    'Missed-call text': {},
    'Calls and voicemail': {},
  },
  'Saved replies': { 'On my way': {} },
  'Email signature': {},
  Contacts: { Dana: { 'Edit contact': {} } },
  Blocked: {},
  'Name and time zone': {},
  Addresses: { 'acme.test': {}, 'Add a domain': {}, 'Add an address': {} },
  Team: {},
  Plan: {},
  'Your name': {},
  Notifications: {},
  'Change password': {},
  'Delete account': {},
};

const SETTINGS_TIMEOUT_MS = 180_000;

const harness = setUpBrowserTest({ RING_ACKNOWLEDGE_TIMEOUT_MS: '25000' });
const startPhone = setUpSoftphones(harness);
let business: TestBusiness;
let page: Page;

beforeAll(async () => {
  business = await harness.createBusiness();
  await business.setPlan({ plan: 'business' });
  await applyDemoSettings(business.api);
  await business.api.addDomain({ name: 'acme.test' });
  await business.api.createContact({
    name: 'Dana',
    phones: [CUSTOMER_PHONE],
    emails: [CUSTOMER_EMAIL],
  });
  const voicemail = await synthesizeSpeech('Please call me back about the water heater');
  await harness.carrier.replayCall({ from: CUSTOMER_PHONE, to: business.number, voicemail });
  await receiveEmail(harness, { to: business.address, html: '<p>Hi</p>' });
  await business.receiveText('Are you open Saturday?');
});

async function expectNoSeriousViolations(screenName: string) {
  // Contrast is measured wrongly while a sheet fades in.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const violations = (await findAxeViolations(page))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => ({ screenName, id, html })));
  expect(violations).toEqual([]);
}

async function openAndAudit(buttonPrefix: string) {
  await getButton(page, new RegExp(`^${buttonPrefix}`)).click();
  await expectNoSeriousViolations(buttonPrefix);
}

async function auditScreens(tree: ScreenTree) {
  for (const [buttonPrefix, subtree] of Object.entries(tree)) {
    await openAndAudit(buttonPrefix);
    await auditScreens(subtree);
    await page
      .getByLabel(/^Go back$|, back$/)
      .filter({ visible: true })
      .click();
  }
}

async function sendReply(body: string) {
  await page.getByTestId('inbox-row').click();
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}

describe.each(['light', 'dark'] as const)('in %s mode, axe-core passes', (colorScheme) => {
  beforeEach(async () => {
    page = await harness.openApp(undefined, { colorScheme });
  });

  test('sign-in and onboarding', async () => {
    await auditScreens({
      'Sign in': { 'Forgot password': {} },
      'Join a team': {},
      'Create an account': {},
    });
    await expectNoSeriousViolations('Welcome');
    await signUpAndReserveNumber(page);
    await waitForText(page, 'is available');
    await expectNoSeriousViolations('Address');
    await openAndAudit('Continue');
  });

  test('the inbox and a conversation', async () => {
    await signIn(page, business);
    await auditScreens({ 'New message': {} });
    await expectNoSeriousViolations('Inbox');
    await page.getByTestId('inbox-row').click();
    await auditScreens({ 'View formatted': {} });
    await expectNoSeriousViolations('Conversation');
    await openAndAudit('Saved replies');
    await getButton(page, 'Close').click();
    await openAndAudit('Conversation options');
    await openAndAudit('Snooze');
  });

  test('an unread row and search results', async () => {
    await business.receiveText('The water heater is leaking');
    await signIn(page, business);
    await getButton(page, /^Unread, Dana/).waitFor();
    await expectNoSeriousViolations('Unread');
    await page.getByRole('searchbox').fill('saturday');
    await waitForText(page, 'Are you open Saturday?');
    await expectNoSeriousViolations('Search results');
  });

  test('a failed send', async () => {
    const rejection = { outcome: 'rejected', reason: 'That phone is switched off.' } as const;
    jest.spyOn(harness.smsNetwork, 'sendSms').mockResolvedValueOnce(rejection);
    await signIn(page, business);
    await sendReply('On my way');
    await getButton(page, 'Retry').waitFor();
    await expectNoSeriousViolations('Failed send');
    await getButton(page, 'Delete message').click();
    await getButton(page, 'Edit as draft').waitFor();
    await expectNoSeriousViolations('Snackbar');
  });

  test('the inbox and a queued text while offline', async () => {
    await signIn(page, business);
    await page.getByTestId('inbox-row').waitFor();
    await page.context().setOffline(true);
    await waitForText(page, 'You’re offline');
    await expectNoSeriousViolations('Offline inbox');
    await sendReply('On my way');
    await waitForText(page, /^Queued/);
    await expectNoSeriousViolations('Queued text');
  });

  test('the wide layout', async () => {
    await page.setViewportSize({ width: 1180, height: 820 });
    await signIn(page, business);
    await waitForText(page, 'No conversation open');
    await expectNoSeriousViolations('Wide inbox');
    await page.getByTestId('inbox-row').click();
    await getField(page, 'Message').waitFor();
    await expectNoSeriousViolations('Wide conversation');
  });

  test('the dialer and a call', async () => {
    await signIn(page, business);
    await openTab(page, 'Dialer');
    for (const name of ['Recents', 'Contacts', 'Keypad']) {
      await page.getByRole('radio', { name }).click();
      await expectNoSeriousViolations(name);
    }
    await (await startPhone()).dial(business.number);
    await getButton(page, 'Answer').waitFor();
    await expectNoSeriousViolations('Incoming call');
    for (const name of ['Answer', 'Keypad', 'Minimize', 'Hang up']) await openAndAudit(name);
  });

  test('the logo crop sheet', async () => {
    await signIn(page, business);
    await openSetting(page, 'Email signature');
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Change logo').click();
    const buffer = await createSolidPng();
    await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
    await getButton(page, 'Use this logo').waitFor();
    await expectNoSeriousViolations('Crop');
  });

  test(
    'the settings',
    async () => {
      await signIn(page, business);
      await openTab(page, 'Settings');
      await expectNoSeriousViolations('Settings');
      await auditScreens(SETTINGS_TREE);
    },
    SETTINGS_TIMEOUT_MS,
  );
});
