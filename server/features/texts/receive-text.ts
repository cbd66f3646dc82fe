import type { InboundSms } from '@inbox/core/contract/sms-callbacks';
import type { Attachment } from '@inbox/core/models/item';
import { isDialable, normalizeSender } from '@inbox/core/rules/phone-numbers';
import type { ServerContext } from '../../platform/context';
import { storeFile } from '../../platform/files/file-store';
import { prepareFile, type PreparedFile } from '../../platform/files/prepare-file';
import { assertPlanNotCanceled } from '../../platform/http/access';
import { createNotFoundError } from '../../platform/http/api-error';
import { computeSha256 } from '../../platform/secrets';
import { writeWorkspace, type WorkspaceWrite } from '../../platform/workspace-write';
import { createUnnamedContact, findContactByAddress } from '../contacts/contact-store';
import { isDuplicateDelivery, scheduleArrivalAlert } from '../inbox/inbound-items';
import { insertItem } from '../inbox/item-store';
import { findWorkspaceIdByNumber } from '../numbers/business-numbers';
import { queueAutoReplyText, type InboundEvent } from './automatic-texts';
import { applyConsentKeyword, applyUrgentKeyword } from './keywords';
import { assertMediaSize } from './media';

function computeDedupeKey(sms: InboundSms, webhookId: string): Buffer {
  // Without received_at, only the webhook ID tells a repeated "OK" from a redelivery.
  const identity = sms.id
    ? [sms.id]
    : [sms.from, sms.to, sms.body, sms.received_at ?? webhookId, sms.media];
  return computeSha256(JSON.stringify(['sms', ...identity]));
}

function prepareMedia(sms: InboundSms): Promise<PreparedFile[]> {
  const files = sms.media.map((media) => ({
    name: media.name,
    content: Buffer.from(media.content_base64, 'base64'),
  }));
  assertMediaSize(files.map((file) => file.content.length));
  return Promise.all(files.map(prepareFile));
}

async function respondToText(
  context: ServerContext,
  write: WorkspaceWrite,
  event: InboundEvent,
): Promise<void> {
  const isUrgent = await applyUrgentKeyword(write, event);
  scheduleArrivalAlert(context, write, { ...event, isUrgent });
  if (isUrgent || !isDialable(event.item.fromAddr)) return;
  const isConsentKeyword = await applyConsentKeyword(write, event);
  if (!isConsentKeyword) await queueAutoReplyText(context, write, event);
}

/** Resolves after the commit. A redelivery changes nothing. */
export async function receiveText(
  context: ServerContext,
  sms: InboundSms,
  webhookId: string,
): Promise<void> {
  const fromAddr = normalizeSender(sms.from);
  const toAddr = normalizeSender(sms.to);
  const workspaceId = await findWorkspaceIdByNumber(context.db, toAddr);
  if (!workspaceId) throw createNotFoundError('business number');
  const dedupeKey = computeDedupeKey(sms, webhookId);
  const files = await prepareMedia(sms);

  await writeWorkspace(context, workspaceId, async (write) => {
    const [isDuplicate, knownContact] = await Promise.all([
      isDuplicateDelivery(write, dedupeKey),
      findContactByAddress(write.tx, workspaceId, fromAddr),
    ]);
    if (isDuplicate) return;
    assertPlanNotCanceled(write.workspace);
    const attachments: Attachment[] = [];
    for (const file of files) attachments.push(await storeFile(write.tx, workspaceId, file));
    const contact = knownContact ?? (await createUnnamedContact(write, fromAddr));
    const item = await insertItem(write, contact, {
      kind: 'sms',
      direction: 'in',
      status: 'received',
      occurredAt: sms.received_at,
      fromAddr,
      toAddr,
      body: sms.body,
      attachments,
      dedupeKey,
    });
    await respondToText(context, write, { contact, item });
  });
}
