import { apiErrorSchema } from '@inbox/core/contract/route';
import * as v from 'valibot';

/** Returns the message of an API error. Other errors are not written for users. */
export function getErrorMessage(error: unknown): string {
  return v.is(apiErrorSchema, error) ? error.message : 'Something went wrong. Try again.';
}
