import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, openTab, pressAlertButton, pressButton } from '../../../test/app/user-actions';
import { FakeApiError, type FakeBackend } from '../../../test/stand-ins/fake-backend';
import { buildMember } from '../../../test/stand-ins/model-builders';

const PASSWORD = 'copper-elbow-joint';
const WRONG_PASSWORD_MESSAGE = 'That password isn’t right.';

let backend: FakeBackend;

beforeEach(async () => {
  backend = await startBackend();
});

function rejectPassword(field: string): never {
  throw new FakeApiError(400, { code: 'invalid_input', field, message: WRONG_PASSWORD_MESSAGE });
}

describe('ChangePasswordScreen', () => {
  async function submitNewPassword(newPassword: string) {
    await renderScreen(backend, 'ChangePassword');
    await fillField('Current password', PASSWORD);
    await fillField('New password', newPassword);
    await pressButton('Save');
  }

  test('saves the password and closes', async () => {
    backend.handle('changePassword', () => ({}));
    await submitNewPassword('brass-gate-valve');

    await waitFor(() => expect(screen.queryByLabelText('New password')).toBeNull());
    expect(backend.listRequests('changePassword')).toEqual([
      { currentPassword: PASSWORD, newPassword: 'brass-gate-valve' },
    ]);
  });

  test('refuses a short password', async () => {
    await submitNewPassword('short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('keeps the new password if the current one is wrong', async () => {
    backend.handle('changePassword', () => rejectPassword('currentPassword'));
    await submitNewPassword('brass-gate-valve');
    await screen.findByText(WRONG_PASSWORD_MESSAGE);

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('brass-gate-valve');
  });
});

describe('DeleteAccountScreen', () => {
  async function submitDeletion(alertButton: 'Delete' | 'Cancel') {
    await fillField('Your password', PASSWORD);
    await pressButton('Delete account');
    await pressAlertButton(alertButton);
  }

  test('tells the owner that the number is released', async () => {
    await renderScreen(backend, 'DeleteAccount');

    expect(await screen.findByText(/\(415\) 555-0999 is released/)).toBeOnTheScreen();
  });

  test('tells a teammate that the inbox stays', async () => {
    const members = [buildMember({ role: 'teammate' })];
    await renderScreen(await startBackend({ business: { members } }), 'DeleteAccount');

    expect(await screen.findByText(/You leave Acme Plumbing. Its inbox stays/)).toBeOnTheScreen();
  });

  test('sends nothing if the confirmation is dismissed', async () => {
    await renderScreen(backend, 'DeleteAccount');
    await submitDeletion('Cancel');
    await screen.findByRole('button', { name: 'Delete account', disabled: false });

    expect(backend.listRequests('deleteAccount')).toEqual([]);
  });

  test('reports a wrong password', async () => {
    backend.handle('deleteAccount', () => rejectPassword('password'));
    await renderScreen(backend, 'DeleteAccount');
    await submitDeletion('Delete');

    expect(await screen.findByText(WRONG_PASSWORD_MESSAGE)).toBeOnTheScreen();
  });

  describe('after the server has deleted the account', () => {
    beforeEach(() => {
      backend.handle('deleteAccount', () => {
        backend.setSessionValid(false);
        return {};
      });
    });

    test('wipes the cache', async () => {
      const { runtime } = await renderScreen(backend, 'DeleteAccount');
      await submitDeletion('Delete');

      await waitFor(() =>
        expect(runtime.store.getState()).toMatchObject({
          session: { token: null, hasExpired: false },
          localData: { memberId: null },
          replica: { business: null },
        }),
      );
    });

    test('returns to the welcome screen', async () => {
      renderApp(backend);
      await openTab('Settings');
      await pressButton('Delete account');
      await submitDeletion('Delete');

      expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });
  });
});
