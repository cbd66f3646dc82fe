import type { Alert } from '@inbox/core/models/alert';
import type { Push, PushTarget } from '@inbox/server/providers/push';

export const INVALID_PUSH_TOKEN = 'invalid-push-token';

export function createRecordingPush(): Push & { sentAlerts: (PushTarget & Alert)[] } {
  const sentAlerts: (PushTarget & Alert)[] = [];
  return {
    sentAlerts,
    async sendAlert(target, alert) {
      sentAlerts.push({ ...target, ...alert });
      return target.pushToken === INVALID_PUSH_TOKEN ? 'invalid_token' : 'accepted';
    },
  };
}
