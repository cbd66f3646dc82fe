import {
  apiErrorSchema,
  buildHttpRequest,
  type Route,
  type RouteOutput,
  type RouteRequest,
} from '@inbox/core/contract/route';
import { attachmentSchema, type Attachment } from '@inbox/core/models/item';
import { toStorableText } from '@inbox/core/rules/storable-text';
import * as v from 'valibot';
import { OFFLINE_ERROR, RequestError, UNEXPECTED_ERROR } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;
// 20 kB/s: an upload's timeout grows with its size, so that a weak signal can still finish it.
const MIN_UPLOAD_BYTES_PER_MS = 20;
const GATEWAY_STATUSES = [502, 503, 504];

const jsonTextSchema = v.pipe(v.string(), v.parseJson());

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  onReachabilityChange?: (isReachable: boolean) => void;
  onUnauthorized?: () => void;
}

interface RequestOptions {
  method: Route['method'];
  url: string;
  content?: { type: string; body: string | ArrayBuffer };
}

/** Every request checks the response against its schema, and rejects with a RequestError. */
export interface HttpClient {
  callRoute: <R extends Route>(route: R, input: RouteRequest<R>) => Promise<RouteOutput<R>>;
  uploadFile: (attachment: Attachment, content: ArrayBuffer) => Promise<Attachment>;
  checkHealth: () => Promise<unknown>;
  /** Makes the requests in flight reject with OFFLINE_ERROR. */
  abortRequests: () => void;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { apiUrl, getToken, onReachabilityChange, onUnauthorized } = options;
  const activeControllers = new Set<AbortController>();

  /** Returns null after a network error or a timeout. */
  async function fetchText(
    { method, url, content }: RequestOptions,
    token: string | null,
  ): Promise<{ status: number; text: string } | null> {
    const uploadSize = typeof content?.body === 'object' ? content.body.byteLength : 0;
    const timeoutMs = REQUEST_TIMEOUT_MS + uploadSize / MIN_UPLOAD_BYTES_PER_MS;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    activeControllers.add(controller);
    try {
      const response = await fetch(apiUrl + url, {
        method,
        body: content?.body,
        signal: controller.signal,
        headers: {
          ...(content && { 'content-type': content.type }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
      });
      return { status: response.status, text: await response.text() };
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
      activeControllers.delete(controller);
    }
  }

  async function sendRequest<Schema extends v.GenericSchema>(
    request: RequestOptions,
    schema: Schema,
  ): Promise<v.InferOutput<Schema>> {
    const token = getToken();
    const response = await fetchText(request, token);
    // A response to an ended session must not reach the next user's cache.
    if (token !== null && token !== getToken()) throw new RequestError(UNEXPECTED_ERROR);

    const body = v.safeParse(jsonTextSchema, response?.text).output;
    const isErrorBody = v.is(apiErrorSchema, body);
    if (!response || (GATEWAY_STATUSES.includes(response.status) && !isErrorBody)) {
      onReachabilityChange?.(false);
      throw new RequestError(OFFLINE_ERROR);
    }
    onReachabilityChange?.(true);

    const { status } = response;
    if (status >= 400) {
      if (token !== null && isErrorBody && body.code === 'unauthorized') onUnauthorized?.();
      throw new RequestError({ ...(isErrorBody ? body : UNEXPECTED_ERROR), status });
    }
    const result = v.safeParse(schema, body);
    if (!result.success) throw new RequestError(UNEXPECTED_ERROR);
    return result.output;
  }

  return {
    callRoute(route, input) {
      const { method, url, body } = buildHttpRequest(route, input);
      const content = body && { type: 'application/json', body: JSON.stringify(body) };
      return sendRequest({ method, url, content }, route.output);
    },
    uploadFile(attachment, body) {
      const url = `${attachment.url}?name=${encodeURIComponent(toStorableText(attachment.name))}`;
      const content = { type: 'application/octet-stream', body };
      return sendRequest({ method: 'PUT', url, content }, attachmentSchema);
    },
    checkHealth: () => sendRequest({ method: 'GET', url: '/healthz' }, v.unknown()),
    abortRequests() {
      for (const controller of activeControllers) controller.abort();
    },
  };
}
