import type { Locator } from 'playwright-core';
import { insertInboundItems } from '../support/test-items';
import { waitUntil } from '../support/wait-until';
import { getButton, returnToInbox, selectOption, waitForText } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';

const harness = setUpBrowserTest();

async function swipeRow(row: Locator, distance: number) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

test('a swipe to the left marks a conversation done, and Undo restores it', async () => {
  const business = await harness.createBusiness();
  await business.receiveText('Are you open Saturday?');
  const { waitingSince } = await business.getNewestConversation();
  const app = await harness.openApp(business);

  await swipeRow(getButton(app, /Are you open Saturday/), -150);
  await waitUntil(async () =>
    expect(await business.getNewestConversation()).toMatchObject({ waitingSince: null }),
  );
  await getButton(app, 'Undo').click();

  await getButton(app, /^Unread.*Waiting/).waitFor();
  await waitUntil(async () =>
    expect(await business.getNewestConversation()).toMatchObject({ waitingSince, unreadCount: 1 }),
  );
});

test('scrolling pages on from the snapshot to the oldest conversation', async () => {
  const business = await harness.createBusiness();
  const items = Array.from({ length: 160 }, (_, index) => ({
    fromAddr: `+1415555${1000 + index}`,
    body: `Job ${index}.`,
    occurredAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
  }));
  await insertInboundItems(harness, business, items);
  const app = await harness.openApp(business);
  await getButton(app, /Job 159\./).hover();

  await waitUntil(async () => {
    await app.mouse.wheel(0, 3000);
    expect(await getButton(app, /Job 0\./).count()).toBe(1);
  });
});

test('the list shows rows again after it was emptied behind a conversation', async () => {
  const business = await harness.createBusiness();
  await business.receiveText('Are you open Saturday?');
  const app = await harness.openApp(business);
  await selectOption(app, 'Unread');
  await getButton(app, /Are you open Saturday/).click();
  await returnToInbox(app);
  await waitForText(app, 'You’re all caught up');

  await selectOption(app, 'All');

  await getButton(app, /Are you open Saturday/).waitFor();
});
