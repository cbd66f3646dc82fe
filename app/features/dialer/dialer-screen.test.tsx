import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { denyMicrophone, renderCalls } from '../../../test/app/render-calls';
import { fillField, pressButton, selectOption } from '../../../test/app/user-actions';
import { FakeApiError } from '../../../test/stand-ins/fake-backend';
import { CUSTOMER_PHONE } from '../../../test/stand-ins/model-builders';

const getNumberField = () => screen.getByLabelText('Phone number');

async function dialNumber(number: string) {
  await fillField('Phone number', number);
  await pressButton('Call');
}

test('formats the number as its keys are pressed', async () => {
  await renderCalls();

  for (const label of ['4 GHI', '1', '5 JKL', '5 JKL', '9 WXYZ', 'Delete']) {
    await pressButton(label);
  }

  expect(getNumberField()).toHaveDisplayValue('(415) 5');
});

test('pastes a number and names its contact', async () => {
  await renderCalls();
  jest.mocked(getStringAsync).mockResolvedValueOnce('tel:+1-415-555-0123');

  await pressButton('Paste');

  expect(await screen.findByText('Maria Lopez')).toBeOnTheScreen();
  expect(getNumberField()).toHaveDisplayValue('(415) 555-0123');
});

test('names a contact that is not in the cache', async () => {
  const { backend, thread } = await renderCalls();
  backend.handle('findContactByAddress', () => ({
    contact: { ...thread.contact, name: 'Sam Ito' },
  }));

  await fillField('Phone number', '212 555 0188');

  expect(await screen.findByText('Sam Ito')).toBeOnTheScreen();
});

test('Call joins the call with the server’s ticket', async () => {
  const { backend, calling } = await renderCalls();

  await dialNumber('415 555 0123');

  await waitFor(() =>
    expect(calling.join).toHaveBeenCalledWith('outbound-ticket', expect.anything()),
  );
  expect(backend.listRequests('placeCall')).toMatchObject([{ to: CUSTOMER_PHONE }]);
});

test('an incomplete number gets a message and no call', async () => {
  const { backend } = await renderCalls();

  await dialNumber('555 0123');

  expect(await screen.findByText(/full phone number/)).toBeOnTheScreen();
  expect(backend.listRequests('placeCall')).toEqual([]);
});

test('a number that the server refuses stays in the field, with the reason', async () => {
  const { backend } = await renderCalls();
  backend.handle('placeCall', () => {
    throw new FakeApiError(400, { code: 'invalid_input', message: 'That number is barred.' });
  });

  await dialNumber('900 555 0123');

  expect(await screen.findByText('That number is barred.')).toBeOnTheScreen();
  expect(getNumberField()).toHaveDisplayValue('(900) 555-0123');
});

test('a denied microphone links to settings and starts no call', async () => {
  const { backend } = await renderCalls();
  denyMicrophone();

  await dialNumber('415 555 0123');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(backend.listRequests('placeCall')).toEqual([]);
});

test.each(['911', '988'])('%s opens the phone’s dialer, offline and canceled', async (number) => {
  const { backend } = await renderCalls({ business: { workspace: { planStatus: 'canceled' } } });
  backend.setReachable(false);
  await screen.findByText('You’re offline');

  await dialNumber(number);

  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${number}`);
});

test('911 is not formatted as an area code', async () => {
  await renderCalls();

  await fillField('Phone number', '911');

  expect(getNumberField()).toHaveDisplayValue('911');
});

test('offline, a banner says that calls are off and Call is disabled', async () => {
  const { backend } = await renderCalls();
  await fillField('Phone number', '415 555 0123');

  backend.setReachable(false);

  await screen.findByText('Calls are off until you’re back online.');
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test('without a calling provider it says that calls are unavailable', async () => {
  await renderScreen(await startBackend(), 'Tabs', { screen: 'Dialer' });

  expect(await screen.findByText(/Calls are unavailable/)).toBeOnTheScreen();
});

test.each(['Recents', 'Contacts'])('calls a customer from %s', async (section) => {
  const { backend, thread } = await renderCalls({ items: [{ kind: 'call', status: 'missed' }] });
  const page = { items: thread.items, contacts: [thread.contact], nextCursor: null };
  backend.handle('listRecentCalls', () => page);
  backend.handle('listContacts', () => page);

  await selectOption(section);
  await pressButton('Call Maria Lopez');

  await waitFor(() =>
    expect(backend.listRequests('placeCall')).toMatchObject([{ to: CUSTOMER_PHONE }]),
  );
});

test('offline, Recents lists the cached calls', async () => {
  const { backend } = await renderCalls({ items: [{ kind: 'call', status: 'missed' }] });
  backend.setReachable(false);
  await screen.findByText('You’re offline');

  await selectOption('Recents');

  expect(await screen.findByText(/^Missed call ·/)).toBeOnTheScreen();
});
