import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { ICON_URL } from './brand';
import { pageStyles } from './page-styles';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; frame-ancestors 'none'";

/** Sends a script-free HTML document. React escapes every interpolated value. */
export function sendPage(reply: FastifyReply, title: string, content: ReactNode): FastifyReply {
  const html = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Business Phone Inbox`}</title>
        <link rel="icon" href={ICON_URL} />
        <style>{pageStyles}</style>
      </head>
      <body>{content}</body>
    </html>,
  );
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': CONTENT_SECURITY_POLICY, 'cache-control': 'no-store' })
    .send(`<!doctype html>${html}`);
}
