import type { Database, Row } from '../../platform/db/database';
import { addMilliseconds, HOUR_MS } from '../../platform/time';

const SLOT_DURATION_MS = 12 * HOUR_MS;

/** Returns false if the contact's slot was claimed less than 12 hours before `claim.claimedAt`. */
export async function claimSlot(tx: Database, claim: Row<'autoReplySlots'>): Promise<boolean> {
  const latestFreeClaim = addMilliseconds(claim.claimedAt, -SLOT_DURATION_MS).toISOString();
  const claimedRow = await tx
    .insertInto('autoReplySlots')
    .values(claim)
    .onConflict((conflict) =>
      conflict
        .columns(['contactId', 'slot'])
        .doUpdateSet({ claimedAt: claim.claimedAt })
        .where('autoReplySlots.claimedAt', '<=', latestFreeClaim),
    )
    .returning('slot')
    .executeTakeFirst();
  return claimedRow !== undefined;
}
