import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { apiContract } from '@inbox/core/contract/api-contract';
import { SOCKET_PATH } from '@inbox/core/contract/socket';
import { LIMITS } from '@inbox/core/limits';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { SocketHub } from '../socket/socket-hub';
import { MINUTE_MS } from '../time';
import type { FindSession } from './access';
import { createNotFoundError } from './api-error';
import { mountRoutes } from './bind-routes';
import { setJsonBodyParser } from './body-parsers';
import { handleClientError } from './client-error-handler';
import { handleError } from './error-handler';
import { buildOpenApiDocument } from './openapi';

interface HttpServerOptions {
  features: Feature[];
  findSession: FindSession;
  socketHub: SocketHub;
}

export async function createHttpServer(
  context: ServerContext,
  { features, findSession, socketHub }: HttpServerOptions,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const http = fastify({
    loggerInstance,
    // Fastify logs whole URLs, which hold search text, reset tokens and link signatures.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: 10 * MINUTE_MS,
    trustProxy: context.settings.trustedProxies,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });
  // Fastify closes only the connections that are idle when it stops. One with a request in progress
  // would then stay open, and delay the stop, for its whole keep-alive timeout.
  http.addHook('onSend', (_request, reply, _payload, done) => {
    if (!http.server.listening) reply.header('connection', 'close');
    done();
  });
  http.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
  http.setErrorHandler(handleError);
  http.setNotFoundHandler(() => {
    throw createNotFoundError('page');
  });

  // Pages and files set their own Content-Security-Policy.
  await http.register(helmet, { contentSecurityPolicy: false, crossOriginResourcePolicy: false });
  // Any origin is safe: the API takes only Bearer tokens, and CORS credentials stay disallowed.
  await http.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await http.register(websocket, {
    options: { maxPayload: LIMITS.socketMessageBytes },
    errorHandler(error, socket, request) {
      request.log.info({ err: error }, 'Socket protocol error');
      socket.terminate();
    },
  });

  const openApiDocument = buildOpenApiDocument(apiContract);
  http.get('/openapi.json', () => openApiDocument);
  http.get('/healthz', async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  });
  http.get(SOCKET_PATH, { websocket: true }, (socket) => socketHub.acceptSocket(socket));

  setJsonBodyParser(http);
  for (const { routes = [], registerHttp } of features) {
    mountRoutes(http, routes, findSession);
    if (registerHttp) await http.register(async (scope) => registerHttp(scope));
  }
  return http;
}
