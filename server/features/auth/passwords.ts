import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldError } from '../../platform/http/api-error';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const REPEATED_PATTERN = /^(.{1,4})\1+$/;

// Keyboards differ in how they encode accented characters.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Returns the argon2id hash. Throws a 400 ApiError for `field` if the password is a common one. */
export async function hashNewPassword(password: string, field: string): Promise<string> {
  if (COMMON_PASSWORDS.has(password.toLowerCase()) || REPEATED_PATTERN.test(password)) {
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
