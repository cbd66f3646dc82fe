// The entry module of the worker threads. mail-workers.ts calls these exports by name.
export { sanitizeEmailHtml } from './html/sanitize-email-html';
export { readMail, readMailHeaders } from './parsing/read-mail';
