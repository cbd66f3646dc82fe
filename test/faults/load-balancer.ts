import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';

/** Forwards each TCP connection on `port` to one of the current target ports, round-robin. */
export async function startLoadBalancer(port: number, listTargetPorts: () => number[]) {
  let connectionCount = 0;
  const server = createServer({ noDelay: true }, (client) => {
    const targetPorts = listTargetPorts();
    connectionCount += 1;
    const targetPort = targetPorts[connectionCount % targetPorts.length]!;
    const target = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    pipeline(client, target, client, () => {
      client.destroy();
      target.destroy();
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return { stop: () => void server.close() };
}
