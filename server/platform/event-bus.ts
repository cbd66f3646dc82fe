import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import { openDedicatedConnection } from './db/dedicated-connection';

export type BusEvent =
  | { type: 'sequence'; workspaceId: string; sequence: number }
  | { type: 'workspace_message'; workspaceId: string; lane: string; payload: unknown }
  | { type: 'device_message'; deviceId: string; lane: string; payload: unknown }
  | { type: 'device_revoked'; deviceId: string };

/** Best-effort broadcast to every server process. The socket heartbeat repairs lost events. */
export interface EventBus {
  publish: (event: BusEvent) => void;
  subscribe: (listener: (event: BusEvent) => void) => void;
  close: () => Promise<void>;
}

const CHANNEL = 'inbox_events';
const BATCH_DELAY_MS = 20;
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;

export async function startEventBus(
  db: Database,
  databaseUrl: string,
  logger: Logger,
): Promise<EventBus> {
  const processId = randomUUID();
  const listeners: ((event: BusEvent) => void)[] = [];
  const pendingPayloads: string[] = [];
  let lastFlush = Promise.resolve();

  function dispatchEvent(event: BusEvent): void {
    for (const listener of listeners) listener(event);
  }

  // NOTIFY takes a global lock at commit, so it runs in batches outside the writing transactions.
  async function flushPayloads(): Promise<void> {
    const payloads = pendingPayloads.splice(0);
    if (payloads.length === 0) return;
    try {
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        db,
      );
    } catch (error) {
      logger.warn({ err: error, eventCount: payloads.length }, 'NOTIFY failed');
    }
  }

  function queueFlush(): void {
    lastFlush = lastFlush.then(flushPayloads);
  }

  const connection = await openDedicatedConnection({
    databaseUrl,
    logger,
    async onConnect(client) {
      client.on('notification', ({ payload = '' }) => {
        const [originId, event] = JSON.parse(payload) as [string, BusEvent];
        if (originId !== processId) dispatchEvent(event);
      });
      await client.query(`listen ${CHANNEL}`);
    },
  });

  return {
    publish(event) {
      const payload = JSON.stringify([processId, event]);
      if (Buffer.byteLength(payload) > MAX_NOTIFY_PAYLOAD_BYTES) {
        throw new RangeError(`"${event.type}" event exceeds ${MAX_NOTIFY_PAYLOAD_BYTES} bytes`);
      }
      dispatchEvent(event);
      pendingPayloads.push(payload);
      if (pendingPayloads.length === 1) setTimeout(queueFlush, BATCH_DELAY_MS);
    },
    subscribe: (listener) => listeners.push(listener),
    async close() {
      queueFlush();
      await lastFlush;
      await connection.close();
    },
  };
}
