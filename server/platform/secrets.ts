import { createHash, hkdfSync, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(content: string | Buffer): Buffer {
  return createHash('sha256').update(content).digest();
}

/** Derives an independent 256-bit key from SECRET_KEY for each `purpose`. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
}
