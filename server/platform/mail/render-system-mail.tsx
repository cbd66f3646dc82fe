import { lightPalette } from '@inbox/core/palette';
import type { CSSProperties } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { SystemMail } from './mailer';

export interface SystemMailContent {
  /** Also the heading. */
  subject: string;
  message: string;
  action: { label: string; url: string };
  /** An alternative to `action` that the recipient types. */
  code?: { instruction: string; value: string };
  footnote: string;
}

const { accent, fill, onAccent, secondaryText, surface, text } = lightPalette;

// Mail clients drop style sheets and CSS variables, so every style is inline.
const STYLES = {
  body: {
    margin: 0,
    padding: 24,
    backgroundColor: surface,
    color: text,
    font: "17px/1.4 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif",
    wordBreak: 'break-word',
  },
  column: { maxWidth: 480, margin: '0 auto' },
  brand: { margin: 0, color: accent, fontSize: 15, fontWeight: 600 },
  heading: { margin: '16px 0', fontSize: 24, lineHeight: 1.2 },
  button: {
    display: 'inline-block',
    padding: '12px 24px',
    borderRadius: 12,
    backgroundColor: accent,
    color: onAccent,
    fontWeight: 600,
    textDecoration: 'none',
  },
  code: {
    display: 'inline-block',
    padding: '8px 16px',
    borderRadius: 12,
    backgroundColor: fill,
    fontSize: 22,
    fontWeight: 600,
  },
  footnote: { marginTop: 24, color: secondaryText, fontSize: 15 },
} satisfies Record<string, CSSProperties>;

function renderText({ message, action, code, footnote }: SystemMailContent): string {
  const codeParagraphs = code ? [code.instruction, code.value] : [];
  return [message, `${action.label}:\n${action.url}`, ...codeParagraphs, footnote].join('\n\n');
}

function renderHtml({ subject, message, action, code, footnote }: SystemMailContent): string {
  const html = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={STYLES.body}>
        <div role="main" style={STYLES.column}>
          <p style={STYLES.brand}>Business Phone Inbox</p>
          <h1 style={STYLES.heading}>{subject}</h1>
          <p>{message}</p>
          <a href={action.url} target="_blank" style={STYLES.button}>
            {action.label}
          </a>
          {code && (
            <>
              <p>{code.instruction}</p>
              <code style={STYLES.code}>{code.value}</code>
            </>
          )}
          <p style={STYLES.footnote}>{footnote}</p>
        </div>
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}

export function renderSystemMail(content: SystemMailContent): Omit<SystemMail, 'to'> {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
