import { randomUUID } from 'node:crypto';
import { getButton, waitForText } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';
import { setUpSoftphones } from './set-up-softphones';

const SMALL_VIEWPORT = { width: 320, height: 568 };

const harness = setUpBrowserTest({ RING_ACKNOWLEDGE_TIMEOUT_MS: '25000' });
const startPhone = setUpSoftphones(harness);

test('Answer stays in place when the decline texts do not fit on the screen', async () => {
  const business = await harness.createBusiness();
  for (const title of ['Photo', 'Prices', 'Directions']) {
    await business.api.putSavedReply({ id: randomUUID(), title, body: title });
  }
  const page = await harness.openApp(business, { viewport: SMALL_VIEWPORT });
  await (await startPhone()).dial(business.number);
  const expectedBox = await getButton(page, 'Answer').boundingBox();

  await getButton(page, 'Decline with a text').click();

  await waitForText(page, 'Decline and send');
  expect(await getButton(page, 'Answer').boundingBox()).toEqual(expectedBox);
});
