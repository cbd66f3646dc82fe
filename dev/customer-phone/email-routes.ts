import { emailAddressSchema } from '@inbox/core/fields/addresses';
import { ApiError, parseInput } from '@inbox/server/platform/http/api-error';
import type { FastifyInstance } from 'fastify';
import PostalMime from 'postal-mime';
import * as v from 'valibot';
import { sendMail } from '../client/send-mail';
import type { Stack } from '../server/start-stack';
import type { CaughtMail } from '../stand-ins/mail-catcher';
import type { HostFile } from './file-host';
import type { MailboxMessage } from './page-models';

const MAILBOX_PAGE_SIZE = 50;

const newEmailSchema = v.object({
  from: emailAddressSchema,
  to: emailAddressSchema,
  subject: v.optional(v.string(), ''),
  body: v.optional(v.string(), ''),
  inReplyTo: v.optional(v.string()),
  files: v.optional(v.array(v.object({ name: v.string(), content_base64: v.string() })), []),
});
const sentQuerySchema = v.object({ from: v.optional(emailAddressSchema) });

async function parseCaughtMail(
  { raw, envelopeTo, caughtAt }: CaughtMail,
  hostFile: HostFile,
): Promise<MailboxMessage> {
  const mail = await PostalMime.parse(raw);
  const files = mail.attachments.map(({ filename, mimeType, content, contentId }) => ({
    name: filename ?? 'attachment',
    contentType: mimeType,
    content: Buffer.from(content as ArrayBuffer),
    contentId: contentId?.slice(1, -1),
  }));
  const html = mail.html?.replace(/cid:([^"']+)/g, (source, contentId: string) => {
    const file = files.find((candidate) => candidate.contentId === contentId);
    return file ? `data:${file.contentType};base64,${file.content.toString('base64')}` : source;
  });
  return {
    from: mail.from?.address ?? '',
    fromName: mail.from?.name ?? '',
    to: envelopeTo.join(', '),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    messageId: mail.messageId,
    htmlUrl: html
      ? hostFile({
          name: 'body',
          contentType: 'text/html; charset=utf-8',
          content: Buffer.from(html),
        }).url
      : null,
    files: files.filter((file) => !file.contentId).map(hostFile),
    caughtAt,
  };
}

export function registerEmailRoutes(http: FastifyInstance, stack: Stack, hostFile: HostFile): void {
  const parsedMessages = new Map<CaughtMail, Promise<MailboxMessage>>();

  function getParsedMessage(mail: CaughtMail): Promise<MailboxMessage> {
    const message = parsedMessages.get(mail) ?? parseCaughtMail(mail, hostFile);
    parsedMessages.set(mail, message);
    return message;
  }

  http.post('/emails', async (request) => {
    const { body, files, inReplyTo, ...headers } = parseInput(newEmailSchema, request.body);
    const attachments = files.map(({ name, content_base64 }) => ({
      filename: name,
      content: Buffer.from(content_base64, 'base64'),
    }));
    const target = { host: new URL(stack.origin).hostname, port: stack.smtpPort };
    try {
      await sendMail(target, {
        ...headers,
        text: body,
        attachments,
        inReplyTo,
        references: inReplyTo,
      });
    } catch (error) {
      throw new ApiError(422, { code: 'mail_refused', message: (error as Error).message });
    }
    return {};
  });

  http.get('/emails', async (request) => {
    const query = parseInput(sentQuerySchema, request.query);
    const emails = await Promise.all(
      stack.mailCatcher.messages.map(async (mail) => {
        const { from, to } = await getParsedMessage(mail);
        return { from, to, raw: mail.raw };
      }),
    );
    return emails.filter((email) => !query.from || email.from === query.from);
  });

  http.get('/mailbox', () =>
    Promise.all(
      stack.mailCatcher.messages.slice(-MAILBOX_PAGE_SIZE).reverse().map(getParsedMessage),
    ),
  );
}
