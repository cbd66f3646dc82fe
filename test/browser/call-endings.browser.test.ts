import { setUpBrowserTest } from './set-up-browser-test';
import { waitUntil } from '../support/wait-until';
import { addTeammate } from '../support/test-teammate';
import { getButton, getField, openTab, waitForText } from './app-actions';
import { setUpSoftphones } from './set-up-softphones';

const harness = setUpBrowserTest({ RING_ACKNOWLEDGE_TIMEOUT_MS: '25000' });
const startPhone = setUpSoftphones(harness);

test('an app that vanishes mid-call releases the caller and completes the item', async () => {
  const business = await harness.createBusiness();
  const page = await harness.openApp(business);
  const call = await (await startPhone()).dial(business.number);
  await getButton(page, 'Answer').click();
  await page.getByRole('timer').waitFor();

  await page.context().close();

  await call.ended;
  await waitUntil(async () =>
    expect(await business.listNewestItems()).toMatchObject([
      { status: 'answered', durationSec: expect.any(Number) },
    ]),
  );
});

test('a busy line ends the call with a message and an unanswered item', async () => {
  const phone = await startPhone('+14155550142');
  const page = await harness.openApp(await harness.createBusiness());
  await openTab(page, 'Dialer');
  await getField(page, 'Phone number').fill('415 555 0142');
  await getButton(page, 'Call').click();

  (await phone.waitForCall()).rejectAsBusy();

  await waitForText(page, 'The line is busy');
  await page.getByRole('radio', { name: 'Recents' }).click();
  await waitForText(page, /^Outgoing call, not answered ·/);
  expect(await getButton(page, 'Hang up').count()).toBe(0);
});

test('a teammate’s answer stops the owner’s ring and says who took the call', async () => {
  const business = await harness.createBusiness();
  const teammate = await addTeammate(harness, business, { displayName: 'Sam' });
  const ownerPage = await harness.openApp(business);
  const teammatePage = await harness.openApp(teammate);
  const call = await (await startPhone()).dial(business.number);
  await getButton(ownerPage, 'Answer').waitFor();

  await getButton(teammatePage, 'Answer').click();

  await waitForText(ownerPage, 'Answered by Sam');
  await call.waitForAnswer();
  expect(await getButton(ownerPage, 'Answer').count()).toBe(0);
});
