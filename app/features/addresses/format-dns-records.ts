import type { Domain } from '@inbox/core/contract/addresses';

/** Plain text for whoever manages the domain for the owner. */
export function formatDnsRecords({ name, dnsRecords, otherMailServers }: Domain): string {
  const records = dnsRecords.map(({ type, host, value, priority, status }) =>
    [
      `Type: ${type}${status === 'different' ? ' (replaces the current record)' : ''}`,
      `Host: ${host}`,
      `Value: ${value}`,
      ...(priority === null ? [] : [`Priority: ${priority}`]),
    ].join('\n'),
  );
  const warnings =
    otherMailServers.length > 0
      ? [`Changing the MX record stops mail going to ${otherMailServers.join(', ')}.`]
      : [];
  return [`DNS records for email at ${name}`, ...records, ...warnings].join('\n\n');
}
