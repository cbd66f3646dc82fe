import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

const POLL_INTERVAL_MS = 100;
const MAX_DURATION_MS = 30_000;

// An attempt is listed while it runs, is locked by a dead worker, or has failed and awaits a retry.
const SELECT_OPEN_ATTEMPTS = `
  select format('%s %s, attempt %s', task_identifier, id, attempts) as label
  from graphile_worker.jobs where attempts > 0 and attempts < max_attempts`;

async function listOpenAttempts(database: pg.Pool) {
  const { rows } = await database.query<{ label: string }>(SELECT_OPEN_ATTEMPTS);
  return rows.map((row) => row.label);
}

/** Measures how long it takes until every job now in progress has completed or started again. */
export async function measureJobRecovery(database: pg.Pool) {
  const startTime = Date.now();
  let pendingAttempts = await listOpenAttempts(database);
  const jobCount = pendingAttempts.length;
  let slowestAttempt: string | undefined;
  while (pendingAttempts.length > 0 && Date.now() - startTime < MAX_DURATION_MS) {
    slowestAttempt = pendingAttempts[0];
    await sleep(POLL_INTERVAL_MS);
    const openAttempts = await listOpenAttempts(database);
    pendingAttempts = pendingAttempts.filter((label) => openAttempts.includes(label));
  }
  return { jobCount, slowestAttempt, durationMs: Date.now() - startTime };
}

export type JobRecovery = Awaited<ReturnType<typeof measureJobRecovery>>;
