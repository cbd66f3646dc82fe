import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { ApiError } from './api-error';

/*
 * Both parsers collect a Buffer, which is outside the JavaScript heap, so that many slow requests
 * cannot exhaust it.
 */

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** Gives every route of `scope` its body as a Buffer, whatever the Content-Type. */
export function setRawBodyParser(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
}

/**
 * Reads every body in `scope` as JSON, and an empty one as `{}`. HTTP clients differ in the
 * Content-Type that they send by default, and many send one without a body.
 */
export function setJsonBodyParser(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => {
    // trim() also removes a byte order mark.
    const result = v.safeParse(jsonSchema, body.toString().trim() || '{}');
    if (result.success) done(null, result.output);
    else done(new ApiError(400, { code: 'bad_request', message: 'The body must be JSON.' }));
  });
}
