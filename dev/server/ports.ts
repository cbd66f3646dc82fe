import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { toListenError } from '@inbox/server/platform/startup-error';

export const LOOPBACK_HOST = '127.0.0.1';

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

export async function assertPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((error: unknown) => {
    throw toListenError(error, { host, port, settingName: 'PORT' });
  });
  await once(server.close(), 'close');
}

/** Chooses below the ephemeral range, where an outgoing connection cannot take the port first. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(10_000, 32_000);
  return assertPortIsFree(LOOPBACK_HOST, port).then(() => port, findFreePort);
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
