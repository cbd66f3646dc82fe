import { isSupportedCountry } from 'libphonenumber-js/max';
import * as v from 'valibot';
import { StartupError } from './platform/startup-error';

export type Environment = Record<string, string | undefined>;

const integerSchema = v.pipe(v.string(), v.digits('must be a whole number'), v.transform(Number));
const positiveIntegerSchema = v.pipe(integerSchema, v.minValue(1, 'must be at least 1'));
const portSchema = v.pipe(integerSchema, v.maxValue(65535, 'must be a port from 0 to 65535'));
const listSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
);
const hostnameSchema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.regex(/^([a-z0-9-]+\.)+[a-z0-9-]+$/, 'must be a domain name, such as example.com'),
);

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  const prefixes = protocols.map((protocol) => `${protocol}://`);
  return v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && prefixes.some((prefix) => url.startsWith(prefix)),
      `must be a URL that starts with ${prefixes.join(' or ')}`,
    ),
  );
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

/** Each setting as [environment variable, schema]. A setting without `v.optional` is required. */
const SETTING_DEFINITIONS = {
  databaseUrl: ['DATABASE_URL', createUrlSchema(['postgres', 'postgresql'])],
  databasePoolSize: ['DATABASE_POOL_SIZE', v.optional(positiveIntegerSchema, '10')],
  host: ['HOST', v.optional(v.string(), '127.0.0.1')],
  port: ['PORT', v.optional(portSchema, '4000')],
  publicUrl: [
    'PUBLIC_URL',
    v.pipe(
      createUrlSchema(['https', 'http']),
      v.transform((url) => new URL(url).origin),
    ),
  ],
  trustedProxies: ['TRUSTED_PROXIES', v.optional(listSchema, '')],
  logLevel: [
    'LOG_LEVEL',
    v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
  ],
  secretKey: [
    'SECRET_KEY',
    v.pipe(v.string(), v.minLength(32, 'must have at least 32 random characters')),
  ],
  callbackSecret: [
    'CALLBACK_SECRET',
    v.pipe(
      v.string(),
      v.regex(
        /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{3}=|[A-Za-z0-9+/]{2}==)?$/,
        'must be "whsec_" followed by at least 24 bytes in base64',
      ),
    ),
  ],
  mailDomain: ['MAIL_DOMAIN', hostnameSchema],
  smtpUrl: ['SMTP_URL', createUrlSchema(['smtp', 'smtps'])],
  inboundSmtpPort: ['INBOUND_SMTP_PORT', v.optional(portSchema, '2525')],
  smtpConnectionsPerClient: [
    'SMTP_CONNECTIONS_PER_CLIENT',
    v.optional(positiveIntegerSchema, '50'),
  ],
  smtpTlsCertFile: ['SMTP_TLS_CERT_FILE', v.optional(v.string())],
  smtpTlsKeyFile: ['SMTP_TLS_KEY_FILE', v.optional(v.string())],
  mxHostname: ['MX_HOSTNAME', hostnameSchema],
  postmasterAddress: [
    'POSTMASTER_ADDRESS',
    v.optional(v.pipe(v.string(), v.toLowerCase(), v.email('must be an email address'))),
  ],
  dnsServers: ['DNS_SERVERS', v.optional(listSchema, '')],
  allowedCountries: [
    'ALLOWED_COUNTRIES',
    v.optional(
      v.pipe(
        listSchema,
        v.everyItem(
          (code) => isSupportedCountry(code),
          'must list ISO country codes, such as US,CA',
        ),
      ),
      'US,CA',
    ),
  ],
  dailyTextLimit: ['DAILY_TEXT_LIMIT', v.optional(positiveIntegerSchema, '1000')],
  dailyEmailLimit: ['DAILY_EMAIL_LIMIT', v.optional(positiveIntegerSchema, '500')],
  hourlySignUpLimit: ['HOURLY_SIGN_UP_LIMIT', v.optional(positiveIntegerSchema, '20')],
  sendTimeoutMs: ['SEND_TIMEOUT_MS', v.optional(positiveIntegerSchema, '15000')],
  sendRetryDelayMs: ['SEND_RETRY_DELAY_MS', v.optional(integerSchema, '2000')],
  ringTimeoutMs: ['RING_TIMEOUT_MS', v.optional(positiveIntegerSchema, '25000')],
  ringAcknowledgeTimeoutMs: [
    'RING_ACKNOWLEDGE_TIMEOUT_MS',
    v.optional(positiveIntegerSchema, '5000'),
  ],
  transcriptTimeoutMs: ['TRANSCRIPT_TIMEOUT_MS', v.optional(positiveIntegerSchema, '300000')],
  trialDays: ['TRIAL_DAYS', v.optional(integerSchema, '14')],
  soloPriceCents: ['SOLO_PRICE_CENTS', v.optional(positiveIntegerSchema, '1200')],
  businessPriceCents: ['BUSINESS_PRICE_CENTS', v.optional(positiveIntegerSchema, '2900')],
} as const;

type SettingDefinitions = typeof SETTING_DEFINITIONS;

export type Settings = {
  [Key in keyof SettingDefinitions]: v.InferOutput<SettingDefinitions[Key][1]>;
};

/** Throws a StartupError that names every missing or invalid variable, and none of their values. */
export function parseSettings(environment: Environment): Settings {
  const settings: Record<string, unknown> = {};
  const problems: string[] = [];
  for (const [key, [variableName, schema]] of Object.entries(SETTING_DEFINITIONS)) {
    const text = environment[variableName]?.trim();
    const result = v.safeParse(schema, text === '' ? undefined : text);
    if (result.success) settings[key] = result.output;
    else problems.push(`${variableName} ${text ? result.issues[0].message : 'must be set'}`);
  }
  if (problems.length > 0) throw new StartupError(`${problems.join('; ')}. See docs/deploy.md.`);
  return settings as Settings;
}
