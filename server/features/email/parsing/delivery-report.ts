import { toSingleLine, toStorableText } from '@inbox/core/rules/storable-text';
import type { Email } from 'postal-mime';
import { isDaemonAddress } from './automatic-mail';

const MAX_REPORT_LENGTH = 20_000;
const MAX_DIAGNOSTIC_LENGTH = 200;

const STATUS_PART_TYPE = /^message\/(global-)?delivery-status$/;
const RETURNED_MESSAGE_START = /^(received|return-path|dkim-signature):/im;
const DELAY_WORDING =
  /\bdelay(ed)?\b|^warning\b|warning (message )?only|will (retry|be retried|(continue|keep) (to try|trying))|not yet been delivered/i;
const SMTP_REPLY = /(?<![\d.])[45]\d\d[ -]\S.*/;

export type DeliveryReport =
  | { isFailure: true; recipient: string | null; diagnostic: string | null }
  /** A delay notice, or a notice of successful delivery or relay. */
  | { isFailure: false };

function toReportValue(text: string | undefined): string | null {
  return text ? toSingleLine(toStorableText(text), MAX_DIAGNOSTIC_LENGTH) : null;
}

/** Returns a field's value without its type prefix, such as "smtp;" or "rfc822;". */
function readField(fields: string, name: string): string | null {
  return toReportValue(new RegExp(`^${name}:(?: *[\\w-]+ *;)?(.*)`, 'im').exec(fields)?.[1]);
}

/** Reads the machine-readable part of RFC 3464, which has one group of fields per recipient. */
function parseStatusPart(status: string): DeliveryReport {
  const failedGroup = status
    .replace(/\r?\n[ \t]+/g, ' ')
    .split(/\r?\n\r?\n/)
    .find((fields) => /^action: *fail/im.test(fields));
  if (!failedGroup) return { isFailure: false };
  return {
    isFailure: true,
    recipient: readField(failedGroup, 'final-recipient'),
    diagnostic: readField(failedGroup, 'diagnostic-code') ?? readField(failedGroup, 'status'),
  };
}

/** Reads the prose that qmail, Exim and some hosted services send instead. */
function parseNoticeText(subject: string, text: string): DeliveryReport {
  const [notice = ''] = text.slice(0, MAX_REPORT_LENGTH).split(RETURNED_MESSAGE_START);
  // What follows a colon is often the subject of the returned message, which can hold any word.
  const [subjectPrefix = ''] = subject.split(':');
  if (DELAY_WORDING.test(`${subjectPrefix}\n${notice}`)) return { isFailure: false };
  const diagnostic = toReportValue(SMTP_REPLY.exec(notice)?.[0]);
  return { isFailure: true, recipient: null, diagnostic };
}

/** Returns null if `email` is not a mail server's report. */
export function parseDeliveryReport(email: Email, text: string): DeliveryReport | null {
  const statusPart = email.attachments.find(({ mimeType }) => STATUS_PART_TYPE.test(mimeType));
  const status = new TextDecoder().decode(statusPart?.content as ArrayBuffer | undefined);
  if (/^action:/im.test(status)) return parseStatusPart(status.slice(0, MAX_REPORT_LENGTH));

  const sender = (email.from?.address ?? '').toLowerCase();
  // Some servers write "From: MAILER-DAEMON" or "From: <>", without a domain.
  const isFromServer = !sender.includes('@') || isDaemonAddress(sender);
  return isFromServer ? parseNoticeText(email.subject ?? '', text) : null;
}
