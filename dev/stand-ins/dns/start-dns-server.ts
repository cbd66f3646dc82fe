import type { AddressInfo } from 'node:net';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import { splitTxtValue } from '@inbox/server/platform/dns/txt-values';
import { toListenError } from '@inbox/server/platform/startup-error';
import dns from 'dns2';
import { findFreePort, LOOPBACK_HOST } from '../../server/ports';
import { createZone, type Zone, type ZoneRecord } from './zone';
import { createZonePageServer } from './zone-page';

export interface LocalDnsServer extends Zone {
  /** The value for DNS_SERVERS. */
  address: string;
  /** The page for publishing records. */
  pageUrl: string;
  /** While false, every query times out. */
  setResponding: (isResponding: boolean) => void;
  stop: () => Promise<void>;
}

interface DnsServerOptions {
  /** Where the page listens. DNS itself listens on loopback only. */
  host: string;
  pagePort: number;
  /** A JSON file that keeps the published records across restarts. */
  zoneFile?: string;
}

function answerQuestion(
  question: dns.Packet.Question,
  records: ZoneRecord[],
): dns.Packet.Resource[] {
  const name = question.name.toLowerCase();
  return records
    .filter(({ host, type }) => host === name && dns.Packet.TYPE[type] === question.type)
    .map(({ type, value }) =>
      dns.Packet.createResourceFromQuestion(question, {
        ttl: 0,
        ...(type === 'MX' ? { exchange: value, priority: 10 } : { data: splitTxtValue(value) }),
      }),
    );
}

/** Answers every query from its own records, and forwards none. */
export function startDnsServer(options: DnsServerOptions): Promise<LocalDnsServer> {
  const { host, pagePort, zoneFile } = options;
  const zone = createZone(zoneFile);
  let isResponding = true;

  return startWithCleanup(async (cleanups) => {
    const server = dns.createServer({
      udp: true,
      // An answer with a DKIM key exceeds the 512 bytes of plain UDP.
      tcp: true,
      handle(request, sendResponse) {
        if (!isResponding) return;
        const response = dns.Packet.createResponseFromRequest(request);
        response.answers = request.questions.flatMap((question) =>
          answerQuestion(question, zone.listRecords()),
        );
        void sendResponse(response);
      },
    });
    const endpoint = { address: LOOPBACK_HOST, port: await findFreePort() };
    await server.listen({ udp: endpoint, tcp: endpoint });
    cleanups.add(() => server.close());

    const page = await createZonePageServer(zone);
    cleanups.add(() => page.close());
    await page.listen({ host, port: pagePort }).catch((error: unknown) => {
      throw toListenError(error, { host, port: pagePort, settingName: 'PORT' });
    });

    return {
      ...zone,
      address: `${endpoint.address}:${endpoint.port}`,
      pageUrl: `http://${host}:${(page.server.address() as AddressInfo).port}`,
      setResponding(value) {
        isResponding = value;
      },
      stop: cleanups.run,
    };
  });
}
