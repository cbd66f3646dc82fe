import type { Contact } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import type { Attachment, EmailDetails, Item } from '@inbox/core/models/item';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../column-types';

export interface ConversationRow extends Conversation {
  /** The item that `snippet` describes. */
  lastItemId: string;
  /** The sequence of the last write that raised unreadCount. */
  unreadSequence: number;
  /** When the newest item that needs a reply arrived. */
  lastRequestAt: string | null;
  /** The reply that last cleared waitingSince, and the value to restore if that reply fails. */
  replyItemId: string | null;
  waitingSinceBeforeReply: string | null;
}

interface ItemTable extends Omit<Item, 'attachments' | 'email'> {
  workspaceId: string;
  attachments: Json<Attachment[]>;
  email: Json<EmailDetails> | null;
  /** Identifies an inbound message across redeliveries. */
  dedupeKey: Buffer | null;
  /** The idempotency key of an outbound item. It equals `id` until a rejected item is retried. */
  sendKey: string | null;
  /** The send definitely failed, as opposed to timing out with an unknown result. */
  isRejected: Generated<boolean>;
  searchVector: string;
}

export interface InboxTables {
  contacts: Contact & { searchText: string };
  /** The unique index over contacts' phones and emails. */
  contactAddresses: { workspaceId: string; address: string; contactId: string };
  conversations: ConversationRow;
  items: ItemTable;
  autoReplySlots: { contactId: string; slot: 'sms' | 'email' | 'urgent'; claimedAt: Timestamp };
  files: {
    id: string;
    workspaceId: string;
    /** For a thumbnail, the full-size file. */
    parentId: string | null;
    name: string;
    contentType: string;
    size: number;
    image: Json<NonNullable<Attachment['image']>> | null;
    content: Buffer;
    /** Set on an upload until an item or a signature refers to it. */
    expiresAt: Timestamp | null;
  };
}
