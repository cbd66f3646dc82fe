import type { Page } from 'playwright-core';
import PostalMime from 'postal-mime';
import { getButton, getField, waitForInbox, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { waitUntil } from '../support/wait-until';

const harness = setUpBrowserTest();

async function enableAirplaneMode(app: Page) {
  // The icon font is the last of the app's files to load.
  await waitForInbox(app);
  await app.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await app.context().setOffline(true);
  await waitForText(app, 'You’re offline');
}

const disableAirplaneMode = (app: Page) => app.context().setOffline(false);

/** Unlike a phone, a browser needs the network to load the app itself. The API stays unreachable. */
async function restartInAirplaneMode(app: Page) {
  await app.route(`${harness.origin}/**`, (route) => route.abort('internetdisconnected'));
  await disableAirplaneMode(app);
  await app.reload();
  await enableAirplaneMode(app);
  await app.unrouteAll({ behavior: 'wait' });
}

test('Acceptance check 11: a text written offline survives a restart and is sent once', async () => {
  const business = await harness.createBusiness();
  await business.receiveText('Are you open Saturday?');
  const app = await harness.openApp(business);
  await enableAirplaneMode(app);

  await getButton(app, /Are you open Saturday/).click();
  await getField(app, 'Message').fill('Yes, 9 to 1.');
  await getButton(app, 'Send').click();
  await waitForText(app, /^Queued/);
  await restartInAirplaneMode(app);
  await getButton(app, /Queued: Yes, 9 to 1/).click();
  expect(business.listSentTexts()).toEqual([]);

  await disableAirplaneMode(app);

  await waitForText(app, /Delivered/);
  await app.reload();
  await getButton(app, /You: Yes, 9 to 1/).waitFor();
  expect(business.listSentTexts()).toMatchObject([{ body: 'Yes, 9 to 1.' }]);
});

test('an email written offline to a new address keeps its attachment across a restart', async () => {
  const app = await harness.openApp(await harness.createBusiness());
  const content = '%PDF-1.4 Quote for one water heater';
  await enableAirplaneMode(app);

  await getButton(app, 'New message').click();
  await getField(app, 'To').fill('dana@example.com');
  await getButton(app, 'Next').click();
  await getField(app, 'Subject').fill('Your quote');
  await getButton(app, 'Attach').click();
  const [fileChooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    getButton(app, 'Files').click(),
  ]);
  await fileChooser.setFiles({
    name: 'quote.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(content),
  });
  await getButton(app, 'Remove quote.pdf').waitFor();
  await getButton(app, 'Send').click();
  await waitForText(app, /^Queued/);
  await restartInAirplaneMode(app);
  await getButton(app, /^dana@example.com, .*Queued: Your quote/).waitFor();

  await disableAirplaneMode(app);

  await waitUntil(() => expect(harness.mailCatcher.messages).toHaveLength(1));
  const { attachments } = await PostalMime.parse(harness.mailCatcher.messages[0]!.raw, {
    attachmentEncoding: 'utf8',
  });
  expect(attachments).toMatchObject([{ filename: 'quote.pdf', content }]);
});
