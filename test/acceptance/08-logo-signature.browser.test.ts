import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { getButton, getField, openSetting, openTab, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { receiveEmail, waitForSentEmail } from '../support/test-mail';

const harness = setUpBrowserTest();
const EMAIL_BODY = 'Friday at nine works.';

/** A 5 MB picture that is red only in its central square. */
function createWidePhoto() {
  return sharp({ create: { width: 1000, height: 1000, channels: 3, background: 'red' } })
    .extend({ left: 400, right: 400, background: 'blue' })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

async function chooseLogo(page: Page, buffer: Buffer) {
  await openSetting(page, 'Email signature');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a logo').click();
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('Acceptance check 8: a delivered email shows the cropped logo under the body', async () => {
  const business = await harness.createBusiness();
  await receiveEmail(harness, { to: business.address, subject: 'Leaking tap' });
  const page = await harness.openApp(business);
  await chooseLogo(page, await createWidePhoto());
  await getButton(page, 'Use this logo').click();
  await page.getByTitle('Email preview').contentFrame().getByAltText('Logo').waitFor();
  await getButton(page, 'Save').click();

  await openTab(page, 'Inbox');
  await getButton(page, /Leaking tap/).click();
  await getField(page, 'Message').fill(EMAIL_BODY);
  await getButton(page, 'Send').click();

  const { html, attachments } = await waitForSentEmail(harness, business.address);
  const [, htmlAfterBody] = html!.split(EMAIL_BODY);
  const [, contentId] = /<img src="cid:([^"]+)"/.exec(htmlAfterBody)!;
  const logo = attachments.find((attachment) => attachment.contentId === `<${contentId}>`)!;
  const image = sharp(logo.content);
  expect(await image.metadata()).toMatchObject({ width: 200, height: 200 });
  const [red, , blue] = (await image.stats()).channels;
  expect([red.min, blue.max]).toEqual([255, 0]);
});

test('a file that is not an image is refused beside the logo field', async () => {
  const page = await harness.openApp(await harness.createBusiness());

  await chooseLogo(page, Buffer.from('not an image'));

  await waitForText(page, 'That file isn’t a picture we can open.');
  expect(await getButton(page, 'Remove logo').count()).toBe(0);
});
