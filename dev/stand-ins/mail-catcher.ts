import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { SmtpTarget } from '../client/send-mail';
import { relayMail } from './mail-relay';

export interface CaughtMail {
  envelopeFrom: string;
  envelopeTo: string[];
  raw: string;
  caughtAt: string;
}

export interface InboundSmtp extends SmtpTarget {
  mailDomain: string;
}

export interface MailCatcher {
  url: string;
  /** Every message that the server has sent, oldest first. */
  messages: CaughtMail[];
  /** Runs before the reply to DATA. A test can make it hang, or reject with a `responseCode`. */
  acceptMail: (mail: CaughtMail) => Promise<void>;
  /** Names the server's inbound listener, the next hop for mail between two businesses. */
  setInboundSmtp: (target: InboundSmtp) => void;
  stop: () => Promise<void>;
}

/** An SMTP server on a free loopback port that keeps what it receives. */
export async function startMailCatcher(): Promise<MailCatcher> {
  let inboundSmtp: InboundSmtp | undefined;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const envelopeFrom = envelope.mailFrom ? envelope.mailFrom.address : '';
      const envelopeTo = envelope.rcptTo.map((recipient) => recipient.address);
      text(stream)
        .then((raw) =>
          catcher.acceptMail({ envelopeFrom, envelopeTo, raw, caughtAt: new Date().toISOString() }),
        )
        .then(() => callback(), callback);
    },
  });
  // A client that is killed resets its connection, which must not end this process.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages: [],
    acceptMail(mail) {
      catcher.messages.push(mail);
      if (inboundSmtp) void relayMail(inboundSmtp, mail);
      return Promise.resolve();
    },
    setInboundSmtp(target) {
      inboundSmtp = target;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return catcher;
}
