import { getButton, openSetting, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';

const harness = setUpBrowserTest();

test('Acceptance check 10: on Solo, domains and extra addresses are locked, with a note', async () => {
  const app = await harness.openApp(await harness.createBusiness());

  await openSetting(app, 'Addresses');

  await waitForText(app, 'Manage your plan on the web');
  expect(await getButton(app, 'Add a domain').isDisabled()).toBe(true);
  expect(await getButton(app, 'Add an address').isDisabled()).toBe(true);
});
