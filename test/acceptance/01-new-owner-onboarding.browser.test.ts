import { getButton, getField, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { signUpAndReserveNumber } from '../browser/sign-up-and-reserve-number';

const harness = setUpBrowserTest();

test('Acceptance check 1: a new owner lands on an empty inbox that shows the number and address', async () => {
  const app = await harness.openApp();
  const number = await signUpAndReserveNumber(app);
  await getField(app, 'Address').fill('acme-plumbing');
  await getButton(app, 'Continue').click();
  await getButton(app, 'Open my inbox').click();

  await waitForText(app, 'Share your number and address');
  const inboxText = await app.locator('body').innerText();
  expect(inboxText).toContain(number);
  expect(inboxText).toContain('acme-plumbing@inbox.test');
});
