import { randomUUID } from 'node:crypto';
import type { CallEvent } from '@inbox/server/providers/call-control';
import type { CarrierOptions } from '../carrier-options';
import type { IncomingSipCall } from '../sip/incoming-call';
import type { CallParties } from '../sip/phone-network';
import type { SipCall } from '../sip/sip-call';
import type { CallContext, CarrierCall } from './carrier-call';
import { startInboundCall } from './inbound-call';
import { startOutboundCall } from './outbound-call';

/** An ended call is kept this long, so that a retried "place_call" command cannot restart it. */
const ENDED_CALL_RETENTION_MS = 60_000;

export interface CallRegistry {
  addInboundCall: (phone: IncomingSipCall, parties: CallParties) => void;
  /** Returns the existing call if `callId` is already registered. */
  addOutboundCall: (callId: string, dialPhone: () => Promise<SipCall>) => CarrierCall;
  findById: (callId: string) => CarrierCall | undefined;
  findByTicket: (ticket: string) => CarrierCall | undefined;
  endAllCalls: () => void;
}

export function createCallRegistry(
  options: CarrierOptions,
  onEvent: (event: CallEvent) => void,
): CallRegistry {
  const callsById = new Map<string, CarrierCall>();

  const createContext = (callId: string): CallContext => ({
    callId,
    options,
    publishEvent(event) {
      if (event.type === 'ended') {
        setTimeout(() => callsById.delete(callId), ENDED_CALL_RETENTION_MS).unref();
      }
      onEvent(event);
    },
  });

  return {
    addInboundCall(phone, parties) {
      const callId = randomUUID();
      callsById.set(callId, startInboundCall(createContext(callId), phone));
      onEvent({ type: 'incoming', callId, ...parties });
    },
    addOutboundCall(callId, dialPhone) {
      const call = callsById.get(callId) ?? startOutboundCall(createContext(callId), dialPhone);
      callsById.set(callId, call);
      return call;
    },
    findById: (callId) => callsById.get(callId),
    findByTicket: (ticket) => [...callsById.values()].find((call) => call.device.hasTicket(ticket)),
    endAllCalls() {
      for (const call of callsById.values()) call.end('failed');
    },
  };
}
