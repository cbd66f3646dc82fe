import { Resolver } from 'node:dns/promises';
import { getErrorCode } from '../error-code';
import { StartupError } from '../startup-error';

const QUERY_TIMEOUT_MS = 2000;
const QUERY_TRY_COUNT = 2;
const NO_RECORD_CODES = ['ENOTFOUND', 'ENODATA'];

/** Queries `dnsServers`, or the system's resolvers if that list is empty. */
export function createResolver(dnsServers: string[]): Resolver {
  const resolver = new Resolver({ timeout: QUERY_TIMEOUT_MS, tries: QUERY_TRY_COUNT });
  try {
    if (dnsServers.length > 0) resolver.setServers(dnsServers);
  } catch (error) {
    throw new StartupError('DNS_SERVERS must list IP addresses, such as 10.0.0.2,10.0.0.3:5353.', {
      cause: error,
    });
  }
  return resolver;
}

export function isNoRecordError(error: unknown): boolean {
  return NO_RECORD_CODES.includes(getErrorCode(error) ?? '');
}

/** Returns [] if DNS answers that no record exists, and null if it times out or fails. */
async function awaitAnswer<Answer>(query: Promise<Answer[]>): Promise<Answer[] | null> {
  try {
    return await query;
  } catch (error) {
    return isNoRecordError(error) ? [] : null;
  }
}

/** Returns one string per record, or null if DNS gave no answer. */
export async function lookUpTxt(resolver: Resolver, host: string): Promise<string[] | null> {
  const records = await awaitAnswer(resolver.resolveTxt(host));
  return records && records.map((chunks) => chunks.join(''));
}

/** Returns the mail servers' names in lower case, or null if DNS gave no answer. */
export async function lookUpMx(resolver: Resolver, host: string): Promise<string[] | null> {
  const records = await awaitAnswer(resolver.resolveMx(host));
  // A null MX (RFC 7505) has an empty name.
  return records && records.map((record) => record.exchange.toLowerCase()).filter(Boolean);
}
