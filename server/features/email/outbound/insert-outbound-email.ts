import type { Contact } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import type { Database, Row } from '../../../platform/db/database';
import type { WorkspaceWrite } from '../../../platform/workspace-write';
import { splitAddress } from '../../addresses/business-addresses';
import { queueOutboundItem, type OutboundItem } from '../../inbox/send-queue';

type ThreadHeaders = Pick<Row<'emailMessages'>, 'messageId' | 'referenceIds'>;

interface OutboundEmail extends Omit<OutboundItem, 'kind' | 'email'> {
  cc: string[];
  /** The email that this one answers. */
  parent: Item | undefined;
}

/** Derived from the item's ID, so that every attempt to send the item carries the same one. */
export function getMessageId(item: Item): string {
  return `<${item.id}@${splitAddress(item.fromAddr).domainName}>`;
}

export function findThreadHeaders(
  db: Database,
  itemId: string,
): Promise<ThreadHeaders | undefined> {
  return db
    .selectFrom('emailMessages')
    .select(['messageId', 'referenceIds'])
    .where('itemId', '=', itemId)
    .executeTakeFirst();
}

export async function insertOutboundEmail(
  write: WorkspaceWrite,
  contact: Contact,
  { cc, parent, ...fields }: OutboundEmail,
): Promise<Item> {
  const item = await queueOutboundItem(write, contact, {
    ...fields,
    kind: 'email',
    email: {
      fromName: write.workspace.name,
      replyTo: null,
      to: [fields.toAddr],
      cc,
      hasHtml: false,
      isAutomatic: fields.autoReply ?? false,
      mayBeForged: false,
      rawFileId: null,
    },
  });
  const thread = parent && (await findThreadHeaders(write.tx, parent.id));
  const referenceIds = thread?.messageId ? [...thread.referenceIds, thread.messageId] : [];
  await write.tx
    .insertInto('emailMessages')
    .values({ itemId: item.id, messageId: getMessageId(item), referenceIds })
    .execute();
  return item;
}
