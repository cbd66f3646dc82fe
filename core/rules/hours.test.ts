import fc from 'fast-check';
import { DateTime } from 'luxon';
import { CLOSED_WEEK, createWeek } from '../../test/support/test-hours';
import cases from './cases/hours.json';
import { getNextOpening, hasValidSecondWindow, isOpenAt, type Schedule } from './hours';

const createSchedule = (fields: Partial<Schedule> = {}): Schedule => ({
  timeZone: 'America/New_York',
  days: createWeek(),
  holidays: [],
  ...fields,
});

const SPLIT_WEEK = createWeek({ end: '12:00', secondWindow: { start: '13:00', end: '17:00' } });

test.each(cases)('isOpenAt: $note', ({ timeZone, days, at, open }) => {
  expect(isOpenAt({ timeZone, days, holidays: [] }, new Date(at))).toBe(open);
});

test.each([
  ['11:59', true],
  ['12:00', false],
  ['13:00', true],
  ['17:00', false],
])('isOpenAt: with a lunch break, %s gives %s', (time, expected) => {
  const schedule = createSchedule({ days: SPLIT_WEEK, timeZone: 'UTC' });

  expect(isOpenAt(schedule, new Date(`2026-10-05T${time}Z`))).toBe(expected);
});

test.each([
  ['2026-12-25T04:59Z', true],
  ['2026-12-25T05:00Z', false],
  ['2026-12-26T04:59Z', false],
  ['2026-12-26T05:00Z', true],
])('isOpenAt: a holiday follows the local date, so %s gives %s', (instant, expected) => {
  const days = createWeek({ start: '00:00', end: '00:00' });
  const schedule = createSchedule({ days, holidays: ['2026-12-25'] });

  expect(isOpenAt(schedule, new Date(instant))).toBe(expected);
});

describe('getNextOpening', () => {
  test.each([
    ['later the same day', {}, '2026-10-05T11:00Z', '2026-10-05T13:00Z'],
    ['the next morning', {}, '2026-10-05T22:00Z', '2026-10-06T13:00Z'],
    ['the second window', { days: SPLIT_WEEK }, '2026-10-05T16:30Z', '2026-10-05T17:00Z'],
    ['after a holiday', { holidays: ['2026-10-06'] }, '2026-10-05T22:00Z', '2026-10-07T13:00Z'],
    ['after daylight saving time ends', {}, '2026-10-31T22:00Z', '2026-11-01T14:00Z'],
  ])('finds the opening: %s', (_, fields, instant, expected) => {
    expect(getNextOpening(createSchedule(fields), new Date(instant))).toEqual(new Date(expected));
  });

  test('returns null if every day is closed', () => {
    expect(getNextOpening(createSchedule({ days: CLOSED_WEEK }), new Date())).toBeNull();
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 20261002, numRuns: 300 };
  const DAY_MINUTES = 24 * 60;
  const WEEK_MINUTES = 7 * DAY_MINUTES;

  // No window starts or ends between 01:00 and 04:00, when daylight saving time skips or repeats.
  const timeArbitrary = fc.constantFrom('00:00', '04:00', '08:30', '12:00', '17:15', '23:59');
  const windowFields = { start: timeArbitrary, end: timeArbitrary };
  const dayArbitrary = fc
    .record({ open: fc.boolean(), ...windowFields, secondWindow: fc.record(windowFields) })
    .map((day) => (hasValidSecondWindow(day) ? day : { ...day, secondWindow: null }));
  const scheduleArbitrary = fc
    .record({
      timeZone: fc.constantFrom('America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
      days: fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }),
    })
    .map(createSchedule);
  const instantArbitrary = fc
    .integer({ min: 0, max: 365 * 24 * 4 })
    .map((quarterHours) => new Date(Date.UTC(2026, 0, 1, 0, quarterHours * 15)));

  /** An independent model: the open intervals, in minutes since Monday 00:00. */
  function listOpenIntervals({ days }: Schedule) {
    const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    return days.flatMap((day, dayIndex) =>
      (day.open ? [day, day.secondWindow ?? day] : []).map(({ start, end }) => ({
        start: dayIndex * DAY_MINUTES + (start === end ? 0 : toMinutes(start)),
        length: (toMinutes(end) - toMinutes(start) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES,
      })),
    );
  }

  test('isOpenAt agrees with an interval model of the week', () => {
    const property = fc.property(scheduleArbitrary, instantArbitrary, (schedule, instant) => {
      const { weekday, hour, minute } = DateTime.fromJSDate(instant, { zone: schedule.timeZone });
      const weekMinute = (weekday - 1) * DAY_MINUTES + hour * 60 + minute;
      const isInInterval = listOpenIntervals(schedule).some(
        ({ start, length }) => (weekMinute - start + WEEK_MINUTES) % WEEK_MINUTES < length,
      );

      expect(isOpenAt(schedule, instant)).toBe(isInInterval && schedule.days[weekday - 1].open);
    });
    fc.assert(property, PARAMETERS);
  });

  test('a holiday is closed whatever the weekly hours', () => {
    const property = fc.property(scheduleArbitrary, instantArbitrary, (schedule, instant) => {
      const date = DateTime.fromJSDate(instant, { zone: schedule.timeZone }).toISODate()!;

      expect(isOpenAt({ ...schedule, holidays: [date] }, instant)).toBe(false);
    });
    fc.assert(property, PARAMETERS);
  });

  test('a closed business stays closed until getNextOpening, and is open then', () => {
    const fractionArbitrary = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
    const property = fc.property(
      scheduleArbitrary,
      instantArbitrary,
      fractionArbitrary,
      (schedule, instant, fraction) => {
        fc.pre(!isOpenAt(schedule, instant) && schedule.days.some((day) => day.open));
        const opening = getNextOpening(schedule, instant)!;
        const closedDurationMs = opening.getTime() - instant.getTime() - 1;

        expect(isOpenAt(schedule, new Date(+instant + closedDurationMs * fraction))).toBe(false);
        expect(isOpenAt(schedule, opening)).toBe(true);
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
