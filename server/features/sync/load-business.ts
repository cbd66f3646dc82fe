import type { Business } from '@inbox/core/models/business';
import type { Database, Row } from '../../platform/db/database';
import { listSenderAddresses } from '../addresses/business-addresses';
import { getBusinessHours } from '../hours/business-hours';
import { getBusinessNumber } from '../numbers/business-numbers';
import { listSavedReplies } from '../saved-replies/saved-replies';
import { getSignature } from '../signature/signatures';
import { listMembers } from '../team/members';
import { toWorkspace } from '../workspaces/workspaces';

export async function loadBusiness(db: Database, workspace: Row<'workspaces'>): Promise<Business> {
  const senderAddresses = await listSenderAddresses(db, workspace.id);
  return {
    sequence: workspace.businessSequence,
    workspace: toWorkspace(workspace),
    number: await getBusinessNumber(db, workspace.id),
    address: senderAddresses[0],
    senderAddresses,
    members: await listMembers(db, workspace.id),
    hours: await getBusinessHours(db, workspace.id),
    savedReplies: await listSavedReplies(db, workspace.id),
    signature: await getSignature(db, workspace.id),
  };
}
