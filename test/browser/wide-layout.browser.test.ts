import { getField } from './app-actions';
import { setUpBrowserTest } from './set-up-browser-test';

const harness = setUpBrowserTest();

async function openConversationOnTablet() {
  const business = await harness.createBusiness();
  await business.receiveText('Are you open Saturday?');
  const app = await harness.openApp(business, { viewport: { width: 1180, height: 820 } });
  await app.getByText('Are you open Saturday?').click();
  await getField(app, 'Message').fill('Until noon');
  return app;
}

test('a wide window shows the conversation beside the inbox', async () => {
  const app = await openConversationOnTablet();

  const searchBounds = (await app.getByRole('searchbox').boundingBox())!;
  const composerBounds = (await getField(app, 'Message').boundingBox())!;
  expect(composerBounds.x).toBeGreaterThan(searchBounds.x + searchBounds.width);
});

test('narrowing the window keeps the conversation open with its draft', async () => {
  const app = await openConversationOnTablet();

  await app.setViewportSize({ width: 820, height: 1180 });

  await app.getByRole('searchbox').waitFor({ state: 'hidden' });
  expect(await getField(app, 'Message').inputValue()).toBe('Until noon');
});
