import { deserialize, serialize } from 'node:v8';
import { LIMITS } from '@inbox/core/limits';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import type { SmsSender } from '@inbox/server/providers/telephony';
import { fastify } from 'fastify';

const CONTENT_TYPE = 'application/octet-stream';

/** Serves `sender` to other processes. V8 serialization preserves the Buffers of picture texts. */
export async function startSmsGateway(sender: SmsSender) {
  const http = fastify({ bodyLimit: 2 * LIMITS.textAttachmentBytes, forceCloseConnections: true });
  http.addContentTypeParser(CONTENT_TYPE, { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  http.post<{ Body: Buffer }>('/', ({ body }) => sender.sendSms(deserialize(body)));
  const url = await http.listen({ host: LOOPBACK_HOST, port: 0 });
  return { url, stop: () => http.close() };
}

export function createSmsGatewayClient(gatewayUrl: string): SmsSender {
  return {
    async sendSms(sms) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'content-type': CONTENT_TYPE },
        body: new Uint8Array(serialize(sms)),
      });
      if (!response.ok) throw new Error(`SMS gateway returned ${response.status}`);
      return response.json();
    },
  };
}
