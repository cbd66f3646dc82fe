import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getErrorCode } from '@inbox/server/platform/error-code';
import { toListenError } from '@inbox/server/platform/startup-error';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the ephemeral range, so that the kernel assigns none of these to another socket.
const MIN_FREE_PORT = 10_000;
const FREE_PORT_COUNT = 11_000;

/** Where the local stack listens. A port of 0 selects a free one. */
export interface StackAddresses {
  host: string;
  /** The host in printed URLs and mailed links. */
  publicHost: string;
  ports: {
    api: number;
    customerPhone: number;
    smtp: number;
    sip: number;
    app: number;
    payments: number;
    dnsPage: number;
  };
}

async function bindPort(host: string, port: number): Promise<Server> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  return server;
}

export async function assertPortIsFree(host: string, port: number): Promise<void> {
  const server = await bindPort(host, port).catch((error: unknown) => {
    throw toListenError(error, { host, port, settingName: 'PORT' });
  });
  await once(server.close(), 'close');
}

/**
 * Returns a loopback port that no other call, in any process, returns while this process lives.
 * The port is unbound until the caller listens and between its restarts, so a second port stays
 * bound as its lock.
 */
export async function findFreePort(): Promise<number> {
  const port = MIN_FREE_PORT + randomInt(FREE_PORT_COUNT);
  try {
    const lock = await bindPort(LOOPBACK_HOST, port + FREE_PORT_COUNT);
    lock.unref();
    const probe = await bindPort(LOOPBACK_HOST, port);
    await once(probe.close(), 'close');
    return port;
  } catch (error) {
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
}

export async function allocateFreeAddresses(): Promise<StackAddresses> {
  const ports = {
    api: await findFreePort(),
    customerPhone: 0,
    smtp: 0,
    sip: 0,
    app: 0,
    payments: 0,
    dnsPage: 0,
  };
  return { host: LOOPBACK_HOST, publicHost: LOOPBACK_HOST, ports };
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? LOOPBACK_HOST
  );
}

export function getDevAddresses(host: string, api: number): StackAddresses {
  return {
    host,
    publicHost: host === '0.0.0.0' ? findLanAddress() : host,
    ports: {
      api,
      customerPhone: api + 1,
      smtp: api + 2,
      sip: api + 3,
      app: api + 4,
      payments: api + 5,
      dnsPage: api + 6,
    },
  };
}
