import type { NumberType } from '@inbox/core/contract/numbers';
import type { CallControl } from './call-control';
import type { Closable } from './provider-context';

export interface NumberSupply {
  /** Returns E.164 numbers on offer. Without `areaCode`, returns numbers from several area codes. */
  search: (query: { type: NumberType; areaCode?: string }) => Promise<string[]>;
  /** Idempotent. Returns null if the carrier cannot supply `e164`. */
  reserve: (e164: string) => Promise<{ providerRef: string } | null>;
  /** Idempotent. */
  release: (number: { e164: string; providerRef: string }) => Promise<void>;
}

export interface OutboundSms {
  /** Repeating a key must not send a second text. Receipts carry the same key. */
  idempotencyKey: string;
  from: string;
  to: string;
  body: string;
  media: { name: string; contentType: string; content: Buffer }[];
}

export type SendSmsResult = { outcome: 'accepted' } | { outcome: 'rejected'; reason: string };

export interface SmsSender {
  /** "rejected" is final. A thrown error or a timeout is retried with the same idempotencyKey. */
  sendSms: (sms: OutboundSms) => Promise<SendSmsResult>;
}

/** Inbound texts and receipts do not pass through here: the carrier posts them to /callbacks. */
export type Telephony = NumberSupply & SmsSender & CallControl & Closable;
