import { toStorableText } from '@inbox/core/rules/storable-text';
import { compile } from 'html-to-text';
import { repairEncoding } from './repair-encoding';

const MAX_TEXT_LENGTH = 50_000;
const MAX_HTML_LENGTH = 2_000_000;
// The HTML parser's time grows with the square of the nesting depth, which this bounds.
const MAX_HTML_TAG_COUNT = 30_000;
const TRUNCATION_NOTE =
  '[This email is too long to show here. Download the original to read it all.]';

// Newsletters pad their preview text with long runs of invisible characters.
const INVISIBLE_PADDING = /(?:(?:\u034F|\u200B|\u200C|\u00AD|\uFEFF)[ \u00A0\u2007]*){3,}/g;
// Nothing, a copy of the markup, or a line such as "Open this in an HTML mail reader".
const PLACEHOLDER_TEXT = /^($|<!doctype|<html|.{0,150}\sHTML\b.{0,150}$)/is;
const BLOCK_SELECTORS = ['tr', 'dt', 'dd', 'center'];
const HEADING_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convertHtmlToText = compile({
  wordwrap: false,
  // Some clients append a second document, or put text outside <body>.
  baseElements: { selectors: [], returnDomByDefault: true },
  limits: { maxDepth: 200 },
  formatters: {
    tableCell(element, walk, builder) {
      walk(element.children, builder);
      builder.addInline(' ');
    },
  },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'title', 'xml'].map((selector) => ({ selector, format: 'skip' })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'tableCell' })),
    ...HEADING_SELECTORS.map((selector) => ({ selector, options: { uppercase: false } })),
    ...BLOCK_SELECTORS.map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
});

/** Returns the HTML part within its limits, or null if it is blank. */
export function getMailHtml(htmlPart: string): string | null {
  if (htmlPart.trim() === '') return null;
  const html = htmlPart.slice(0, MAX_HTML_LENGTH).split('<', MAX_HTML_TAG_COUNT).join('<');
  // Cutting before the last "<" keeps the note out of an unfinished tag.
  const boundedHtml =
    html === htmlPart ? html : `${html.slice(0, html.lastIndexOf('<'))}<p>${TRUNCATION_NOTE}</p>`;
  return toStorableText(repairEncoding(boundedHtml));
}

/** Returns the text part, or the text of the HTML part if the text part is a placeholder. */
export function getMailText(textPart: string, html: string | null): string {
  const isPlaceholder = PLACEHOLDER_TEXT.test(textPart.trim());
  const text = html && isPlaceholder ? convertHtmlToText(html) : textPart;
  const boundedText = text.slice(0, 4 * MAX_TEXT_LENGTH);
  return toStorableText(repairEncoding(boundedText)).replace(INVISIBLE_PADDING, '');
}

/** Bounds what is stored in the item, which every device of the workspace downloads. */
export function truncateMailText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${toStorableText(text.slice(0, MAX_TEXT_LENGTH))}\n\n${TRUNCATION_NOTE}`;
}
