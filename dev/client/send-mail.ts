import { createTransport, type SendMailOptions } from 'nodemailer';

export interface SmtpTarget {
  host: string;
  port: number;
}

/** Delivers one message to the server's inbound listener, as a customer's mail server would. */
export async function sendMail(target: SmtpTarget, message: SendMailOptions): Promise<void> {
  const transport = createTransport({
    ...target,
    ignoreTLS: true,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  await transport.sendMail(message);
}
