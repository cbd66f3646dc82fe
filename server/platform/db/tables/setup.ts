import type { SavedReply } from '@inbox/core/models/business';
import type { BusinessDay, BusinessHours } from '@inbox/core/models/business-hours';
import type { Json } from '../column-types';

export interface SetupTables {
  businessHours: Omit<BusinessHours, 'days'> & { days: Json<BusinessDay[]> };
  savedReplies: SavedReply;
  signatures: { workspaceId: string; name: string; text: string; logoFileId: string | null };
}
