import type { Alert } from '@inbox/core/models/alert';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import type { Item, ItemKind } from '@inbox/core/models/item';
import { getContactName } from '@inbox/core/rules/contact-names';
import { getItemSnippet } from '@inbox/core/rules/snippets';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { defineBatchedSelect } from '../../platform/db/define-batched-select';
import type { WorkspaceWrite } from '../../platform/workspace-write';
import { sendAlert } from '../notifications/send-alert';

export const ALERT_TOPICS: Record<Exclude<ItemKind, 'note'>, Alert['topic']> = {
  call: 'calls',
  voicemail: 'voicemail',
  sms: 'sms',
  email: 'email',
};

const selectDeliveredItem = defineBatchedSelect(
  { workspaceId: 'uuid', dedupeKey: 'bytea' },
  (db, { workspaceId, dedupeKey }) =>
    db
      .selectFrom('items')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('dedupeKey', '=', dedupeKey),
);

/** True if the workspace already holds an item with this `dedupeKey`. Call it under the lock. */
export async function isDuplicateDelivery(
  tx: Database,
  workspaceId: string,
  dedupeKey: Buffer,
): Promise<boolean> {
  const items = await selectDeliveredItem(tx, { workspaceId, dedupeKey });
  return items.length > 0;
}

interface Arrival {
  contact: Contact;
  item: Item;
  isUrgent?: boolean;
}

/** Pushes an alert for an inbound item after the commit, unless its contact is blocked. */
export function scheduleArrivalAlert(
  context: ServerContext,
  write: WorkspaceWrite,
  { contact, item, isUrgent = false }: Arrival,
): void {
  if (isContactBlocked(contact) || item.kind === 'note') return;
  const name = getContactName(contact);
  const alert: Alert = {
    topic: isUrgent ? 'urgent' : ALERT_TOPICS[item.kind],
    priority: isUrgent ? 'high' : 'normal',
    title: isUrgent ? `Urgent: ${name}` : name,
    body: item.transcriptStatus === 'pending' ? 'New voicemail' : getItemSnippet(item),
    conversationId: item.conversationId,
  };
  write.afterCommit(() => sendAlert(context, contact.workspaceId, alert));
}
