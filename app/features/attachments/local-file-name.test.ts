import { toLocalFileName } from './local-file-name';

test.each([
  ['Devis été (2).pdf', 'Devis été (2).pdf'],
  ['../quote.pdf', '_quote.pdf'],
  ['50% off #1?.pdf', '50_ off _1_.pdf'],
  ['..', 'attachment'],
])('turns %p into %p', (name, expectedName) => {
  expect(toLocalFileName(name)).toBe(expectedName);
});

test('shortens a long name from the start, so that its extension stays', () => {
  expect(toLocalFileName(`${'見'.repeat(250)}.pdf`)).toBe(`${'見'.repeat(56)}.pdf`);
});
