import type pg from 'pg';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * graphile-worker 0.17 releases its LISTEN connection twice if that fails while the worker pool
 * stops. pg would throw where nothing can catch it, which ends the process.
 */
export function ignoreRepeatedReleases(pool: pg.Pool): void {
  const connect = pool.connect.bind(pool);

  function connectWithCallback(callback: ConnectCallback): void {
    connect((error, client, release) => {
      let isReleased = false;
      callback(error, client, (releaseError?: Error) => {
        if (isReleased) return;
        isReleased = true;
        release(releaseError);
      });
    });
  }

  Object.assign(pool, {
    connect: (callback?: ConnectCallback) => (callback ? connectWithCallback(callback) : connect()),
  });
}
