import { toStorableText } from '@inbox/core/rules/storable-text';
import type { ServerContext } from '../../../platform/context';
import { prepareFile } from '../../../platform/files/prepare-file';
import { writeWorkspace } from '../../../platform/workspace-write';
import { advanceSendStatus } from '../../inbox/send-queue';
import { createRejection } from '../delivery-failure';
import type { MailWorkers } from '../mail-workers';
import { isUnattendedAddress } from '../parsing/automatic-mail';
import type { SmtpClient } from '../parsing/check-dmarc';
import type { MailAttachment } from '../parsing/parse-mail';
import type { Recipient } from './recipients';
import { storeInboundEmail, type InboundEmail } from './store-inbound-email';

const UNKNOWN_SENDER = 'unknown-sender@invalid';
const MAX_ADDRESS_LENGTH = 254;

interface SmtpTransaction {
  raw: Buffer;
  client: SmtpClient;
  recipients: Recipient[];
}

async function prepareAttachments(attachments: MailAttachment[]): Promise<InboundEmail['files']> {
  const files: InboundEmail['files'] = [];
  for (const { name, content, contentId } of attachments) {
    const bytes = Buffer.from(content.buffer, content.byteOffset, content.byteLength);
    files.push({ ...(await prepareFile({ name, content: bytes })), contentId });
  }
  return files;
}

async function readInboundEmail(
  { logger, settings: { dnsServers } }: ServerContext,
  workers: MailWorkers,
  { raw, client }: SmtpTransaction,
): Promise<InboundEmail> {
  const [{ attachments, ...mail }, { mayBeForged }] = await Promise.all([
    workers.runTask('parseMail', raw).catch((error: unknown) => {
      logger.warn({ err: error }, 'Inbound mail could not be parsed');
      return workers.runTask('parseMailHeaders', raw);
    }),
    workers.runTask('checkDmarc', { raw, client, dnsServers }).catch((error: unknown) => {
      logger.warn({ err: error }, 'DMARC could not be checked');
      return { mayBeForged: false };
    }),
  ]);
  const envelopeSender = toStorableText(client.sender.slice(-MAX_ADDRESS_LENGTH)).toLowerCase();
  const fromAddr =
    mail.from?.address ?? (envelopeSender.includes('@') ? envelopeSender : UNKNOWN_SENDER);
  return {
    ...mail,
    raw,
    fromAddr,
    mayBeForged,
    // A contact form writes from a no-reply address, but the person in Reply-To awaits an answer.
    isAutomatic:
      mail.hasAutomaticMarker ||
      envelopeSender === '' ||
      isUnattendedAddress(mail.replyTo ?? fromAddr),
    files: await prepareAttachments(attachments),
  };
}

/** A message to several addresses of one workspace makes one item, under the first of them. */
function removeDuplicateRecipients(recipients: Recipient[]): Recipient[] {
  const keys = recipients.map(({ workspaceId, sentItem }) => sentItem?.id ?? workspaceId);
  return recipients.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

/**
 * Resolves after the commit in every recipient's workspace. If one of them fails, the sender
 * repeats the whole transaction, and the others recognise the redelivery.
 */
export async function receiveEmail(
  context: ServerContext,
  workers: MailWorkers,
  transaction: SmtpTransaction,
): Promise<void> {
  const email = await readInboundEmail(context, workers, transaction);
  const report = email.deliveryReport;

  for (const recipient of removeDuplicateRecipients(transaction.recipients)) {
    const { workspaceId, sentItem } = recipient;
    // Vacation responders write to the return path too, and their replies belong in the inbox.
    if (!sentItem || !report) {
      await storeInboundEmail(context, email, recipient);
    } else if (report.isFailure) {
      const rejection = createRejection(report.recipient ?? sentItem.toAddr, report.diagnostic);
      await writeWorkspace(context, workspaceId, (write) =>
        advanceSendStatus(write, sentItem.id, rejection),
      );
    }
  }
}
