import { startTimerWheel } from './timer-wheel';

const PERIOD_MS = 15_000;
const VALUES = Array.from({ length: 300 }, (_, index) => index);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startFilledWheel() {
  const handledValues: number[] = [];
  const wheel = startTimerWheel<number>(PERIOD_MS, (batch) => handledValues.push(...batch));
  VALUES.forEach(wheel.add);
  return { wheel, handledValues };
}

test('handles every value once in a period', () => {
  const { handledValues } = startFilledWheel();

  jest.advanceTimersByTime(PERIOD_MS - 1);

  expect(handledValues.toSorted((a, b) => a - b)).toEqual(VALUES);
});

test('handles a tenth of the values in a tenth of the period', () => {
  const { handledValues } = startFilledWheel();

  jest.advanceTimersByTime(PERIOD_MS / 10 - 1);

  expect(handledValues).toHaveLength(VALUES.length / 10);
});

test('keeps the interval of a value when the others are removed', () => {
  const callTimes: number[] = [];
  const wheel = startTimerWheel<number>(PERIOD_MS, (batch) => {
    if (batch.includes(100)) callTimes.push(Date.now());
  });
  VALUES.forEach(wheel.add);

  jest.advanceTimersByTime(PERIOD_MS - 1);
  VALUES.filter((value) => value !== 100).forEach(wheel.remove);
  jest.advanceTimersByTime(PERIOD_MS);

  expect(callTimes[1]! - callTimes[0]!).toBe(PERIOD_MS);
});

test('does not handle a removed value', () => {
  const { wheel, handledValues } = startFilledWheel();

  wheel.remove(7);
  jest.advanceTimersByTime(PERIOD_MS);

  expect(handledValues).not.toContain(7);
});

test('handles nothing after it stops', () => {
  const { wheel, handledValues } = startFilledWheel();

  wheel.stop();
  jest.advanceTimersByTime(2 * PERIOD_MS);

  expect(handledValues).toEqual([]);
});
