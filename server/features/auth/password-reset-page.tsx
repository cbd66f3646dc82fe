import formbody from '@fastify/formbody';
import { WEB_ACCOUNT_PATH } from '@inbox/core/contract/billing';
import type { ApiErrorBody } from '@inbox/core/contract/route';
import { newPasswordSchema } from '@inbox/core/fields/passwords';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../../platform/context';
import { ApiError, parseInput } from '../../platform/http/api-error';
import { Field } from '../../platform/pages/field';
import { OpenAppLink } from '../../platform/pages/open-app-link';
import { sendCardPage } from '../../platform/pages/send-card-page';
import {
  findResetEmail,
  FORGOT_PASSWORD_PATH,
  RESET_PAGE_PATH,
  resetPassword,
} from './password-reset';

const tokenQuerySchema = v.object({ token: v.fallback(v.string(), '') });
const resetFormSchema = v.object({ password: newPasswordSchema });

function sendResetForm(reply: FastifyReply, email: string, error?: ApiErrorBody): FastifyReply {
  return sendCardPage(
    reply,
    'Choose a new password',
    <form method="post" noValidate>
      <p className="small">{email}</p>
      <p className="secondary">Use at least 8 characters. You’ll be signed out on every device.</p>
      {/* Tells a password manager which saved sign-in to update. */}
      <input autoComplete="username" value={email} readOnly hidden />
      <Field
        label="New password"
        name="password"
        type="password"
        autoComplete="new-password"
        error={error}
      />
      <button>Save password</button>
    </form>,
  );
}

function sendExpiredPage(reply: FastifyReply): FastifyReply {
  return sendCardPage(
    reply.code(410),
    'This link has expired',
    <>
      <p className="secondary">A link to reset your password works once, for an hour.</p>
      <a className="button" href={FORGOT_PASSWORD_PATH}>
        Get a new link
      </a>
    </>,
  );
}

function sendSavedPage(reply: FastifyReply): FastifyReply {
  return sendCardPage(
    reply,
    'Password saved',
    <>
      <p className="secondary">
        Sign in to the app with your new password, so that calls ring again.
      </p>
      <OpenAppLink />
      <a className="button plain" href={WEB_ACCOUNT_PATH}>
        Open your web account
      </a>
    </>,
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
    const email = await findResetEmail(context, token);
    return email ? sendResetForm(reply, email) : sendExpiredPage(reply);
  });

  scope.post(RESET_PAGE_PATH, async (request, reply) => {
    const { token } = parseInput(tokenQuerySchema, request.query);
    const email = await findResetEmail(context, token);
    if (!email) return sendExpiredPage(reply);
    try {
      const { password } = parseInput(resetFormSchema, request.body);
      const isSaved = await resetPassword(context, token, password);
      return await (isSaved ? sendSavedPage(reply) : sendExpiredPage(reply));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendResetForm(reply.code(error.status), email, error.body);
    }
  });
}
