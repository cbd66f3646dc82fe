import { MEGABYTE } from '@inbox/core/limits';
import { sanitizeEmailHtml } from './sanitize-email-html';

function sanitizeHtml(
  html: string,
  options: Partial<Parameters<typeof sanitizeEmailHtml>[0]> = {},
) {
  return sanitizeEmailHtml({
    html,
    inlineImages: new Map(),
    allowsRemoteImages: false,
    foldsQuote: true,
    ...options,
  });
}

const REMOTE_IMAGES = [
  '<img src="https://tracker.test/a.png">',
  '<img src="//tracker.test/a.png">',
  '<table background="https://tracker.test/a.png"></table>',
  `<p style="background: URL( 'https://tracker.test/a.png' )">Hi</p>`,
  '<style>p { background: url(https://tracker.test/a.png) }</style>',
];

test.each([
  '<script>unsafe()</script>',
  '<img src="x" onerror="unsafe()">',
  '<a href="javascript:unsafe()">Hi</a>',
  '<a href="data:text/html,unsafe">Hi</a>',
  '<a href="/unsafe">Hi</a>',
  '<img src="data:image/svg+xml,unsafe">',
  '<iframe src="https://unsafe.test"></iframe>',
  '<form action="https://unsafe.test"><input></form>',
  '<meta http-equiv="refresh" content="0; url=https://unsafe.test">',
  '<link rel="stylesheet" href="https://unsafe.test/a.css">',
  '<style>@import "https://unsafe.test/a.css";</style>',
  '<svg onload="unsafe()"></svg>',
])('removes %s', (html) => {
  expect(sanitizeHtml(html, { allowsRemoteImages: true }).html).not.toMatch(/unsafe(?!-inline)/);
});

test.each(REMOTE_IMAGES)('blocks and reports %s', (html) => {
  expect(sanitizeHtml(html)).toEqual({
    html: expect.not.stringContaining('tracker.test'),
    hasRemoteImages: true,
  });
});

test.each(REMOTE_IMAGES)('keeps %s once remote images are allowed', (html) => {
  expect(sanitizeHtml(html, { allowsRemoteImages: true }).html).toContain(
    'https://tracker.test/a.png',
  );
});

test('the content security policy allows no request while remote images are blocked', () => {
  expect(sanitizeHtml('Hi').html).toContain(
    `default-src 'none'; style-src 'unsafe-inline'; img-src data:;`,
  );
});

test('keeps style sheets', () => {
  expect(sanitizeHtml('<style>td > p { color: red }</style>').html).toContain(
    'td > p { color: red }',
  );
});

test('a style sheet cannot close its own element', () => {
  expect(sanitizeHtml('<style></sty<!--le><script>x()</script></style>').html).not.toContain(
    '<script',
  );
});

test('repeated references to an inline image cannot grow the document without bound', () => {
  const inlineImages = new Map([['a', `data:image/png;base64,${'A'.repeat(MEGABYTE)}`]]);
  const { html } = sanitizeHtml('<img src="cid:a">'.repeat(500), { inlineImages });

  expect(html.length).toBeLessThan(13 * MEGABYTE);
});

test('folds the quoted history', () => {
  expect(sanitizeHtml('Yes<div class="gmail_quote">Friday?</div>After').html).toMatch(
    /Yes<details[^>]*><summary>.*<\/summary>Friday\?<\/details>After/,
  );
});
