import cases from './cases/phone-numbers.json';
import {
  formatPhoneNumber,
  getBarredReason,
  isDialable,
  isEmergencyNumber,
  normalizeSender,
  parsePhoneNumber,
  WITHHELD_ADDRESS,
} from './phone-numbers';

test.each(cases)('parsePhoneNumber: $note', ({ typed, e164 }) => {
  expect(parsePhoneNumber(typed)).toBe(e164);
});

test.each([
  ['4155550123', '+14155550123'],
  ['55501', '55501'],
  ['ACME', 'ACME'],
  ['Anonymous', WITHHELD_ADDRESS],
  ['', WITHHELD_ADDRESS],
])('normalizeSender(%j) is %j', (sender, expected) => {
  expect(normalizeSender(sender)).toBe(expected);
});

test.each(['55501', 'ACME', WITHHELD_ADDRESS])('%s is not dialable', (address) => {
  expect(isDialable(address)).toBe(false);
});

test.each([
  ['+14155550123', '(415) 555-0123'],
  ['+442079460123', '+44 20 7946 0123'],
  ['55501', '55501'],
  [WITHHELD_ADDRESS, 'No caller ID'],
])('formatPhoneNumber(%j) is %j', (address, expected) => {
  expect(formatPhoneNumber(address)).toBe(expected);
});

test.each([
  ['911', true],
  ['9-1-1', true],
  ['988', true],
  ['9115550123', false],
])('isEmergencyNumber(%j) is %j', (typed, expected) => {
  expect(isEmergencyNumber(typed)).toBe(expected);
});

describe('getBarredReason', () => {
  test.each(['+14155550123', '+14165550188', '+18005550199'])('allows %s', (e164) => {
    expect(getBarredReason(e164, ['US', 'CA'])).toBeNull();
  });

  test('bars a premium-rate number', () => {
    expect(getBarredReason('+19005550123', ['US', 'CA'])).toMatch(/Premium-rate/);
  });

  test('bars another country that shares the +1 code', () => {
    expect(getBarredReason('+18765550123', ['US', 'CA'])).toMatch(/country/);
  });
});
