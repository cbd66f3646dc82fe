import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { HEARTBEAT_INTERVAL_MS } from '@inbox/core/contract/socket';
import type { OnboardedBusiness } from '@inbox/dev/client/onboard-business';
import { createDataRuntime } from '../../app/data/create-data-runtime';
import { createFakePlatform } from '../stand-ins/fake-platform';
import { listAllItems } from '../support/list-all-items';
import { waitUntil } from '../support/wait-until';
import type { Cluster } from './cluster';
import type { JobRecovery } from './job-recovery';
import { checkMessages } from './message-checks';
import { BUSINESS_COUNT, type Plan } from './plan';
import { injectProviderFaults } from './provider-faults';
import { assertEmpty, type Report } from './report';
import { runTraffic } from './traffic';

const MAX_JOB_RECOVERY_MS = 10_000;
const QUEUE_DRAIN_TIMEOUT_MS = 120_000;

/** Runs the app's whole data layer: its socket, change puller and replica reducer. */
function startApp(apiUrl: string, { token, api }: OnboardedBusiness) {
  const runtime = createDataRuntime({
    apiUrl,
    providers: {},
    platform: createFakePlatform({ token }),
  });
  const getReplica = () => runtime.store.getState().replica;

  async function assertEqualToServer() {
    const snapshot = await waitUntil(async () => {
      const changes = await api.getChanges();
      assert.equal(getReplica().cursor, changes.sequence);
      return changes;
    }, 3 * HEARTBEAT_INTERVAL_MS);
    const replica = getReplica();
    assert.deepEqual(replica.business, snapshot.business);
    for (const table of ['conversations', 'contacts', 'items'] as const) {
      assertEmpty(snapshot[table].filter((row) => !isDeepStrictEqual(row, replica[table][row.id])));
    }
    // The replica also holds items that are too old for a snapshot.
    const itemsById = new Map((await listAllItems(api)).map((item) => [item.id, item]));
    assertEmpty(
      Object.values(replica.items).filter(
        (item) => !isDeepStrictEqual(item, itemsById.get(item.id)),
      ),
    );
  }

  return { assertEqualToServer, stop: runtime.start() };
}

async function checkJobs({ runCheck }: Report, cluster: Cluster, recoveries: JobRecovery[]) {
  const jobCount = recoveries.reduce((sum, recovery) => sum + recovery.jobCount, 0);
  const maxDurationMs = Math.max(...recoveries.map(({ durationMs }) => durationMs));
  console.log(
    `${jobCount} jobs were in progress at a fault; the slowest resumed in ${maxDurationMs} ms`,
  );

  await runCheck('interrupted jobs resume within 10 seconds', () => {
    assert.notEqual(jobCount, 0, 'No job was in progress at any fault');
    assertEmpty(recoveries.filter(({ durationMs }) => durationMs > MAX_JOB_RECOVERY_MS));
  });
  await runCheck('nothing stays queued', () =>
    waitUntil(async () => {
      const { rows } = await cluster.database.query(
        "select kind, body from items where status = 'queued' and send_at is null",
      );
      assertEmpty(rows);
    }, QUEUE_DRAIN_TIMEOUT_MS),
  );
}

export async function runMessageScenario(
  report: Report,
  cluster: Cluster,
  { messages, rounds }: Plan,
) {
  const businesses = await Promise.all(
    Array.from({ length: BUSINESS_COUNT }, () => cluster.createBusiness()),
  );
  injectProviderFaults(cluster, messages);
  const app = startApp(cluster.origin, businesses[0]!);
  try {
    await checkJobs(report, cluster, await runTraffic(cluster, businesses, rounds));
    const items = (await Promise.all(businesses.map(({ api }) => listAllItems(api)))).flat();
    await checkMessages(report, cluster, { messages, items });
    await report.runCheck('a connected app ends equal to the server', app.assertEqualToServer);
  } finally {
    app.stop();
  }
}
