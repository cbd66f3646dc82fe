import {
  generateBranch,
  makeResponse,
  makeTransactionLayer,
  parse,
  stringify,
  type Connection,
  type Message,
  type MessageParts,
  type Request,
  type Response,
  type Via,
} from 'sip';
import { openUdpSocket, type UdpAddress } from '../udp-socket';
import { SIP_STATUS, type ReasonPhrase } from './sip-status';

const REQUIRED_HEADERS = ['via', 'from', 'to', 'call-id', 'cseq'];

export interface SipAddress {
  /** The address to bind. */
  host: string;
  /** The address that peers are told to use. */
  publicHost: string;
  port: number;
}

/** SIP's transport and transaction layers: retransmits messages and absorbs duplicates. */
export interface SipEndpoint extends SipAddress {
  createVia: () => Via;
  /** A request that times out gets a 408 response. */
  sendRequest: (
    request: Request,
    peer: UdpAddress,
    onResponse?: (response: Response) => void,
  ) => void;
  sendResponse: (request: Request, reason: ReasonPhrase, parts?: MessageParts) => void;
  close: () => void;
}

/**
 * Uses the `sip` package without its transport, which cannot bind a free port, report a bind error
 * or reach another port of its own host, and which resolves the hosts that a message names.
 */
export async function openSipEndpoint(
  { host, publicHost, port }: SipAddress,
  onRequest: (request: Request, source: UdpAddress) => void,
): Promise<SipEndpoint> {
  const socket = await openUdpSocket(host, port);
  const transactions = makeTransactionLayer();

  const createConnection = (peer: UdpAddress): Connection => ({
    protocol: 'UDP',
    send: (message: Message) => socket.send(Buffer.from(stringify(message), 'latin1'), peer),
    release: () => undefined,
  });

  function receiveRequest(request: Request, source: UdpAddress): void {
    const transaction = transactions.getServer(request);
    if (transaction) {
      transaction.message(request, source);
      return;
    }
    Object.assign(request.headers.via[0].params, { received: source.address, rport: source.port });
    if (request.method !== 'ACK') {
      transactions.createServerTransaction(request, createConnection(source));
    }
    onRequest(request, source);
  }

  socket.onDatagram((datagram, source) => {
    const message = parse(datagram);
    if (!message || !REQUIRED_HEADERS.every((name) => name in message.headers)) return;
    if ('method' in message) receiveRequest(message, source);
    else transactions.getClient(message)?.message(message, source);
  });

  return {
    host,
    publicHost,
    port: socket.port,
    createVia: () => ({
      protocol: 'UDP',
      host: publicHost,
      port: socket.port,
      params: { branch: generateBranch(), rport: null },
    }),
    sendRequest(request, peer, onResponse = () => undefined) {
      if (request.method === 'ACK') createConnection(peer).send(request);
      else transactions.createClientTransaction(createConnection(peer), request, onResponse);
    },
    sendResponse(request, reason, parts) {
      transactions
        .getServer(request)
        ?.send(makeResponse(request, SIP_STATUS[reason], reason, parts));
    },
    close() {
      // A client transaction starts on the next tick, so a final BYE is not yet sent.
      setImmediate(() => {
        transactions.destroy();
        socket.close();
      });
    },
  };
}
