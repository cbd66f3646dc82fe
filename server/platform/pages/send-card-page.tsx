import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { Brand } from './brand';
import { sendPage } from './send-page';

/** Sends a page that is one centred card, for visitors who are not signed in. */
export function sendCardPage(reply: FastifyReply, title: string, content: ReactNode): FastifyReply {
  return sendPage(
    reply,
    title,
    <main className="card narrow">
      <Brand />
      <h1>{title}</h1>
      {content}
    </main>,
  );
}
