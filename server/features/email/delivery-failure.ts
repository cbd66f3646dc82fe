import { toSingleLine, toStorableText } from '@inbox/core/rules/storable-text';
import type { SendOutcome } from '../inbox/send-queue';

const MAX_REPLY_LENGTH = 200;

/** Plain words for the enhanced status codes (RFC 3463) that the sender can act on. */
const EXPLANATIONS: [RegExp, string][] = [
  [/\b5\.1\.(1|2|10)\b/, 'That address doesn’t exist. Check the spelling.'],
  [/\b[45]\.2\.2\b/, 'Their mailbox is full.'],
  [/\b5\.(2\.3|3\.4)\b/, 'The email is too large for their mailbox.'],
];

/** Returns the outcome of a send that a mail server refused, at once or by a later bounce. */
export function createRejection(recipient: string, smtpReply: string | null): SendOutcome {
  const reply = toSingleLine(toStorableText(smtpReply ?? ''), MAX_REPLY_LENGTH);
  const sentences = [
    `It couldn’t be delivered to ${recipient}.`,
    EXPLANATIONS.find(([statusCode]) => statusCode.test(reply))?.[1],
    reply && `The mail server said: ${reply}`,
  ];
  return { status: 'failed', reason: sentences.filter(Boolean).join(' '), isRejected: true };
}
