import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECT_TIMEOUT_MS } from './database';

const RECONNECT_DELAY_MS = 250;

interface DedicatedConnectionOptions {
  databaseUrl: string;
  logger: Logger;
  /** Restores session state, such as LISTEN or advisory locks, on every new connection. */
  onConnect: (client: pg.Client) => Promise<void>;
}

/** Holds one connection outside the pool and reconnects until `close` is called. */
export async function openDedicatedConnection({
  databaseUrl,
  logger,
  onConnect,
}: DedicatedConnectionOptions): Promise<{ close: () => Promise<void> }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function logFailure(error: unknown): void {
    logger.warn({ err: error }, 'Dedicated database connection failed');
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => void connectClient().catch(logFailure), RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', logFailure).once('end', scheduleReconnect);
    try {
      await client.connect();
      await onConnect(client);
    } catch (error) {
      await client.end();
      scheduleReconnect();
      throw error;
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client.end();
  }

  try {
    await connectClient();
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}
