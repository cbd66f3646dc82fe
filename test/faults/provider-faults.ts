import { createDeliveryReport } from '@inbox/dev/stand-ins/mail-relay';
import { receiveEmail } from '../support/test-mail';
import type { Cluster } from './cluster';
import type { Message } from './plan';

const neverRespond = () => new Promise<never>(() => undefined);

const createSmtpRefusal = (responseCode: number) =>
  Object.assign(new Error('Refused by the fault test'), { responseCode });

export const parseMailBody = (raw: string) => /^message-\d+/m.exec(raw)![0];

/** Makes the carrier and the mail server misbehave as each message's `providerFaults` say. */
export function injectProviderFaults(cluster: Cluster, messages: Message[]) {
  const { smsNetwork, mailCatcher } = cluster;
  const { sendSms, postReceipt } = smsNetwork;
  const { acceptMail } = mailCatcher;
  const faultsByBody = new Map(
    messages.map(({ body, providerFaults }) => [body, [...providerFaults]]),
  );
  const takeNextFault = (body: string) => faultsByBody.get(body)?.shift();

  smsNetwork.sendSms = async (sms) => {
    switch (takeNextFault(sms.body)) {
      case undefined:
        return sendSms(sms);
      case 'timeout_before_accepting':
        return neverRespond();
      case 'timeout_after_accepting':
        return sendSms(sms).then(neverRespond);
      case 'temporary_refusal':
        throw new Error('Refused by the fault test');
      case 'permanent_refusal':
        return { outcome: 'rejected', reason: 'The carrier filtered it.' };
      case 'duplicate_answer': {
        const result = await sendSms(sms);
        const statuses = ['delivered', 'delivered', 'sent'] as const;
        void Promise.allSettled(
          statuses.map((status) => postReceipt({ idempotency_key: sms.idempotencyKey, status })),
        );
        return result;
      }
    }
  };

  mailCatcher.acceptMail = async (mail) => {
    switch (takeNextFault(parseMailBody(mail.raw))) {
      case undefined:
        return acceptMail(mail);
      case 'timeout_before_accepting':
        return neverRespond();
      case 'timeout_after_accepting':
        return acceptMail(mail).then(neverRespond);
      case 'temporary_refusal':
        throw createSmtpRefusal(451);
      case 'permanent_refusal':
        throw createSmtpRefusal(550);
      case 'duplicate_answer': {
        const notice = createDeliveryReport({
          returnPath: mail.envelopeFrom,
          recipient: mail.envelopeTo[0]!,
          action: 'delayed',
          smtpReply: '451 Try again later',
        });
        void Promise.allSettled([receiveEmail(cluster, notice), receiveEmail(cluster, notice)]);
        return acceptMail(mail);
      }
    }
  };
}
