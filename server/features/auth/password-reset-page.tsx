import formbody from '@fastify/formbody';
import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import { newPasswordSchema } from '@inbox/core/fields/passwords';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { ApiError, parseInput } from '../../platform/http/api-error';
import { sendCardPage } from '../../platform/pages/send-card-page';
import { isResetTokenValid, RESET_PAGE_PATH, resetPassword } from './password-reset';

const tokenQuerySchema = v.object({ token: v.fallback(v.string(), '') });
const resetFormSchema = v.object({ password: newPasswordSchema });

function sendResetForm(reply: FastifyReply, errorMessage?: string): FastifyReply {
  return sendCardPage(
    reply,
    'Choose a new password',
    <form method="post">
      <label>
        New password
        <input
          type="password"
          name="password"
          autoComplete="new-password"
          aria-describedby="hint"
          required
        />
      </label>
      <p id="hint" className={errorMessage ? 'error' : 'secondary'}>
        {errorMessage ?? 'Use at least 8 characters. Your other devices will be signed out.'}
      </p>
      <button>Save password</button>
    </form>,
  );
}

function sendExpiredPage(reply: FastifyReply): FastifyReply {
  return sendCardPage(
    reply.code(410),
    'This link has expired',
    <p className="secondary">
      A link works once, for an hour. In the app, tap “Forgot password?” to get a new one.
    </p>,
  );
}

export async function registerPasswordResetPage(
  scope: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await scope.register(formbody);

  // Mail scanners open links, so only the POST spends the token.
  scope.get(RESET_PAGE_PATH, async (request, reply) => {
    const { token } = parseInput(tokenQuerySchema, request.query);
    return (await isResetTokenValid(context, token))
      ? sendResetForm(reply)
      : sendExpiredPage(reply);
  });

  scope.post(RESET_PAGE_PATH, async (request, reply) => {
    const { token } = parseInput(tokenQuerySchema, request.query);
    try {
      const { password } = parseInput(resetFormSchema, request.body);
      if (!(await resetPassword(context, token, password))) return await sendExpiredPage(reply);
    } catch (error) {
      if (error instanceof ApiError) return sendResetForm(reply.code(error.status), error.message);
      throw error;
    }
    return sendCardPage(
      reply,
      'Password saved',
      <>
        <p className="secondary">Go back to the app and sign in with your new password.</p>
        <a className="button plain" href={WEB_ACCOUNT_PATH}>
          Open your web account
        </a>
      </>,
    );
  });
}
