import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { ServerContext } from '../platform/context';
import type { Feature } from '../platform/feature';
import { createNotFoundError } from '../platform/http/api-error';
import { createRecurringJob } from '../platform/jobs/jobs';
import { registerCsrfProtection } from './csrf';
import { registerDataRoutes } from './data-routes';
import { handlePageError } from './handle-page-error';
import { PATHS } from './paths';
import { registerPlanRoutes } from './plan-routes';
import { registerSignInRoutes } from './sign-in-routes';
import { deleteExpiredWebSessions } from './web-sessions';

export function createWebAccountFeature(context: ServerContext): Feature {
  return {
    jobs: [
      createRecurringJob('delete-expired-web-sessions', '23 3 * * *', () =>
        deleteExpiredWebSessions(context),
      ),
    ],
    async registerHttp(scope) {
      scope.setErrorHandler(handlePageError);
      await scope.register(cookie);
      await scope.register(formbody);
      await registerCsrfProtection(scope, context);

      registerSignInRoutes(scope, context);
      registerPlanRoutes(scope, context);
      registerDataRoutes(scope, context);
      for (const alias of ['/', `${PATHS.overview}/`]) {
        scope.get(alias, (_, reply) => reply.redirect(PATHS.overview));
      }
      scope.get(`${PATHS.overview}/*`, () => {
        throw createNotFoundError('page');
      });
    },
  };
}
