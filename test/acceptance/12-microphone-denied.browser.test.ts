import { getButton, getField, openTab, waitForText } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';

const harness = setUpBrowserTest({}, ['--deny-permission-prompts']);

test('Acceptance check 12: a denied microphone is explained, and no call starts', async () => {
  const page = await harness.openApp(await harness.createBusiness(), {
    permissions: ['notifications'],
  });

  await openTab(page, 'Dialer');
  await getField(page, 'Phone number').fill('415 555 0123');
  await getButton(page, 'Call').click();

  await waitForText(page, 'Calls need the microphone');
  await getButton(page, 'Open settings').waitFor();
  expect(await getButton(page, 'Hang up').count()).toBe(0);
  expect(await harness.context.db.selectFrom('calls').select('id').execute()).toEqual([]);
});
