import { buffer } from 'node:stream/consumers';
import type { Page } from 'playwright-core';
import { readZip } from '../support/read-zip';
import { requestResetLink } from '../support/request-reset-link';
import type { TestBusiness } from '../support/test-business';
import { inviteTeammate } from '../support/test-teammate';
import { getButton } from './app-actions';
import { findAxeViolations } from './find-axe-violations';
import { setUpBrowserTest } from './set-up-browser-test';
import { checkOut, followLink, openWebAccount } from './web-account-actions';

const PAGE_PATHS = [
  '/account',
  '/account/plans/solo',
  '/account/cancel',
  '/account/delete',
  '/account/sign-in',
  '/account/forgot-password',
  '/unknown',
];

const harness = setUpBrowserTest();
let business: TestBusiness;
let page: Page;

beforeEach(async () => {
  business = await harness.createBusiness({ name: 'W'.repeat(80) });
  page = await openWebAccount(harness, business);
});

/** Opens each page as a subscriber, and returns what `findFaults` reports for it. */
async function collectFaults(findFaults: () => Promise<string[]>) {
  await checkOut(page, 'Business', 'Approve');
  const { link: inviteLink } = await inviteTeammate(harness, business);
  const resetLink = await requestResetLink(harness, business.email);
  const urls = [...PAGE_PATHS.map((path) => harness.origin + path), inviteLink, resetLink];
  const faults: string[] = [];
  for (const url of urls) {
    await page.goto(url);
    faults.push(...(await findFaults()).map((fault) => `${url}: ${fault}`));
  }
  return faults;
}

test('billing history lists a declined and a paid checkout, newest first', async () => {
  await checkOut(page, 'Business', 'Decline');
  await checkOut(page, 'Solo', 'Approve');

  expect(
    await page.getByRole('listitem').filter({ hasText: 'one month' }).allTextContents(),
  ).toEqual([
    expect.stringMatching(/^Solo.*\$12Paid$/),
    expect.stringMatching(/^Business.*\$29Declined$/),
  ]);
});

test('a canceled plan can be resumed', async () => {
  await checkOut(page, 'Solo', 'Approve');
  await followLink(page, 'Cancel plan');
  await getButton(page, 'Cancel plan').click();
  await getButton(page, 'Resume plan').click();
  await getButton(page, 'Change card').waitFor();

  expect(await page.getByRole('main').innerText()).toContain('Your plan renews on');
});

test('the export downloads as a zip', async () => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    followLink(page, 'Download export'),
  ]);

  const files = readZip(await buffer(await download.createReadStream()));
  expect(files.map((file) => file.path)).toEqual(['contacts.vcf', 'history.csv']);
});

test.each(['light', 'dark'] as const)(
  'axe-core finds no violation in %s mode',
  async (colorScheme) => {
    await page.emulateMedia({ colorScheme });

    const faults = await collectFaults(async () => {
      const violations = await findAxeViolations(page);
      return violations.map((violation) => violation.id);
    });

    expect(faults).toEqual([]);
  },
);

test('no page scrolls sideways on a 320 px screen', async () => {
  await page.setViewportSize({ width: 320, height: 568 });

  const faults = await collectFaults(async () => {
    const width = await page.evaluate(() => document.documentElement.scrollWidth);
    return width > 320 ? [`${width} px wide`] : [];
  });

  expect(faults).toEqual([]);
});
