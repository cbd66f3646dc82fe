import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderApp, startBackend } from '../../../test/app/render-app';
import { fillField, findTab, pressButton, selectOption } from '../../../test/app/user-actions';
import { FakeApiError, type FakeBackend } from '../../../test/stand-ins/fake-backend';
import type { FakePlatform } from '../../../test/stand-ins/fake-platform';
import { buildAccount } from '../../../test/stand-ins/model-builders';

const LOCAL_NUMBER = '+14155550900';
const RESERVATION = { e164: LOCAL_NUMBER, expiresAt: '2100-01-01T00:00:00.000Z' };

let backend: FakeBackend;
let platform: FakePlatform;

beforeEach(async () => {
  backend = await startBackend({ account: { membership: null } });
  backend.handle('getOnboarding', () => ({ mailDomain: 'inbox.test', reservation: RESERVATION }));
  backend.handle('listAvailableNumbers', ({ type, areaCode }) => {
    if (areaCode === '999') return { numbers: [], suggestedAreaCodes: ['415'] };
    return {
      numbers: [{ type, e164: type === 'local' ? LOCAL_NUMBER : '+18005550900' }],
      suggestedAreaCodes: [],
    };
  });
  backend.handle('reserveNumber', () => RESERVATION);
  backend.handle('checkLocalPart', ({ localPart }) =>
    localPart === 'studio-rosa'
      ? { isAvailable: false, message: 'That address is taken.' }
      : { isAvailable: true, message: null },
  );
  backend.handle('createWorkspace', () => {
    backend.handle('getAccount', () => buildAccount());
    return { number: LOCAL_NUMBER, address: 'rosas-cafe@inbox.test' };
  });
  ({ platform } = renderApp(backend));
});

async function completeNameStep() {
  await fillField('Business name', 'Rosa’s Café');
  await pressButton('Continue');
}

async function completeNameAndNumberSteps() {
  await completeNameStep();
  await fillField('Area code', '(415)');
  await selectOption('(415) 555-0900');
  await pressButton('Continue');
}

async function openTimeZoneStep() {
  await completeNameAndNumberSteps();
  await screen.findByText('rosas-cafe@inbox.test is available.');
  await pressButton('Continue');
}

function throwNumberTakenError(): never {
  throw new FakeApiError(409, { code: 'number_taken', message: 'Pick another one.' });
}

test('creates the business with the suggested address and the time zone of the device', async () => {
  await openTimeZoneStep();
  await pressButton('Open my inbox');

  expect(await findTab('Inbox')).toBeOnTheScreen();
  expect(backend.listRequests('createWorkspace')).toEqual([
    { name: 'Rosa’s Café', localPart: 'rosas-cafe', timeZone: 'America/Chicago' },
  ]);
});

test('lists toll-free numbers without an area code', async () => {
  await completeNameStep();
  await selectOption('Toll-free');

  expect(await screen.findByRole('radio', { name: '(800) 555-0900' })).toBeOnTheScreen();
});

test('suggests other area codes for one without numbers', async () => {
  await completeNameStep();
  await fillField('Area code', '999');
  await pressButton('415');

  expect(await screen.findByRole('radio', { name: '(415) 555-0900' })).toBeOnTheScreen();
});

test('closes the number pad, which would cover the suggested area codes', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await completeNameStep();
  await fillField('Area code', '999');

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

test('reloads the list when the selected number is taken', async () => {
  backend.handle('reserveNumber', () => {
    backend.handle('listAvailableNumbers', () => ({
      numbers: [{ type: 'local', e164: '+14155550901' }],
      suggestedAreaCodes: [],
    }));
    throwNumberTakenError();
  });
  await completeNameAndNumberSteps();

  expect(await screen.findByText('Pick another one.')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: '(415) 555-0901' })).toBeOnTheScreen();
});

test.each([
  ['Studio-Rosa', 'That address is taken.'],
  ['rosa..cafe', 'An address can’t have two dots in a row.'],
])('disables Continue for the address %s', async (typed, expectedMessage) => {
  await completeNameAndNumberSteps();
  await fillField('Address', typed);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('creates the business in a time zone found by city', async () => {
  await openTimeZoneStep();
  await pressButton(/^Central Time/);
  await fillField('City or time zone', 'halifax');
  await selectOption(/Atlantic Time/);
  await pressButton('Open my inbox');

  await findTab('Inbox');
  expect(backend.listRequests('createWorkspace')).toMatchObject([{ timeZone: 'America/Halifax' }]);
});

test.each([
  ['Rosa’s Café', 'Business name'],
  ['(415) 555-0900', 'Area code'],
  ['rosas-cafe@inbox.test', 'Address'],
])('pressing %s in the last step returns to the field "%s"', async (answer, expectedLabel) => {
  await openTimeZoneStep();
  await pressButton(answer);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('reserves the number again if its reservation has expired', async () => {
  await openTimeZoneStep();
  backend.handle('getOnboarding', () => ({ mailDomain: 'inbox.test', reservation: null }));
  await pressButton('Open my inbox');

  await findTab('Inbox');
  expect(backend.listRequests('reserveNumber')).toHaveLength(2);
});

test('returns to the list if the number was taken before the last step', async () => {
  backend.handle('createWorkspace', throwNumberTakenError);
  await openTimeZoneStep();
  await pressButton('Open my inbox');

  expect(await screen.findByText('Pick your number')).toBeOnTheScreen();
});

test('resumes at the same step after a restart', async () => {
  await completeNameAndNumberSteps();
  await fillField('Address', 'cafe-rosa');
  await waitFor(() => expect([...platform.records.values()].join()).toContain('cafe-rosa'));
  screen.unmount();
  renderApp(backend, { platform });

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('cafe-rosa');
});
