import { toStorableText } from '@inbox/core/rules/storable-text';
import { awaitWithTimeout, SECOND_MS } from '../../../platform/time';
import { toBuffer } from '../to-buffer';
import { isUnattendedAddress } from './automatic-mail';
import { failsDmarc, type SmtpClient } from './dmarc';
import { FALLBACK_BYTES, parseMail, parseMailHeaders, type ParsedMail } from './parse-mail';

const UNKNOWN_SENDER = 'unknown-sender@invalid';
const MAX_ADDRESS_LENGTH = 254;
const DMARC_TIMEOUT_MS = 10 * SECOND_MS;

export interface MailTask {
  raw: Uint8Array;
  client: SmtpClient;
  dnsServers: string[];
}

export interface CheckedMail extends ParsedMail {
  /** The From address, else the envelope sender. */
  fromAddr: string;
  isAutomatic: boolean;
  mayBeForged: boolean;
}

async function checkSender(mail: ParsedMail, task: MailTask): Promise<CheckedMail> {
  const { sender } = task.client;
  const envelopeSender = toStorableText(sender.slice(-MAX_ADDRESS_LENGTH)).toLowerCase();
  const fromAddr =
    mail.from?.address ?? (envelopeSender.includes('@') ? envelopeSender : UNKNOWN_SENDER);
  const dmarcCheck = failsDmarc({ ...task, raw: toBuffer(task.raw), fromAddr });
  // Slow DNS must neither hold up the mail nor cause a warning.
  const hasFailedDmarc = await awaitWithTimeout(dmarcCheck, DMARC_TIMEOUT_MS).catch(() => false);
  return {
    ...mail,
    fromAddr,
    // A signature can cover one From header while the reader sees another.
    mayBeForged: hasFailedDmarc || mail.fromHeaderCount > 1,
    // A contact form writes from a no-reply address, but the person in Reply-To awaits an answer.
    isAutomatic:
      mail.hasAutomaticMarker ||
      envelopeSender === '' ||
      isUnattendedAddress(mail.replyTo ?? fromAddr),
  };
}

export async function readMail(task: MailTask): Promise<CheckedMail> {
  return checkSender(await parseMail(toBuffer(task.raw)), task);
}

/** For a message that `readMail` rejects or cannot finish. Its cost is bounded by FALLBACK_BYTES. */
export async function readMailHeaders(task: MailTask): Promise<CheckedMail> {
  const mail = await parseMailHeaders(toBuffer(task.raw));
  return checkSender(mail, { ...task, raw: task.raw.subarray(0, FALLBACK_BYTES) });
}
