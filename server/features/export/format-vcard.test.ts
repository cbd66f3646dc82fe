import { formatVcard } from './format-vcard';

const CONTACT = {
  name: 'Dana Reyes',
  phones: ['+14155550123'],
  emails: ['dana@example.com'],
  note: null,
};

test('formats a contact as vCard 3.0', () => {
  expect(formatVcard(CONTACT).split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'FN:Dana Reyes',
    'N:;Dana Reyes;;;',
    'TEL:+14155550123',
    'EMAIL;TYPE=INTERNET:dana@example.com',
    'END:VCARD',
    '',
  ]);
});

test('shows the number of a contact without a name', () => {
  expect(formatVcard({ ...CONTACT, name: null })).toContain('FN:(415) 555-0123');
});

test('escapes separators and line breaks', () => {
  expect(formatVcard({ ...CONTACT, note: 'a;b,c\\d\r\nEND:VCARD' })).toContain(
    String.raw`NOTE:a\;b\,c\\d\nEND:VCARD`,
  );
});

test('folds lines at 75 bytes without splitting a character', () => {
  const vcard = formatVcard({ ...CONTACT, note: '🔧'.repeat(20) });

  expect(vcard).toContain(`NOTE:${'🔧'.repeat(17)}\r\n ${'🔧'.repeat(3)}\r\n`);
});
