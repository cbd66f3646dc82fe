import type { NodemailerError } from 'nodemailer';
import type { ServerContext } from '../../../platform/context';
import { listSenderAddresses, splitAddress } from '../../addresses/business-addresses';
import { findVerifiedDomain } from '../../addresses/domains';
import type { Delivery } from '../../inbox/send-job';
import type { SendOutcome } from '../../inbox/send-queue';
import { createRejection } from '../delivery-failure';
import { createReturnPath } from '../return-paths';
import { composeEmail } from './compose-email';

/** Throws for a 4xx reply, a timeout or a lost connection, which the send job then retries. */
export async function deliverEmail(
  { db, mailer, settings }: ServerContext,
  { workspace, item, sendKey }: Delivery,
): Promise<SendOutcome> {
  // Checked again here, because the plan or the domain can change while the email is queued.
  if (!(await listSenderAddresses(db, workspace.id)).includes(item.fromAddr)) {
    const reason = `You can no longer send from ${item.fromAddr}.`;
    return { status: 'failed', reason, isRejected: false };
  }
  const { domainName } = splitAddress(item.fromAddr);
  const customDomain = await findVerifiedDomain(db, domainName);
  const message = await composeEmail(db, workspace.id, item);
  const envelope = {
    from: createReturnPath(settings.secretKey, sendKey, domainName),
    to: [item.toAddr, ...(item.email?.cc ?? [])],
  };

  let refusal: NodemailerError | undefined;
  try {
    // If only some recipients are refused, a retry would send the others a second copy.
    [refusal] =
      (await mailer.sendMail({ ...message, envelope }, customDomain)).rejectedErrors ?? [];
  } catch (error) {
    refusal = error as NodemailerError;
    if ((refusal.responseCode ?? 0) < 500) throw error;
  }
  return refusal
    ? createRejection(refusal.recipient ?? item.toAddr, refusal.response ?? null)
    : { status: 'sent' };
}
