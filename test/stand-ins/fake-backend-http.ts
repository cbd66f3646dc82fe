import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { URL } from 'node:url';
import { apiContract, type RouteName } from '@inbox/core/contract/api-contract';
import { getPathParameterNames, type Route } from '@inbox/core/contract/route';
import { getFileId } from '@inbox/core/models/file-urls';
import type { Attachment } from '@inbox/core/models/item';
import * as v from 'valibot';
import { FakeApiError, type RouteHandlers } from './fake-backend-handlers';

export interface Router {
  handlers: RouteHandlers;
  requests: { name: RouteName; input: unknown }[];
  uploads: Map<string, Attachment>;
  isValidToken: (token: string | undefined) => boolean;
}

/** A literal path segment takes precedence over a parameter. */
function matchRoute(method: string | undefined, path: string) {
  const routes = Object.entries<Route>(apiContract).sort(
    ([, a], [, b]) => getPathParameterNames(a).length - getPathParameterNames(b).length,
  );
  for (const [name, route] of routes) {
    const match = new RegExp(`^${route.path.replace(/:\w+/g, '([^/]+)')}$`).exec(path);
    if (!match || route.method !== method) continue;
    const entries = getPathParameterNames(route).map((key, index) => [key, match[index + 1]]);
    return { name: name as RouteName, route, parameters: Object.fromEntries(entries) };
  }
  throw new FakeApiError(404, { code: 'not_found', message: `No route for ${method} ${path}` });
}

function parseInput(route: Route, input: unknown) {
  const result = v.safeParse(route.input, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? undefined;
  throw new FakeApiError(400, { code: 'invalid_input', message: issue.message, field });
}

function storeUpload({ uploads }: Router, url: URL, content: Buffer) {
  const attachment = {
    id: getFileId(url.pathname),
    name: url.searchParams.get('name') ?? 'file',
    size: content.length,
    contentType: 'application/octet-stream',
    url: url.pathname,
    image: null,
  };
  uploads.set(attachment.id, attachment);
  return attachment;
}

async function routeRequest(router: Router, request: IncomingMessage) {
  const url = new URL(request.url!, 'http://localhost');
  const content = await buffer(request);
  if (url.pathname === '/healthz') return {};
  if (request.method === 'PUT' && url.pathname.startsWith('/v1/files/')) {
    return storeUpload(router, url, content);
  }

  const { name, route, parameters } = matchRoute(request.method, url.pathname);
  const token = request.headers.authorization?.replace('Bearer ', '');
  if (route.access !== 'public' && !router.isValidToken(token)) {
    throw new FakeApiError(401, { code: 'unauthorized', message: 'Sign in to continue.' });
  }
  const body = content.length > 0 ? JSON.parse(content.toString()) : {};
  const query = Object.fromEntries(url.searchParams);
  const input = parseInput(route, { ...query, ...body, ...parameters });
  router.requests.push({ name, input });

  const handler = router.handlers[name] as ((input: unknown) => unknown) | undefined;
  if (!handler) throw new Error(`The fake backend has no handler for route "${name}"`);
  return v.parse(route.output, await handler(input));
}

/** Checks the request and the handler's result against the contract. */
export async function getResponse(router: Router, request: IncomingMessage) {
  try {
    return { status: 200, body: await routeRequest(router, request) };
  } catch (error) {
    if (error instanceof FakeApiError) return error;
    return { status: 500, body: { code: 'internal_error', message: String(error) } };
  }
}
