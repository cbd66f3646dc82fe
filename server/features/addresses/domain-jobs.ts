import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import {
  bindJob,
  createRecurringJob,
  defineJob,
  enqueueJob,
  type BoundJob,
} from '../../platform/jobs/jobs';
import { addMilliseconds, MINUTE_MS } from '../../platform/time';
import { checkDomain } from './check-domain';
import { getDomain } from './domains';

const CHECK_INTERVAL_MS = 100;
const MAX_SWEEP_DURATION_MS = 50 * MINUTE_MS;

const checkDomainJob = defineJob({
  name: 'check-domain',
  pool: 'background',
  payloadSchema: v.object({ workspaceId: v.string(), id: v.string() }),
});

/** Enqueues one job per domain, staggered so that other background jobs run between them. */
export async function enqueueDomainChecks({ db }: ServerContext): Promise<void> {
  const domains = await db.selectFrom('domains').select(['id', 'workspaceId']).execute();
  const intervalMs = Math.min(CHECK_INTERVAL_MS, MAX_SWEEP_DURATION_MS / domains.length);
  const startedAt = new Date();
  for (const [index, domain] of domains.entries()) {
    await enqueueJob(db, checkDomainJob, domain, {
      key: `check-domain:${domain.id}`,
      runAt: addMilliseconds(startedAt, index * intervalMs),
    });
  }
}

export function bindDomainJobs(context: ServerContext): BoundJob[] {
  return [
    createRecurringJob('enqueue-domain-checks', '17 * * * *', () => enqueueDomainChecks(context)),
    bindJob(checkDomainJob, async ({ workspaceId, id }) => {
      await checkDomain(context, await getDomain(context.db, workspaceId, id));
    }),
  ];
}
