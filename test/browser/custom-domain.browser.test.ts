import { receiveEmail } from '../support/test-mail';
import { getButton, getField, openSetting, waitForText } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';

const RECORD_TYPES = {
  'Prove it’s yours': 'TXT',
  'Sign your mail': 'TXT',
  'Receive mail': 'MX',
  'Allow sending': 'TXT',
};

const harness = setUpBrowserTest();

test('records copied from the app to the DNS page verify a domain, which then receives mail', async () => {
  const business = await harness.createBusiness();
  await business.setPlan({ plan: 'business' });
  const dnsPage = await harness.openPage(harness.dnsServer.pageUrl);
  const app = await harness.openApp(business);

  async function copyFromApp(namePrefix: string) {
    await getButton(app, new RegExp(`^${namePrefix}`)).click();
    return app.evaluate(() => navigator.clipboard.readText());
  }

  await openSetting(app, 'Addresses');
  await getButton(app, 'Add a domain').click();
  await getField(app, 'Domain').fill('https://www.Acme.test/');
  await getButton(app, 'Add domain').click();

  await dnsPage.getByLabel('Domain').fill('acme.test');
  for (const [title, type] of Object.entries(RECORD_TYPES)) {
    const value = await copyFromApp(`${title}: copy value`);
    await dnsPage.getByLabel('Type').selectOption(type);
    await dnsPage.getByLabel('Host').fill(await copyFromApp(`${title}: copy host`));
    await dnsPage.getByLabel('Value').fill(value);
    await getButton(dnsPage, 'Publish record').click();
    await waitForText(dnsPage, value);
  }

  await getButton(app, 'Check now').click();
  await getButton(app, 'Add an address here').click();
  await getField(app, 'Name before the @').fill('Hello');
  await getButton(app, 'Add address').click();
  await waitForText(app, 'Address added');

  await receiveEmail(harness, { to: 'hello@acme.test' });
  expect(await business.listNewestItems()).toMatchObject([{ toAddr: 'hello@acme.test' }]);
});
