import { alertSchema } from '@inbox/core/models/alert';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import type { AlertPresenter } from './alert-presenter';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Presents alerts as local notifications. */
export function createAlertPresenter(): AlertPresenter {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  return {
    presentAlert(alert) {
      void Notifications.scheduleNotificationAsync({
        content: {
          title: alert.title,
          body: alert.body,
          data: alert,
          sound: true,
          interruptionLevel: alert.priority === 'high' ? 'timeSensitive' : 'active',
        },
        // Delivers at once. The app creates one Android channel per topic.
        trigger: { channelId: alert.topic },
      });
    },
    onAlertOpened(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const alert = response?.notification.request.content.data;
        if (!v.is(alertSchema, alert)) return;
        Notifications.clearLastNotificationResponse();
        listener(alert);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // Deferred, so that every listener of the first render gets the alert that launched the app.
      const launchResponse = Notifications.getLastNotificationResponse();
      const timer = setTimeout(() => handleResponse(launchResponse));
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
  };
}
