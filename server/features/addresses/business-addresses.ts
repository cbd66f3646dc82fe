import type { EmailAddress } from '@inbox/core/contract/addresses';
import { sql } from 'kysely';
import type { Database } from '../../platform/db/database';
import { defineBatchedSelect } from '../../platform/db/define-batched-select';
import { createNotFoundError } from '../../platform/http/api-error';

/** An extra address works only on the Business plan, and on a custom domain only while verified. */
const isActiveAddress = sql<boolean>`(
  email_addresses.is_primary or (
    workspaces.plan = 'business' and coalesce(domains.verification, 'verified') = 'verified'
  )
)`;

export function splitAddress(address: string): { localPart: string; domainName: string } {
  const separatorIndex = address.includes('@') ? address.lastIndexOf('@') : address.length;
  return {
    localPart: address.slice(0, separatorIndex),
    domainName: address.slice(separatorIndex + 1),
  };
}

/** Returns the workspace's addresses, the free address first. */
export async function listAddresses(db: Database, workspaceId: string): Promise<EmailAddress[]> {
  const rows = await db
    .selectFrom('emailAddresses')
    .innerJoin('workspaces', 'workspaces.id', 'emailAddresses.workspaceId')
    .leftJoin('domains', 'domains.id', 'emailAddresses.domainId')
    .select(['emailAddresses.id', 'address', 'domainId', 'isPrimary'])
    .select(isActiveAddress.as('isActive'))
    .where('emailAddresses.workspaceId', '=', workspaceId)
    .orderBy('isPrimary', 'desc')
    .orderBy('address')
    .execute();
  return rows.map((row) => ({
    ...row,
    workspaceId,
    localPart: splitAddress(row.address).localPart,
  }));
}

/** Returns every address from which the workspace may send now, the free address first. */
export async function listSenderAddresses(
  db: Database,
  workspaceId: string,
): Promise<[string, ...string[]]> {
  const addresses = await listAddresses(db, workspaceId);
  const [freeAddress, ...extraAddresses] = addresses
    .filter((row) => row.isActive)
    .map((row) => row.address);
  if (!freeAddress) throw createNotFoundError('business address');
  return [freeAddress, ...extraAddresses];
}

const selectAddressOwner = defineBatchedSelect({ address: 'text' }, (db, { address }) =>
  db
    .selectFrom('emailAddresses')
    .innerJoin('workspaces', 'workspaces.id', 'emailAddresses.workspaceId')
    .leftJoin('domains', 'domains.id', 'emailAddresses.domainId')
    .select('workspaces.id')
    .where('emailAddresses.address', '=', address)
    .where(isActiveAddress),
);

/** Returns the workspace that receives mail for `address` now, or null if none does. */
export async function findWorkspaceIdByAddress(
  db: Database,
  address: string,
): Promise<string | null> {
  const [row] = await selectAddressOwner(db, { address: address.toLowerCase() });
  return row?.id ?? null;
}

/** Returns the workspace that receives mail on the custom domain now, or null if none does. */
export async function findWorkspaceIdByDomain(db: Database, name: string): Promise<string | null> {
  const row = await db
    .selectFrom('domains')
    .innerJoin('workspaces', 'workspaces.id', 'domains.workspaceId')
    .select('workspaces.id')
    .where('domains.name', '=', name)
    .where('verification', '=', 'verified')
    .where('plan', '=', 'business')
    .executeTakeFirst();
  return row?.id ?? null;
}
