import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import {
  fillField,
  findAlert,
  findTab,
  pressAlertButton,
  pressButton,
  selectOption,
} from '../../../test/app/user-actions';
import { buildMember, CUSTOMER_PHONE } from '../../../test/stand-ins/model-builders';
import type { FakeBackendOptions } from '../../../test/stand-ins/fake-backend';

const CANCELED: FakeBackendOptions = { business: { workspace: { planStatus: 'canceled' } } };

async function renderSettings(options?: FakeBackendOptions) {
  const backend = await startBackend(options);
  return { backend, ...(await renderScreen(backend, 'Tabs', { screen: 'Settings' })) };
}

test('copies the business number', async () => {
  await renderSettings();
  await pressButton('Copy (415) 555-0999');

  expect(setStringAsync).toHaveBeenCalledWith('(415) 555-0999');
});

test('the Inbox tab counts unread conversations', async () => {
  const { backend } = await renderSettings();
  backend.addThread({ conversation: { unreadCount: 3 } });

  expect(await findTab('Inbox, 1 unread')).toBeOnTheScreen();
});

test('shows a changed display name after saving', async () => {
  const { backend } = await renderSettings();
  backend.handle('updateDisplayName', (input) => {
    backend.updateBusiness({ members: [buildMember(input)] });
    return buildMember(input);
  });
  await pressButton(/^Your name/);
  await fillField('Name', 'Rosa Diaz');
  await pressButton('Save');

  expect(await screen.findByText('Rosa Diaz')).toBeOnTheScreen();
});

test('keeps the input when a save fails offline', async () => {
  const { backend } = await renderSettings();
  await pressButton(/^Your name/);
  await fillField('Name', 'Rosa Diaz');
  backend.setReachable(false);
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa Diaz');
});

test('saves the business name and time zone', async () => {
  const { backend } = await renderSettings();
  backend.handle('updateWorkspace', () => backend.data.business.workspace);
  await pressButton('Name and time zone');
  await fillField('Business name', 'Acme Heating');
  await pressButton(/^Pacific Time/);
  await selectOption(/Central Time/);
  await pressButton('Save');

  await findTab('Settings');
  expect(backend.listRequests('updateWorkspace')).toEqual([
    { name: 'Acme Heating', timeZone: 'America/Chicago' },
  ]);
});

test('a canceled plan’s time zone is read-only', async () => {
  await renderSettings(CANCELED);
  await pressButton('Name and time zone');
  await screen.findByText('Pacific Time');

  expect(screen.queryByRole('button', { name: /^Pacific Time/ })).toBeNull();
});

test('the Plan row shows a status other than active', async () => {
  await renderSettings(CANCELED);

  expect(await screen.findByRole('button', { name: /^Plan/ })).toHaveTextContent(/Canceled/);
});

test('a teammate has no row for the business name', async () => {
  await renderSettings({ business: { members: [buildMember({ role: 'teammate' })] } });
  await screen.findByRole('button', { name: 'Team' });

  expect(screen.queryByText('Name and time zone')).toBeNull();
});

test('Sign out deletes the stored token once confirmed', async () => {
  const { platform } = await renderSettings();
  await pressButton('Sign out');
  await pressAlertButton('Sign out');

  await waitFor(() => expect(platform.tokenStore.readToken()).toBeNull());
});

test('Sign out warns about an unsent message', async () => {
  const { backend, runtime } = await renderSettings();
  backend.setReachable(false);
  await act(async () =>
    runtime.outbox.sendMessage({
      kind: 'sms',
      to: CUSTOMER_PHONE,
      body: 'On my way',
      attachments: [],
    }),
  );
  await pressButton('Sign out');

  expect((await findAlert()).message).toContain('1 message hasn’t been sent');
});
