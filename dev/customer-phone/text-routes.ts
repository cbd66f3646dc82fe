import { inboundSmsSchema } from '@inbox/core/contract/sms-callbacks';
import { normalizeSender } from '@inbox/core/rules/phone-numbers';
import { prepareFile } from '@inbox/server/platform/files/prepare-file';
import { parseInput } from '@inbox/server/platform/http/api-error';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { SmsNetwork } from '../stand-ins/sms-network';
import type { HostFile } from './file-host';
import type { PhoneText } from './page-models';

const senderSchema = v.pipe(v.string(), v.transform(normalizeSender));
const sentQuerySchema = v.object({ from: v.optional(senderSchema) });
const threadQuerySchema = v.object({ customer: senderSchema, business: senderSchema });

export function registerTextRoutes(
  http: FastifyInstance,
  smsNetwork: SmsNetwork,
  hostFile: HostFile,
): void {
  const customerTexts: PhoneText[] = [];
  const businessTexts: PhoneText[] = [];

  function listBusinessTexts(): PhoneText[] {
    for (const { from, to, body, sentAt, media } of smsNetwork.sentTexts.slice(
      businessTexts.length,
    )) {
      businessTexts.push({ from, to, body, sentAt, files: media.map(hostFile) });
    }
    return businessTexts;
  }

  http.post('/texts', async (request) => {
    const { media, ...text } = parseInput(inboundSmsSchema, request.body);
    const record = { ...text, from: normalizeSender(text.from), to: normalizeSender(text.to) };
    const sentAt = new Date().toISOString();
    await smsNetwork.postInboundText(media.length > 0 ? { ...record, media } : record);
    const files = await Promise.all(
      media.map(({ name, content_base64 }) =>
        prepareFile({ name, content: Buffer.from(content_base64, 'base64') }),
      ),
    );
    customerTexts.push({ ...record, sentAt, files: files.map(hostFile) });
    return {};
  });

  http.get('/texts', (request) => {
    const query = parseInput(sentQuerySchema, request.query);
    return smsNetwork.sentTexts
      .filter((text) => !query.from || text.from === query.from)
      .map(({ from, to, body }) => ({ from, to, body }));
  });

  http.get('/thread', (request): PhoneText[] => {
    const { customer, business } = parseInput(threadQuerySchema, request.query);
    return [
      ...customerTexts.filter((text) => text.from === customer && text.to === business),
      ...listBusinessTexts().filter((text) => text.from === business && text.to === customer),
    ].sort((a, b) => a.sentAt.localeCompare(b.sentAt));
  });
}
