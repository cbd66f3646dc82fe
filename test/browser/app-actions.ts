import type { Page } from 'playwright-core';

export interface Credentials {
  email: string;
  password: string;
}

/** Screens below the top of the stack stay in the DOM, so locators must exclude hidden elements. */
export const getField = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const openTab = (page: Page, name: 'Inbox' | 'Dialer' | 'Settings') =>
  page.getByRole('tab', { name }).click();

export const waitForInbox = (page: Page) => page.getByRole('tab', { name: 'Inbox' }).waitFor();

/** Opens the row of the Settings tab whose title starts with `title`. */
export async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${title}`)).click();
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts on the welcome screen. */
export async function signIn(page: Page, credentials: Credentials) {
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, credentials);
}

export const selectOption = (app: Page, name: string | RegExp) =>
  app.getByRole('radio', { name, exact: true }).click();

export const toggleSwitch = (app: Page, name: string) => app.getByRole('switch', { name }).click();

/** Leaves a screen that was opened from a tab. */
export async function returnToInbox(app: Page) {
  await app.getByLabel('Home, back').click();
  await openTab(app, 'Inbox');
}
