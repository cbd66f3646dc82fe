import { getButton, getField, openSetting, openTab, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { CUSTOMER_PHONE } from '../support/test-business';

const harness = setUpBrowserTest();
const REPLY_BODY = 'On my way. See you in about 20 minutes.';

test('Acceptance check 7: a saved reply is inserted from the picker and delivered', async () => {
  const business = await harness.createBusiness();
  await business.receiveText('Are you coming?');
  const page = await harness.openApp(business);
  await openSetting(page, 'Saved replies');
  await getButton(page, 'New saved reply').click();
  await getField(page, 'Title').fill('Arriving soon');
  await getField(page, 'Reply').fill(REPLY_BODY);
  await getButton(page, 'Save').click();
  await getButton(page, /^Arriving soon/).waitFor();

  await page.getByLabel('Home, back').click();
  await openTab(page, 'Inbox');
  await getButton(page, /Are you coming\?/).click();
  await getButton(page, 'Saved replies').click();
  await getButton(page, /^Arriving soon/).click();
  expect(await getField(page, 'Message').inputValue()).toBe(REPLY_BODY);
  await getButton(page, 'Send').click();

  await waitForText(page, /Delivered/);
  expect(business.listSentTexts()).toMatchObject([{ to: CUSTOMER_PHONE, body: REPLY_BODY }]);
});
