import { WITHHELD_ADDRESS } from '@inbox/core/rules/phone-numbers';
import { screen } from '@testing-library/react-native';
import { renderScreen, startBackend } from '../../../../test/app/render-app';
import { fillField, pressButton } from '../../../../test/app/user-actions';
import { waitForRequest } from '../../../../test/app/wait-for-request';
import {
  buildContact,
  BUSINESS_ADDRESS,
  BUSINESS_NUMBER,
} from '../../../../test/stand-ins/model-builders';

async function openNewMessage() {
  const backend = await startBackend();
  const { contact } = backend.addThread({ contact: { name: 'Jo Park' } });
  backend.handle('listContacts', ({ q }) => ({
    contacts: q === 'park' ? [contact] : [],
    nextCursor: null,
  }));
  await renderScreen(backend, 'NewMessage');
  return backend;
}

test.each([
  ['\u202A+1 (415) 555-0188\u202C', 'sendText', '+14155550188'],
  ['Pat Lee <Pat@Example.org>', 'sendEmail', 'pat@example.org'],
] as const)('sends to the pasted recipient %p', async (typedRecipient, routeName, to) => {
  const backend = await openNewMessage();
  await fillField('To', typedRecipient);
  await pressButton('Next');
  await fillField('Message', 'Hello');

  await pressButton('Send');

  expect(await waitForRequest(backend, routeName)).toMatchObject({ to, body: 'Hello' });
});

test.each([
  ['555-0188', /with its area code/],
  ['pat@example', /like name@example.com/],
  ['Pat', /Choose a contact/],
  ['+44 20 7946 0958', /in a country/],
  ['(900) 555-0123', /Premium-rate/],
  [BUSINESS_NUMBER, /your own business number/],
  [BUSINESS_ADDRESS, /your own business address/],
])('explains why %p is no recipient, and keeps it', async (typedRecipient, expectedError) => {
  await openNewMessage();
  await fillField('To', typedRecipient);

  await pressButton('Next');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByLabelText('To')).toHaveDisplayValue(typedRecipient);
});

test.each([
  ['on the server', true],
  ['in the cache while offline', false],
])('opens the conversation of a contact found %s', async (_, isReachable) => {
  const backend = await openNewMessage();
  backend.setReachable(isReachable);
  await fillField('To', 'park');

  await pressButton(/Jo Park/);

  expect(await screen.findByText('Are you open Saturday?')).toBeOnTheScreen();
});

test('does not offer withheld callers', async () => {
  const backend = await startBackend();
  const contacts = [
    buildContact({ name: 'Jo Park' }),
    buildContact({ name: null, phones: [WITHHELD_ADDRESS] }),
  ];
  backend.handle('listContacts', () => ({ contacts, nextCursor: null }));

  await renderScreen(backend, 'NewMessage');

  await screen.findByText('Jo Park');
  expect(screen.queryByText('No caller ID')).toBeNull();
});

test('accepts a number in any country that the server allows', async () => {
  const backend = await startBackend({ account: { allowedCountries: ['US', 'GB'] } });
  backend.handle('listContacts', () => ({ contacts: [], nextCursor: null }));
  await renderScreen(backend, 'NewMessage');

  await fillField('To', '+442079460958');

  expect(screen.getByText('Text +44 20 7946 0958')).toBeOnTheScreen();
});
