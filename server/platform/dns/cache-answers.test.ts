import { createAdjustableClock } from '@inbox/dev/server/adjustable-clock';
import { MINUTE_MS } from '../time';
import { cacheAnswers } from './cache-answers';

function createCache() {
  const clock = createAdjustableClock();
  const query = jest.fn().mockResolvedValue(['new']);
  return { clock, query, resolve: cacheAnswers(query, clock) };
}

test('reuses an answer', async () => {
  const { query, resolve } = createCache();
  query.mockResolvedValueOnce(['old']);
  await resolve('example.com', 'TXT');

  expect(await resolve('example.com', 'TXT')).toEqual(['old']);
});

test('queries again after a minute', async () => {
  const { clock, query, resolve } = createCache();
  query.mockResolvedValueOnce(['old']);
  await resolve('example.com', 'TXT');
  clock.advanceBy(MINUTE_MS);

  expect(await resolve('example.com', 'TXT')).toEqual(['new']);
});

test.each([
  ['ENOTFOUND', 1],
  ['ETIMEOUT', 2],
])('after %s, two lookups make %d queries', async (code, expectedCount) => {
  const { query, resolve } = createCache();
  query.mockRejectedValue(Object.assign(new Error(code), { code }));

  await expect(resolve('example.com', 'TXT')).rejects.toThrow(code);
  await expect(resolve('example.com', 'TXT')).rejects.toThrow(code);

  expect(query).toHaveBeenCalledTimes(expectedCount);
});
