import cases from './cases/hours.json';
import { isOpenAt } from './hours';

test.each(cases)('isOpenAt: $note', ({ timeZone, days, at, open }) => {
  expect(isOpenAt({ timeZone, days, holidays: [] }, new Date(at))).toBe(open);
});
