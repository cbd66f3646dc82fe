import { getButton, getField } from '../browser/app-actions';
import { setUpBrowserTest } from '../browser/set-up-browser-test';
import { signUpAndReserveNumber } from '../browser/sign-up-and-reserve-number';

const harness = setUpBrowserTest();

test('Acceptance check 2: a taken address shows an inline error and disables Continue', async () => {
  await harness.createBusiness({ localPart: 'studio-rosa' });
  const app = await harness.openApp();
  await signUpAndReserveNumber(app);

  await getField(app, 'Address').fill('studio-rosa');

  expect(await app.getByRole('alert').innerText()).toMatch(/taken/);
  expect(await getButton(app, 'Continue').isDisabled()).toBe(true);
});
