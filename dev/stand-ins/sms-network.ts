import { randomUUID } from 'node:crypto';
import {
  INBOUND_SMS_PATH,
  SMS_RECEIPT_PATH,
  type InboundSmsRecord,
  type SmsReceipt,
} from '@inbox/core/contract/sms-callbacks';
import { emptySchema } from '@inbox/core/fields/common';
import type { OutboundSms, SmsSender } from '@inbox/server/providers/telephony';
import { Webhook } from 'standardwebhooks';
import { parseResponse } from '../client/api-client';

/** A text to a number with this suffix is rejected, so that the failed state can be tried. */
export const LANDLINE_SUFFIX = '5550100';

export interface SmsNetwork extends SmsSender {
  /** Every text that a business has sent, oldest first. */
  sentTexts: (OutboundSms & { sentAt: string })[];
  /** Posts one signed callback. Throws an ApiClientError if the server refuses it. */
  postInboundText: (record: InboundSmsRecord) => Promise<void>;
  postReceipt: (receipt: SmsReceipt) => Promise<void>;
}

/** The text half of the local carrier. */
export function createSmsNetwork({
  origin,
  callbackSecret,
}: {
  origin: string;
  callbackSecret: string;
}): SmsNetwork {
  const webhook = new Webhook(callbackSecret);
  const sentTexts: SmsNetwork['sentTexts'] = [];
  const usedKeys = new Set<string>();

  async function postCallback(path: string, payload: object): Promise<void> {
    const [id, now, body] = [randomUUID(), new Date(), JSON.stringify(payload)];
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': webhook.sign(id, now, body),
    };
    await parseResponse(await fetch(origin + path, { method: 'POST', headers, body }), emptySchema);
  }

  const postReceipt = (receipt: SmsReceipt): Promise<void> =>
    postCallback(SMS_RECEIPT_PATH, receipt);

  return {
    sentTexts,
    postReceipt,
    postInboundText: (record) =>
      postCallback(INBOUND_SMS_PATH, { received_at: new Date().toISOString(), ...record }),
    sendSms(sms) {
      if (sms.to.endsWith(LANDLINE_SUFFIX)) {
        return Promise.resolve({ outcome: 'rejected', reason: 'That number can’t receive texts.' });
      }
      if (!usedKeys.has(sms.idempotencyKey)) {
        usedKeys.add(sms.idempotencyKey);
        sentTexts.push({ ...sms, sentAt: new Date().toISOString() });
        // Carriers lose receipts too; the text then stays "sent".
        postReceipt({ idempotency_key: sms.idempotencyKey, status: 'delivered' }).catch(
          () => undefined,
        );
      }
      return Promise.resolve({ outcome: 'accepted' });
    },
  };
}
