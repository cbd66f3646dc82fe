import type { Signature } from '../models/business';

/** Logos are stored at 200 px and shown smaller, so they stay sharp on high-density screens. */
const LOGO_DISPLAY_WIDTH_PX = 80;
const BODY_STYLE =
  'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:1.5;overflow-wrap:break-word';

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

interface EmailContent {
  body: string;
  signature: Pick<Signature, 'name' | 'text'>;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

// Outlook ignores `white-space: pre-wrap`, so line breaks and indentation are explicit markup.
function renderLines(text: string): string {
  return escapeHtml(text)
    .replace(/^ | (?= )/gm, '&nbsp;')
    .replace(/\r\n|\r|\n/g, '<br>\n');
}

/** `logoSource` is the logo's `src`: a `cid:` URL in sent mail, any image URL in a preview. */
export function renderEmailHtml({
  body,
  signature: { name, text },
  logoSource,
}: EmailContent & { logoSource?: string | null }): string {
  const signatureHtml = [
    logoSource &&
      `<img src="${escapeHtml(logoSource)}" alt="Logo" width="${LOGO_DISPLAY_WIDTH_PX}" style="display:block;border:0;margin-bottom:8px">`,
    name && `<div style="font-weight:600">${renderLines(name)}</div>`,
    text && `<div style="font-size:13px">${renderLines(text)}</div>`,
  ].join('');
  return [
    '<!doctype html>',
    '<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>',
    `<body><div style="${BODY_STYLE}">`,
    `<div dir="auto">${renderLines(body)}</div>`,
    signatureHtml && `<div style="margin-top:24px">${signatureHtml}</div>`,
    '</div></body></html>',
  ].join('\n');
}

/** The plain-text alternative. The line "-- " is the signature separator of RFC 3676. */
export function renderEmailText({ body, signature }: EmailContent): string {
  const signatureText = [signature.name, signature.text].filter(Boolean).join('\n');
  return signatureText ? `${body}\n\n-- \n${signatureText}` : body;
}
