import type { Page } from 'playwright-core';
import { getButton, getField, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { OTHER_CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { waitUntil } from '../support/wait-until';

const harness = setUpBrowserTest();

/** Resolves once the app has registered its push token. */
async function openAppWithPush(business: TestBusiness) {
  const app = await harness.openApp(business);
  await waitUntil(() =>
    harness.context.db
      .selectFrom('sessions')
      .innerJoin('members', 'members.userId', 'sessions.userId')
      .select('sessions.id')
      .where('members.id', '=', business.memberId)
      .where('pushToken', 'is not', null)
      .executeTakeFirstOrThrow(),
  );
  return app;
}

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
  const app = await openAppWithPush(business);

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
});

test('tapping the push alert opens the conversation', async () => {
  const business = await harness.createBusiness();
  const app = await openAppWithPush(business);
  await business.receiveText('Are you open Saturday?');

  await getButton(app, 'Push alert').click();

  await getField(app, 'Message').waitFor();
  await waitUntil(async () => expect((await business.getNewestConversation()).unreadCount).toBe(0));
});
