export interface Selection {
  start: number;
  end: number;
}

export interface Insertion {
  text: string;
  /** The index just after the inserted text. */
  cursorIndex: number;
}

const ENDS_WITHOUT_SPACE = /[^\s([“]$/;
const STARTS_WITH_WORD = /^[^\s.,;:!?)\]”]/;

/** Replaces `selection` in `text` with `snippet`, adding a space where it would touch a word. */
export function insertAtCursor(text: string, selection: Selection, snippet: string): Insertion {
  // Android reports a selection that was dragged backwards with start > end.
  const before = text.slice(0, Math.min(selection.start, selection.end));
  const after = text.slice(Math.max(selection.start, selection.end));
  const head = before + (ENDS_WITHOUT_SPACE.test(before) ? ' ' : '') + snippet;
  const tail = (STARTS_WITH_WORD.test(after) ? ' ' : '') + after;
  return { text: head + tail, cursorIndex: head.length };
}
