import { createCipheriv, createDecipheriv, generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import type { Settings } from '../../settings';
import type { Database } from '../db/database';
import { deriveKey } from '../secrets';

const CIPHER = 'aes-256-gcm';
const KEY_PURPOSE = 'dkim-keys';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export interface DkimKey {
  selector: string;
  /** DER in base64, as the DNS record holds it. */
  publicKey: string;
  /** IV, ciphertext and authentication tag in base64, under a key derived from SECRET_KEY. */
  encryptedPrivateKey: string;
}

function encryptPrivateKey(secretKey: string, privateKeyPem: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey, KEY_PURPOSE), iv);
  const parts = [iv, cipher.update(privateKeyPem), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

/** Returns the key as PEM. Throws if `secretKey` is not the one that encrypted it. */
export function decryptPrivateKey(secretKey: string, key: DkimKey): string {
  const bytes = Buffer.from(key.encryptedPrivateKey, 'base64');
  const iv = bytes.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(CIPHER, deriveKey(secretKey, KEY_PURPOSE), iv);
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
  const ciphertext = bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

export async function generateDkimKey(secretKey: string): Promise<DkimKey> {
  const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return {
    selector: `inbox-${randomBytes(3).toString('hex')}`,
    publicKey: publicKey.toString('base64'),
    encryptedPrivateKey: encryptPrivateKey(secretKey, privateKey),
  };
}

export function getDkimRecord(domainName: string, key: DkimKey): { host: string; value: string } {
  return {
    host: `${key.selector}._domainkey.${domainName}`,
    value: `v=DKIM1; k=rsa; p=${key.publicKey}`,
  };
}

/** Returns the key of MAIL_DOMAIN. The first call in any process generates it. */
export async function getAppDkimKey(db: Database, settings: Settings): Promise<DkimKey> {
  const domainName = settings.mailDomain;
  const query = db.selectFrom('appDkimKeys').select('dkimKey').where('domainName', '=', domainName);
  const stored = await query.executeTakeFirst();
  if (stored) return stored.dkimKey;

  await db
    .insertInto('appDkimKeys')
    .values({ domainName, dkimKey: JSON.stringify(await generateDkimKey(settings.secretKey)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await query.executeTakeFirstOrThrow()).dkimKey;
}
