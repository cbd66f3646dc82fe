import { runDailyBilling } from '@inbox/server/features/billing/reconcile-subscriptions';
import { DAY_MS } from '@inbox/server/platform/time';
import type { Page } from 'playwright-core';
import { listTablesContaining } from '../support/list-tables-containing';
import { TEST_PASSWORD, type TestBusiness } from '../support/test-business';
import { CUSTOMER_EMAIL, receiveEmail, verifyDkim, waitForSentEmail } from '../support/test-mail';
import { captureMailText, parseInviteCode } from '../support/test-teammate';
import { waitUntil } from '../support/wait-until';
import { getButton, getField, openSetting, openTab, signIn, waitForText } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';
import { checkOut, followLink } from './web-account-actions';

const DOMAIN = 'acme-plumbing.com';
const HELLO_ADDRESS = `hello@${DOMAIN}`;
const TEAMMATE_EMAIL = 'sam@example.com';
const TEAMMATE_REPLY = 'I’ll bring the washer';

const harness = setUpBrowserTest();
let business: TestBusiness;
let ownerApp: Page;

async function openOwnerSetting(title: string) {
  await ownerApp.goto(harness.appUrl);
  await openSetting(ownerApp, title);
}

/** Returns the web account's page, which the app opens. */
async function upgradeOnTheWeb() {
  await openOwnerSetting('Plan');
  const [webAccount] = await Promise.all([
    ownerApp.waitForEvent('popup'),
    getButton(ownerApp, 'Manage on the web').click(),
  ]);
  await signIn(webAccount, business);
  await checkOut(webAccount, 'Business', 'Approve');
  return webAccount;
}

async function addHelloAddress() {
  await openOwnerSetting('Addresses');
  await getButton(ownerApp, 'Add a domain').click();
  await getField(ownerApp, 'Domain').fill(DOMAIN);
  await getButton(ownerApp, 'Add domain').click();
  await getButton(ownerApp, 'Check now').waitFor();
  const { domains } = await business.api.getAddressSettings();
  domains[0]!.dnsRecords.forEach(harness.dnsServer.publishRecord);
  await getButton(ownerApp, 'Check now').click();
  await getButton(ownerApp, 'Add an address here').click();
  await getField(ownerApp, 'Name before the @').fill('hello');
  await getButton(ownerApp, 'Add address').click();
  await getButton(ownerApp, 'Add address').waitFor({ state: 'hidden' });
}

async function openConversation(app: Page) {
  await app.goto(harness.appUrl);
  await app.getByTestId('inbox-row').click();
}

async function sendReply(app: Page, body: string) {
  await openConversation(app);
  await getField(app, 'Message').fill(body);
  await getButton(app, 'Send').click();
}

/** Returns the teammate's signed-in app. */
async function inviteAndJoin() {
  await openOwnerSetting('Team');
  await getField(ownerApp, 'Teammate’s email').fill(TEAMMATE_EMAIL);
  const inviteText = await captureMailText(harness, TEAMMATE_EMAIL, () =>
    getButton(ownerApp, 'Send invite').click(),
  );
  const app = await harness.openApp();
  await getButton(app, 'Join a team').click();
  await getField(app, 'Invite code').fill(parseInviteCode(inviteText));
  await getButton(app, 'Continue').click();
  await getField(app, 'Password').fill(TEST_PASSWORD);
  await getButton(app, 'Join the team').click();
  await openTab(app, 'Inbox');
  return app;
}

async function downgradeToSolo(webAccount: Page) {
  await followLink(webAccount, 'Switch to Solo');
  await waitForText(webAccount, `${HELLO_ADDRESS} stops sending and receiving email.`);
  await waitForText(webAccount, 'Sam is signed out and removed from the team.');
  await getButton(webAccount, 'Confirm change').click();
  await waitForText(webAccount, 'Your plan has been changed.');
}

async function cancelAndEndPeriod(webAccount: Page) {
  await followLink(webAccount, 'Cancel plan');
  await getButton(webAccount, 'Cancel plan').click();
  await waitForText(webAccount, 'Your plan won’t renew.');
  harness.clock.advanceBy(31 * DAY_MS);
  await runDailyBilling(harness.context);
}

async function deleteOnTheWeb(webAccount: Page) {
  await webAccount.reload();
  await signIn(webAccount, business);
  await followLink(webAccount, 'Delete account');
  await getField(webAccount, 'Your password').fill(business.password);
  await getButton(webAccount, 'Delete account').click();
  await waitForText(webAccount, 'Your account is deleted');
}

test('a business upgrades, uses a domain and a teammate, downgrades, cancels and is deleted', async () => {
  business = await harness.createBusiness();
  ownerApp = await harness.openApp(business);

  const webAccount = await upgradeOnTheWeb();
  await waitForText(ownerApp, 'Business plan');

  await addHelloAddress();
  await receiveEmail(harness, {
    to: HELLO_ADDRESS,
    attachments: [{ filename: 'tap-model.txt', content: 'T-200' }],
  });
  await sendReply(ownerApp, 'Friday at nine works');
  const { raw } = await waitForSentEmail(harness, HELLO_ADDRESS);
  expect(await verifyDkim(harness, raw)).toEqual({ result: 'pass', signingDomain: DOMAIN });

  const teammateApp = await inviteAndJoin();
  await sendReply(teammateApp, TEAMMATE_REPLY);
  expect((await waitForSentEmail(harness, HELLO_ADDRESS, 2)).text).toContain(TEAMMATE_REPLY);

  await downgradeToSolo(webAccount);
  await expect(receiveEmail(harness, { to: HELLO_ADDRESS })).rejects.toMatchObject({
    responseCode: 550,
  });
  await waitForText(teammateApp, 'You were signed out');
  await openConversation(ownerApp);
  await ownerApp.getByTestId('timeline-email').filter({ hasText: TEAMMATE_REPLY }).waitFor();
  expect(await business.listNewestItems()).toHaveLength(3);

  await cancelAndEndPeriod(webAccount);
  await waitForText(ownerApp, 'this conversation is read-only');
  await expect(business.receiveText('Hello?')).rejects.toMatchObject({ status: 402 });

  await deleteOnTheWeb(webAccount);
  await getButton(ownerApp, 'Sign in').waitFor();
  const erasedValues = [
    business.workspaceId,
    business.email,
    CUSTOMER_EMAIL,
    DOMAIN,
    TEAMMATE_REPLY,
    'tap-model.txt',
  ];
  await waitUntil(async () =>
    expect(await listTablesContaining(harness.context.db, erasedValues)).toEqual([]),
  );
}, 180_000);
