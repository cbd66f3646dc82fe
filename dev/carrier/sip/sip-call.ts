import type { RtpSession } from '../rtp/rtp-session';
import type { SipEndReason } from './dialog';
import type { RequestHandler } from './dialog-requests';

export interface SipCall {
  media: RtpSession;
  /** Stays pending if the call ends unanswered. */
  answered: Promise<void>;
  ended: Promise<SipEndReason>;
  /** Idempotent. Cancels or declines a ringing call, and ends an answered one. */
  hangUp: () => void;
  handleRequest: RequestHandler;
}
