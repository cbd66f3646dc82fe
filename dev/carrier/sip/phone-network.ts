import {
  normalizeSender,
  parsePhoneNumber,
  WITHHELD_ADDRESS,
} from '@inbox/core/rules/phone-numbers';
import type { Headers } from 'sip';
import type { IncomingSipCall } from './incoming-call';
import type { SipCall } from './sip-call';
import { getUriUser, startUserAgent, type SipLocation, type UserAgentOptions } from './user-agent';

const DEFAULT_EXPIRES_SEC = 3600;
const CALLER_ID_PATTERN = /^[!-~]{1,64}$/;
/** The values with which a caller withholds its number (RFC 3323 and RFC 3325). */
const PRIVACY_PATTERN = /\b(id|user)\b/i;

export interface CallParties {
  from: string;
  to: string;
}

interface PhoneNetworkOptions extends Pick<UserAgentOptions, 'address' | 'peerTimeoutMs'> {
  onCall: (call: IncomingSipCall, parties: CallParties) => void;
}

/** The carrier's SIP side, addressed by phone number. */
export interface PhoneNetwork {
  port: number;
  /** Rejects if no phone has registered or called from `to`. */
  dial: (parties: CallParties) => Promise<SipCall>;
  stop: () => void;
}

function parseUriNumber(uri: string): string | null {
  return parsePhoneNumber(getUriUser(uri));
}

function getCallerId({ from, privacy = '' }: Headers): string {
  const user = getUriUser(from.uri);
  const isWithheld = PRIVACY_PATTERN.test(privacy) || !CALLER_ID_PATTERN.test(user);
  return isWithheld ? WITHHELD_ADDRESS : normalizeSender(user);
}

export async function startPhoneNetwork(options: PhoneNetworkOptions): Promise<PhoneNetwork> {
  const locationsByNumber = new Map<string, SipLocation>();

  const userAgent = await startUserAgent({
    ...options,
    onCall(call, { uri, headers }, location) {
      const callerNumber = parseUriNumber(headers.from.uri);
      if (callerNumber) locationsByNumber.set(callerNumber, location);
      const to = parseUriNumber(uri);
      if (to) options.onCall(call, { from: getCallerId(headers), to });
      else call.reject('Not Found');
    },
    onRegister(request, location) {
      const { to, contact: [contact] = [], expires = DEFAULT_EXPIRES_SEC } = request.headers;
      const number = parseUriNumber(to.uri);
      if (!number) {
        userAgent.endpoint.sendResponse(request, 'Not Found');
        return;
      }
      const expiresSec = Number(contact?.params?.expires ?? expires);
      if (expiresSec > 0) {
        locationsByNumber.set(number, location);
        const binding = { uri: location.remoteTarget, params: { expires: expiresSec } };
        userAgent.endpoint.sendResponse(request, 'OK', { headers: { contact: [binding] } });
        return;
      }
      // Another phone may have registered the number since.
      const isCurrentPhone = locationsByNumber.get(number)?.peer.port === location.peer.port;
      if (isCurrentPhone) locationsByNumber.delete(number);
      userAgent.endpoint.sendResponse(request, 'OK');
    },
  });

  return {
    port: userAgent.endpoint.port,
    async dial({ from, to }) {
      const location = locationsByNumber.get(to);
      if (!location) throw new Error(`No phone is registered for ${to}`);
      return userAgent.dial({ from, to, location });
    },
    stop: userAgent.stop,
  };
}
