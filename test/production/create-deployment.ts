import { randomUUID } from 'node:crypto';
import { onboardBusiness } from '@inbox/dev/client/onboard-business';
import { findFreePort, LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { LOCAL_ENVIRONMENT } from '@inbox/dev/server/start-stack';
import { startDnsServer } from '@inbox/dev/stand-ins/dns/start-dns-server';
import { startMailCatcher } from '@inbox/dev/stand-ins/mail-catcher';
import { listAllNumbers } from '@inbox/dev/stand-ins/number-supply';
import { createSmsNetwork } from '@inbox/dev/stand-ins/sms-network';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import type { Environment } from '@inbox/server/settings';
import { TEST_PASSWORD } from '../support/test-business';
import { createTestDatabase } from '../support/test-database';
import { buildServer } from './build-server';
import { startSmsGateway } from './sms-gateway';
import { spawnServer } from './spawn-server';

/**
 * Builds the server and prepares what outlives its processes: a database, ports and stand-ins.
 * It uses no jest API, so scripts can call it too.
 */
export function createDeployment() {
  return startWithCleanup(async (cleanups) => {
    const build = await buildServer();
    cleanups.add(build.remove);
    const database = await createTestDatabase();
    cleanups.add(database.drop);
    const mailCatcher = await startMailCatcher();
    cleanups.add(mailCatcher.stop);
    const dnsServer = await startDnsServer({ host: LOOPBACK_HOST, pagePort: 0 });
    cleanups.add(dnsServer.stop);

    const [httpPort, smtpPort] = [await findFreePort(), await findFreePort()];
    const origin = `http://${LOOPBACK_HOST}:${httpPort}`;
    const smsNetwork = createSmsNetwork({
      origin,
      callbackSecret: LOCAL_ENVIRONMENT.CALLBACK_SECRET,
    });
    const smsGateway = await startSmsGateway(smsNetwork);
    cleanups.add(smsGateway.stop);

    const environment = {
      ...LOCAL_ENVIRONMENT,
      LOG_LEVEL: 'info',
      PROVIDERS_MODULE: build.providersModulePath,
      SMS_GATEWAY_URL: smsGateway.url,
      DATABASE_URL: database.url,
      HOST: LOOPBACK_HOST,
      PORT: String(httpPort),
      INBOUND_SMTP_PORT: String(smtpPort),
      PUBLIC_URL: origin,
      SMTP_URL: mailCatcher.url,
      DNS_SERVERS: dnsServer.address,
    };
    const unusedNumbers = listAllNumbers();

    /** A second concurrent process needs its own PORT and INBOUND_SMTP_PORT in `overrides`. */
    function spawnProcess(overrides: Environment = {}) {
      const serverProcess = spawnServer(build.mainPath, { ...environment, ...overrides });
      cleanups.add(() => serverProcess.stop('SIGKILL'));
      return serverProcess;
    }

    return {
      build,
      databaseUrl: database.url,
      origin,
      smtpPort,
      smsNetwork,
      mailCatcher,
      dnsServer,
      spawnProcess,
      async startProcess(overrides?: Environment) {
        const serverProcess = spawnProcess(overrides);
        await serverProcess.waitUntilStarted();
        return serverProcess;
      },
      createBusiness(localPart = `acme-${randomUUID().slice(0, 8)}`) {
        return onboardBusiness(origin, {
          localPart,
          email: `${localPart}@example.com`,
          password: TEST_PASSWORD,
          name: 'Acme Plumbing',
          timeZone: 'America/New_York',
          number: unusedNumbers.shift()!,
        });
      },
      stop: cleanups.run,
    };
  });
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
