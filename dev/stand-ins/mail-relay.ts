import { randomUUID } from 'node:crypto';
import type { NodemailerError, SendMailOptions } from 'nodemailer';
import { sendMail } from '../client/send-mail';
import type { CaughtMail, InboundSmtp } from './mail-catcher';

interface DeliveryStatus {
  returnPath: string;
  recipient: string;
  action: 'failed' | 'delayed';
  smtpReply: string;
}

/** Builds a delivery status notification (RFC 3464) from the null sender. */
export function createDeliveryReport(status: DeliveryStatus): SendMailOptions {
  const { returnPath, recipient, action, smtpReply } = status;
  const lines = [
    'From: Mail Delivery System <mailer-daemon@relay.test>',
    `To: ${returnPath}`,
    'Subject: Delivery Status Notification',
    `Message-ID: <${randomUUID()}@relay.test>`,
    'Content-Type: multipart/report; report-type=delivery-status; boundary=report',
    '',
    '--report',
    '',
    `Delivery to ${recipient}: ${action}.`,
    '--report',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; relay.test',
    '',
    `Final-Recipient: rfc822; ${recipient}`,
    `Action: ${action}`,
    `Status: ${smtpReply.charAt(0)}.0.0`,
    `Diagnostic-Code: smtp; ${smtpReply}`,
    '--report--',
  ];
  return { envelope: { from: '', to: [returnPath] }, raw: lines.join('\r\n') };
}

/**
 * Offers the message to the server's listener, which alone knows the addresses that it hosts. An
 * unknown address on the app's domain bounces. Any other address is a customer's, and goes no further.
 */
export async function relayMail(
  { mailDomain, ...target }: InboundSmtp,
  { envelopeFrom: returnPath, envelopeTo, raw }: CaughtMail,
): Promise<void> {
  async function relayToRecipient(recipient: string): Promise<void> {
    try {
      await sendMail(target, { envelope: { from: returnPath, to: [recipient] }, raw });
    } catch (error) {
      const { responseCode, response: smtpReply = '' } = error as NodemailerError;
      if (responseCode !== 550 || !recipient.endsWith(`@${mailDomain}`)) return;
      const report = createDeliveryReport({ returnPath, recipient, action: 'failed', smtpReply });
      await sendMail(target, report);
    }
  }
  // A bounce that is itself refused is discarded, as in any mail server.
  await Promise.allSettled(envelopeTo.map(relayToRecipient));
}
