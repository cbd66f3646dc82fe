import type { addressRoutes, EmailAddress } from '@inbox/core/contract/addresses';
import type { RouteInput } from '@inbox/core/contract/route';
import { LIMITS } from '@inbox/core/limits';
import { ApiError, createNotFoundError } from '../../platform/http/api-error';
import { consumeQuota } from '../../platform/quotas';
import { DAY_MS } from '../../platform/time';
import { markBusinessChanged, type WorkspaceWrite } from '../../platform/workspace-write';
import { listAddresses } from './business-addresses';
import { assertBusinessPlan } from './business-plan';
import { getDomain } from './domains';
import { claimFreeAddress, type FreeAddress } from './free-addresses';

/** Removing an address on the app's domain retires it for everyone, so claims are rate-limited. */
async function claimExtraFreeAddress(
  { tx, workspace, now }: WorkspaceWrite,
  freeAddress: FreeAddress,
): Promise<string> {
  const limit = LIMITS.extraAddressCount;
  const quota = { key: `free-addresses:${workspace.id}`, limit, windowMs: DAY_MS };
  if (!(await consumeQuota(tx, quota, now))) {
    const message = `You can add up to ${limit} addresses at ${freeAddress.mailDomain} a day.`;
    throw new ApiError(429, { code: 'daily_limit', field: 'localPart', message });
  }
  return claimFreeAddress(tx, workspace.id, freeAddress, { isPrimary: false });
}

async function claimCustomAddress(
  { tx, workspace }: WorkspaceWrite,
  localPart: string,
  domainId: string,
): Promise<string> {
  const domain = await getDomain(tx, workspace.id, domainId);
  const address = `${localPart}@${domain.name}`;
  const message = 'You already have that address.';
  await tx
    .insertInto('emailAddresses')
    .values({ workspaceId: workspace.id, domainId, address, isPrimary: false })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError(409, { code: 'address_taken', field: 'localPart', message }),
    );
  return address;
}

async function getAddress(
  { tx, workspace }: WorkspaceWrite,
  isMatch: (row: EmailAddress) => boolean,
): Promise<EmailAddress> {
  const row = (await listAddresses(tx, workspace.id)).find(isMatch);
  if (!row) throw createNotFoundError('address');
  return row;
}

export async function addExtraAddress(
  write: WorkspaceWrite,
  mailDomain: string,
  { localPart, domainId }: RouteInput<typeof addressRoutes.addAddress>,
): Promise<EmailAddress> {
  assertBusinessPlan(write.workspace);
  const addresses = await listAddresses(write.tx, write.workspace.id);
  if (addresses.filter((row) => !row.isPrimary).length >= LIMITS.extraAddressCount) {
    const message = `You can have up to ${LIMITS.extraAddressCount} extra addresses. Remove one first.`;
    throw new ApiError(409, { code: 'address_limit', field: 'localPart', message });
  }
  const address = domainId
    ? await claimCustomAddress(write, localPart, domainId)
    : await claimExtraFreeAddress(write, { localPart, mailDomain });
  await markBusinessChanged(write);
  return getAddress(write, (row) => row.address === address);
}

export async function removeExtraAddress(write: WorkspaceWrite, id: string): Promise<void> {
  const { tx } = write;
  const address = await getAddress(write, (row) => row.id === id);
  if (address.isPrimary) {
    const message = 'Your free address can’t be removed.';
    throw new ApiError(409, { code: 'primary_address', message });
  }
  if (address.domainId) {
    await tx.deleteFrom('emailAddresses').where('id', '=', id).execute();
  } else {
    await tx
      .updateTable('emailAddresses')
      .set({ workspaceId: null })
      .where('id', '=', id)
      .execute();
  }
  await markBusinessChanged(write);
}
