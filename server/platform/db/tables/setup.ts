import type { SavedReply } from '@inbox/core/models/business';
import type { BusinessDay, BusinessHours } from '@inbox/core/models/business-hours';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from '../column-types';

export interface SetupTables {
  businessHours: Omit<BusinessHours, 'days'> & { days: Json<BusinessDay[]> };
  savedReplies: SavedReply;
  signatures: { workspaceId: string; name: string; text: string; logoFileId: string | null };
  /** The columns that the contact list adds to the table. */
  contacts: { isDeleted: Generated<boolean>; sortKey: GeneratedAlways<string> };
  /** Addresses that are never again suggested as belonging to the contact. */
  dismissedSuggestions: { contactId: string; address: string };
}
