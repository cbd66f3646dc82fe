import { createHmac, timingSafeEqual } from 'node:crypto';
import { idSchema } from '@inbox/core/fields/common';
import { getFileUrl } from '@inbox/core/models/file-urls';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/http/api-error';
import { deriveKey } from '../../platform/secrets';
import { addMilliseconds, MINUTE_MS } from '../../platform/time';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

const linkQuerySchema = v.object({
  business: idSchema,
  expires: v.string(),
  signature: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

function computeSignature({ settings }: ServerContext, signedValues: string[]): Buffer {
  return createHmac('sha256', deriveKey(settings.secretKey, 'file-links'))
    .update(signedValues.join(':'))
    .digest();
}

export function createFileLink(
  context: ServerContext,
  workspaceId: string,
  fileId: string,
): { url: string; expiresAt: string } {
  const expiresAt = addMilliseconds(context.clock.now(), LINK_LIFETIME_MS);
  const expires = String(expiresAt.getTime());
  const signature = computeSignature(context, [workspaceId, fileId, expires]).toString('hex');
  const query = new URLSearchParams({ business: workspaceId, expires, signature });
  return { url: `${getFileUrl(fileId)}?${query.toString()}`, expiresAt: expiresAt.toISOString() };
}

/** Returns the link's workspace ID. Throws a 403 ApiError if the link is altered or expired. */
export function verifyFileLink(context: ServerContext, fileId: string, query: unknown): string {
  if (v.is(linkQuerySchema, query) && Number(query.expires) > context.clock.now().getTime()) {
    const expectedSignature = computeSignature(context, [query.business, fileId, query.expires]);
    if (timingSafeEqual(expectedSignature, Buffer.from(query.signature, 'hex'))) {
      return query.business;
    }
  }
  throw new ApiError(403, {
    code: 'link_expired',
    message: 'This link has expired. Open the file again from the app.',
  });
}
