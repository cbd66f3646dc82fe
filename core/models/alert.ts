import * as v from 'valibot';

/** The payload of a push notification. */
export const alertSchema = v.object({
  /** The notification toggle that governs the alert. "urgent" ignores the toggles. */
  topic: v.picklist(['calls', 'sms', 'email', 'voicemail', 'urgent']),
  priority: v.picklist(['normal', 'high']),
  title: v.string(),
  body: v.string(),
  conversationId: v.string(),
  /** Set for a ringing call: opening the alert shows the ring screen. */
  callId: v.optional(v.string()),
});

export type Alert = v.InferOutput<typeof alertSchema>;
