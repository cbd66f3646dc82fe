import { randomUUID } from 'node:crypto';
import { apiContract, type ApiContract, type RouteName } from '@inbox/core/contract/api-contract';
import {
  apiErrorSchema,
  buildHttpRequest,
  type ApiErrorBody,
  type Route,
  type RouteOutput,
  type RouteRequest,
} from '@inbox/core/contract/route';
import { getFileUrl } from '@inbox/core/models/file-urls';
import { attachmentSchema, type Attachment } from '@inbox/core/models/item';
import * as v from 'valibot';

export class ApiClientError extends Error {
  readonly code: string;
  readonly field: string | undefined;
  readonly details: ApiErrorBody['details'];

  constructor(
    readonly status: number,
    body: ApiErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.field = body.field;
    this.details = body.details;
  }
}

type RouteMethods = {
  [Name in RouteName]: (
    input?: RouteRequest<ApiContract[Name]>,
  ) => Promise<RouteOutput<ApiContract[Name]>>;
};

export interface ApiClient extends RouteMethods {
  /** A plain request with this client's token, for the routes that carry bytes. */
  fetchPath: (path: string, init?: RequestInit) => Promise<Response>;
  uploadFile: (file: { id?: string; name: string; content: Buffer }) => Promise<Attachment>;
}

export async function parseResponse<Schema extends v.GenericSchema>(
  response: Response,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  const body: unknown = await response.json();
  if (!response.ok) throw new ApiClientError(response.status, v.parse(apiErrorSchema, body));
  return v.parse(schema, body);
}

/** Has one method per contract route, and checks each response against the contract. */
export function createApiClient(origin: string, token?: string): ApiClient {
  function fetchPath(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (token) headers.set('authorization', `Bearer ${token}`);
    return fetch(origin + path, { ...init, headers });
  }

  async function callRoute(route: Route, input?: Record<string, unknown>): Promise<unknown> {
    const { method, url, body } = buildHttpRequest(route, input);
    const content = body && {
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json' },
    };
    return parseResponse(await fetchPath(url, { method, ...content }), route.output);
  }

  const routeMethods = Object.fromEntries(
    Object.entries(apiContract).map(([name, route]) => [
      name,
      (input?: Record<string, unknown>) => callRoute(route, input),
    ]),
  ) as RouteMethods;

  return {
    ...routeMethods,
    fetchPath,
    async uploadFile({ id = randomUUID(), name, content }) {
      const response = await fetchPath(
        `${getFileUrl(id)}?${new URLSearchParams({ name }).toString()}`,
        {
          method: 'PUT',
          headers: { 'content-type': 'application/octet-stream' },
          body: new Uint8Array(content),
        },
      );
      return parseResponse(response, attachmentSchema);
    },
  };
}
