import type { DnsRecord, Domain, RecordPurpose } from '@inbox/core/contract/addresses';
import { getDomain as getRegisteredDomain } from 'tldts';
import type { Row } from '../../platform/db/database';
import { getDkimRecord } from '../../platform/mail/dkim-keys';
import type { Settings } from '../../settings';
import { mergeSpfRecords } from './spf-records';

export const MX_PRIORITY = 10;
const RECORD_PURPOSES: RecordPurpose[] = ['ownership', 'dkim', 'mx', 'spf'];

export function getExpectedRecords(
  domain: Row<'domains'>,
  settings: Settings,
): Record<RecordPurpose, Pick<DnsRecord, 'host' | 'value'>> {
  const { name, ownershipToken, dkimKey, lastCheck } = domain;
  return {
    ownership: { host: `_inbox-verify.${name}`, value: `inbox-verify=${ownershipToken}` },
    dkim: getDkimRecord(name, dkimKey),
    mx: { host: name, value: settings.mxHostname },
    spf: { host: name, value: mergeSpfRecords(lastCheck?.spfRecords ?? [], settings.mailDomain) },
  };
}

function listDnsRecords(domain: Row<'domains'>, settings: Settings): DnsRecord[] {
  const expectedRecords = getExpectedRecords(domain, settings);
  const zone = getRegisteredDomain(domain.name) ?? domain.name;
  return RECORD_PURPOSES.map((purpose) => {
    const { host, value } = expectedRecords[purpose];
    return {
      purpose,
      type: purpose === 'mx' ? 'MX' : 'TXT',
      host,
      relativeHost: host === zone ? '@' : host.slice(0, -`.${zone}`.length),
      value,
      priority: purpose === 'mx' ? MX_PRIORITY : null,
      status: domain.lastCheck?.statuses[purpose] ?? 'unknown',
    };
  });
}

export function toDomain(domain: Row<'domains'>, settings: Settings): Domain {
  const { id, workspaceId, name, verification, lastCheck } = domain;
  const otherMailServers = lastCheck?.otherMailServers ?? [];
  const wouldDivertMail = otherMailServers.length > 0 && verification !== 'verified';
  return {
    id,
    workspaceId,
    name,
    verification,
    dnsRecords: listDnsRecords(domain, settings),
    checkedAt: lastCheck?.checkedAt ?? null,
    otherMailServers,
    // Not "mail.", which is often the host name of the existing mail server.
    suggestedSubdomain: wouldDivertMail ? `inbox.${name}` : null,
    isVerifiedElsewhere: lastCheck?.isVerifiedElsewhere ?? false,
  };
}
