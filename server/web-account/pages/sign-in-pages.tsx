import type { ApiErrorBody } from '@inbox/core/contract/route';
import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Field } from '../../platform/pages/field';
import { sendCardPage } from '../../platform/pages/send-card-page';
import { Form } from '../components/form';
import { generateCsrfToken } from '../csrf';
import { PATHS } from '../paths';

const typedEmailSchema = v.fallback(v.object({ email: v.string() }), { email: '' });

/** Keeps what the user typed in `submittedForm`. */
function EmailField({
  submittedForm,
  error,
}: {
  submittedForm: unknown;
  error?: ApiErrorBody;
}): ReactNode {
  const { email } = v.parse(typedEmailSchema, submittedForm);
  return (
    <Field
      label="Email"
      name="email"
      type="email"
      autoComplete="username"
      defaultValue={email}
      error={error}
    />
  );
}

function BackToSignInLink(): ReactNode {
  return (
    <a className="button plain" href={PATHS.signIn}>
      Back to sign in
    </a>
  );
}

export function sendSignInPage(reply: FastifyReply, error?: ApiErrorBody): FastifyReply {
  return sendCardPage(
    reply,
    'Sign in',
    <Form action={PATHS.signIn} csrfToken={generateCsrfToken(reply)} error={error}>
      <p className="secondary">
        Manage your plan and your data, with the email and password you use in the app.
      </p>
      <EmailField submittedForm={reply.request.body} error={error} />
      <Field
        label="Password"
        name="password"
        type="password"
        autoComplete="current-password"
        error={error}
      />
      <button>Sign in</button>
      <a className="button plain" href={PATHS.forgotPassword}>
        Forgot password?
      </a>
      <hr />
      <p className="secondary small">New here? Create your account in the app first.</p>
    </Form>,
  );
}

export function sendForgotPasswordPage(reply: FastifyReply, error?: ApiErrorBody): FastifyReply {
  return sendCardPage(
    reply,
    'Reset your password',
    <Form action={PATHS.forgotPassword} csrfToken={generateCsrfToken(reply)} error={error}>
      <p className="secondary">We’ll email you a link to choose a new one.</p>
      <EmailField submittedForm={reply.request.body} error={error} />
      <button>Send link</button>
      <BackToSignInLink />
    </Form>,
  );
}

export function sendResetRequestedPage(reply: FastifyReply, email: string): FastifyReply {
  return sendCardPage(
    reply,
    'Check your email',
    <>
      <p className="secondary">
        If {email} has an account, a link is on its way. It works once, for an hour.
      </p>
      <BackToSignInLink />
    </>,
  );
}
