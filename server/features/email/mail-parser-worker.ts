// The entry module of the worker threads. mail-workers.ts calls these exports by name.
export { sanitizeEmailHtml } from './html/sanitize-email-html';
export { checkDmarc } from './parsing/check-dmarc';
export { parseMail, parseMailHeaders } from './parsing/parse-mail';
