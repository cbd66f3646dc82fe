import type { Database } from '../../platform/db/database';
import { ApiError } from '../../platform/http/api-error';

// Compared without dots and hyphens. Certificate authorities and users trust mail from these.
const RESERVED_LOCAL_PARTS = new Set(
  `abuse account accounts admin administrator billing bounce bounces contact dmarc donotreply help
   hostmaster info legal mail mailerdaemon marketing noc noreply notifications postmaster privacy
   root sales security ssladmin support sysadmin webmaster www`.split(/\s+/),
);

const TAKEN_MESSAGE = 'That address is taken. Try another.';

export interface FreeAddress {
  localPart: string;
  mailDomain: string;
}

/** Returns the user-facing reason why the address cannot be claimed, or null if it can. */
export async function getUnavailableReason(
  db: Database,
  { localPart, mailDomain }: FreeAddress,
): Promise<string | null> {
  if (RESERVED_LOCAL_PARTS.has(localPart.replace(/[.-]/g, ''))) {
    return 'That address is reserved. Try your business name.';
  }
  const existing = await db
    .selectFrom('emailAddresses')
    .select('id')
    .where('address', '=', `${localPart}@${mailDomain}`)
    .executeTakeFirst();
  return existing ? TAKEN_MESSAGE : null;
}

function createAddressTakenError(message: string): ApiError {
  return new ApiError(409, { code: 'address_taken', field: 'localPart', message });
}

export async function claimFreeAddress(
  tx: Database,
  workspaceId: string,
  freeAddress: FreeAddress,
  { isPrimary }: { isPrimary: boolean } = { isPrimary: true },
): Promise<string> {
  const unavailableReason = await getUnavailableReason(tx, freeAddress);
  if (unavailableReason) throw createAddressTakenError(unavailableReason);
  const { address } = await tx
    .insertInto('emailAddresses')
    .values({
      workspaceId,
      address: `${freeAddress.localPart}@${freeAddress.mailDomain}`,
      isPrimary,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('address')
    .executeTakeFirstOrThrow(() => createAddressTakenError(TAKEN_MESSAGE));
  return address;
}
