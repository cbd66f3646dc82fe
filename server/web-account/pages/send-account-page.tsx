import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { Brand } from '../../platform/pages/brand';
import { sendPage } from '../../platform/pages/send-page';
import { Form } from '../components/form';
import { generateCsrfToken } from '../csrf';
import { PATHS } from '../paths';

/** Sends `content` under the top bar of a signed-in user. */
export function sendAccountPage(
  reply: FastifyReply,
  title: string,
  content: ReactNode,
): FastifyReply {
  return sendPage(
    reply,
    title,
    <>
      <header className="top-bar">
        <a href={PATHS.overview}>
          <Brand />
        </a>
        <Form action={PATHS.signOut} csrfToken={generateCsrfToken(reply)}>
          <button className="plain">Sign out</button>
        </Form>
      </header>
      {content}
    </>,
  );
}

export function sendAccountCardPage(
  reply: FastifyReply,
  title: string,
  content: ReactNode,
): FastifyReply {
  return sendAccountPage(
    reply,
    title,
    <main className="page compact">
      <div className="card">
        <h1>{title}</h1>
        {content}
      </div>
    </main>,
  );
}

/** Sends a card that asks the user to confirm an action, with a way back. */
export function sendConfirmationPage(
  reply: FastifyReply,
  title: string,
  content: ReactNode,
): FastifyReply {
  return sendAccountCardPage(
    reply,
    title,
    <>
      {content}
      <a className="button plain" href={PATHS.overview}>
        Go back
      </a>
    </>,
  );
}
