import { apiErrorSchema } from '@inbox/core/contract/route';
import * as v from 'valibot';

const errorWithStatusSchema = v.object({
  /** The HTTP status, or 0 if there was no usable response. */
  status: v.number(),
  ...apiErrorSchema.entries,
});

export type ApiError = v.InferOutput<typeof errorWithStatusSchema>;

export const OFFLINE_ERROR: ApiError = {
  status: 0,
  code: 'offline',
  message: 'We can’t connect right now. Check your connection and try again.',
};

export const UNEXPECTED_ERROR: ApiError = {
  status: 0,
  code: 'unexpected',
  message: 'Something went wrong. Try again in a moment.',
};

/** The thrown form of an ApiError. */
export class RequestError extends Error implements ApiError {
  readonly status: number;
  readonly code: string;
  readonly field: ApiError['field'];
  readonly details: ApiError['details'];

  constructor({ status, code, message, field, details }: ApiError) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
    this.details = details;
  }
}

/** Returns a plain object for anything that a request threw or that a query holds as `error`. */
export function toApiError(error: unknown): ApiError {
  const result = v.safeParse(errorWithStatusSchema, error);
  return result.success ? result.output : UNEXPECTED_ERROR;
}
