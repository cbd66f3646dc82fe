import { insertAtCursor } from './insert-at-cursor';

test.each([
  ['into an empty field', '', 0, 0, 'Thanks'],
  ['after a word', 'Hi', 2, 2, 'Hi Thanks'],
  ['after a line break', 'Hi\n', 3, 3, 'Hi\nThanks'],
  ['before a word', 'Hi Jo', 3, 3, 'Hi Thanks Jo'],
  ['before punctuation', 'Hi !', 3, 3, 'Hi Thanks!'],
  ['over a selection', 'Hi there Jo', 3, 8, 'Hi Thanks Jo'],
  ['over a backward selection', 'Hi there Jo', 8, 3, 'Hi Thanks Jo'],
  ['at a cursor past the end', 'Hi', 9, 9, 'Hi Thanks'],
])('inserts %s', (...[, text, start, end, expectedText]) => {
  expect(insertAtCursor(text, { start, end }, 'Thanks').text).toBe(expectedText);
});

test('leaves the cursor after the inserted text', () => {
  const { cursorIndex } = insertAtCursor('Hi Jo', { start: 2, end: 2 }, 'there');

  expect(cursorIndex).toBe('Hi there'.length);
});
