import { randomUUID } from 'node:crypto';
import { EventEmitter, on } from 'node:events';
import { WITHHELD_ADDRESS } from '@inbox/core/rules/phone-numbers';
import type { Headers } from 'sip';
import { LOOPBACK_HOST } from '../../server/ports';
import { isSuccess } from '../sip/sip-status';
import { getUriUser, startUserAgent } from '../sip/user-agent';
import { createSoftphoneCall, type SoftphoneCall } from './softphone-call';

const PEER_TIMEOUT_MS = 30_000;
const REGISTRATION_EXPIRES_SEC = 3600;

export interface SoftphoneOptions {
  /** The carrier's IPv4 address on this machine. The softphone binds it too. */
  host?: string;
  sipPort: number;
  /** The customer's number, in E.164. */
  number: string;
}

export interface IncomingSoftphoneCall extends SoftphoneCall {
  from: string;
  answer: () => void;
  rejectAsBusy: () => void;
}

/** A customer's phone, which reaches the carrier over real SIP and RTP. */
export interface Softphone {
  /** Resolves once the INVITE is queued, before any response. */
  dial: (to: string, options?: { isCallerIdWithheld?: boolean }) => Promise<SoftphoneCall>;
  /** Resolves with the oldest incoming call that it has not yet returned. */
  waitForCall: () => Promise<IncomingSoftphoneCall>;
  /** Hangs up every call and unregisters. */
  stop: () => void;
}

/** Resolves once `number` is registered with the carrier. */
export async function startSoftphone(options: SoftphoneOptions): Promise<Softphone> {
  const { host = LOOPBACK_HOST, sipPort, number } = options;
  const peer = { address: host, port: sipPort };
  const events = new EventEmitter();
  const incomingCalls = on(events, 'call');

  const userAgent = await startUserAgent({
    address: { host, publicHost: host, port: 0 },
    peerTimeoutMs: PEER_TIMEOUT_MS,
    onCall: (call, invite) =>
      events.emit('call', {
        ...createSoftphoneCall(call),
        from: getUriUser(invite.headers.from.uri),
        answer: call.answer,
        rejectAsBusy: () => call.reject('Busy Here'),
      } satisfies IncomingSoftphoneCall),
  });

  function sendRegister(expiresSec: number): Promise<number> {
    const uri = `sip:${number}@${host}:${sipPort}`;
    const headers: Headers = {
      via: [userAgent.endpoint.createVia()],
      from: { uri, params: { tag: randomUUID() } },
      to: { uri },
      'call-id': randomUUID(),
      cseq: { seq: 1, method: 'REGISTER' },
      contact: [{ uri: userAgent.getLocalUri(number) }],
      expires: String(expiresSec),
    };
    const request = { method: 'REGISTER', uri: `sip:${host}:${sipPort}`, headers };
    return new Promise((resolve) => {
      userAgent.endpoint.sendRequest(request, peer, ({ status }) => resolve(status));
    });
  }

  const status = await sendRegister(REGISTRATION_EXPIRES_SEC);
  if (!isSuccess(status)) {
    userAgent.stop();
    throw new Error(`REGISTER for ${number} failed with status ${status}`);
  }

  return {
    async dial(to, { isCallerIdWithheld = false } = {}) {
      const from = isCallerIdWithheld ? WITHHELD_ADDRESS : number;
      const location = { peer, remoteTarget: `sip:${to}@${host}:${sipPort}` };
      return createSoftphoneCall(await userAgent.dial({ from, to, location }));
    },
    async waitForCall() {
      const [call] = (await incomingCalls.next()).value as [IncomingSoftphoneCall];
      return call;
    },
    stop() {
      void sendRegister(0);
      userAgent.stop();
    },
  };
}
