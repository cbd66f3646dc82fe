import { createServer, type RunningServer, type ServerOptions } from '@inbox/server/create-server';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import type { CallControl } from '@inbox/server/providers/call-control';
import type { Closable, ProviderFactory } from '@inbox/server/providers/provider-context';
import type { ProviderFactories } from '@inbox/server/providers/providers';
import { parseSettings, type Environment } from '@inbox/server/settings';
import { startDnsServer, type LocalDnsServer } from '../stand-ins/dns/start-dns-server';
import { startMailCatcher, type MailCatcher } from '../stand-ins/mail-catcher';
import { localNumberSupply } from '../stand-ins/number-supply';
import {
  startPaymentService,
  type LocalPaymentService,
} from '../stand-ins/payments/start-payment-service';
import { createSmsNetwork, type SmsNetwork } from '../stand-ins/sms-network';
import type { StackAddresses } from './ports';

/** Constant, so that keys encrypted in the development database still open after a restart. */
export const LOCAL_ENVIRONMENT = {
  SECRET_KEY: 'local-development-secret-key-not-for-production',
  CALLBACK_SECRET: `whsec_${Buffer.from('local-development-callback-secret').toString('base64')}`,
  MAIL_DOMAIN: 'inbox.test',
  MX_HOSTNAME: 'mx.inbox.test',
  // Every local client has the same IP address.
  HOURLY_SIGN_UP_LIMIT: '100000',
  SMTP_CONNECTIONS_PER_CLIENT: '200',
  LOG_LEVEL: 'warn',
};

const MAIL_PARSER_WORKER_URL = new URL('./mail-parser-worker.mjs', import.meta.url);

export interface StackOptions extends Pick<ServerOptions, 'clock' | 'shouldRunJobs'> {
  databaseUrl: string;
  addresses: StackAddresses;
  /** Settings that override the local defaults. */
  environment?: Environment;
  /** The JSON file in which published DNS records persist. Without it they stay in memory. */
  dnsZoneFile?: string;
}

export interface StackProviders extends Pick<ProviderFactories, 'push' | 'transcription'> {
  callControl: ProviderFactory<CallControl & Closable>;
}

export interface Stack {
  origin: string;
  smtpPort: number;
  server: RunningServer;
  smsNetwork: SmsNetwork;
  mailCatcher: MailCatcher;
  dnsServer: LocalDnsServer;
  paymentService: LocalPaymentService;
  stop: () => Promise<void>;
}

/** Starts the real server with the stand-ins for texts, outbound mail, DNS and payments. */
export function startStack(
  { databaseUrl, addresses, environment, dnsZoneFile, ...serverOptions }: StackOptions,
  providers: StackProviders,
): Promise<Stack> {
  const { host, publicHost, ports } = addresses;
  const origin = `http://${publicHost}:${ports.api}`;

  return startWithCleanup(async (cleanups) => {
    const mailCatcher = await startMailCatcher();
    cleanups.add(mailCatcher.stop);
    const dnsServer = await startDnsServer({
      host,
      pagePort: ports.dnsPage,
      zoneFile: dnsZoneFile,
    });
    cleanups.add(dnsServer.stop);
    const paymentService = await startPaymentService({ host, publicHost, port: ports.payments });
    cleanups.add(paymentService.stop);

    const settings = parseSettings({
      ...LOCAL_ENVIRONMENT,
      PUBLIC_URL: origin,
      SMTP_URL: mailCatcher.url,
      DNS_SERVERS: dnsServer.address,
      ...environment,
      DATABASE_URL: databaseUrl,
      HOST: host,
      PORT: String(ports.api),
      INBOUND_SMTP_PORT: String(ports.smtp),
    });
    const smsNetwork = createSmsNetwork({ origin, callbackSecret: settings.callbackSecret });
    const server = await createServer({
      ...serverOptions,
      settings,
      mailParserWorkerUrl: MAIL_PARSER_WORKER_URL,
      providers: {
        push: providers.push,
        transcription: providers.transcription,
        payments: () => paymentService.payments,
        telephony: async (context) => ({
          ...localNumberSupply,
          ...(await providers.callControl(context)),
          sendSms: (sms) => smsNetwork.sendSms(sms),
        }),
      },
    });
    cleanups.add(server.stop);

    const smtpPort = server.ports.smtp ?? ports.smtp;
    mailCatcher.setInboundSmtp({
      host: publicHost,
      port: smtpPort,
      mailDomain: settings.mailDomain,
    });
    return {
      origin,
      smtpPort,
      server,
      smsNetwork,
      mailCatcher,
      dnsServer,
      paymentService,
      stop: cleanups.run,
    };
  });
}
