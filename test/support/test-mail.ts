import { randomUUID } from 'node:crypto';
import { sendMail } from '@inbox/dev/client/send-mail';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import type { Stack } from '@inbox/dev/server/start-stack';
import { createResolver } from '@inbox/server/platform/dns/resolver';
import { dkimVerify } from 'mailauth';
import type { SendMailOptions } from 'nodemailer';
import PostalMime from 'postal-mime';
import type { TestBusiness } from './test-business';
import { waitUntil } from './wait-until';

export const CUSTOMER_EMAIL = 'jo@example.org';

/** Delivers a customer's email by SMTP, and resolves once the server has stored it. */
export function receiveEmail(stack: Pick<Stack, 'smtpPort'>, message: SendMailOptions) {
  return sendMail(
    { host: LOOPBACK_HOST, port: stack.smtpPort },
    { from: CUSTOMER_EMAIL, subject: 'Leaking tap', text: 'Can you come on Friday?', ...message },
  );
}

/** Queues an email from the business to the customer. */
export function sendEmail(
  { api }: Pick<TestBusiness, 'api'>,
  input: Partial<Parameters<TestBusiness['api']['sendEmail']>[0]> = {},
) {
  return api.sendEmail({ id: randomUUID(), to: CUSTOMER_EMAIL, body: 'Friday works.', ...input });
}

/** Returns the parsed messages that the server has sent from `address`, oldest first. */
export async function listSentEmails(stack: Pick<Stack, 'mailCatcher'>, address: string) {
  const emails = await Promise.all(
    stack.mailCatcher.messages
      .filter((mail) => mail.raw.includes(address))
      .map(async (mail) => ({ ...mail, ...(await PostalMime.parse(mail.raw)) })),
  );
  return emails.filter((email) => email.from?.address === address);
}

/** Waits for the server's `count`th message from `address`, and returns it parsed. */
export function waitForSentEmail(stack: Pick<Stack, 'mailCatcher'>, address: string, count = 1) {
  return waitUntil(async () => {
    const email = (await listSentEmails(stack, address))[count - 1];
    if (!email) throw new Error(`Expected ${count} sent emails from ${address}`);
    return email;
  });
}

/** Adds a custom domain to a business on the Business plan, and verifies it through local DNS. */
export async function addVerifiedDomain(
  stack: Pick<Stack, 'dnsServer'>,
  { api }: Pick<TestBusiness, 'api'>,
  name: string,
) {
  const { id, dnsRecords } = await api.addDomain({ name });
  dnsRecords.forEach(stack.dnsServer.publishRecord);
  return api.checkDomain({ id });
}

/** Verifies the message's DKIM signature against local DNS. */
export async function verifyDkim(stack: Pick<Stack, 'dnsServer'>, raw: string) {
  const resolver = createResolver([stack.dnsServer.address]);
  const { results } = await dkimVerify(raw, {
    resolver: resolver.resolve.bind(resolver),
  });
  return { result: results[0]!.status.result, signingDomain: results[0]!.signingDomain };
}

export async function closeAllWeek({ api }: Pick<TestBusiness, 'api'>) {
  const hours = await api.getBusinessHours();
  await api.updateBusinessHours({
    ...hours,
    days: hours.days.map((day) => ({ ...day, open: false })),
  });
}
