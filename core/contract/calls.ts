import * as v from 'valibot';
import { phoneNumberSchema } from '../fields/addresses';
import { createTextSchema, emptySchema, idSchema } from '../fields/common';
import { LIMITS } from '../limits';
import { contactSchema } from '../models/contact';
import { itemSchema } from '../models/item';
import { isEmergencyNumber } from '../rules/phone-numbers';
import type { RouteTable } from './route';

export const CALLS_LANE = 'calls';

/** The customer on a call, as they were when it started. */
const callPartySchema = v.object({
  conversationId: v.string(),
  address: v.string(),
  name: v.string(),
  /** The snippet of the customer's last text, email or voicemail. */
  lastMessage: v.nullable(v.string()),
  canReceiveTexts: v.boolean(),
});

/** What the server sends on CALLS_LANE: one call as the receiving device should see it. */
export const callUpdateSchema = v.object({
  callId: v.string(),
  /** "connecting", "dialing" and "active" go only to the device that holds the call. */
  status: v.picklist(['ringing', 'connecting', 'dialing', 'active', 'ended']),
  party: callPartySchema,
  /** Set when the status is "ended" and the reason is worth showing. */
  outcome: v.nullable(v.picklist(['answered_elsewhere', 'busy', 'no_answer', 'failed'])),
  handledByMemberId: v.nullable(v.string()),
});

/** What a device sends on CALLS_LANE while it presents a call. The server replies with an update. */
export const callAcknowledgementSchema = v.object({
  type: v.literal('acknowledge'),
  callId: idSchema,
});

/** Accepts a number as typed or pasted and outputs E.164. */
export const dialedNumberSchema = v.pipe(
  v.string('Enter a phone number.'),
  v.check(
    (typed) => !isEmergencyNumber(typed),
    'Your business number can’t call 911 or 988. Use your phone’s own dialer.',
  ),
  phoneNumberSchema,
);

const recentCallPageSchema = v.object({
  items: v.array(itemSchema),
  contacts: v.array(contactSchema),
  nextCursor: v.nullable(v.string()),
});

export type CallParty = v.InferOutput<typeof callPartySchema>;
export type CallUpdate = v.InferOutput<typeof callUpdateSchema>;
export type CallAcknowledgement = v.InferOutput<typeof callAcknowledgementSchema>;
export type RecentCallPage = v.InferOutput<typeof recentCallPageSchema>;

export const callRoutes = {
  listRecentCalls: {
    method: 'GET',
    path: '/v1/calls',
    summary: 'List calls and voicemails, newest first',
    access: 'member',
    input: v.object({ cursor: v.optional(v.string()) }),
    output: recentCallPageSchema,
  },
  placeCall: {
    method: 'POST',
    path: '/v1/calls',
    summary: 'Call a number from the business number, and get the ticket to join the call',
    access: 'member',
    input: v.object({ id: idSchema, to: dialedNumberSchema }),
    output: v.object({ ticket: v.string(), party: callPartySchema }),
  },
  answerCall: {
    method: 'POST',
    path: '/v1/calls/:id/answer',
    summary: 'Claim a ringing call for this device, and get the ticket to join it',
    access: 'member',
    input: v.object({ id: idSchema }),
    output: v.object({ ticket: v.string() }),
  },
  declineCall: {
    method: 'POST',
    path: '/v1/calls/:id/decline',
    summary: 'Stop this member’s devices ringing, and optionally text the caller',
    access: 'member',
    input: v.object({
      id: idSchema,
      text: v.optional(
        v.object({
          id: idSchema,
          body: v.pipe(
            createTextSchema('A text', LIMITS.textBodyLength),
            v.nonEmpty('Write a message first.'),
          ),
        }),
      ),
    }),
    output: emptySchema,
  },
  endCall: {
    method: 'POST',
    path: '/v1/calls/:id/end',
    summary: 'Hang up the call that this device holds',
    access: 'member',
    allowedWhenCanceled: true,
    input: v.object({ id: idSchema }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
