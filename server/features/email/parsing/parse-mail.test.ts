import { isUnattendedAddress } from './automatic-mail';
import { parseMail } from './parse-mail';

/** Each character of `lines` stands for one byte. */
const parseLines = (...lines: string[]) => parseMail(Buffer.from(lines.join('\r\n'), 'latin1'));
const parseHtml = (html: string) => parseLines('Content-Type: text/html', '', html);

describe('text of HTML-only mail', () => {
  test('holds words, without markup, styles, title or URLs', async () => {
    const { body } = await parseHtml(
      '<title>News</title><style>p{color:red}</style><h1>Sale</h1><a href="https://example.org">Tom &amp; Jo</a><img src="x.png">',
    );

    expect(body).toBe('Sale\n\nTom & Jo');
  });

  test('separates table cells and rows', async () => {
    const { body } = await parseHtml('<table><tr><td>Name<td>Jo<tr><td>Job<td>Tap</table>');

    expect(body).toBe('Name Jo\nJob Tap');
  });

  test('truncates very deep nesting, and says so', async () => {
    const { html } = await parseHtml('<div>'.repeat(300_000));

    expect(html).toMatch(/^(<div>){1,30000}<p>.*Download the original/);
  });

  test('replaces a text part that only points to the HTML', async () => {
    const { body } = await parseLines(
      ...['Content-Type: multipart/alternative; boundary=b', '', '--b', '', 'Use an HTML reader.'],
      ...['--b', 'Content-Type: text/html', '', '<p>Sale</p>', '--b--'],
    );

    expect(body).toBe('Sale');
  });

  test('folds a blockquote', async () => {
    const mail = await parseHtml('Yes<div>Rosa wrote:</div><blockquote>Friday?</blockquote>');

    expect(mail).toMatchObject({ body: 'Yes', quotedText: 'Rosa wrote:\n\n> Friday?' });
  });
});

describe('wrong or missing character sets', () => {
  test.each([
    ['Latin-1 without a declaration', 'Subject: Hi', 'Caf\xE9'],
    ['UTF-8 without a declaration', 'Subject: Hi', 'Caf\xC3\xA9'],
    ['UTF-8 declared as ASCII', 'Content-Type: text/plain; charset=us-ascii', 'Caf\xC3\xA9'],
    ['an unknown name', 'Content-Type: text/plain; charset=x-unknown', 'Caf\xE9'],
  ])('reads %s', async (_, header, text) => {
    expect((await parseLines(header, '', text)).body).toBe('Café');
  });

  test.each(['It\x92s \x8090', 'It\xE2\x80\x99s \xE2\x82\xAC90'])(
    'reads the punctuation in %j, declared as Latin-1',
    async (text) => {
      const { body } = await parseLines('Content-Type: text/plain; charset=iso-8859-1', '', text);

      expect(body).toBe('It’s €90');
    },
  );

  test('shows UTF-7 undecoded, which keeps its ASCII words readable', async () => {
    const { body } = await parseLines('Content-Type: text/plain; charset=utf-7', '', 'A caf+AOk-');

    expect(body).toBe('A caf+AOk-');
  });

  test('reads unencoded Latin-1 in a header', async () => {
    expect((await parseLines('Subject: Caf\xE9', '', 'Hi')).subject).toBe('Café');
  });
});

