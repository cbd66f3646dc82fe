import { getErrorCode } from '../error-code';

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === '23505';
}
