import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';

/** Each pool has its own workers, so slow jobs in one cannot delay jobs in another. */
export type JobPool = 'deadlines' | 'texts' | 'mail' | 'background';

/** A job runs at least once and is retried with backoff if it throws, so it must be idempotent. */
export interface JobDefinition<Payload> {
  name: string;
  pool: JobPool;
  payloadSchema: v.GenericSchema<Payload>;
}

export interface BoundJob {
  name: string;
  pool: JobPool;
  /** A five-field crontab pattern in UTC. One process runs each occurrence. */
  schedule?: string;
  run: (payload: unknown) => Promise<void>;
}

export function defineJob<Payload>(definition: JobDefinition<Payload>): JobDefinition<Payload> {
  return definition;
}

export function bindJob<Payload>(
  { name, pool, payloadSchema }: JobDefinition<Payload>,
  handler: (payload: Payload) => Promise<void>,
): BoundJob {
  return {
    name,
    pool,
    async run(payload) {
      try {
        await handler(v.parse(payloadSchema, payload));
      } catch (error) {
        // A job can outlive its workspace or row. There is then nothing left to do or to retry.
        const isSubjectDeleted = error instanceof ApiError && error.status === 404;
        if (!isSubjectDeleted) throw error;
      }
    },
  };
}

export function createRecurringJob(
  name: string,
  schedule: string,
  run: () => Promise<void>,
): BoundJob {
  return { name, pool: 'background', schedule, run };
}

interface EnqueueOptions {
  runAt?: Date | string;
  /** A pending job with the same key is replaced. */
  key?: string;
}

/** Pass a transaction as `db` to commit the job together with the write that needs it. */
export async function enqueueJob<Payload>(
  db: Database,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null}::timestamptz,
      job_key => ${options.key ?? null}::text
    )`.execute(db);
}
