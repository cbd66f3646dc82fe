import { createSocket } from 'node:dgram';
import { once } from 'node:events';

export interface UdpAddress {
  address: string;
  port: number;
}

export interface UdpSocket {
  port: number;
  /** A no-op after `close`. */
  send: (datagram: Buffer, target: UdpAddress) => void;
  onDatagram: (listener: (datagram: Buffer, source: UdpAddress) => void) => void;
  close: () => void;
}

export async function openUdpSocket(host: string, port = 0): Promise<UdpSocket> {
  const socket = createSocket('udp4').bind(port, host);
  await once(socket, 'listening');
  let isOpen = true;
  return {
    port: socket.address().port,
    send(datagram, target) {
      // A send error is equivalent to packet loss, which SIP and RTP both tolerate.
      if (isOpen) socket.send(datagram, target.port, target.address, () => undefined);
    },
    onDatagram: (listener) => socket.on('message', listener),
    close() {
      if (!isOpen) return;
      isOpen = false;
      socket.removeAllListeners('message');
      // dgram sends on a later tick, so closing at once would drop a final BYE.
      setImmediate(() => socket.close());
    },
  };
}
