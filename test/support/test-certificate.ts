import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

const DER_TAGS = { integer: 2, bits: 3, oid: 6, text: 12, time: 23, sequence: 48, set: 49 };
const ED25519_OID = Buffer.from('2b6570', 'hex');
const COMMON_NAME_OID = Buffer.from('550403', 'hex');

/** Supports contents of up to 255 bytes. */
function encodeDer(tag: keyof typeof DER_TAGS, ...parts: (Buffer | string)[]) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const length = content.length < 128 ? [content.length] : [0x81, content.length];
  return Buffer.concat([Buffer.from([DER_TAGS[tag], ...length]), content]);
}

/** Node cannot issue certificates, and the repository holds no private key, so this builds one. */
export function createSelfSignedCertificate(commonName: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const algorithm = encodeDer('sequence', encodeDer('oid', ED25519_OID));
  const attribute = [encodeDer('oid', COMMON_NAME_OID), encodeDer('text', commonName)];
  const name = encodeDer('sequence', encodeDer('set', encodeDer('sequence', ...attribute)));
  const fields = encodeDer(
    'sequence',
    encodeDer('integer', '\x01'),
    algorithm,
    name,
    encodeDer('sequence', encodeDer('time', '200101000000Z'), encodeDer('time', '491231000000Z')),
    name,
    publicKey.export({ type: 'spki', format: 'der' }),
  );
  const signature = encodeDer('bits', '\0', sign(null, fields, privateKey));
  return {
    cert: new X509Certificate(encodeDer('sequence', fields, algorithm, signature)).toString(),
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}
