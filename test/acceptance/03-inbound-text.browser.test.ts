import type { Page } from 'playwright-core';
import { getButton, getField, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { OTHER_CUSTOMER_PHONE } from '../support/test-business';
import { waitUntil } from '../support/wait-until';

const harness = setUpBrowserTest();

const waitForPushToken = () =>
  waitUntil(() =>
    harness.context.db
      .selectFrom('sessions')
      .select('id')
      .where('pushToken', 'is not', null)
      .executeTakeFirstOrThrow(),
  );

/** Returns the accessibility labels of the inbox's rows, from top to bottom. */
const listRowLabels = (app: Page) =>
  app
    .getByTestId('inbox-row')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.ariaLabel),
    );

test('Acceptance check 3: an inbound text appears at the top, unread, with a push alert', async () => {
  const business = await harness.createBusiness();
  await business.receiveText('An older text', { from: OTHER_CUSTOMER_PHONE });
  const app = await harness.openApp(business);
  await waitForPushToken();

  await business.receiveText('Are you open Saturday?');

  const alert = getButton(app, 'Push alert');
  await alert.hover();
  expect(await alert.getAttribute('aria-description')).toBe(
    '(415) 555-0123: Are you open Saturday?',
  );
  await waitForText(app, 'Are you open Saturday?');
  expect(await listRowLabels(app)).toEqual([
    expect.stringMatching(/^Unread, \(415\) 555-0123, .*Are you open Saturday\?.*, Text$/),
    expect.stringContaining('An older text'),
  ]);

  await alert.click();

  await getField(app, 'Message').waitFor();
  await waitUntil(async () => expect((await business.getNewestConversation()).unreadCount).toBe(0));
});
