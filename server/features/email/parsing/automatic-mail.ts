import type { Header } from 'postal-mime';

/** The values by which each header marks mail as automatic: RFC 3834, 2369, 2919, common practice. */
const AUTOMATIC_HEADER_VALUES = new Map([
  ['auto-submitted', /^(?!no\b)./i],
  ['content-type', /^multipart\/report\b/i],
  ['precedence', /^(bulk|list|junk|auto.?reply)/i],
  ['x-precedence', /^(bulk|list|junk|auto.?reply)/i],
  ['return-path', /^<\s*>$/],
  ['x-auto-response-suppress', /\b(all|autoreply|oof)\b/i],
  ['x-apple-action', /vacation/i],
]);
const AUTOMATIC_HEADER_NAME =
  /^(list-(id|unsubscribe|post|help|subscribe|owner|archive)|(x-)?mailing-list|x-auto(reply|respond|generated).*|x-failed-recipients|x-campaign.*|x-mailman-version)$/;

/** For responders that set none of the headers. A customer's "Re:" to one does not match. */
const AUTOMATIC_SUBJECT =
  /^\[?(auto(matic)?[ -]?(reply|respons?e?)|auto|out of (the )?office( auto-?reply| reply)?|automatische antwort|abwesenheitsnotiz|réponse automatique|respuesta automática|automatisch antwoord|risposta automatica|undeliverable) ?[:\]]/i;

const DAEMON_ADDRESS =
  /^(mailer.?daemon|mail.?daemon|post.?master|listserv|majordomo|owner-[^@]+|[^@]+-(request|bounces)|bounces?([+-][^@]*)?)@/;
const NO_REPLY_ADDRESS = /^([^@]*[._+-])?(no|do[._-]?not)[._-]?reply[^@]*@/;

/** True for bounces, vacation notices, notifications, and bulk and list mail. */
export function hasAutomaticMarker(headers: Header[], subject: string): boolean {
  const isMarker = ({ key, value }: Header): boolean =>
    AUTOMATIC_HEADER_VALUES.get(key)?.test(value) ?? AUTOMATIC_HEADER_NAME.test(key);
  return headers.some(isMarker) || AUTOMATIC_SUBJECT.test(subject);
}

export function isDaemonAddress(address: string): boolean {
  return DAEMON_ADDRESS.test(address);
}

/** True if no person reads the mail sent to the lower-case `address`. */
export function isUnattendedAddress(address: string): boolean {
  return isDaemonAddress(address) || NO_REPLY_ADDRESS.test(address);
}
