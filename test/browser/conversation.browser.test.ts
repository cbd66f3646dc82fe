import { readFile } from 'node:fs/promises';
import { SNAPSHOT_ITEM_COUNT } from '@inbox/core/contract/sync';
import { PAGE_SIZE } from '@inbox/core/limits';
import { suggestSamePerson } from '@inbox/server/features/contact-merge/suggest-same-person';
import { updateItem } from '@inbox/server/features/inbox/item-store';
import { writeWorkspace } from '@inbox/server/platform/workspace-write';
import type { BrowserContextOptions, Page, Route } from 'playwright-core';
import sharp from 'sharp';
import { CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { insertInboundItems } from '../support/test-items';
import { CUSTOMER_EMAIL, receiveEmail, waitForSentEmail } from '../support/test-mail';
import { waitUntil } from '../support/wait-until';
import { getButton, getField, waitForText } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';

const harness = setUpBrowserTest();
let business: TestBusiness;

beforeEach(async () => {
  business = await harness.createBusiness();
  await business.api.createContact({
    name: 'Jo Park',
    phones: [CUSTOMER_PHONE],
    emails: [CUSTOMER_EMAIL],
  });
});

const createPhoto = (width: number) =>
  sharp({ create: { width, height: 300, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

async function openConversation(contextOptions?: BrowserContextOptions) {
  const app = await harness.openApp(business, contextOptions);
  await getButton(app, 'New message').click();
  await getButton(app, /^Jo Park/).click();
  await getField(app, 'Message').waitFor();
  return app;
}

async function attachPhoto(app: Page, width: number) {
  await getButton(app, 'Attach').click();
  const [chooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    getButton(app, 'Photos').click(),
  ]);
  await chooser.setFiles({
    name: 'part.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPhoto(width),
  });
  await getButton(app, 'Remove part.jpg').waitFor();
}

async function sendMessage(app: Page, body: string) {
  await getField(app, 'Message').fill(body);
  await getButton(app, 'Send').click();
}

test('a picture text arrives live, and the owner answers with a scaled photo', async () => {
  const app = await openConversation();
  const content_base64 = (await createPhoto(400)).toString('base64');
  await business.receiveText('It drips here', { media: [{ name: 'tap.jpg', content_base64 }] });
  const thumbnail = getButton(app, 'View picture tap.jpg').locator('img');
  await waitUntil(async () =>
    expect(await thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(400),
  );

  await attachPhoto(app, 3000);
  await sendMessage(app, 'You need this part');

  await waitForText(app, 'Delivered');
  const [text] = business.listSentTexts();
  expect(text).toMatchObject({ to: CUSTOMER_PHONE, body: 'You need this part' });
  expect(await sharp(text!.media[0]!.content).metadata()).toMatchObject({ width: 2048 });
});

test('an email arrives live, its file downloads, and the owner answers in its thread', async () => {
  const app = await openConversation();
  const attachments = [{ filename: 'warranty.txt', content: 'Two years' }];
  await receiveEmail(harness, { to: business.address, messageId: '<a@example.org>', attachments });
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    getButton(app, /^Download warranty.txt/).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toBe('Two years');

  await attachPhoto(app, 400);
  await sendMessage(app, 'Friday works');

  expect(await waitForSentEmail(harness, business.address)).toMatchObject({
    to: [{ address: CUSTOMER_EMAIL }],
    subject: 'Re: Leaking tap',
    inReplyTo: '<a@example.org>',
    text: expect.stringContaining('Friday works'),
    attachments: [{ filename: 'part.jpg' }],
  });
});

test('Send stays in view in the room that a small phone leaves above its keyboard', async () => {
  const viewport = { width: 320, height: 300 };
  await receiveEmail(harness, { to: business.address, cc: 'pat@example.org' });
  const app = await openConversation();
  await getButton(app, 'Reply all').click();
  await attachPhoto(app, 400);

  await app.setViewportSize(viewport);

  await waitUntil(async () => {
    const { y, height } = (await getButton(app, 'Send').boundingBox())!;
    expect(y + height).toBeLessThanOrEqual(viewport.height);
  });
});

test('a text that the carrier rejects shows the reason, and Retry delivers it', async () => {
  const rejection = { outcome: 'rejected', reason: 'That phone is switched off.' } as const;
  jest.spyOn(harness.smsNetwork, 'sendSms').mockResolvedValueOnce(rejection);
  const app = await openConversation();
  await sendMessage(app, 'On my way');
  await waitForText(app, `Not sent. ${rejection.reason}`);

  await getButton(app, 'Retry').click();

  await waitForText(app, 'Delivered');
  expect(business.listSentTexts()).toMatchObject([{ body: 'On my way' }]);
});

test('the timeline stays in place when an older page loads and a text arrives', async () => {
  const textCount = 2 * PAGE_SIZE;
  await insertInboundItems(harness, business, [
    ...Array.from({ length: textCount }, (_, index) => ({
      body: `Text ${index}`,
      occurredAt: new Date(index).toISOString(),
    })),
    // Another conversation fills the snapshot, so that this one has to load page by page.
    ...Array(SNAPSHOT_ITEM_COUNT).fill({ body: 'Hello', fromAddr: OTHER_CUSTOMER_PHONE }),
  ]);
  const app = await openConversation();
  const timeline = app.getByTestId('timeline');
  const getBubble = (index: number) => timeline.getByText(`Text ${index}`, { exact: true });
  const getScrollHeight = () => timeline.evaluate((element) => element.scrollHeight);
  await getBubble(textCount - 1).hover();
  const heldRoutes: Route[] = [];
  await app.route(/\/items\?cursor=/, (route) => heldRoutes.push(route), { times: 1 });
  await waitUntil(async () => {
    await app.mouse.wheel(0, -1000);
    expect(await timeline.evaluate((element) => element.scrollTop)).toBe(0);
    expect(heldRoutes).toHaveLength(1);
  });
  const expectedBox = await getBubble(PAGE_SIZE).boundingBox();

  await heldRoutes[0]!.continue();
  await getBubble(PAGE_SIZE - 1).waitFor();
  const scrollHeight = await getScrollHeight();
  await Promise.all([app.waitForResponse(/\/read$/), business.receiveText('Are you there?')]);

  await waitUntil(async () => expect(await getScrollHeight()).toBeGreaterThan(scrollHeight));
  expect(await getBubble(PAGE_SIZE).boundingBox()).toEqual(expectedBox);
});

test('the timeline stays at its end when a transcript and a banner arrive together', async () => {
  await business.api.createContact({ name: 'Pat Lee', phones: [OTHER_CUSTOMER_PHONE] });
  await insertInboundItems(harness, business, [
    { body: 'Hello' },
    { kind: 'voicemail', status: 'missed', transcriptStatus: 'pending' },
  ]);
  const item = (await business.listNewestItems()).at(-1)!;
  const app = await openConversation({ viewport: { width: 320, height: 568 } });
  await app.getByTestId('timeline-voicemail').hover();
  const transcript = `${'The water heater is leaking. '.repeat(4)}Call ${OTHER_CUSTOMER_PHONE}.`;

  await writeWorkspace(harness.context, business.workspaceId, async (write) => {
    await updateItem(write, item, { transcript, transcriptStatus: 'done' });
    await suggestSamePerson(write, { conversationId: item.conversationId, text: transcript });
  });

  await waitForText(app, 'Pat Lee');
  await waitUntil(async () => {
    const voicemail = (await app.getByTestId('timeline-voicemail').boundingBox())!;
    const composer = (await app.getByTestId('composer').boundingBox())!;
    expect(voicemail.y + voicemail.height).toBeCloseTo(composer.y, 0);
  });
});

test('a cancelled scheduled text keeps its photo as a draft', async () => {
  await business.receiveText('Which part is it?');
  const app = await openConversation();
  await attachPhoto(app, 400);
  await getButton(app, 'Send later').click();
  await getButton(app, /^Tomorrow morning/).click();
  // Another device has no local copy, so the photo must come from the server.
  const otherApp = await openConversation();

  await getButton(otherApp, 'Cancel message').click();
  await getButton(otherApp, 'Edit as draft').click();

  await waitUntil(async () => expect(await getButton(otherApp, 'Remove part.jpg').count()).toBe(1));
});
