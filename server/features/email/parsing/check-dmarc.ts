import { memoize } from '@inbox/core/memoize';
import type { DNSResolver } from 'mailauth';
import { cacheAnswers } from '../../../platform/dns/cache-answers';
import { createResolver } from '../../../platform/dns/resolver';
import { awaitWithTimeout, SECOND_MS, systemClock } from '../../../platform/time';

const CHECK_TIMEOUT_MS = 10 * SECOND_MS;
const AMBIGUOUS_FROM_REASONS = ['multiple-from-fields', 'multiple-author-domains'];

export interface SmtpClient {
  ip: string;
  helo: string;
  /** The MAIL FROM address, empty for the null sender. */
  sender: string;
}

interface DmarcTask {
  raw: Uint8Array;
  client: SmtpClient;
  dnsServers: string[];
}

/** Most mail comes from a few domains, so the checks of a thread share one cache. */
const getSharedResolver = memoize((dnsServersJson) => {
  const resolver = createResolver(JSON.parse(dnsServersJson) as string[]);
  return cacheAnswers(resolver.resolve.bind(resolver) as DNSResolver, systemClock);
});

/** A domain without a DMARC record, or whose DNS fails, does not count as forged. */
export async function checkDmarc({
  raw,
  client,
  dnsServers,
}: DmarcTask): Promise<{ mayBeForged: boolean }> {
  // mailauth is large, and the parser threads load this module without ever calling it.
  const { authenticate } = await import('mailauth');
  const authentication = authenticate(Buffer.from(raw.buffer, raw.byteOffset, raw.byteLength), {
    ...client,
    resolver: getSharedResolver(JSON.stringify(dnsServers)),
    disableArc: true,
    disableBimi: true,
  });
  const { dmarc, dmarcSkipReason = '' } = await awaitWithTimeout(authentication, CHECK_TIMEOUT_MS);
  // Naming a second author is a known way to make receivers skip the check.
  if (!dmarc) return { mayBeForged: AMBIGUOUS_FROM_REASONS.includes(dmarcSkipReason) };
  return { mayBeForged: dmarc.status.result === 'fail' };
}