describe('a named text part', () => {
  const MULTIPART_HEADER = ['Content-Type: multipart/mixed;', ' boundary="b"', ''];
  const BODY_PART = ['--b', '', 'See the list'];
  const INLINE_HEADER = 'Content-Disposition: inline;\r\n\tfilename=parts.txt';
  const createFilePart = (header = INLINE_HEADER) => ['--b', header, '', 'Elbow', '--b--'];

  test.each([INLINE_HEADER, 'Content-Type: text/plain; name="parts.txt"'])(
    'is an attachment with %j',
    async (header) => {
      const mail = await parseLines(...MULTIPART_HEADER, ...BODY_PART, ...createFilePart(header));

      expect(mail).toMatchObject({ body: 'See the list', attachments: [{ name: 'parts.txt' }] });
    },
  );

  test('is the body if no text precedes it', async () => {
    expect((await parseLines(...MULTIPART_HEADER, ...createFilePart())).body).toBe('Elbow');
  });

  test('is unchanged inside an attached message', async () => {
    const message = [...MULTIPART_HEADER, ...BODY_PART, ...createFilePart()];

    const { attachments } = await parseLines(
      ...['Content-Type: multipart/mixed; boundary=outer', '', '--outer', '', 'Forwarded'],
      ...['--outer', 'Content-Type: message/rfc822', '', ...message, '--outer--'],
    );

    expect(Buffer.from(attachments[0]!.content).toString()).toContain('Disposition: inline');
  });
});

test.each([
  ['the same', 'Mon, 5 Oct 2026 09:00:00 +0000', true],
  ['another', 'Tue, 6 Oct 2026 09:00:00 +0000', false],
])(
  'without ID or date, %s first Received header decides on a redelivery',
  async (_, date, expected) => {
    const first = await parseLines('Received: by a; Mon, 5 Oct 2026 09:00:00 +0000', '', 'Hi');
    const second = await parseLines('Received: by relay', `Received: by a; ${date}`, '', 'Hi');

    expect(Buffer.from(first.dedupeKey!).equals(second.dedupeKey!)).toBe(expected);
  },
);

test('truncates a very long text, and says so', async () => {
  const { body } = await parseLines('', 'word '.repeat(100_000));

  expect(body.length).toBeLessThan(51_000);
  expect(body).toContain('Download the original');
});

test('uses In-Reply-To when References is missing', async () => {
  const mail = await parseLines('In-Reply-To: <a@example.org>', '', 'Hi');

  expect(mail.referenceIds).toEqual(['<a@example.org>']);
});

test.each([
  ['Auto-Submitted: auto-generated', true],
  ['Auto-Submitted: no', false],
  ['Precedence: bulk', true],
  ['Precedence: first-class', false],
  ['List-Unsubscribe: <mailto:leave@example.org>', true],
  ['X-Autoreply: yes', true],
  ['X-Auto-Response-Suppress: DR, OOF', true],
  ['Subject: Automatic reply: Quote', true],
  ['Subject: Re: Automatic reply: Quote', false],
  ['Subject: Auto repair', false],
])('%s marks mail as automatic: %s', async (header, expected) => {
  expect((await parseLines(header, '', 'Hi')).hasAutomaticMarker).toBe(expected);
});

test.each([
  ['do-not-reply@example.org', true],
  ['shop.noreply@example.org', true],
  ['mailer-daemon@example.org', true],
  ['bruno.reply@example.org', false],
  ['owner@example.org', false],
])('%s is unattended: %s', (address, expected) => {
  expect(isUnattendedAddress(address)).toBe(expected);
});

describe('a delivery report in prose', () => {
  async function parseReport(subject: string, ...lines: string[]) {
    const mail = await parseLines('From: MAILER-DAEMON', `Subject: ${subject}`, '', ...lines);
    return mail.deliveryReport;
  }

  test('is a failure with the SMTP reply as diagnostic', async () => {
    const report = await parseReport('failure notice', 'Remote host said: 550 No such user');

    expect(report).toMatchObject({ isFailure: true, diagnostic: '550 No such user' });
  });

  test('is no failure if the server keeps trying', async () => {
    expect(await parseReport('Notice', 'It will be retried for 2 days.')).toEqual({
      isFailure: false,
    });
  });

  test('ignores the words of the returned message', async () => {
    const report = await parseReport(
      'Undeliverable: Delay',
      'Sorry.',
      'Received: x',
      'I am delayed',
    );

    expect(report).toMatchObject({ isFailure: true });
  });
});
