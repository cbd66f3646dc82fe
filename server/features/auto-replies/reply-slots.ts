import { sql } from 'kysely';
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

/** Gives the contact `targetId` the later of the two contacts' claims on each slot. */
export async function copySlots(tx: Database, targetId: string, sourceId: string): Promise<void> {
  await sql`
    insert into auto_reply_slots (contact_id, slot, claimed_at)
    select ${targetId}, slot, claimed_at from auto_reply_slots where contact_id = ${sourceId}
    on conflict (contact_id, slot) do update
    set claimed_at = greatest(auto_reply_slots.claimed_at, excluded.claimed_at)`.execute(tx);
}
