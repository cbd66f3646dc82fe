import { renderSystemMail } from './render-system-mail';

const { text, html } = renderSystemMail({
  subject: 'Join Acme',
  message: 'Acme <b>Plumbing</b> invited you.',
  action: { label: 'Join the team', url: 'https://inbox.test/join?code=ABCD' },
  code: { instruction: 'Or enter this code:', value: 'ABCD' },
  footnote: 'It works once.',
});

test('the text part has the link and the code on lines of their own', () => {
  expect(text.split('\n')).toEqual(
    expect.arrayContaining(['https://inbox.test/join?code=ABCD', 'ABCD']),
  );
});

test('the HTML part links the action’s label to its URL', () => {
  expect(html).toMatch(/<a href="https:\/\/inbox\.test\/join\?code=ABCD"[^>]*>Join the team<\/a>/);
});

test('the HTML part escapes markup in the message', () => {
  expect(html).toContain('Acme &lt;b&gt;Plumbing&lt;/b&gt; invited you.');
});
