import type { Page } from 'playwright-core';
import { getButton, signIn, type Credentials } from './app-actions';
import type { BrowserHarness } from './set-up-browser-test';

export const followLink = (page: Page, name: string) =>
  page.getByRole('link', { name, exact: true }).click();

export async function openWebAccount(harness: BrowserHarness, user: Credentials) {
  const page = await harness.openPage(`${harness.origin}/account`);
  await signIn(page, user);
  await getButton(page, 'Sign out').waitFor();
  return page;
}

/** Goes from the overview of a trial, through the payments stand-in, back to the overview. */
export async function checkOut(
  page: Page,
  planName: 'Solo' | 'Business',
  decision: 'Approve' | 'Decline',
) {
  await followLink(page, `Choose ${planName}`);
  await getButton(page, 'Continue to payment').click();
  await getButton(page, decision).click();
  await page.getByRole('status').waitFor();
}
