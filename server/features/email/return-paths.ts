import { createHmac, timingSafeEqual } from 'node:crypto';
import { deriveKey } from '../../platform/secrets';

const RETURN_PATH_LOCAL_PART = /^bounce\+([0-9a-f]{32})([0-9a-f]{24})$/;

function computeTag(secretKey: string, sendKeyHex: string): string {
  const hmac = createHmac('sha256', deriveKey(secretKey, 'return-paths'));
  // 96 bits keep the local part within the 64 characters that SMTP allows.
  return hmac.update(sendKeyHex).digest('hex').slice(0, 24);
}

/** Returns an unguessable envelope sender, so that only the recipient's side can report a bounce. */
export function createReturnPath(secretKey: string, sendKey: string, domainName: string): string {
  const sendKeyHex = sendKey.replaceAll('-', '');
  return `bounce+${sendKeyHex}${computeTag(secretKey, sendKeyHex)}@${domainName}`;
}

/** Returns the send key, or null unless `createReturnPath` made the lower-case `localPart`. */
export function parseReturnPath(secretKey: string, localPart: string): string | null {
  const [, sendKeyHex, tag] = RETURN_PATH_LOCAL_PART.exec(localPart) ?? [];
  if (!sendKeyHex || !tag) return null;
  const expectedTag = computeTag(secretKey, sendKeyHex);
  return timingSafeEqual(Buffer.from(tag), Buffer.from(expectedTag)) ? sendKeyHex : null;
}
