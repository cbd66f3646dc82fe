import type { InboundSms } from '@inbox/core/contract/sms-callbacks';
import { E164_FORMAT, isDialable, normalizeSender } from '@inbox/core/rules/phone-numbers';
import type { ServerContext } from '../../platform/context';
import { createFile } from '../../platform/files/file-store';
import { prepareFile, type PreparedFile } from '../../platform/files/prepare-file';
import { createPlanCanceledError } from '../../platform/http/access';
import { createNotFoundError } from '../../platform/http/api-error';
import { computeSha256 } from '../../platform/secrets';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import type { InboundEvent } from '../auto-replies/claim-auto-reply';
import { getBusinessHours } from '../hours/business-hours';
import { isDuplicateDelivery, scheduleArrivalAlert } from '../inbox/inbound-items';
import { appendItem } from '../inbox/item-store';
import { createTimeline, findTimeline } from '../inbox/timelines';
import { writeArrival } from '../inbox/write-arrival';
import { findWorkspaceIdByNumber } from '../numbers/business-numbers';
import { queueAutoReplyText } from './automatic-texts';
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
  const toAddr = E164_FORMAT.test(sms.to) ? sms.to : normalizeSender(sms.to);
  const workspaceId = await findWorkspaceIdByNumber(context.db, toAddr);
  if (!workspaceId) throw createNotFoundError('business number');
  const dedupeKey = computeDedupeKey(sms, webhookId);
  const files = (await prepareMedia(sms)).map((file) => createFile(workspaceId, file));

  const outcome = await writeArrival(context, { workspaceId, files }, async (write, saveFiles) => {
    const [isDuplicate, knownTimeline, hours] = await Promise.all([
      isDuplicateDelivery(write.tx, workspaceId, dedupeKey),
      findTimeline(write.tx, workspaceId, fromAddr),
      getBusinessHours(write.tx, workspaceId),
    ]);
    if (isDuplicate) return 'duplicate';
    if (write.workspace.planStatus === 'canceled') return 'refused';

    const timeline = knownTimeline ?? (await createTimeline(write, fromAddr));
    const [item] = await Promise.all([
      appendItem(write, timeline, {
        kind: 'sms',
        direction: 'in',
        status: 'received',
        occurredAt: sms.received_at,
        fromAddr,
        toAddr,
        body: sms.body,
        attachments: files.map((file) => file.attachment),
        dedupeKey,
      }),
      saveFiles(),
    ]);
    await respondToText(context, write, { contact: timeline.contact, item, hours });
    return 'stored';
  });
  if (outcome === 'refused') throw createPlanCanceledError();
}
