import type { ApiErrorBody } from '@inbox/core/contract/route';
import * as v from 'valibot';

/** An expected failure, sent to the client as `status` and `body`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiErrorBody,
  ) {
    super(body.message);
  }
}

/** Also used for another workspace's rows, so that their existence is not revealed. */
export function createNotFoundError(noun: string): ApiError {
  return new ApiError(404, { code: 'not_found', message: `We couldn’t find that ${noun}.` });
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(400, { code: 'invalid_input', message, field });
}

/** Schemas word the errors that users can cause. This covers the structural ones. */
function describeStructuralIssue(issue: v.BaseIssue<unknown>, field = 'body'): string {
  return issue.input === undefined ? `"${field}" is required.` : `"${field}" has an invalid value.`;
}

/** Throws a 400 ApiError that names the first invalid field. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true, message: '' });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? undefined;
  const message = issue.message || describeStructuralIssue(issue, field);
  throw new ApiError(400, { code: 'invalid_input', message, field });
}

/** For a client-generated ID that already identifies something else. */
export function createIdConflictError(): ApiError {
  return new ApiError(409, {
    code: 'id_conflict',
    field: 'id',
    message: 'That ID is already in use.',
  });
}
