// Safari on iOS has neither API unless the page is installed on the home screen.

export function hasNotificationPermission(): Promise<boolean> {
  return Promise.resolve('Notification' in window && Notification.permission === 'granted');
}

export async function requestNotificationPermission(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

export async function setAppBadge(count: number): Promise<void> {
  if ('setAppBadge' in navigator) await navigator.setAppBadge(count);
}

// A page without a service worker cannot list its notifications.
export const dismissConversationAlerts = (): Promise<void> => Promise.resolve();
export const dismissAllAlerts = (): Promise<void> => Promise.resolve();
