import { randomUUID } from 'node:crypto';
import { parseRtpPacket, type RtpPacket } from '@inbox/dev/carrier/rtp/rtp-packet';
import { openUdpSocket } from '@inbox/dev/carrier/udp-socket';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { parse, type Message, type Request, type Response } from 'sip';
import { waitUntil } from './wait-until';

export const RAW_CLIENT_NUMBER = '+14155550177';

interface RequestOptions {
  from?: string;
  to?: string;
  sequenceNumber?: number;
  headers?: string[];
  sdp?: string;
}

/** One SIP call with no automatic behaviour: it sends only what the test writes. */
export async function openRawSipClient(sipPort: number) {
  const socket = await openUdpSocket(LOOPBACK_HOST);
  const mediaSocket = await openUdpSocket(LOOPBACK_HOST);
  const sipCallId = randomUUID();
  const messages: Message[] = [];
  const rtpPackets: RtpPacket[] = [];
  socket.onDatagram((datagram) => messages.push(parse(datagram)!));
  mediaSocket.onDatagram((datagram) => rtpPackets.push(parseRtpPacket(datagram)!));

  const sendText = (text: string) =>
    socket.send(Buffer.from(text, 'latin1'), { address: LOOPBACK_HOST, port: sipPort });

  function formatRequest(method: string, options: RequestOptions = {}) {
    const { from = RAW_CLIENT_NUMBER, to = '+14155550900', sequenceNumber = 1, sdp = '' } = options;
    const branch = `z9hG4bK-${sequenceNumber}-${method === 'CANCEL' ? 'INVITE' : method}`;
    return [
      `${method} sip:${to}@${LOOPBACK_HOST}:${sipPort} SIP/2.0`,
      `Via: SIP/2.0/UDP ${LOOPBACK_HOST}:${socket.port};branch=${branch}`,
      `From: <sip:${from}@${LOOPBACK_HOST}>;tag=caller`,
      `To: <sip:${to}@${LOOPBACK_HOST}>`,
      `Call-ID: ${sipCallId}`,
      `CSeq: ${sequenceNumber} ${method}`,
      `Contact: <sip:${from}@${LOOPBACK_HOST}:${socket.port}>`,
      ...(options.headers ?? []),
      `Content-Length: ${sdp.length}`,
      '',
      sdp,
    ].join('\r\n');
  }

  const listResponses = (status: number, sequenceNumber = 1) =>
    messages.filter(
      (message): message is Response =>
        'status' in message &&
        message.status === status &&
        message.headers.cseq.seq === sequenceNumber,
    );

  return {
    rtpPackets,
    sendText,
    formatRequest,
    listResponses,
    sendRequest: (method: string, options?: RequestOptions) =>
      sendText(formatRequest(method, options)),
    formatSdp: (payloadTypes = '0', ...extraLines: string[]) =>
      [
        'v=0',
        `o=- 1 1 IN IP4 ${LOOPBACK_HOST}`,
        's=-',
        `c=IN IP4 ${LOOPBACK_HOST}`,
        't=0 0',
        `m=audio ${mediaSocket.port} RTP/AVP ${payloadTypes}`,
        ...extraLines,
        '',
      ].join('\r\n'),
    waitForResponse: (status: number, sequenceNumber?: number) =>
      waitUntil(() => {
        const [response] = listResponses(status, sequenceNumber);
        if (!response) throw new Error(`No ${status} response has arrived`);
        return response;
      }),
    waitForRequest: (method: string) =>
      waitUntil(() => {
        const request = messages.find((message) => (message as Request).method === method);
        if (!request) throw new Error(`No ${method} request has arrived`);
        return request as Request;
      }),
    close() {
      socket.close();
      mediaSocket.close();
    },
  };
}

export type RawSipClient = Awaited<ReturnType<typeof openRawSipClient>>;
