import {
  hasJsonBody,
  type Route,
  type RouteInput,
  type RouteOutput,
  type RouteTable,
} from '@inbox/core/contract/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authorizeRequest, type ActorByAccess, type FindSession } from './access';
import { parseInput } from './api-error';

export interface HandlerRequest<R extends Route> {
  input: RouteInput<R>;
  actor: ActorByAccess[R['access']];
  clientIp: string;
}

type Handler<R extends Route> = (request: HandlerRequest<R>) => Promise<RouteOutput<R>>;

export interface BoundRoute {
  route: Route;
  handler: Handler<Route>;
}

/** Pairs each route of `table` with its handler. A missing handler is a type error. */
export function bindRoutes<Table extends RouteTable>(
  table: Table,
  handlers: { [Name in keyof Table]: Handler<Table[Name]> },
): BoundRoute[] {
  return Object.entries(table).map(([name, route]) => ({
    route,
    handler: handlers[name] as unknown as Handler<Route>,
  }));
}

function readFields(route: Route, { body, query }: FastifyRequest): object | null {
  if (hasJsonBody(route)) return typeof body === 'object' ? body : null;
  // An empty parameter, as in "?filter=&cursor=", means the same as an absent one.
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

export function mountRoutes(
  http: FastifyInstance,
  routes: BoundRoute[],
  findSession: FindSession,
): void {
  for (const { route, handler } of routes) {
    http.route<{ Params: Record<string, string> }>({
      method: route.method,
      url: route.path,
      async handler(request, reply) {
        const actor = await authorizeRequest(route, request, findSession);
        const input = parseInput(route.input, { ...readFields(route, request), ...request.params });
        reply.header('cache-control', 'no-store');
        return handler({ input, actor, clientIp: request.ip });
      },
    });
  }
}
