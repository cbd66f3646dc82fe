import type { MessageParts, NameAddress, Request, Response } from 'sip';
import { createDeferred } from '../create-deferred';
import type { RtpSession } from '../rtp/rtp-session';
import type { UdpAddress } from '../udp-socket';
import { parseRemoteMedia, writeAnswer, writeOffer, type LocalMedia } from './sdp';
import type { SipEndpoint } from './sip-endpoint';

export type SipEndReason = 'remote_hung_up' | 'hung_up' | 'busy' | 'no_answer' | 'failed';

export interface DialogOptions {
  endpoint: SipEndpoint;
  media: RtpSession;
  /** Every request goes to this address, whatever host `remoteTarget` names. */
  peer: UdpAddress;
  sipCallId: string;
  local: NameAddress;
  localTarget: string;
  remote: NameAddress;
  remoteTarget: string;
}

/** The state that both ends of a SIP call keep (RFC 3261, section 12). */
export interface Dialog extends Pick<DialogOptions, 'endpoint' | 'media' | 'peer' | 'local'> {
  ended: Promise<SipEndReason>;
  hasEnded: () => boolean;
  /** Idempotent. Closes the media and sends nothing. */
  end: (reason: SipEndReason) => void;
  endWithBye: (reason: SipEndReason) => void;
  sendRequest: (
    method: string,
    parts?: MessageParts,
    onResponse?: (response: Response) => void,
  ) => Request;
  /** Acknowledges a 2xx response to an INVITE, and adopts its tag and target. */
  sendAck: (response: Response) => void;
  createOffer: () => MessageParts;
  createAnswer: (offer: string) => MessageParts;
  /** Returns false, and changes nothing, if `sdp` has no usable audio. */
  applyRemoteSdp: (sdp?: string) => boolean;
}

export function createDialog(options: DialogOptions): Dialog {
  const { endpoint, media, peer, sipCallId, local, localTarget } = options;
  const ended = createDeferred<SipEndReason>();
  let { remote, remoteTarget } = options;
  let sequenceNumber = 0;
  let sdpVersion = 0;
  let hasEnded = false;

  const sendRequest: Dialog['sendRequest'] = (method, parts, onResponse) => {
    if (!parts?.headers?.cseq) sequenceNumber += 1;
    const request: Request = {
      method,
      uri: remoteTarget,
      headers: {
        via: [endpoint.createVia()],
        'max-forwards': '70',
        from: local,
        to: remote,
        'call-id': sipCallId,
        cseq: { seq: sequenceNumber, method },
        ...parts?.headers,
      },
      content: parts?.content,
    };
    endpoint.sendRequest(request, peer, onResponse);
    return request;
  };

  function createSdpParts(writeSdp: (localMedia: LocalMedia) => string): MessageParts {
    sdpVersion += 1;
    return {
      headers: { contact: [{ uri: localTarget }], 'content-type': 'application/sdp' },
      content: writeSdp({ address: endpoint.publicHost, port: media.port, version: sdpVersion }),
    };
  }

  function end(reason: SipEndReason): void {
    hasEnded = true;
    media.close();
    ended.resolve(reason);
  }

  return {
    endpoint,
    media,
    peer,
    local,
    ended: ended.promise,
    hasEnded: () => hasEnded,
    end,
    endWithBye(reason) {
      if (!hasEnded) sendRequest('BYE');
      end(reason);
    },
    sendRequest,
    sendAck({ headers }) {
      remote = headers.to;
      remoteTarget = headers.contact?.[0]?.uri ?? remoteTarget;
      sendRequest('ACK', { headers: { cseq: { seq: headers.cseq.seq, method: 'ACK' } } });
    },
    createOffer: () => createSdpParts(writeOffer),
    createAnswer: (offer) => createSdpParts((localMedia) => writeAnswer(localMedia, offer)),
    applyRemoteSdp(sdp = '') {
      const remoteMedia = parseRemoteMedia(sdp);
      if (remoteMedia) media.setRemoteMedia(remoteMedia);
      return remoteMedia !== null;
    },
  };
}
