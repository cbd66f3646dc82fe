import {
  createTransport,
  type NodemailerError,
  type SendMailOptions,
  type SMTPSentMessageInfo,
} from 'nodemailer';
import type { Settings } from '../../settings';
import type { Database } from '../db/database';
import { decryptPrivateKey, getAppDkimKey, type DkimKey } from './dkim-keys';
import { escapeEncodedWords } from './escape-encoded-words';

export interface SystemMail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface SigningDomain {
  name: string;
  dkimKey: DkimKey;
}

export interface Mailer {
  /** Signs `message` for `domain`, by default the app's, and hands it to the SMTP_URL server. */
  sendMail: (message: SendMailOptions, domain?: SigningDomain) => Promise<SMTPSentMessageInfo>;
  /** Sends reset links and invites from the app's no-reply address. Call it from a job. */
  sendSystemMail: (mail: SystemMail) => Promise<void>;
  close: () => void;
}

export function createMailer({ settings, db }: { settings: Settings; db: Database }): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    name: settings.mxHostname,
    connectionTimeout: settings.sendTimeoutMs,
    greetingTimeout: settings.sendTimeoutMs,
    socketTimeout: settings.sendTimeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  async function sendMail(
    message: SendMailOptions,
    domain?: SigningDomain,
  ): Promise<SMTPSentMessageInfo> {
    const dkimKey = domain?.dkimKey ?? (await getAppDkimKey(db, settings));
    return transport.sendMail({
      ...message,
      dkim: {
        domainName: domain?.name ?? settings.mailDomain,
        keySelector: dkimKey.selector,
        privateKey: decryptPrivateKey(settings.secretKey, dkimKey),
      },
    });
  }

  return {
    sendMail,
    async sendSystemMail(mail) {
      await sendMail({
        ...mail,
        subject: escapeEncodedWords(mail.subject),
        from: { name: 'Business Phone Inbox', address: `no-reply@${settings.mailDomain}` },
        headers: { 'Auto-Submitted': 'auto-generated' },
      }).catch((error: unknown) => {
        // A failed job stores and logs its error's message, and an SMTP reply names the recipient.
        const { responseCode } = error as NodemailerError;
        throw responseCode ? new Error(`SMTP server replied ${responseCode}`) : error;
      });
    },
    close: () => transport.close(),
  };
}
