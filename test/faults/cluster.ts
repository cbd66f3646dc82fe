import { spawnCarrier } from '@inbox/dev/carrier/spawn-carrier';
import { findFreePort, LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import type { Environment } from '@inbox/server/settings';
import pg from 'pg';
import { createDeployment, type Deployment } from '../production/create-deployment';
import type { ServerProcess } from '../production/spawn-server';
import { startLoadBalancer } from './load-balancer';

// Only provider timeouts and daily limits differ from the defaults. Job recovery has no settings.
const SETTINGS = {
  SEND_TIMEOUT_MS: '2000',
  SEND_RETRY_DELAY_MS: '100',
  RING_TIMEOUT_MS: '10000',
  RING_ACKNOWLEDGE_TIMEOUT_MS: '10000',
  DAILY_TEXT_LIMIT: '100000',
  DAILY_EMAIL_LIMIT: '100000',
};

const TERMINATE_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = $1`;

/** One server, whose ports outlive its processes. */
async function startInstance(deployment: Deployment, name: string, settings: Environment) {
  const ports = { http: await findFreePort(), smtp: await findFreePort() };
  const environment = {
    ...settings,
    PGAPPNAME: name,
    PORT: String(ports.http),
    INBOUND_SMTP_PORT: String(ports.smtp),
  };
  const crashReports: string[] = [];
  let serverProcess: ServerProcess;
  let isRunning = false;

  async function start() {
    serverProcess = await deployment.startProcess(environment);
    isRunning = true;
    const { exitCode, stderrLines } = serverProcess;
    void exitCode.then((code) => {
      if (code !== null) {
        crashReports.push(`${name} exited with ${code}: ${stderrLines.join('\n')}`);
      }
    });
  }

  await start();
  return {
    name,
    ports,
    origin: `http://${LOOPBACK_HOST}:${ports.http}`,
    crashReports,
    start,
    isRunning: () => isRunning,
    hasLogged: (text: string) => serverProcess.stdoutLines.some((line) => line.includes(text)),
    async kill() {
      await serverProcess.stop('SIGKILL');
      isRunning = false;
    },
  };
}

export type Instance = Awaited<ReturnType<typeof startInstance>>;

/** Two built servers on one database and one carrier, behind the deployment's HTTP and SMTP ports. */
export function startCluster() {
  return startWithCleanup(async (cleanups) => {
    const carrier = await spawnCarrier();
    cleanups.add(carrier.stop);
    const deployment = await createDeployment();
    cleanups.add(deployment.stop);
    const database = new pg.Pool({ connectionString: deployment.databaseUrl, max: 2 });
    cleanups.add(() => database.end());

    const settings = { ...SETTINGS, CARRIER_CONTROL_URL: carrier.controlUrl };
    const instances = await Promise.all(
      ['server-1', 'server-2'].map((name) => startInstance(deployment, name, settings)),
    );
    const publicPorts = {
      http: Number(new URL(deployment.origin).port),
      smtp: deployment.smtpPort,
    };
    for (const protocol of ['http', 'smtp'] as const) {
      const balancer = await startLoadBalancer(publicPorts[protocol], () =>
        instances.filter(({ isRunning }) => isRunning()).map(({ ports }) => ports[protocol]),
      );
      cleanups.add(balancer.stop);
    }

    return {
      ...deployment,
      database,
      instances,
      sipPort: carrier.sipPort,
      cutConnections: ({ name }: Instance) => database.query(TERMINATE_CONNECTIONS, [name]),
      stop: cleanups.run,
    };
  });
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
