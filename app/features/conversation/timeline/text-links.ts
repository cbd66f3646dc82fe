import { findPhoneNumbers } from '@inbox/core/rules/find-phone-numbers';
import { find as findLinks } from 'linkifyjs';

export interface TextLink {
  kind: 'url' | 'email' | 'phone';
  /** An http(s) URL, a lower-case email address or an E.164 number. */
  target: string;
}

export interface TextSpan {
  text: string;
  link: TextLink | null;
}

interface LinkMatch extends TextLink {
  start: number;
  end: number;
}

// Any other scheme could open a local file or trigger an action in another app.
const WEB_URL = /^https?:\/\//i;
const MAILTO_URL = /^mailto:([^?@]+@[^?]+)/i;

function findWebAndEmailLinks(text: string): LinkMatch[] {
  return findLinks(text, { defaultProtocol: 'https' }).flatMap(
    ({ href, start, end }): LinkMatch[] => {
      const address = MAILTO_URL.exec(href)?.[1];
      if (address) return [{ kind: 'email', target: address.toLowerCase(), start, end }];
      return WEB_URL.test(href) ? [{ kind: 'url', target: href, start, end }] : [];
    },
  );
}

function findPhoneLinks(text: string): LinkMatch[] {
  return findPhoneNumbers(text).map(({ e164, ...range }) => ({
    kind: 'phone',
    target: e164,
    ...range,
  }));
}

/** Splits `text` into plain and linked spans whose concatenation equals `text`. */
export function splitTextByLinks(text: string): TextSpan[] {
  const matches = [...findWebAndEmailLinks(text), ...findPhoneLinks(text)].sort(
    (a, b) => a.start - b.start,
  );
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const { start, end, ...link } of matches) {
    // Digits inside a URL or an email address also match as a phone number.
    if (start < offset) continue;
    spans.push({ text: text.slice(offset, start), link: null });
    spans.push({ text: text.slice(start, end), link });
    offset = end;
  }
  spans.push({ text: text.slice(offset), link: null });
  return spans.filter((span) => span.text !== '');
}
