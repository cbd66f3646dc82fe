import { createSerialTask } from '../../app/data/sync/create-serial-task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries within 500 ms of a failure that follows resetBackoff', async () => {
  const operation = jest.fn().mockRejectedValue(new Error('Unreachable'));
  const task = createSerialTask(operation);
  task.start();
  for (let attempt = 0; attempt < 6; attempt++) await task.run();

  task.resetBackoff();
  await task.run();
  operation.mockClear();
  await jest.advanceTimersByTimeAsync(500);

  expect(operation).toHaveBeenCalledTimes(1);
});
