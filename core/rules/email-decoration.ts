const DECORATIONS = [
  // Horizontal rules: "-----", "* * * *", "=-=-=-".
  /[-_=*~#+\u2013-\u2015\u2500-\u259F](?: ?[-_=*~#+\u2013-\u2015\u2500-\u259F]){2,}/g,
  // What mail clients write in place of pictures and links.
  /\[(?:cid|image):[^\]\n]{0,200}\]|\uFFFC/g,
  /<(?:https?|mailto|tel):[^\s<>]*>|\( https?:[^\s()]* \)/g,
  // The markers of quotes, headings and list items.
  /^[ \t]*(?:>[> ]*|#{1,2} |\* )/gm,
];
const EMPHASIS = /(^|\s)(\*\*?|__)([^\s*_][^*\n]{0,200}?)\2(?=$|[\s.,:;!?])/g;
const UNPAIRED_BOLD_MARKER = /(^|\s)\*\*(?=\s|$)/g;

/** Removes the layout characters of a plain-text email, which are noise in a one-line preview. */
export function removeEmailDecoration(text: string): string {
  return DECORATIONS.reduce((result, pattern) => result.replace(pattern, ' '), text)
    .replace(EMPHASIS, '$1$3')
    .replace(UNPAIRED_BOLD_MARKER, '$1');
}
