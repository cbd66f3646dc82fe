import { hasForwardPrefix } from '@inbox/core/rules/email-subjects';

/*
 * Mail clients quote in two ways: they prefix lines with ">", or they append the earlier message
 * under a block of its headers. In doubt, text counts as new, because folding it would hide it.
 */

const MAX_MARKER_LENGTH = 300;
const MAX_ATTRIBUTION_LINE_COUNT = 3;
const MAX_HEADER_BLOCK_LINE_COUNT = 10;

const TIME = /\d:\d\d/;
const DATE = /\b(19|20)\d\d\b|\d[./]\d\d?[./]\d\d/;
const UNFINISHED_QUOTE_LINE = /^>.{64,}[\p{L},]$/u;
const FORWARD_MARKER =
  /^[-> ]*(begin forwarded message|forwarded message|weitergeleitete nachricht|message transféré|mensaje reenviado)[-: ]*$/i;
const ORIGINAL_MESSAGE_MARKER =
  /^-{2,} ?(original message|reply message|ursprüngliche nachricht|message d'origine|mensaje original|mensagem original|messaggio originale|oorspronkelijk bericht|исходное сообщение|原始邮件) ?-{2,}$/i;
const HORIZONTAL_RULE = /^[-_]{8,}$/;
const SIGNATURE_DELIMITER = '--';
const ATTRIBUTION_VERB =
  /wrote|writes|schrieb|écrit|escribió|escreveu|scritto|schreef|skrev|kirjoitti|napisał|pisze|написал|пишет|写道|작성|のメッセージ|書きました/i;

/** Matches "Label:", and the "*Label:*" of text that was converted from bold HTML. */
function createLabelPattern(labels: string): RegExp {
  return new RegExp(`^\\*?(${labels})\\s?[:：]`, 'i');
}

const FROM_LABEL = createLabelPattern('from|von|de|da|van|fra|från|od|от|发件人|差出人');
const OTHER_HEADER_LABELS = [
  'sent|date|gesendet|datum|envoyé|enviado( el)?|enviada( em)?|fecha|inviato|data|verzonden|sendt|skickat|wysłano|отправлено|发送时间|送信日時',
  'to|an|à|a|para|aan|till?|do|кому|收件人|宛先',
  'subject|betreff|objet|asunto|assunto|oggetto|onderwerp|emne|ämne|temat|тема|主题|件名',
].map(createLabelPattern);

export interface SplitText {
  newText: string;
  quotedText: string | null;
}

interface LineRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const isQuoteLine = (line: string): boolean => line.startsWith('>');
const isPlainLine = (line: string): boolean => line !== '' && !isQuoteLine(line);

/** True for "On <date>, <sender> wrote:" in any language: two of a date, an address and a verb. */
function isAttribution(text: string): boolean {
  const signals = [DATE, /\S@\S/, ATTRIBUTION_VERB];
  return /[:：]$/.test(text) && signals.filter((signal) => signal.test(text)).length >= 2;
}

/** Returns the first line of the attribution above the quote, which clients wrap, or -1. */
function findAttributionStart(lines: string[], quoteStart: number): number {
  const end = lines.slice(0, quoteStart).findLastIndex(Boolean) + 1;
  for (let start = end - 1; start >= Math.max(0, end - MAX_ATTRIBUTION_LINE_COUNT); start--) {
    const line = lines[start] ?? '';
    if (!isPlainLine(line)) break;
    const hasTimestamp = DATE.test(line) && TIME.test(line);
    if (hasTimestamp && isAttribution(lines.slice(start, end).join(' '))) return start;
  }
  const lastLine = lines[end - 1] ?? '';
  const isShortAttribution = lastLine.endsWith(':') && ATTRIBUTION_VERB.test(lastLine);
  return isShortAttribution || isAttribution(lastLine) ? end - 1 : -1;
}

function isAppendedHistoryStart(line: string, index: number, lines: string[]): boolean {
  if (ORIGINAL_MESSAGE_MARKER.test(line)) return true;
  const nextLines = lines.slice(index + 1, index + MAX_HEADER_BLOCK_LINE_COUNT);
  if (FROM_LABEL.test(line)) {
    return OTHER_HEADER_LABELS.every((label) => nextLines.some((next) => label.test(next)));
  }
  // Yahoo writes an attribution, and then the earlier message without ">".
  const isFullAttribution = /^On .*\d:\d\d.*\S@\S.* wrote:$/.test(line);
  return isFullAttribution && isPlainLine(nextLines.find(Boolean) ?? '');
}

/** Returns `lines.length` if no earlier message is appended. */
function findAppendedHistoryStart(lines: string[]): number {
  const start = lines.findIndex(isAppendedHistoryStart);
  if (start === -1) return lines.length;
  const previousIndex = lines.slice(0, start).findLastIndex(Boolean);
  return HORIZONTAL_RULE.test(lines[previousIndex] ?? '') ? previousIndex : start;
}

/** Returns the last block of ">" lines, unless it is one of several with answers between them. */
function findFoldableQuote(lines: string[]): LineRange | null {
  const end = lines.findLastIndex(isQuoteLine) + 1;
  if (end === 0) return null;
  const quoteStart = lines.slice(0, end).findLastIndex(isPlainLine) + 1;
  const attributionStart = findAttributionStart(lines, quoteStart);

  const nextLine = lines.slice(end).find(Boolean);
  const isTrailing = nextLine === undefined || nextLine === SIGNATURE_DELIMITER;
  const isOnlyQuote = attributionStart !== -1 && !lines.slice(0, quoteStart).some(isQuoteLine);
  if (!isTrailing && !isOnlyQuote) return null;
  return { start: attributionStart === -1 ? quoteStart : attributionStart, end };
}

/** Returns the lines as the patterns read them, with ">" restored where a client's wrapping lost it. */
function normalizeLines(sourceLines: string[]): string[] {
  const lines = sourceLines.map((line) => line.trimStart().slice(0, MAX_MARKER_LENGTH));
  return lines.map((line, index) => {
    const continuesQuote =
      UNFINISHED_QUOTE_LINE.test(lines[index - 1] ?? '') && isQuoteLine(lines[index + 1] ?? '');
    return isPlainLine(line) && continuesQuote ? `> ${line}` : line;
  });
}

function joinLines(lines: string[]): string {
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Every non-blank line of `text` ends up in exactly one of the two results. */
export function splitQuotedText(text: string, subject: string): SplitText {
  const sourceLines = text.split(/\r?\n/).map((line) => line.trimEnd());
  const lines = normalizeLines(sourceLines);
  const historyStart = findAppendedHistoryStart(lines);
  const quote = findFoldableQuote(lines.slice(0, historyStart));
  const isQuoted = (index: number): boolean =>
    index >= historyStart || (quote !== null && index >= quote.start && index < quote.end);

  const newText = joinLines(sourceLines.filter((_, index) => !isQuoted(index)));
  const firstQuotedIndex = lines.findIndex((line, index) => line !== '' && isQuoted(index));
  const isForward =
    hasForwardPrefix(subject) ||
    lines.slice(0, firstQuotedIndex + 1).some((line) => FORWARD_MARKER.test(line));
  if (isForward || newText === '') return { newText: joinLines(sourceLines), quotedText: null };
  return {
    newText,
    quotedText: joinLines(sourceLines.filter((_, index) => isQuoted(index))) || null,
  };
}
