import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Linking } from 'react-native';
import { renderApp, startBackend } from '../../../test/app/render-app';
import { fillField, findTab, pressButton } from '../../../test/app/user-actions';
import { FakeApiError, type FakeBackend } from '../../../test/stand-ins/fake-backend';
import { createFakePlatform } from '../../../test/stand-ins/fake-platform';

const PASSWORD = 'copper-elbow-joint';
let backend: FakeBackend;

beforeEach(async () => {
  backend = await startBackend();
});

const renderSignedOutApp = () => renderApp(backend, { platform: createFakePlatform() });

async function fillSignIn(email: string) {
  await pressButton('Sign in');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
}

async function submitSignIn(email: string) {
  await fillSignIn(email);
  await pressButton('Sign in');
}

describe('sign in', () => {
  test('opens the inbox', async () => {
    renderSignedOutApp();
    await submitSignIn('rosa@example.com');

    expect(await findTab('Inbox')).toBeOnTheScreen();
  });

  test('sends one request when the return key is pressed twice', async () => {
    renderSignedOutApp();
    await fillSignIn('rosa@example.com');
    const passwordField = screen.getByLabelText('Password');
    await act(async () => fireEvent(passwordField, 'submitEditing'));
    await act(async () => fireEvent(passwordField, 'submitEditing'));

    await findTab('Inbox');
    expect(backend.listRequests('signIn')).toHaveLength(1);
  });

  test('ignores capitals and surrounding spaces in the email', async () => {
    renderSignedOutApp();
    await submitSignIn(' Rosa@Example.com ');

    await findTab('Inbox');
    expect(backend.listRequests('signIn')).toEqual([
      { email: 'rosa@example.com', password: PASSWORD },
    ]);
  });

  test('rejects a malformed email without a request', async () => {
    renderSignedOutApp();
    await submitSignIn('rosa');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(backend.listRequests('signIn')).toEqual([]);
  });

  test('shows the server error and keeps the input', async () => {
    backend.handle('signIn', () => {
      throw new FakeApiError(401, {
        code: 'invalid_credentials',
        field: 'password',
        message: 'No match.',
      });
    });
    renderSignedOutApp();
    await submitSignIn('rosa@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent('No match.');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  test('closes the keyboard to show a connection error', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    renderSignedOutApp();
    await screen.findByRole('button', { name: 'Sign in' });
    backend.setReachable(false);
    await submitSignIn('rosa@example.com');

    await screen.findByText(/Check your connection/);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('explains a session that the server ended', async () => {
    backend.setSessionValid(false);
    renderApp(backend);

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });
});

describe('sign up', () => {
  beforeEach(async () => {
    backend = await startBackend({ account: { membership: null } });
    renderSignedOutApp();
    await pressButton('Create an account');
    await fillField('Email', 'rosa@example.com');
  });

  test('leads to onboarding', async () => {
    backend.handle('signUp', () => ({ token: backend.token }));
    await fillField('Password', PASSWORD);
    await pressButton('Sign up');

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });

  test('passes the typed email on to sign-in', async () => {
    await pressButton('I already have an account');

    await screen.findByText('Welcome back');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('rosa@example.com');
  });
});

test('the retry screen leads to the welcome screen once the backend is reachable', async () => {
  backend.setReachable(false);
  renderSignedOutApp();
  await pressButton('Try again');
  backend.setReachable(true);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Forgot password requests a link for the email typed at sign-in', async () => {
  backend.handle('requestPasswordReset', () => ({}));
  renderSignedOutApp();
  await pressButton('Sign in');
  await fillField('Email', 'rosa@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send reset link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(backend.listRequests('requestPasswordReset')).toEqual([{ email: 'rosa@example.com' }]);
});

describe('join a team', () => {
  test('signs the invitee in to the inbox', async () => {
    backend.handle('lookUpInvite', () => ({
      businessName: 'Acme Plumbing',
      email: 'sam@example.com',
      displayName: 'Sam',
      hasAccount: false,
    }));
    backend.handle('joinTeam', () => ({ token: backend.token }));
    renderSignedOutApp();
    await pressButton('Join a team');
    await fillField('Invite code', '7k2m 9xq4 tb5d');
    await pressButton('Continue');
    await fillField('Password', PASSWORD);
    await pressButton('Join the team');

    expect(await findTab('Inbox')).toBeOnTheScreen();
    expect(backend.listRequests('joinTeam')).toEqual([
      { code: '7K2M9XQ4TB5D', displayName: 'Sam', password: PASSWORD },
    ]);
  });

  test('takes the code from the link that launched the app', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce('businessphoneinbox://join?code=7K2M-9XQ4-TB5D');
    renderSignedOutApp();

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('7K2M-9XQ4-TB5D');
  });

  test('ignores the link for a member of a business', async () => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce('businessphoneinbox://join?code=7K2M-9XQ4-TB5D');
    renderApp(backend);

    expect(await findTab('Inbox')).toBeOnTheScreen();
  });
});
