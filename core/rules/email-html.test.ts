import { renderEmailHtml, renderEmailText } from './email-html';

const signature = { name: 'Rosa Diaz', text: 'Acme Plumbing' };

test('places the logo and the signature under the body', () => {
  const html = renderEmailHtml({ body: 'See you Monday', signature, logoSource: 'cid:logo' });

  expect(html).toMatch(/See you Monday.*<img src="cid:logo".*Rosa Diaz.*Acme Plumbing/s);
});

test('has no image without a logo', () => {
  expect(renderEmailHtml({ body: 'Hello', signature })).not.toContain('<img');
});

test('escapes the body, name and text', () => {
  const markup = '<b>"A" & B</b>';

  const html = renderEmailHtml({ body: markup, signature: { name: markup, text: markup } });

  expect(html.match(/&lt;b&gt;&quot;A&quot; &amp; B&lt;\/b&gt;/g)).toHaveLength(3);
});

test('keeps line breaks and indentation', () => {
  const html = renderEmailHtml({ body: 'Parts:\r\n  valve', signature });

  expect(html).toContain('Parts:<br>\n&nbsp; valve');
});

test('the text part separates the signature from the body', () => {
  expect(renderEmailText({ body: 'Hi', signature })).toBe('Hi\n\n-- \nRosa Diaz\nAcme Plumbing');
});

test('the text part has no separator if the signature is empty', () => {
  expect(renderEmailText({ body: 'Hi', signature: { name: '', text: '' } })).toBe('Hi');
});
