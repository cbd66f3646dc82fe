import { createEmitter } from '@inbox/app/providers/create-emitter';
import type { Alert } from '@inbox/core/models/alert';
import * as Notifications from 'expo-notifications';
import { createLocalPush } from './create-local-push';

const ALERT: Alert = {
  topic: 'sms',
  priority: 'normal',
  title: 'Dana',
  body: 'Hello',
  conversationId: 'dana',
};

function createPush() {
  const messages = createEmitter<[unknown]>();
  const lane = { send: jest.fn(), onConnect: jest.fn(), onMessage: messages.subscribe };
  return { push: createLocalPush({ lane }), deliverAlert: messages.emit };
}

it('presents an alert on the channel of its topic', () => {
  createPush().deliverAlert(ALERT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ title: 'Dana', body: 'Hello', data: ALERT }),
    trigger: { channelId: 'sms' },
  });
});

it('does not present a suppressed alert', () => {
  const { push, deliverAlert } = createPush();
  push.suppressAlerts(({ conversationId }) => conversationId === 'dana');

  deliverAlert(ALERT);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('reports the alert that launched the app', async () => {
  const response = { notification: { request: { content: { data: ALERT } } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(response as unknown as Notifications.NotificationResponse);

  const openedAlert = await new Promise((resolve) => createPush().push.onAlertOpened(resolve));

  expect(openedAlert).toEqual(ALERT);
});
