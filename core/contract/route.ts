import * as v from 'valibot';
import { toStorableText } from '../rules/storable-text';

/** "user" needs a session, "member" also an active membership, "owner" also the owner role. */
export type Access = 'public' | 'user' | 'member' | 'owner';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** A canceled workspace may call GET routes, and others only if this is set. */
  allowedWhenCanceled?: true;
  /** One flat object: the path parameters, plus the query (GET, DELETE) or the JSON body. */
  input: v.GenericSchema<Record<string, unknown>, unknown>;
  output: v.GenericSchema;
}

export type RouteTable = Record<string, Route>;

export type RouteRequest<R extends Route> = v.InferInput<R['input']>;
export type RouteInput<R extends Route> = v.InferOutput<R['input']>;
export type RouteOutput<R extends Route> = v.InferOutput<R['output']>;

export const apiErrorSchema = v.object({
  code: v.string(),
  /** A sentence that the app shows as is. */
  message: v.string(),
  /** The dot path of the invalid input field, such as "days.2.start". */
  field: v.optional(v.string()),
  details: v.optional(v.record(v.string(), v.unknown())),
});

export type ApiErrorBody = v.InferOutput<typeof apiErrorSchema>;

export function hasJsonBody(route: Route): boolean {
  return route.method !== 'GET' && route.method !== 'DELETE';
}

export function getPathParameterNames(route: Route): string[] {
  return route.path
    .split('/')
    .filter((part) => part.startsWith(':'))
    .map((part) => part.slice(1));
}

export interface HttpRequest {
  method: Route['method'];
  /** Path and query, relative to the server's origin. */
  url: string;
  body?: Record<string, unknown>;
}

/** Splits a flat `input` into the path, query and body that `route` expects. */
export function buildHttpRequest(route: Route, input: Record<string, unknown> = {}): HttpRequest {
  const { method } = route;
  const parameterNames = getPathParameterNames(route);
  const encodeValue = (value: unknown): string => encodeURIComponent(toStorableText(String(value)));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeValue(input[name]));
  const fields = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !parameterNames.includes(name),
  );
  if (hasJsonBody(route)) return { method, url: path, body: Object.fromEntries(fields) };

  const query = fields.map(([name, value]) => `${name}=${encodeValue(value)}`).join('&');
  return { method, url: query ? `${path}?${query}` : path };
}
