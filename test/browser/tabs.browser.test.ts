import type { Page } from 'playwright-core';
import { waitUntil } from '../support/wait-until';
import { getButton, getField, openSetting, waitForText } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';

const harness = setUpBrowserTest();

async function openTwoTabs() {
  const business = await harness.createBusiness();
  await business.receiveText('Are you open Saturday?');
  const firstTab = await harness.openApp(business);
  const context = firstTab.context();
  const secondTab = await context.newPage();
  await secondTab.goto(harness.appUrl);
  await waitForText(secondTab, 'Are you open Saturday?');
  return { business, context, firstTab, secondTab };
}

async function sendReply(tab: Page, body: string) {
  await tab.getByTestId('inbox-row').click();
  await getField(tab, 'Message').fill(body);
  await getButton(tab, 'Send').click();
}

test('texts queued offline in two tabs are each sent once after both tabs close', async () => {
  const { business, context, firstTab, secondTab } = await openTwoTabs();
  await context.setOffline(true);
  await sendReply(firstTab, 'From the first tab');
  await sendReply(secondTab, 'From the second tab');
  await Promise.all([firstTab.close(), secondTab.close()]);

  await context.setOffline(false);
  await (await context.newPage()).goto(harness.appUrl);

  await waitUntil(async () => {
    const { items } = await business.api.getChanges();
    const replies = items.filter((item) => item.handledByMemberId).map((item) => item.body);
    expect(replies.sort()).toEqual(['From the first tab', 'From the second tab']);
  });
});

test('signing out offline in one tab signs the other out', async () => {
  const { context, firstTab, secondTab } = await openTwoTabs();
  await context.setOffline(true);

  firstTab.on('dialog', (dialog) => dialog.accept());
  await openSetting(firstTab, 'Sign out');

  await getButton(secondTab, 'Sign in').waitFor();
});
