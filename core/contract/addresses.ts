import * as v from 'valibot';
import { localPartSchema } from '../fields/addresses';
import { emptySchema, idSchema, textSchema } from '../fields/common';
import { normalizeTypedText } from '../rules/typed-text';
import type { RouteTable } from './route';

export const INVALID_DOMAIN_MESSAGE = 'Enter a domain like acmeplumbing.com.';

/** Extracts the host from a pasted URL or email address, without a leading "www.". */
function extractDomainName(typed: string): string {
  return normalizeTypedText(typed)
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/[/?#].*$/, '')
    .replace(/^.*@/, '')
    .replace(/\.?(:\d+)?$/, '')
    .replace(/^www\.(?=.+\.)/, '');
}

const domainNameSchema = v.pipe(
  textSchema,
  v.maxLength(2000, INVALID_DOMAIN_MESSAGE),
  v.transform(extractDomainName),
  v.regex(/^([\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u, INVALID_DOMAIN_MESSAGE),
);

const dnsRecordSchema = v.object({
  purpose: v.picklist(['ownership', 'dkim', 'mx', 'spf']),
  type: v.picklist(['TXT', 'MX']),
  /** Fully qualified. */
  host: v.string(),
  /** Relative to the registered domain, as most DNS providers ask for it: "@", "mail". */
  relativeHost: v.string(),
  value: v.string(),
  priority: v.nullable(v.number()),
  /** "different": the host has such a record with another value. "unknown": DNS did not answer. */
  status: v.picklist(['found', 'missing', 'different', 'unknown']),
});

const domainSchema = v.object({
  id: v.string(),
  workspaceId: v.string(),
  name: v.string(),
  verification: v.picklist(['pending', 'verified', 'failed']),
  dnsRecords: v.array(dnsRecordSchema),
  checkedAt: v.nullable(v.string()),
  /** The servers that receive the domain's mail now. Replacing their MX records diverts it. */
  otherMailServers: v.array(v.string()),
  /** A name that leaves that mail alone. Set until a domain with other servers is verified. */
  suggestedSubdomain: v.nullable(v.string()),
  /** Every record is right, but another workspace's ownership record is still published too. */
  isVerifiedElsewhere: v.boolean(),
});

const emailAddressRowSchema = v.object({
  id: v.string(),
  workspaceId: v.string(),
  address: v.string(),
  localPart: v.string(),
  /** Null on the default domain. */
  domainId: v.nullable(v.string()),
  isPrimary: v.boolean(),
  /** False while the plan or the domain's verification stops it from receiving and sending. */
  isActive: v.boolean(),
});

const addressSettingsSchema = v.object({
  /** The app's own domain. */
  defaultDomain: v.string(),
  domains: v.array(domainSchema),
  addresses: v.array(emailAddressRowSchema),
});

export type DnsRecord = v.InferOutput<typeof dnsRecordSchema>;
export type RecordPurpose = DnsRecord['purpose'];
export type RecordStatus = DnsRecord['status'];
export type Domain = v.InferOutput<typeof domainSchema>;
export type EmailAddress = v.InferOutput<typeof emailAddressRowSchema>;
export type AddressSettings = v.InferOutput<typeof addressSettingsSchema>;

const idInputSchema = v.object({ id: idSchema });

export const addressRoutes = {
  getAddressSettings: {
    method: 'GET',
    path: '/v1/addresses',
    summary: 'List the email addresses and custom domains',
    access: 'member',
    input: emptySchema,
    output: addressSettingsSchema,
  },
  addAddress: {
    method: 'POST',
    path: '/v1/addresses',
    summary: 'Add an extra address on a custom domain or the default domain (Business plan)',
    access: 'owner',
    input: v.object({
      localPart: v.pipe(
        v.string('Choose an address.'),
        v.excludes('@', 'Enter only the part before the @.'),
        localPartSchema,
      ),
      domainId: v.nullish(idSchema, null),
    }),
    output: emailAddressRowSchema,
  },
  removeAddress: {
    method: 'DELETE',
    path: '/v1/addresses/:id',
    summary: 'Remove an extra address',
    access: 'owner',
    input: idInputSchema,
    output: emptySchema,
  },
  addDomain: {
    method: 'POST',
    path: '/v1/domains',
    summary: 'Add a custom domain and get its DNS records (Business plan)',
    access: 'owner',
    input: v.object({ name: domainNameSchema }),
    output: domainSchema,
  },
  getDomain: {
    method: 'GET',
    path: '/v1/domains/:id',
    summary: 'Get a domain with the result of its last check',
    access: 'member',
    input: idInputSchema,
    output: domainSchema,
  },
  checkDomain: {
    method: 'POST',
    path: '/v1/domains/:id/check',
    summary: 'Look up the DNS records of a domain now',
    access: 'owner',
    input: idInputSchema,
    output: domainSchema,
  },
  removeDomain: {
    method: 'DELETE',
    path: '/v1/domains/:id',
    summary: 'Remove a domain and its addresses',
    access: 'owner',
    input: idInputSchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;
