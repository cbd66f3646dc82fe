// A worker thread does not inherit the TypeScript loader of tsx or jest, so it registers its own.
import { register } from 'tsx/esm/api';

register();

export const { readMail, readMailHeaders, sanitizeEmailHtml } =
  await import('@inbox/server/features/email/mail-parser-worker');
