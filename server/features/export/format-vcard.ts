import type { Contact } from '@inbox/core/models/contact';
import { getContactName } from '@inbox/core/rules/contact-names';

const MAX_LINE_BYTES = 75;
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/g;

function escapeValue(text: string): string {
  return text
    .replace(/[\\,;]/g, '\\$&')
    .replace(LINE_BREAK, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

/** Continues a long line after CRLF and a space, without splitting a character. */
function foldLine(line: string): string {
  let foldedText = '';
  let currentLine = '';
  for (const character of line) {
    if (Buffer.byteLength(currentLine + character) > MAX_LINE_BYTES) {
      foldedText += `${currentLine}\r\n`;
      currentLine = ' ';
    }
    currentLine += character;
  }
  return `${foldedText}${currentLine}\r\n`;
}

/** Uses vCard 3.0 (RFC 2426), the version that most address books import. */
export function formatVcard(contact: Pick<Contact, 'name' | 'phones' | 'emails' | 'note'>): string {
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escapeValue(getContactName(contact))}`,
    `N:;${escapeValue(contact.name ?? '')};;;`,
    ...contact.phones.map((phone) => `TEL:${escapeValue(phone)}`),
    ...contact.emails.map((email) => `EMAIL;TYPE=INTERNET:${escapeValue(email)}`),
    ...(contact.note ? [`NOTE:${escapeValue(contact.note)}`] : []),
    'END:VCARD',
  ]
    .map(foldLine)
    .join('');
}
