import * as v from 'valibot';
import { timeOfDaySchema } from './time-of-day';

test.each([
  ['09:00', '09:00'],
  ['9:00', '09:00'],
  [' 17:30 ', '17:30'],
  ['17:30:00', '17:30'],
  ['9.30', '09:30'],
  ['0930', '09:30'],
  ['930', '09:30'],
  ['9am', '09:00'],
  ['5:30 PM', '17:30'],
  ['5:30\u202FPM', '17:30'],
  ['5 p.m.', '17:00'],
  ['12am', '00:00'],
  ['12:15pm', '12:15'],
  ['Noon', '12:00'],
  ['midnight', '00:00'],
  ['24:00', '00:00'],
  ['０９：００', '09:00'],
])('parses %j as %s', (typed, expected) => {
  expect(v.parse(timeOfDaySchema, typed)).toBe(expected);
});

test.each(['', '5', '9:5', '9:60', '24:01', '25:00', '13pm', '0am', '-1:00', '9-5', 'soon'])(
  'rejects %j',
  (typed) => {
    expect(() => v.parse(timeOfDaySchema, typed)).toThrow('Enter a time like');
  },
);
