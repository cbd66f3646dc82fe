import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LIMITS, MEGABYTE } from '@inbox/core/limits';
import {
  SMTPServer,
  type SMTPServerAddress,
  type SMTPServerDataStream,
  type SMTPServerSession,
} from 'smtp-server';
import type { ServerContext } from '../../../platform/context';
import { createSpool } from '../../../platform/files/spool';
import { toListenError } from '../../../platform/startup-error';
import { MINUTE_MS, SECOND_MS } from '../../../platform/time';
import type { MailWorkers } from '../mail-workers';
import { createConnectionLimit } from './connection-limit';
import { receiveEmail } from './receive-email';
import { findRecipient, type Recipient } from './recipients';
import { SmtpError } from './smtp-error';
import { loadTlsCertificate } from './tls-certificate';

const MAX_CLIENT_COUNT = 200;
// RFC 5321 section 4.5.3.2.7.
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
const CLOSE_TIMEOUT_MS = 3 * SECOND_MS;

export interface SmtpListener {
  /** Returns the bound port. */
  listen: () => Promise<number>;
  close: () => Promise<void>;
}

function createSizeError(): SmtpError {
  const limitMb = LIMITS.inboundMailBytes / MEGABYTE;
  return new SmtpError(552, `Message exceeds the size limit of ${limitMb} MB`);
}

export function createSmtpListener(context: ServerContext, workers: MailWorkers): SmtpListener {
  const { settings, logger } = context;
  const certificate = loadTlsCertificate(settings);
  const spool = createSpool({ maxBytes: LIMITS.inboundMailBytes, createSizeError });
  const acceptedRecipients = new WeakMap<SMTPServerAddress, Recipient>();
  const pendingReplies = new Set<Promise<void>>();

  async function acceptRecipient(envelopeAddress: SMTPServerAddress): Promise<void> {
    const recipient = await findRecipient(context, envelopeAddress.address);
    if (!recipient) throw new SmtpError(550, 'No such address here');
    acceptedRecipients.set(envelopeAddress, recipient);
  }

  function acceptMessage(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { mailFrom, rcptTo } = session.envelope;
    const client = {
      ip: session.remoteAddress,
      helo: session.hostNameAppearsAs,
      sender: mailFrom ? mailFrom.address : '',
    };
    const recipients = rcptTo.flatMap((address) => acceptedRecipients.get(address) ?? []);
    return spool.processStream(stream, (raw) =>
      receiveEmail(context, workers, { raw, client, recipients }),
    );
  }

  /** Any unexpected failure is temporary, so that the sender keeps the message and retries. */
  function toSmtpError(error: unknown): SmtpError {
    if (error instanceof SmtpError) return error;
    logger.warn({ err: error }, 'Inbound mail was deferred');
    return new SmtpError(451, 'Temporary failure, try again later');
  }

  function sendReply(operation: Promise<void>, callback: (error?: Error) => void): void {
    const reply = operation
      .then(
        () => callback(),
        (error: unknown) => callback(toSmtpError(error)),
      )
      .finally(() => pendingReplies.delete(reply));
    pendingReplies.add(reply);
  }

  const smtp = new SMTPServer({
    ...certificate,
    name: settings.mxHostname,
    // Without a certificate, smtp-server would offer STARTTLS with its published default key.
    disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    hideENHANCEDSTATUSCODES: false,
    lenientAddressParsing: true,
    size: LIMITS.inboundMailBytes,
    maxRecipients: LIMITS.inboundMailRecipients,
    maxClients: MAX_CLIENT_COUNT,
    socketTimeout: IDLE_TIMEOUT_MS,
    closeTimeout: CLOSE_TIMEOUT_MS,
    ...createConnectionLimit(settings.smtpConnectionsPerClient),
    onMailFrom(_address, _session, callback) {
      // A sender that disconnects frees its connection, but its message stays in memory.
      const isOverloaded = pendingReplies.size >= MAX_CLIENT_COUNT;
      callback(isOverloaded ? new SmtpError(451, 'Too busy, try again later') : null);
    },
    onRcptTo: (address, _session, callback) => sendReply(acceptRecipient(address), callback),
    onData: (stream, session, callback) => sendReply(acceptMessage(stream, session), callback),
  });
  smtp.on('error', (error) => logger.debug({ err: error }, 'SMTP connection failed'));

  return {
    async listen() {
      const { host, inboundSmtpPort: port } = settings;
      await once(smtp.listen(port, host), 'listening').catch((error: unknown) => {
        throw toListenError(error, { host, port, settingName: 'INBOUND_SMTP_PORT' });
      });
      return (smtp.server.address() as AddressInfo).port;
    },
    async close() {
      await new Promise<void>((resolve) => smtp.close(resolve));
      await Promise.all(pendingReplies);
    },
  };
}
