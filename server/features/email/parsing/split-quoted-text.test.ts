import fc from 'fast-check';
import { splitQuotedText } from './split-quoted-text';

const ATTRIBUTION = 'On Fri, Oct 2, 2026 at 5:04 PM Rosa <rosa@inbox.test> wrote:';
const HEADER_BLOCK = 'From: Rosa\nSent: Friday\nTo: Jo\nSubject: Quote\n\nIt is $90.';

test.each([
  ['Gmail', `${ATTRIBUTION}\n\n> It is $90.`],
  ['a wrapped attribution', `${ATTRIBUTION.replace('<', '<\n')}\n> It is $90.`],
  ['an attribution inside the quote', `> ${ATTRIBUTION}\n>\n> It is $90.`],
  ['German', 'Am 02.10.2026 um 17:04 schrieb Rosa:\n> Es kostet 90 €.'],
  ['Japanese', '2026年10月2日(金) 17:04 Rosa <rosa@inbox.test>:\n\n> 90ドルです'],
  ['an attribution without a date', 'Rosa wrote:\n> It is $90.'],
  ['a quote without an attribution', '> It is $90.'],
  [
    'a quote whose long lines were wrapped without ">"',
    `${ATTRIBUTION}\n> ${'word '.repeat(14)}and\nmore\n> Thanks`,
  ],
  ['Yahoo', `${ATTRIBUTION}\n\nIt is $90.`],
  ['Outlook', HEADER_BLOCK],
  ['Outlook on the web', `________________________________\n${HEADER_BLOCK}`],
  ['French Outlook', 'De : Rosa\nEnvoyé : vendredi\nÀ : Jo\nObjet : Devis\n\n90 €'],
  ['an original-message line', '-----Original Message-----\nIt is $90.'],
])('folds %s', (_, quotedText) => {
  expect(splitQuotedText(`Come at 10:30\n${quotedText}`, 'Re: Quote')).toEqual({
    newText: 'Come at 10:30',
    quotedText,
  });
});

test('keeps an answer below the quote', () => {
  expect(splitQuotedText(`${ATTRIBUTION}\n> When?\nFriday`, '').newText).toBe('Friday');
});

test('keeps a signature below the quote', () => {
  const text = `Friday\n\n${ATTRIBUTION}\n> When?\n\n-- \nJo`;

  expect(splitQuotedText(text, '').newText).toBe('Friday\n\n--\nJo');
});

test.each([
  ['answers between quoted questions', 'Re: Visit', '> When?\nFriday\n\n> Where?\nAt home'],
  ['a ">" in the middle of the text', 'Boiler', 'Its age:\n> 10 years\nCan you fix it?'],
  ['the fields of a contact form', 'Form', 'New request\nFrom: Jo <jo@example.org>\nSubject: Tap'],
  ['a forward', 'FW: Quote', `Is this fair?\n\n${HEADER_BLOCK}`],
  ['a forward with a new subject', 'Fair?', 'Look\n\nBegin forwarded message:\n\n> It is $90.'],
  [
    'a forward whose marker is quoted',
    'Fair?',
    'Look\n\n> Begin forwarded message:\n>\n> It is $90.',
  ],
  ['a message that is all quotation', 'Re: Quote', `${ATTRIBUTION}\n> It is $90.`],
])('does not fold %s', (_, subject, text) => {
  expect(splitQuotedText(text, subject)).toEqual({ newText: text, quotedText: null });
});

test('never loses or repeats a line', () => {
  const fragments = [ATTRIBUTION, HEADER_BLOCK, '', '> Quoted', 'Plain', '--', '________'];
  const listLines = (text: string) => text.split('\n').filter(Boolean).sort();

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments)), (parts) => {
      const text = parts.join('\n');
      const { newText, quotedText } = splitQuotedText(text, '');
      expect(listLines(`${newText}\n${quotedText ?? ''}`)).toEqual(listLines(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});
