import * as v from 'valibot';

export const SOCKET_PATH = '/v1/socket';

/** The server repeats the "sequence" message at this interval. */
export const HEARTBEAT_INTERVAL_MS = 15_000;

/** The close code for a token that is invalid, revoked or has no active membership. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** A lane is a named channel that a feature or provider multiplexes onto the socket. */
const laneMessageSchema = v.object({
  type: v.literal('lane'),
  lane: v.string(),
  payload: v.unknown(),
});

export const clientMessageSchema = v.variant('type', [
  // The first message. The token is not in the URL because proxies log URLs.
  v.object({ type: v.literal('authenticate'), token: v.string() }),
  laneMessageSchema,
]);

export const serverMessageSchema = v.variant('type', [
  // Sent after authentication, after each write, and as the heartbeat.
  v.object({ type: v.literal('sequence'), sequence: v.number() }),
  laneMessageSchema,
]);

export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;
export type ServerMessage = v.InferOutput<typeof serverMessageSchema>;
