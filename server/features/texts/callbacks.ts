import {
  INBOUND_SMS_PATH,
  inboundSmsSchema,
  SMS_RECEIPT_PATH,
  smsReceiptSchema,
  type SmsReceipt,
} from '@inbox/core/contract/sms-callbacks';
import { MEGABYTE } from '@inbox/core/limits';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { ApiError, parseInput } from '../../platform/http/api-error';
import { setRawBodyParser } from '../../platform/http/body-parsers';
import { writeWorkspace } from '../../platform/workspace-write';
import { advanceSendStatus, type SendOutcome } from '../inbox/send-queue';
import { receiveText } from './receive-text';

const INBOUND_ROUTE_OPTIONS: RouteShorthandOptions = {
  // 5 MB of media in base64, plus the record.
  bodyLimit: 8 * MEGABYTE,
  // A carrier needs none of the headers that are meant for browsers.
  helmet: false,
  config: { cors: false },
};

const jsonSchema = v.pipe(v.string(), v.parseJson(undefined, 'The body must be JSON.'));

async function applyReceipt(context: ServerContext, receipt: SmsReceipt): Promise<void> {
  const item = await context.db
    .selectFrom('items')
    .select(['id', 'workspaceId'])
    .where('sendKey', '=', receipt.idempotency_key)
    .where('kind', '=', 'sms')
    .executeTakeFirst();
  // The text was deleted or resent under a new key. Redelivering the receipt would not help.
  if (!item) return;
  const { status, reason = 'The carrier couldn’t deliver it.' } = receipt;
  const outcome: SendOutcome =
    status === 'failed' ? { status, reason, isRejected: true } : { status };
  await writeWorkspace(context, item.workspaceId, (write) =>
    advanceSendStatus(write, item.id, outcome),
  );
}

/** The carrier's routes, signed as Standard Webhooks. Each answers 200 only after its commit. */
export function registerSmsCallbacks(scope: FastifyInstance, context: ServerContext): void {
  const webhook = new Webhook(context.settings.callbackSecret);

  function readSignedPayload(request: FastifyRequest): unknown {
    const body = (request.body as Buffer | undefined)?.toString() ?? '';
    try {
      webhook.verify(body, request.headers as Record<string, string>, { jsonParse: false });
    } catch (error) {
      if (!(error instanceof WebhookVerificationError)) throw error;
      throw new ApiError(401, { code: 'invalid_signature', message: `${error.message}.` });
    }
    return parseInput(jsonSchema, body);
  }

  // The signature covers the raw body, so Fastify must not parse it first.
  setRawBodyParser(scope);

  scope.post(INBOUND_SMS_PATH, INBOUND_ROUTE_OPTIONS, async (request) => {
    const sms = parseInput(inboundSmsSchema, readSignedPayload(request));
    await receiveText(context, sms, String(request.headers['webhook-id']));
    return {};
  });

  scope.post(SMS_RECEIPT_PATH, async (request) => {
    await applyReceipt(context, parseInput(smsReceiptSchema, readSignedPayload(request)));
    return {};
  });
}
