import type { AddressInfo } from 'node:net';
import { LIMITS } from '@inbox/core/limits';
import type { Database } from '@inbox/server/platform/db/database';
import { ApiError } from '@inbox/server/platform/http/api-error';
import { setJsonBodyParser } from '@inbox/server/platform/http/body-parsers';
import { handleError } from '@inbox/server/platform/http/error-handler';
import { toListenError } from '@inbox/server/platform/startup-error';
import { fastify, type FastifyError } from 'fastify';
import { ApiClientError } from '../client/api-client';
import type { StackAddresses } from '../server/ports';
import type { Stack } from '../server/start-stack';
import { registerCallRoutes } from './call-routes';
import { registerEmailRoutes } from './email-routes';
import { registerFileHost } from './file-host';
import type { BusinessListing } from './page-models';
import { registerPageRoutes } from './page-routes';
import { registerTextRoutes } from './text-routes';

const MAX_LISTED_BUSINESS_COUNT = 50;

function listBusinesses(db: Database): Promise<BusinessListing[]> {
  return db
    .selectFrom('workspaces')
    .innerJoin('phoneNumbers', 'phoneNumbers.workspaceId', 'workspaces.id')
    .innerJoin('emailAddresses', 'emailAddresses.workspaceId', 'workspaces.id')
    .select(['workspaces.name', 'e164 as number', 'address'])
    .where('isPrimary', '=', true)
    .orderBy('workspaces.createdAt', 'desc')
    .limit(MAX_LISTED_BUSINESS_COUNT)
    .execute();
}

/** Serves the page on which a developer plays the customer, and its JSON routes. */
export async function startCustomerPhone(
  stack: Stack & { sipPort: number },
  { host, publicHost, ports }: StackAddresses,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const http = fastify({
    bodyLimit: 2 * LIMITS.inboundMailBytes,
    forceCloseConnections: true,
    logger: { level: 'error' },
  });
  http.setErrorHandler<FastifyError | ApiClientError>((error, request, reply) => {
    const isServerRefusal = error instanceof ApiClientError;
    handleError(
      isServerRefusal
        ? new ApiError(error.status, { code: error.code, message: error.message })
        : error,
      request,
      reply,
    );
  });

  setJsonBodyParser(http);
  await registerCallRoutes(http, { host: publicHost, sipPort: stack.sipPort });
  const hostFile = registerFileHost(http);
  http.get('/businesses', () => listBusinesses(stack.server.context.db));
  registerPageRoutes(http);
  registerTextRoutes(http, stack.smsNetwork, hostFile);
  registerEmailRoutes(http, stack, hostFile);

  const port = ports.customerPhone;
  await http.listen({ host, port }).catch((error: unknown) => {
    throw toListenError(error, { host, port, settingName: 'PORT' });
  });
  return {
    url: `http://${publicHost}:${(http.server.address() as AddressInfo).port}`,
    stop: () => http.close(),
  };
}
