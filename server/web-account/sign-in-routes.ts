import { authRoutes } from '@inbox/core/contract/auth';
import type { FastifyInstance } from 'fastify';
import { requestPasswordReset } from '../features/auth/password-reset';
import { authenticateUser } from '../features/auth/users';
import type { ServerContext } from '../platform/context';
import { ApiError, parseInput } from '../platform/http/api-error';
import {
  sendForgotPasswordPage,
  sendResetRequestedPage,
  sendSignInPage,
} from './pages/sign-in-pages';
import { PATHS } from './paths';
import { endWebSession, startWebSession } from './web-sessions';

export function registerSignInRoutes(scope: FastifyInstance, context: ServerContext): void {
  scope.get(PATHS.signIn, (_, reply) => sendSignInPage(reply));

  scope.post(PATHS.signIn, async ({ body, ip }, reply) => {
    try {
      const credentials = parseInput(authRoutes.signIn.input, body);
      const userId = await authenticateUser(context, { ...credentials, clientIp: ip });
      await startWebSession(context, reply, userId);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendSignInPage(reply.code(error.status), error.body);
    }
    return reply.redirect(PATHS.overview, 303);
  });

  scope.post(PATHS.signOut, async (_, reply) => {
    await endWebSession(context, reply);
    return reply.redirect(PATHS.signIn, 303);
  });

  scope.get(PATHS.forgotPassword, (_, reply) => sendForgotPasswordPage(reply));

  scope.post(PATHS.forgotPassword, async ({ body, ip }, reply) => {
    try {
      const { email } = parseInput(authRoutes.requestPasswordReset.input, body);
      await requestPasswordReset(context, email, ip);
      return await sendResetRequestedPage(reply, email);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendForgotPasswordPage(reply.code(error.status), error.body);
    }
  });
}
