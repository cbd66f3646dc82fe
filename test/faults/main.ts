import { parseArgs } from 'node:util';
import { runCallScenarios } from './call-scenarios';
import { startCluster } from './cluster';
import { runMessageScenario } from './message-scenario';
import { createPlan } from './plan';
import { assertEmpty, createReport } from './report';

const FULL_SIZE = { messageCount: 10_000, killCount: 20 };
const SHORT_SIZE = { messageCount: 600, killCount: 3 };

async function main() {
  const { values } = parseArgs({
    options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
  });
  const seed = Number(values.seed);
  if (!Number.isSafeInteger(seed)) {
    console.error('--seed must be an integer. Usage: npm run test:faults -- [--short] [--seed N]');
    return 2;
  }
  const size = values.short ? SHORT_SIZE : FULL_SIZE;
  console.log(
    `Seed ${seed}: ${size.messageCount} messages, ${size.killCount} SIGKILLs, ` +
      `${size.killCount} rounds of cut database connections`,
  );

  const report = createReport();
  const cluster = await startCluster();
  try {
    await runMessageScenario(report, cluster, createPlan({ seed, ...size }));
    await runCallScenarios(report, cluster);
  } finally {
    await report.runCheck('no server process exits by itself', () =>
      assertEmpty(cluster.instances.flatMap((instance) => instance.crashReports)),
    );
    await cluster.stop();
  }
  console.log(`${report.counts.passed} passed, ${report.counts.failed} failed`);
  return report.counts.failed === 0 ? 0 : 1;
}

// A scenario that timed out can leave sockets open, which must not keep the process alive.
void main().then((exitCode) => process.exit(exitCode));
