import type { Page } from 'playwright-core';
import { TEST_PASSWORD } from '../support/test-business';
import { createUniqueEmail } from '../support/test-teammate';
import { getButton, getField } from './app-actions';

/** Goes from the welcome screen to onboarding's address step. Returns the number as displayed. */
export async function signUpAndReserveNumber(app: Page) {
  await getButton(app, 'Create an account').click();
  await getField(app, 'Email').fill(createUniqueEmail());
  await getField(app, 'Password').fill(TEST_PASSWORD);
  await getButton(app, 'Sign up').click();

  await getField(app, 'Business name').fill('Acme Plumbing & Heating');
  await getButton(app, 'Continue').click();

  await getField(app, 'Area code').fill('415');
  const numberOption = app.getByRole('radio', { name: '(415)' }).first();
  const number = await numberOption.innerText();
  await numberOption.click();
  await getButton(app, 'Continue').click();
  return number;
}
