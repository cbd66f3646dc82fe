import { hash, verify } from '@node-rs/argon2';
import { createFieldError } from '../../platform/http/api-error';

const REPEATED_PATTERN = /^(.{1,4})\1+$/;

// Keyboards differ in how they encode accented characters.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

async function isCommonPassword(password: string): Promise<boolean> {
  // Imported on first use, because the dictionary adds about 10 MB to the process.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return dictionary['passwords-common'].includes(password.toLowerCase());
}

/** Returns the argon2id hash. Throws a 400 ApiError for `field` if the password is a common one. */
export async function hashNewPassword(password: string, field: string): Promise<string> {
  if (REPEATED_PATTERN.test(password) || (await isCommonPassword(password))) {
    throw createFieldError(
      field,
      'That password is too common. Choose one that is harder to guess.',
    );
  }
  return hash(normalizePassword(password));
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal accounts. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hash(password);
  return false;
}
