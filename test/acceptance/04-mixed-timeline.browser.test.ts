import { getButton } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { setUpSoftphones } from '../browser/set-up-softphones';
import { CUSTOMER_PHONE } from '../support/test-business';
import { CUSTOMER_EMAIL, receiveEmail } from '../support/test-mail';

const harness = setUpBrowserTest();
const startPhone = setUpSoftphones(harness);

test('Acceptance check 4: a text, an email and a call are one conversation, in order', async () => {
  const business = await harness.createBusiness();
  await business.api.createContact({
    name: 'Maria Lopez',
    phones: [CUSTOMER_PHONE],
    emails: [CUSTOMER_EMAIL],
  });
  const page = await harness.openApp(business);

  await business.receiveText('Are you open Saturday?');
  await receiveEmail(harness, { to: business.address });
  const call = await (await startPhone()).dial(business.number);
  await getButton(page, 'Answer').waitFor();
  call.hangUp();

  await getButton(page, /Maria Lopez.*Missed call/).click();
  await page.getByTestId('timeline-call').waitFor();
  // The list recycles its rows, so their order in the DOM is not their order on the screen.
  const rowIds = await page
    .getByTestId(/^timeline-(sms|email|call)$/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.dataset.testid),
    );
  expect(rowIds).toEqual(['timeline-sms', 'timeline-email', 'timeline-call']);
  expect((await business.api.listConversations()).conversations).toHaveLength(1);
});
