import type { Logger } from 'pino';
import type { Providers } from '../providers/providers';
import type { Settings } from '../settings';
import type { BackgroundTasks } from './background-tasks';
import type { WriteInBatch } from './batched-write';
import type { DatabasePool } from './db/database';
import type { EventBus } from './event-bus';
import type { Mailer } from './mail/mailer';
import type { Lane } from './socket/lane';
import type { Clock } from './time';

/** The process-wide dependencies that every feature receives. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  db: DatabasePool;
  writeInBatch: WriteInBatch;
  bus: EventBus;
  backgroundTasks: BackgroundTasks;
  mailer: Mailer;
  providers: Providers;
  getLane: (name: string) => Lane;
  /** The module that a worker thread loads to parse inbound mail. */
  mailParserWorkerUrl: URL;
}
