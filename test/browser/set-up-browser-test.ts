import { createApiClient } from '@inbox/dev/client/api-client';
import { createAdjustableClock } from '@inbox/dev/server/adjustable-clock';
import { allocateFreeAddresses } from '@inbox/dev/server/ports';
import { startFullStack } from '@inbox/dev/server/start-full-stack';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import type { Environment } from '@inbox/server/settings';
import type { BrowserContextOptions } from 'playwright-core';
import { createBusinessFactory } from '../support/test-business';
import { createTestDatabase } from '../support/test-database';
import { signIn, waitForInbox, type Credentials } from './app-actions';
import { launchChromium } from './launch-chromium';
import { serveWebApp } from './web-app';

const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
  permissions: ['microphone', 'notifications', 'clipboard-read', 'clipboard-write'],
};

function startBrowserHarness(environment: Environment, launchArguments: string[]) {
  return startWithCleanup(async (cleanups) => {
    const database = await createTestDatabase();
    cleanups.add(database.drop);
    const clock = createAdjustableClock();
    const stack = await startFullStack({
      databaseUrl: database.url,
      clock,
      addresses: await allocateFreeAddresses(),
      environment: { LOG_LEVEL: 'error', DATABASE_POOL_SIZE: '5', ...environment },
    });
    cleanups.add(stack.stop);
    const webApp = await serveWebApp(stack.origin);
    cleanups.add(webApp.stop);
    const browser = await launchChromium(launchArguments);
    cleanups.add(() => browser.close());
    const pageErrors: Error[] = [];

    /** Each page has its own browser context, and so acts as a separate device. */
    async function openPage(url: string, contextOptions?: BrowserContextOptions) {
      const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto(url);
      return page;
    }

    return {
      ...stack,
      clock,
      browser,
      pageErrors,
      appUrl: webApp.url,
      context: stack.server.context,
      /** Not signed in. */
      api: createApiClient(stack.origin),
      createBusiness: createBusinessFactory(stack),
      openPage,
      /** Opens the app, and signs in as `user` (a business or a teammate) if one is given. */
      async openApp(user?: Credentials, contextOptions?: BrowserContextOptions) {
        const page = await openPage(webApp.url, contextOptions);
        if (user) {
          await signIn(page, user);
          await waitForInbox(page);
        }
        return page;
      },
      openCustomerPhone: (contextOptions?: BrowserContextOptions) =>
        openPage(stack.customerPhoneUrl, contextOptions),
      stop: cleanups.run,
    };
  });
}

export type BrowserHarness = Awaited<ReturnType<typeof startBrowserHarness>>;

/**
 * Runs the full development stack on a new database, and Chromium, for the enclosing tests. The
 * result is filled in beforeAll. An uncaught error in any page fails the test.
 */
export function setUpBrowserTest(
  environment: Environment = {},
  launchArguments: string[] = [],
): BrowserHarness {
  const harness = {} as BrowserHarness;
  beforeAll(async () => {
    Object.assign(harness, await startBrowserHarness(environment, launchArguments));
  });
  afterEach(async () => {
    await Promise.all(harness.browser.contexts().map((context) => context.close()));
    harness.clock.reset();
    expect(harness.pageErrors.splice(0).map((error) => error.stack || error.message)).toEqual([]);
  });
  afterAll(() => harness.stop());
  return harness;
}
