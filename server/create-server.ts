import type { AddressInfo } from 'node:net';
import { createFeatures } from './create-features';
import { createProviders } from './create-providers';
import { createSessionFinder } from './features/auth/sessions';
import { migrations } from './migrations/migrations';
import { createBackgroundTasks } from './platform/background-tasks';
import { createWriteBatcher } from './platform/batched-write';
import { startWithCleanup } from './platform/cleanup-stack';
import type { ServerContext } from './platform/context';
import { connectDatabase } from './platform/db/database';
import { applyMigrations } from './platform/db/migrate';
import { startEventBus } from './platform/event-bus';
import { createHttpServer } from './platform/http/create-http-server';
import { migrateJobQueue, startJobRunner } from './platform/jobs/job-runner';
import { createLogger } from './platform/logger';
import { createMailer } from './platform/mail/mailer';
import { createSocketHub } from './platform/socket/socket-hub';
import { toListenError } from './platform/startup-error';
import { systemClock, type Clock } from './platform/time';
import type { ProviderFactories } from './providers/providers';
import type { Settings } from './settings';

export interface ServerOptions {
  settings: Settings;
  providers: ProviderFactories;
  /** The entry point supplies it, because only it knows whether the server runs bundled. */
  mailParserWorkerUrl: URL;
  clock?: Clock;
  /** If false, the server enqueues jobs and leaves them to another server on the database. */
  shouldRunJobs?: boolean;
}

export interface RunningServer {
  context: ServerContext;
  /** The bound ports by name ("http", "smtp"), which differ from the settings when those are 0. */
  ports: { http: number } & Record<string, number>;
  /** Stops accepting work, completes the work in progress and closes every connection. */
  stop: () => Promise<void>;
}

/** Migrates the database and starts every listener. Throws a StartupError for operator mistakes. */
export function createServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mailParserWorkerUrl, clock = systemClock, shouldRunJobs = true } = options;
  const { databaseUrl, host, port } = settings;

  return startWithCleanup(async (cleanups) => {
    const logger = createLogger(settings.logLevel);
    const db = await connectDatabase(settings, logger);
    cleanups.add(() => db.destroy());
    await applyMigrations(db, migrations);
    await migrateJobQueue(db, databaseUrl, logger);

    const bus = await startEventBus(db, databaseUrl, logger);
    cleanups.add(bus.close);
    const mailer = createMailer({ settings, db });
    cleanups.add(mailer.close);
    const backgroundTasks = createBackgroundTasks(logger);
    const findSession = createSessionFinder({ db, clock });
    const socketHub = createSocketHub({ db, bus, backgroundTasks }, findSession);
    const { getLane } = socketHub;
    const providers = await createProviders(options.providers, { getLane, logger, cleanups });
    cleanups.add(backgroundTasks.waitUntilIdle);

    const context: ServerContext = {
      settings,
      logger,
      clock,
      db,
      writeInBatch: createWriteBatcher({ db, bus, clock, backgroundTasks, logger }),
      bus,
      backgroundTasks,
      mailer,
      providers,
      getLane,
      mailParserWorkerUrl,
    };
    const features = createFeatures(context);
    if (shouldRunJobs) {
      const jobs = features.flatMap((feature) => feature.jobs ?? []);
      const jobRunner = await startJobRunner(jobs, databaseUrl, logger);
      cleanups.add(jobRunner.stop);
    }

    const featurePorts: Record<string, number> = {};
    for (const feature of features) {
      cleanups.add(() => feature.stop?.());
      Object.assign(featurePorts, await feature.start?.());
    }

    const http = await createHttpServer(context, { features, findSession, socketHub });
    cleanups.add(() => http.close());
    cleanups.add(socketHub.close);
    await http.listen({ host, port }).catch((error: unknown) => {
      throw toListenError(error, { host, port, settingName: 'PORT' });
    });
    const httpPort = (http.server.address() as AddressInfo).port;
    return { context, ports: { ...featurePorts, http: httpPort }, stop: cleanups.run };
  });
}
