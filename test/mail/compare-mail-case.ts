import { isDeepStrictEqual } from 'node:util';
import type { Item } from '@inbox/core/models/item';
import * as v from 'valibot';

/** One entry of a directory's expected.json. */
export const mailCaseSchema = v.object({
  file: v.string(),
  from: v.string(),
  subject: v.string(),
  textIncludes: v.nullish(v.string(), null),
  newText: v.nullish(v.string(), null),
  replyTo: v.nullish(v.string(), null),
  automatic: v.boolean(),
  attachments: v.array(v.string()),
  embedded: v.optional(v.array(v.string()), []),
  unnamedParts: v.optional(v.array(v.string()), []),
});

export type MailCase = v.InferOutput<typeof mailCaseSchema>;

export interface MailResult {
  item: Item;
  html: string;
  hasAutoReply: boolean;
}

const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim();

/** A part without a name may be listed under a name of the server's own. */
function hasExpectedAttachments(expected: MailCase, names: string[]) {
  const namedParts = names.filter((name) => expected.attachments.includes(name));
  return (
    isDeepStrictEqual(namedParts, expected.attachments) &&
    names.length - namedParts.length <= expected.unnamedParts.length
  );
}

/** Returns one line for each field that differs. */
export function compareMailCase(expected: MailCase, { item, html, hasAutoReply }: MailResult) {
  const text = collapseWhitespace(`${item.body} ${item.quotedText ?? ''}`);
  const attachmentNames = item.attachments.map(({ name }) => name);
  const embeddedCount = html.match(/data:image\//g)?.length ?? 0;
  // Anonymised messages sometimes keep an image's headers but none of its bytes.
  const expectedImages = item.attachments.filter(
    ({ name, size }) => expected.embedded.includes(name) && size > 0,
  );
  const checks: [keyof MailCase, unknown, boolean][] = [
    ['from', item.fromAddr, item.fromAddr === expected.from],
    ['subject', item.subject, item.subject === expected.subject],
    ['replyTo', item.email?.replyTo, item.email?.replyTo === expected.replyTo],
    ['textIncludes', text, text.includes(collapseWhitespace(expected.textIncludes ?? ''))],
    ['newText', item.body, expected.newText === null || item.body === expected.newText],
    ['attachments', attachmentNames, hasExpectedAttachments(expected, attachmentNames)],
    ['embedded', `${embeddedCount} images`, embeddedCount >= expectedImages.length],
    ['automatic', !hasAutoReply, hasAutoReply !== expected.automatic],
  ];
  return checks
    .filter(([, , isMatch]) => !isMatch)
    .map(
      ([field, actual]) =>
        `${field}: expected ${JSON.stringify(expected[field])}, got ${JSON.stringify(actual).slice(0, 300)}`,
    );
}
