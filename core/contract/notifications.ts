import * as v from 'valibot';
import { createTextSchema, emptySchema } from '../fields/common';
import type { RouteTable } from './route';

const notificationPrefsSchema = v.object({
  calls: v.boolean(),
  sms: v.boolean(),
  email: v.boolean(),
  voicemail: v.boolean(),
});

export type NotificationPrefs = v.InferOutput<typeof notificationPrefsSchema>;

export const notificationRoutes = {
  getNotificationPrefs: {
    method: 'GET',
    path: '/v1/notification-prefs',
    summary: 'Get this member’s notification toggles',
    access: 'member',
    input: emptySchema,
    output: notificationPrefsSchema,
  },
  updateNotificationPrefs: {
    method: 'PATCH',
    path: '/v1/notification-prefs',
    summary: 'Change this member’s notification toggles',
    access: 'member',
    allowedWhenCanceled: true,
    input: v.partial(notificationPrefsSchema),
    output: notificationPrefsSchema,
  },
  registerPushToken: {
    method: 'PUT',
    path: '/v1/push-token',
    summary: 'Set this device’s push token, or clear it with null',
    access: 'member',
    allowedWhenCanceled: true,
    input: v.object({ pushToken: v.nullable(createTextSchema('A push token', 2000)) }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
