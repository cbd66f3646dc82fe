export interface ExcerptLimits {
  maxLength: number;
  maxLineCount: number;
}

/** A remainder shorter than this takes no more room than the control that would reveal it. */
const MIN_HIDDEN_LENGTH = 80;

/** Returns the start of `text` within `limits`, cut between words so that no link is cut short. */
export function getExcerpt(text: string, { maxLength, maxLineCount }: ExcerptLimits): string {
  const head = text.slice(0, maxLength).split('\n', maxLineCount).join('\n');
  if (text.length - head.length < MIN_HIDDEN_LENGTH) return text;
  const breakIndex = Math.max(
    text.lastIndexOf(' ', head.length),
    text.lastIndexOf('\n', head.length),
  );
  // Text without spaces, such as Chinese, is cut at the limit.
  return breakIndex > head.length / 2 ? text.slice(0, breakIndex).trimEnd() : head;
}
