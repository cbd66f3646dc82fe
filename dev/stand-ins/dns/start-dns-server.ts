import { createSocket } from 'node:dgram';
import { once } from 'node:events';

export interface LocalDnsServer {
  /** The value for DNS_SERVERS. */
  address: string;
  /** The page for publishing records. */
  pageUrl: string;
  stop: () => Promise<void>;
}

export async function startDnsServer({
  host,
  pagePort,
}: {
  host: string;
  pagePort: number;
}): Promise<LocalDnsServer> {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    address: `127.0.0.1:${socket.address().port}`,
    pageUrl: `http://${host}:${pagePort}`,
    stop: () => new Promise((resolve) => socket.close(resolve)),
  };
}
