import type { InboundSms } from '@inbox/core/contract/sms-callbacks';
import type { Attachment } from '@inbox/core/models/item';
import { isDialable, normalizeSender } from '@inbox/core/rules/phone-numbers';
import type { ServerContext } from '../../platform/context';
import { storeFile } from '../../platform/files/file-store';
import { prepareFile, type PreparedFile } from '../../platform/files/prepare-file';
import { assertPlanNotCanceled } from '../../platform/http/access';
import { createNotFoundError } from '../../platform/http/api-error';
import { computeSha256 } from '../../platform/secrets';
import {
  skipStep,
  writeWorkspaceInSteps,
  type WorkspaceWrite,
} from '../../platform/workspace-write';
import type { InboundEvent } from '../auto-replies/claim-auto-reply';
import { getBusinessHours } from '../hours/business-hours';
import { isDuplicateDelivery, scheduleArrivalAlert } from '../inbox/inbound-items';
import { appendItem } from '../inbox/item-store';
import { createTimeline, findTimeline } from '../inbox/timelines';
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
  const toAddr = normalizeSender(sms.to);
  const workspaceId = await findWorkspaceIdByNumber(context.db, toAddr);
  if (!workspaceId) throw createNotFoundError('business number');
  const dedupeKey = computeDedupeKey(sms, webhookId);
  const files = await prepareMedia(sms);

  await writeWorkspaceInSteps(context, workspaceId, {
    prepare: skipStep,
    read: (tx) =>
      Promise.all([
        isDuplicateDelivery(tx, workspaceId, dedupeKey),
        findTimeline(tx, workspaceId, fromAddr),
      ]),
    async apply(write, [isDuplicate, knownTimeline]) {
      if (isDuplicate) return;
      assertPlanNotCanceled(write.workspace);
      const attachments: Attachment[] = [];
      for (const file of files) attachments.push(await storeFile(write.tx, workspaceId, file));
      const timeline = knownTimeline ?? (await createTimeline(write, fromAddr));
      const [item, hours] = await Promise.all([
        appendItem(write, timeline, {
          kind: 'sms',
          direction: 'in',
          status: 'received',
          occurredAt: sms.received_at,
          fromAddr,
          toAddr,
          body: sms.body,
          attachments,
          dedupeKey,
        }),
        getBusinessHours(write.tx, workspaceId),
      ]);
      await respondToText(context, write, { contact: timeline.contact, item, hours });
    },
  });
}
