import { getErrorCode } from '../startup-error';

export function isUniqueViolation(error: unknown): boolean {
  return getErrorCode(error) === '23505';
}
