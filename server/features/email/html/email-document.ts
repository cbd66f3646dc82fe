/** Marks the <details> element that folds the quoted history. */
export const QUOTE_ATTRIBUTE = 'data-quote';

// `!important` lets these rules override the fixed desktop widths in the message's own styles.
const BASE_STYLES = /* css */ `
html { background: #fff; color: #1c1c1e; -webkit-text-size-adjust: 100%; }
body { margin: 0 !important; padding: 16px !important; width: auto !important; min-width: 0 !important;
  font: 16px/1.45 -apple-system, system-ui, Roboto, sans-serif; overflow-wrap: break-word; }
body * { max-width: 100% !important; min-width: 0 !important; box-sizing: border-box; }
a { overflow-wrap: anywhere; }
img[src] { height: auto !important; object-fit: contain; }
pre { white-space: pre-wrap !important; }
blockquote { margin: 8px 0 !important; padding-left: 12px; border-left: 2px solid #c7c7cc; }
summary { padding: 12px 0; color: #5b5b60; font: 15px/20px system-ui, sans-serif; cursor: pointer; }
[${QUOTE_ATTRIBUTE}=header]:not([open]) ~ * { display: none !important; }
div:has(> [${QUOTE_ATTRIBUTE}=header]:only-child:not([open])) ~ * { display: none !important; }
`;

interface EmailDocument {
  sanitizedBody: string;
  styleSheets: string[];
  allowsRemoteImages: boolean;
}

/** The content security policy blocks any script or request that the sanitiser might miss. */
export function renderEmailDocument({
  sanitizedBody,
  styleSheets,
  allowsRemoteImages,
}: EmailDocument): string {
  const imageSources = allowsRemoteImages ? 'data: https: http:' : 'data:';
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src ${imageSources}; base-uri 'none'; form-action 'none'`;
  // Escaping "<" keeps a style sheet from closing its own element.
  const styleElements = [BASE_STYLES, ...styleSheets].map(
    (css) => `<style>${css.replaceAll('<', '\\3c ')}</style>`,
  );
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta http-equiv="x-dns-prefetch-control" content="off">',
    '<meta name="referrer" content="no-referrer">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    '<meta name="color-scheme" content="only light">',
    ...styleElements,
    `</head><body>${sanitizedBody}</body></html>`,
  ].join('');
}
