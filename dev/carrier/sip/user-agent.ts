import { randomUUID } from 'node:crypto';
import { parseUri, type NameAddress, type Request } from 'sip';
import { openRtpSession } from '../rtp/rtp-session';
import type { UdpAddress } from '../udp-socket';
import { createDialog, type Dialog, type DialogOptions } from './dialog';
import { ALLOW_HEADER } from './dialog-requests';
import { receiveSipCall, type IncomingSipCall } from './incoming-call';
import { monitorPeer } from './monitor-peer';
import { placeSipCall } from './outgoing-call';
import { parseRemoteMedia } from './sdp';
import type { SipCall } from './sip-call';
import { openSipEndpoint, type SipAddress, type SipEndpoint } from './sip-endpoint';

/** Where a phone can be called: the URI it answers to, and the address its requests come from. */
export type SipLocation = Pick<DialogOptions, 'peer' | 'remoteTarget'>;

export interface UserAgentOptions {
  address: SipAddress;
  peerTimeoutMs: number;
  onCall: (call: IncomingSipCall, invite: Request, caller: SipLocation) => void;
  /** Must send the response. Without it REGISTER is not allowed. */
  onRegister?: (request: Request, location: SipLocation) => void;
}

/** Places and receives SIP calls. The carrier and the softphone are each built on one. */
export interface UserAgent {
  endpoint: SipEndpoint;
  getLocalUri: (user: string) => string;
  dial: (call: { from: string; to: string; location: SipLocation }) => Promise<SipCall>;
  /** Hangs up every call. */
  stop: () => void;
}

type Parties = SipLocation & Pick<DialogOptions, 'sipCallId' | 'local' | 'remote'>;

function addTag(nameAddress: NameAddress): NameAddress {
  return { ...nameAddress, params: { tag: randomUUID() } };
}

export function getUriUser(uri: string): string {
  return parseUri(uri)?.user ?? '';
}

export async function startUserAgent(options: UserAgentOptions): Promise<UserAgent> {
  const callsBySipCallId = new Map<string, SipCall>();
  const endpoint = await openSipEndpoint(options.address, handleRequest);
  const hostAndPort = `${endpoint.publicHost}:${endpoint.port}`;
  const getLocalUri = (user: string): string => `sip:${user}@${hostAndPort}`;

  async function openCall<Call extends SipCall>(
    parties: Parties,
    startCall: (dialog: Dialog) => Call,
  ): Promise<Call> {
    const media = await openRtpSession(endpoint.host, parties.peer.address);
    const dialog = createDialog({ ...parties, endpoint, media, localTarget: `sip:${hostAndPort}` });
    const call = startCall(dialog);
    callsBySipCallId.set(parties.sipCallId, call);
    void call.answered.then(() => monitorPeer(dialog, options.peerTimeoutMs));
    void call.ended.then(() => callsBySipCallId.delete(parties.sipCallId));
    return call;
  }

  function receiveInvite(invite: Request, caller: SipLocation): void {
    if (invite.content && !parseRemoteMedia(invite.content)) {
      endpoint.sendResponse(invite, 'Not Acceptable Here');
      return;
    }
    const { from, to, 'call-id': sipCallId } = invite.headers;
    const parties = { ...caller, sipCallId, local: addTag(to), remote: from };
    openCall(parties, (dialog) => receiveSipCall(dialog, invite)).then(
      (call) => options.onCall(call, invite, caller),
      () => endpoint.sendResponse(invite, 'Service Unavailable'),
    );
  }

  function handleRequest(request: Request, peer: UdpAddress): void {
    const { method, headers } = request;
    const call = callsBySipCallId.get(headers['call-id']);
    const location = { peer, remoteTarget: (headers.contact?.[0] ?? headers.from).uri };
    const needsCall = Boolean(headers.to.params?.tag) || ['BYE', 'CANCEL'].includes(method);

    if (call) call.handleRequest(request);
    else if (method === 'REGISTER' && options.onRegister) options.onRegister(request, location);
    else if (method === 'ACK') return;
    else if (needsCall) endpoint.sendResponse(request, 'Call Does Not Exist');
    else if (method === 'INVITE') receiveInvite(request, location);
    else if (method === 'OPTIONS') endpoint.sendResponse(request, 'OK', { headers: ALLOW_HEADER });
    else endpoint.sendResponse(request, 'Method Not Allowed', { headers: ALLOW_HEADER });
  }

  return {
    endpoint,
    getLocalUri,
    dial({ from, to, location }) {
      const [local, remote] = [addTag({ uri: getLocalUri(from) }), { uri: getLocalUri(to) }];
      return openCall({ ...location, sipCallId: randomUUID(), local, remote }, placeSipCall);
    },
    stop() {
      for (const call of callsBySipCallId.values()) call.hangUp();
      endpoint.close();
    },
  };
}
