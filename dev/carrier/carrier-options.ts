import * as v from 'valibot';
import { LOOPBACK_HOST } from '../server/ports';

export const carrierOptionsSchema = v.strictObject({
  /** The IPv4 address that SIP, RTP and WebRTC bind. */
  host: v.optional(v.string(), LOOPBACK_HOST),
  /** The address in SIP headers and SDP. */
  publicHost: v.optional(v.string(), LOOPBACK_HOST),
  /** A port of 0 selects a free one. */
  sipPort: v.optional(v.number(), 0),
  controlPort: v.optional(v.number(), 0),
  /** How long a call may ring, in either direction. */
  ringTimeoutMs: v.optional(v.number(), 45_000),
  /** How long a device has to connect after its ticket is issued. */
  joinTimeoutMs: v.optional(v.number(), 30_000),
  /** How long a connected phone or device may be unresponsive. */
  peerTimeoutMs: v.optional(v.number(), 15_000),
  /** How long a server has to acknowledge an event before it is redelivered. */
  acknowledgementTimeoutMs: v.optional(v.number(), 15_000),
});

export type CarrierOptions = v.InferOutput<typeof carrierOptionsSchema>;

/** What the carrier process reports to its parent once it has started, or has failed to. */
export const startupReportSchema = v.variant('type', [
  v.object({ type: v.literal('listening'), sipPort: v.number(), controlUrl: v.string() }),
  v.object({ type: v.literal('failed'), message: v.string() }),
]);

export type StartupReport = v.InferOutput<typeof startupReportSchema>;
