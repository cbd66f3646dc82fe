import { getButton, openSetting, openTab, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { CUSTOMER_PHONE } from '../support/test-business';
import { waitUntil } from '../support/wait-until';

const harness = setUpBrowserTest();

test('Acceptance check 6: two texts on a closed day get one reply, marked as an auto-reply', async () => {
  harness.clock.setTime('2026-10-05T12:00:00-04:00'); // A Monday.
  const business = await harness.createBusiness();
  const { afterHoursSms } = await business.api.getBusinessHours();
  const page = await harness.openApp(business);
  await openSetting(page, 'Business hours');
  await getButton(page, 'Edit hours').click();
  await page.getByRole('switch', { name: 'Open on Monday' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit hours').waitFor();

  await business.receiveText('Are you open today?');
  await business.receiveText('Hello?');

  await page.getByLabel('Home, back').click();
  await openTab(page, 'Inbox');
  await getButton(page, /Hello\?/).click();
  await waitForText(page, /Auto-reply/);
  expect(await page.getByText(afterHoursSms).count()).toBe(1);
  await waitUntil(() =>
    expect(business.listSentTexts()).toMatchObject([{ to: CUSTOMER_PHONE, body: afterHoursSms }]),
  );
});
