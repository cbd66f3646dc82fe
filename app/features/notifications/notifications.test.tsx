import type { Alert } from '@inbox/core/models/alert';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { renderApp, renderScreen, startBackend } from '../../../test/app/render-app';
import { pressButton } from '../../../test/app/user-actions';
import { FakeApiError } from '../../../test/stand-ins/fake-backend';
import {
  createFakeCalling,
  createFakeSystemCallScreen,
} from '../../../test/stand-ins/fake-calling';
import { createFakePush } from '../../../test/stand-ins/fake-push';
import type { ProviderFactories } from '../../providers/providers';

const DENIED_MESSAGE = 'Notifications are off, so calls will not ring.';

function setPermission(granted: boolean) {
  const permission = { granted } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue(permission);
}

async function renderWithPush(calling?: ProviderFactories['calling']) {
  const backend = await startBackend();
  const { conversation } = backend.addThread({ contact: { name: 'Dana Lee' } });
  const push = createFakePush();
  const app = await renderScreen(backend, 'Tabs', undefined, {
    providers: { calling, push: () => push },
  });
  const alert: Alert = {
    topic: 'sms',
    priority: 'normal',
    title: 'Dana Lee',
    body: 'Hello',
    conversationId: conversation.id,
  };
  return { ...app, backend, push, alert };
}

beforeEach(() => setPermission(true));

describe('permission', () => {
  it('is not requested during onboarding', async () => {
    const backend = await startBackend({ account: { membership: null } });
    backend.handle('getOnboarding', () => ({ mailDomain: 'inbox.test', reservation: null }));

    renderApp(backend);

    await screen.findByLabelText('Business name');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is requested in the inbox, after Android has a channel for each topic', async () => {
    await renderWithPush();

    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
    const channelIds = jest
      .mocked(Notifications.setNotificationChannelAsync)
      .mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(
      Platform.OS === 'android' ? ['calls', 'urgent', 'sms', 'email', 'voicemail'] : [],
    );
  });

  it('shows a banner that opens the system settings when denied', async () => {
    setPermission(false);
    await renderWithPush();
    await screen.findByText(DENIED_MESSAGE);

    await pressButton('Turn on');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('removes the banner on return from the system settings', async () => {
    setPermission(false);
    const { platform } = await renderWithPush();
    await screen.findByText(DENIED_MESSAGE);

    act(() => platform.setForeground(false));
    setPermission(true);
    act(() => platform.setForeground(true));

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
  });
});

describe('alerts', () => {
  it('registers the device’s token', async () => {
    const { backend } = await renderWithPush();

    await waitFor(() =>
      expect(backend.listRequests('registerPushToken')).toEqual([{ pushToken: 'fake-push-token' }]),
    );
  });

  it('opens the conversation of a tapped alert', async () => {
    const { push, alert } = await renderWithPush();

    act(() => push.openAlert(alert));

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('dismisses only the notifications of the conversation that is opened', async () => {
    const { alert } = await renderWithPush();
    jest
      .mocked(Notifications.getPresentedNotificationsAsync)
      .mockResolvedValueOnce([
        { request: { identifier: 'other', content: { data: { conversationId: 'other' } } } },
        { request: { identifier: 'opened', content: { data: alert } } },
      ] as never);

    await pressButton(/Dana Lee/);

    await waitFor(() =>
      expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([['opened']]),
    );
  });

  it('suppresses alerts only for the conversation on screen', async () => {
    const { push, alert } = await renderWithPush();

    await pressButton(/Dana Lee/);

    await waitFor(() => expect(push.isSuppressed(alert)).toBe(true));
    expect(push.isSuppressed({ ...alert, conversationId: 'other' })).toBe(false);
  });

  it('suppresses a call’s alert in the foreground', async () => {
    const { push, alert } = await renderWithPush(() => createFakeCalling());

    expect(push.isSuppressed({ ...alert, callId: 'call' })).toBe(true);
  });

  it('presents a call’s alert in the background, where the system may refuse the call', async () => {
    const calling = createFakeCalling(createFakeSystemCallScreen());
    const { push, alert, platform } = await renderWithPush(() => calling);

    act(() => platform.setForeground(false));

    expect(push.isSuppressed({ ...alert, callId: 'call' })).toBe(false);
  });
});

describe('Notifications screen', () => {
  it.each([
    ['Calls', 'calls'],
    ['Texts', 'sms'],
    ['Email', 'email'],
    ['Voicemail', 'voicemail'],
  ])('saves the %s toggle', async (name, topic) => {
    const backend = await startBackend();
    await renderScreen(backend, 'Notifications');

    fireEvent(await screen.findByLabelText(name), 'valueChange', false);

    await waitFor(() =>
      expect(backend.listRequests('updateNotificationPrefs')).toEqual([{ [topic]: false }]),
    );
  });

  it('reverts a toggle and shows the reason when its save fails', async () => {
    const backend = await startBackend();
    backend.handle('updateNotificationPrefs', () => {
      throw new FakeApiError(429, { code: 'rate_limited', message: 'Wait a minute.' });
    });
    await renderScreen(backend, 'Notifications');

    fireEvent(await screen.findByLabelText('Texts'), 'valueChange', false);

    await screen.findByText('Wait a minute.');
    expect(screen.getByLabelText('Texts')).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', true);
  });
});
