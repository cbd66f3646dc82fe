import { scheduleBatches } from './schedule-batches';

const VALUES = Array.from({ length: 120 }, (_, index) => index);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function scheduleValues() {
  const handledValues: number[] = [];
  scheduleBatches(VALUES, (batch) => handledValues.push(...batch));
  return handledValues;
}

test('handles every value once', () => {
  const handledValues = scheduleValues();

  jest.runAllTimers();

  expect(handledValues).toEqual(VALUES);
});

test('pauses after a batch', () => {
  const handledValues = scheduleValues();

  jest.advanceTimersByTime(1);

  expect(handledValues).toHaveLength(50);
});
