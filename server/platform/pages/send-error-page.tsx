import type { FastifyReply } from 'fastify';
import { sendCardPage } from './send-card-page';

const TITLES_BY_STATUS: Record<number, string> = {
  404: 'There’s nothing here',
  500: 'Sorry about that',
};

export function sendErrorPage(reply: FastifyReply, status: number, message: string): FastifyReply {
  return sendCardPage(
    reply.code(status),
    TITLES_BY_STATUS[status] ?? 'That didn’t work',
    <>
      <p className="secondary">{message}</p>
      <a className="button" href="/">
        Go to your account
      </a>
    </>,
  );
}
