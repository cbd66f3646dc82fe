import type { Alert } from '@inbox/core/models/alert';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** A push provider sends each alert to the Android channel whose ID is the alert's topic. */
const CHANNEL_NAMES: Record<Alert['topic'], string> = {
  calls: 'Calls',
  urgent: 'Urgent texts',
  sms: 'Texts',
  email: 'Email',
  voicemail: 'Voicemail',
};

async function createAndroidChannels(): Promise<void> {
  const { MAX, HIGH } = Notifications.AndroidImportance;
  for (const [topic, name] of Object.entries(CHANNEL_NAMES)) {
    const importance = topic === 'calls' || topic === 'urgent' ? MAX : HIGH;
    await Notifications.setNotificationChannelAsync(topic, { name, importance });
  }
}

export async function hasNotificationPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 and later show the prompt only once a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function setAppBadge(count: number): Promise<void> {
  // Android derives the badge from the notifications, and setting it to 0 would dismiss them all.
  if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
}

/** Removes a conversation's notifications from the system's list. Their `data` is the alert. */
export async function dismissConversationAlerts(conversationId: string): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.content.data?.conversationId === conversationId) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

export function dismissAllAlerts(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
