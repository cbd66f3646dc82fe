import { findFreePort } from './ports';

test('findFreePort never repeats a port, although the caller has not bound it', async () => {
  // Among this many random ports without a lock, about seven would be repeats.
  const portCount = 400;
  const ports = new Set<number>();
  for (let index = 0; index < portCount; index++) ports.add(await findFreePort());

  expect(ports.size).toBe(portCount);
});
