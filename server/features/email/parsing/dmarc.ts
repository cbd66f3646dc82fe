import { memoize } from '@inbox/core/memoize';
import type { DNSResolver } from 'mailauth';
import { dkimVerify } from 'mailauth/lib/dkim/verify';
import { dmarc } from 'mailauth/lib/dmarc';
import { spf } from 'mailauth/lib/spf';
import { cacheAnswers } from '../../../platform/dns/cache-answers';
import { createResolver } from '../../../platform/dns/resolver';
import { systemClock } from '../../../platform/time';

/** "temperror" is a DNS failure, which is no evidence of forgery. */
const ACCEPTED_RESULTS = ['pass', 'temperror'];

export interface SmtpClient {
  ip: string;
  helo: string;
  /** The MAIL FROM address, empty for the null sender. */
  sender: string;
}

interface DmarcInput {
  /** The sender that the app shows. mailauth would skip a From header that it cannot parse. */
  fromAddr: string;
  raw: Buffer;
  client: SmtpClient;
  dnsServers: string[];
}

/** Most mail comes from a few domains, so the checks of a thread share one cache. */
const getSharedResolver = memoize((dnsServersJson) => {
  const resolver = createResolver(JSON.parse(dnsServersJson) as string[]);
  return cacheAnswers(resolver.resolve.bind(resolver) as DNSResolver, systemClock);
});

/** False for a domain without a DMARC record, or whose DNS fails. */
export async function failsDmarc({
  fromAddr,
  raw,
  client,
  dnsServers,
}: DmarcInput): Promise<boolean> {
  const resolver = getSharedResolver(JSON.stringify(dnsServers));
  const spfResult = await spf({ ...client, resolver });
  const spfDomains = ACCEPTED_RESULTS.includes(spfResult.status.result) ? [spfResult.domain] : [];

  async function failsWithSignatures(dkimDomains: { domain: string }[]): Promise<boolean> {
    const result = await dmarc({ headerFrom: fromAddr, spfDomains, dkimDomains, resolver });
    return result !== false && result.status.result === 'fail';
  }

  // SPF alone settles most mail, at a tenth of the CPU time of verifying a signature.
  if (!(await failsWithSignatures([]))) return false;
  const { results } = await dkimVerify(raw, { resolver });
  return failsWithSignatures(
    results
      .filter(({ status }) => ACCEPTED_RESULTS.includes(status.result))
      .map(({ signingDomain = '' }) => ({ domain: signingDomain })),
  );
}
