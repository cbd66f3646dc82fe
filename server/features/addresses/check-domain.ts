import type { Domain, RecordStatus } from '@inbox/core/contract/addresses';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import type { Row } from '../../platform/db/database';
import type { DomainCheck } from '../../platform/db/tables/addresses';
import { createResolver, lookUpMx, lookUpTxt } from '../../platform/dns/resolver';
import { markBusinessChanged, writeWorkspace } from '../../platform/workspace-write';
import type { Settings } from '../../settings';
import { getExpectedRecords } from './domain-records';
import { findVerifiedDomain, getDomain } from './domains';
import { hasSpfInclude, isSpfRecord } from './spf-records';

type PublishedRecords = Pick<DomainCheck, 'statuses' | 'otherMailServers' | 'spfRecords'>;

function getStatus(values: string[] | null, isMatch: (values: string[]) => boolean): RecordStatus {
  if (values === null) return 'unknown';
  if (values.length === 0) return 'missing';
  return isMatch(values) ? 'found' : 'different';
}

/** Ignores the quotes and spaces that DNS providers' forms add to a pasted value. */
function hasToken(txtValues: string[], token: string): boolean {
  return txtValues.some((value) => value.replace(/[\s"]/g, '').includes(token));
}

async function lookUpRecords(
  domain: Row<'domains'>,
  settings: Settings,
): Promise<PublishedRecords> {
  const { mxHostname, mailDomain, dnsServers } = settings;
  const expected = getExpectedRecords(domain, settings);
  // A new resolver has an empty cache, so a record shows as soon as it is published.
  const resolver = createResolver(dnsServers);
  const [ownershipValues, dkimValues, mailServers, txtValues] = await Promise.all([
    lookUpTxt(resolver, expected.ownership.host),
    lookUpTxt(resolver, expected.dkim.host),
    lookUpMx(resolver, expected.mx.host),
    lookUpTxt(resolver, expected.spf.host),
  ]);
  const spfRecords = txtValues && txtValues.filter(isSpfRecord);
  const otherMailServers = mailServers?.filter((host) => host !== mxHostname);
  return {
    statuses: {
      ownership: getStatus(ownershipValues, (values) => hasToken(values, domain.ownershipToken)),
      dkim: getStatus(dkimValues, (values) => hasToken(values, `p=${domain.dkimKey.publicKey}`)),
      mx: getStatus(mailServers, (hosts) => hosts.includes(mxHostname)),
      spf: getStatus(spfRecords, (records) => hasSpfInclude(records, mailDomain)),
    },
    otherMailServers: otherMailServers ?? domain.lastCheck?.otherMailServers ?? [],
    spfRecords: spfRecords ?? domain.lastCheck?.spfRecords ?? [],
  };
}

/**
 * Verifying takes all four records. Only a definite answer without the ownership record ends it,
 * because a mistake in another record is no reason to refuse the domain's mail.
 */
function getNextVerification(
  current: Domain['verification'],
  statuses: DomainCheck['statuses'],
): Domain['verification'] {
  if (Object.values(statuses).every((status) => status === 'found')) return 'verified';
  const isOwnershipLost = statuses.ownership === 'missing' || statuses.ownership === 'different';
  return current === 'verified' && isOwnershipLost ? 'failed' : current;
}

/** Queries DNS for the domain's records, and stores the result. */
export async function checkDomain(
  context: ServerContext,
  domain: Row<'domains'>,
): Promise<Row<'domains'>> {
  const { id, workspaceId, name } = domain;
  const published = await lookUpRecords(domain, context.settings);
  if (domain.verification !== 'verified' && published.statuses.ownership === 'found') {
    // The name may have changed owner since its holder's last hourly check.
    const holder = await findVerifiedDomain(context.db, name);
    if (holder) await checkDomain(context, holder);
  }

  return writeWorkspace(context, workspaceId, async (write) => {
    const current = (await getDomain(write.tx, workspaceId, id)).verification;
    const next = getNextVerification(current, published.statuses);
    // The workspace lock does not order two workspaces that verify the same name at once.
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(write.tx);
    const holder = await findVerifiedDomain(write.tx, name);
    const isVerifiedElsewhere = next === 'verified' && holder !== undefined && holder.id !== id;
    const verification = isVerifiedElsewhere ? current : next;
    if (verification !== current) await markBusinessChanged(write);

    const checkedAt = write.now.toISOString();
    const lastCheck: DomainCheck = { ...published, isVerifiedElsewhere, checkedAt };
    return write.tx
      .updateTable('domains')
      .set({ verification, lastCheck: JSON.stringify(lastCheck) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
