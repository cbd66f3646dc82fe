import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  envelopeFrom: string;
  envelopeTo: string[];
  raw: string;
  caughtAt: string;
}

export interface MailCatcher {
  url: string;
  /** Every message that the server has sent, oldest first. */
  messages: CaughtMail[];
  /** Names the server's inbound listener, the next hop for mail between two businesses. */
  setInboundSmtp: (target: { host: string; port: number; mailDomain: string }) => void;
  stop: () => Promise<void>;
}

/** An SMTP server on a free loopback port that keeps what it receives. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      text(stream).then((raw) => {
        const envelopeFrom = envelope.mailFrom ? envelope.mailFrom.address : '';
        const envelopeTo = envelope.rcptTo.map((recipient) => recipient.address);
        messages.push({ envelopeFrom, envelopeTo, raw, caughtAt: new Date().toISOString() });
        callback();
      }, callback);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    setInboundSmtp: () => undefined,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
