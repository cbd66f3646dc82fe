import { parseSmsKeyword } from './sms-keywords';

test.each([
  ['STOP', 'opt_out'],
  [' stop. ', 'opt_out'],
  ['Opt-out!', 'opt_out'],
  ['Stop all', 'opt_out'],
  ['“Unsubscribe”', 'opt_out'],
  ['start', 'opt_in'],
  ['UNSTOP', 'opt_in'],
  ['Urgent!!', 'urgent'],
  ['URGENT - burst pipe', 'urgent'],
  ['Not urgent', null],
  ['Cancel my 3pm', null],
  ['Cancel 3', null],
  ['', null],
])('parseSmsKeyword(%j) is %j', (body, expected) => {
  expect(parseSmsKeyword(body)).toBe(expected);
});
