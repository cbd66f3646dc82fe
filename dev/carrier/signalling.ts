import * as v from 'valibot';

/** Sent by the app on the "telephony" lane. `offer` is SDP, and `requestId` is echoed. */
export const joinRequestSchema = v.object({
  requestId: v.number(),
  ticket: v.string(),
  offer: v.string(),
});

/** `answer` is SDP, or null if the ticket or the offer was refused. */
export const joinResponseSchema = v.object({
  requestId: v.number(),
  answer: v.nullable(v.string()),
});

export type JoinRequest = v.InferOutput<typeof joinRequestSchema>;
export type JoinResponse = v.InferOutput<typeof joinResponseSchema>;
