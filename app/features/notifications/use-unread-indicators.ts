import { useEffect } from 'react';
import { useUnreadCount, useVisibleConversationId } from '../../data';
import { dismissAllAlerts, dismissConversationAlerts, setAppBadge } from './system-notifications';

function clearIndicators(): void {
  void setAppBadge(0);
  void dismissAllAlerts();
}

/** Keeps the icon badge and the system's notification list current, and clears both on unmount. */
export function useUnreadIndicators(): void {
  const unreadCount = useUnreadCount();
  const visibleConversationId = useVisibleConversationId();

  useEffect(() => void setAppBadge(unreadCount), [unreadCount]);
  useEffect(() => {
    if (visibleConversationId) void dismissConversationAlerts(visibleConversationId);
  }, [visibleConversationId]);
  useEffect(() => clearIndicators, []);
}
