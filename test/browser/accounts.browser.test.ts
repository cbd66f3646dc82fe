import { TEST_PASSWORD } from '../support/test-business';
import { addTeammate, inviteTeammate } from '../support/test-teammate';
import {
  getButton,
  getField,
  openSetting,
  openTab,
  signIn,
  submitSignIn,
  waitForInbox,
  waitForText,
} from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';

const harness = setUpBrowserTest();

async function createInvite() {
  const business = await harness.createBusiness();
  await business.setPlan({ plan: 'business' });
  const invite = await inviteTeammate(harness, business);
  const getStatus = async () => (await business.api.listMembers()).members.at(-1)!.status;
  return { ...invite, getStatus };
}

test('a user resets their password through the mailed link', async () => {
  const { email } = await harness.createBusiness();
  const password = 'brass-ball-valve';
  const app = await harness.openApp();
  await getButton(app, 'Sign in').click();
  await getButton(app, 'Forgot password?').click();
  await getField(app, 'Email').fill(email);
  await getButton(app, 'Send reset link').click();

  const mailbox = await harness.openCustomerPhone();
  const link = mailbox.getByTitle('Body of Reset your password').contentFrame().getByRole('link');
  // Playwright's click() times out inside this sandboxed frame.
  const [resetPage] = await Promise.all([
    mailbox.context().waitForEvent('page'),
    link.press('Enter'),
  ]);
  await getField(resetPage, 'New password').fill(password);
  await getButton(resetPage, 'Save password').click();
  await waitForText(resetPage, 'Password saved');

  await getButton(app, 'Done').click();
  await submitSignIn(app, { email, password });
  await openTab(app, 'Settings');
  expect(await app.getByText(/^Signed in as/).textContent()).toBe(`Signed in as ${email}`);
});

test('an invitee without an account joins with the code on the invite page', async () => {
  const invite = await createInvite();
  const invitePage = await harness.openPage(invite.link);
  const app = await harness.openApp();

  await getButton(app, 'Join a team').click();
  await getField(app, 'Invite code').fill(await invitePage.getByRole('code').innerText());
  await getButton(app, 'Continue').click();
  await getField(app, 'Password').fill(TEST_PASSWORD);
  await getButton(app, 'Join the team').click();

  await waitForInbox(app);
  expect(await invite.getStatus()).toBe('active');
});

test('an invitee who signs in first joins from onboarding', async () => {
  const invite = await createInvite();
  const credentials = { email: invite.email, password: TEST_PASSWORD };
  await harness.api.signUp(credentials);
  const app = await harness.openApp();
  await signIn(app, credentials);

  await getButton(app, 'Have an invite? Join a team').click();
  await getField(app, 'Invite code').fill(invite.code);
  await getButton(app, 'Continue').click();
  await getButton(app, 'Join the team').click();

  await waitForInbox(app);
  expect(await invite.getStatus()).toBe('active');
});

test('removing a teammate signs their open app out', async () => {
  const business = await harness.createBusiness();
  const teammate = await addTeammate(harness, business);
  const teammateApp = await harness.openApp(teammate);
  const ownerApp = await harness.openApp(business);
  ownerApp.once('dialog', (dialog) => dialog.accept());

  await openSetting(ownerApp, 'Team');
  await getButton(ownerApp, `Manage ${teammate.email}`).click();
  await getButton(ownerApp, 'Remove from team').click();

  await waitForText(teammateApp, 'You were signed out');
  expect(await teammateApp.getByRole('tab').count()).toBe(0);
});
