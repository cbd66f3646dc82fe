import { createTransport } from 'nodemailer';
import type { Settings } from '../../settings';
import type { Database } from '../db/database';

export interface SystemMail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Sends reset links and invites from the app's no-reply address. Call it from a job. */
  sendSystemMail: (mail: SystemMail) => Promise<void>;
  close: () => void;
}

export function createMailer({ settings }: { settings: Settings; db: Database }): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async sendSystemMail(mail) {
      await transport.sendMail({
        ...mail,
        from: { name: 'Business Phone Inbox', address: `no-reply@${settings.mailDomain}` },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
    close: () => transport.close(),
  };
}
