import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../platform/context';
import { splitTxtValue } from '../../platform/dns/txt-values';
import { getAppDkimKey, getDkimRecord } from '../../platform/mail/dkim-keys';
import { MX_PRIORITY } from './domain-records';

/** Serves the records that the operator publishes for MAIL_DOMAIN, in zone file syntax. */
export function registerAppDomainRecords(scope: FastifyInstance, context: ServerContext): void {
  const { db, settings } = context;
  scope.get('/mail-dns-records.txt', async () => {
    const dkim = getDkimRecord(settings.mailDomain, await getAppDkimKey(db, settings));
    const quotedStrings = splitTxtValue(dkim.value).map((text) => `"${text}"`);
    return [
      `${settings.mailDomain}. IN MX ${MX_PRIORITY} ${settings.mxHostname}.\n`,
      `${dkim.host}. IN TXT ${quotedStrings.join(' ')}\n`,
    ].join('');
  });
}
