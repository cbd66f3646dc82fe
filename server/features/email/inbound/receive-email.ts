import { MEGABYTE } from '@inbox/core/limits';
import type { ServerContext } from '../../../platform/context';
import { prepareFile } from '../../../platform/files/prepare-file';
import { writeWorkspace } from '../../../platform/workspace-write';
import { advanceSendStatus } from '../../inbox/send-queue';
import { createRejection } from '../delivery-failure';
import type { MailWorkers } from '../mail-workers';
import type { SmtpClient } from '../parsing/dmarc';
import type { MailAttachment } from '../parsing/parse-mail';
import { toBuffer } from '../to-buffer';
import type { Recipient } from './recipients';
import { storeInboundEmail, type InboundEmail } from './store-inbound-email';

/** Parsing a larger message would delay the others in its thread. */
const MAX_SHARED_TASK_BYTES = MEGABYTE / 2;

interface SmtpTransaction {
  raw: Buffer;
  client: SmtpClient;
  recipients: Recipient[];
}

async function prepareAttachments(attachments: MailAttachment[]): Promise<InboundEmail['files']> {
  const files: InboundEmail['files'] = [];
  for (const { name, content, contentId } of attachments) {
    files.push({ ...(await prepareFile({ name, content: toBuffer(content) })), contentId });
  }
  return files;
}

async function readInboundEmail(
  { logger, settings: { dnsServers } }: ServerContext,
  workers: MailWorkers,
  { raw, client }: SmtpTransaction,
): Promise<InboundEmail> {
  const task = { raw, client, dnsServers };
  const runTask =
    raw.length <= MAX_SHARED_TASK_BYTES ? workers.runSharedTask : workers.runExclusiveTask;
  const { attachments, ...mail } = await runTask('readMail', task).catch((error: unknown) => {
    logger.warn({ err: error }, 'Inbound mail could not be parsed');
    return workers.runExclusiveTask('readMailHeaders', task);
  });
  return { ...mail, raw, files: await prepareAttachments(attachments) };
}

/** A message to several addresses of one workspace makes one item, under the first of them. */
function removeDuplicateRecipients(recipients: Recipient[]): Recipient[] {
  const getKey = ({ workspaceId, sentItem }: Recipient): string => sentItem?.id ?? workspaceId;
  const keys = recipients.map(getKey);
  return recipients.filter((recipient, index) => keys.indexOf(getKey(recipient)) === index);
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
