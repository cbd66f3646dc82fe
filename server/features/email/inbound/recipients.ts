import { domainToASCII } from 'node:url';
import { toStorableText } from '@inbox/core/rules/storable-text';
import type { ServerContext } from '../../../platform/context';
import type { Database } from '../../../platform/db/database';
import {
  findWorkspaceIdByAddress,
  findWorkspaceIdByDomain,
  splitAddress,
} from '../../addresses/business-addresses';
import { parseReturnPath } from '../return-paths';

/** Every domain that receives mail must accept these (RFC 5321 section 4.5.1, RFC 2142). */
const REQUIRED_LOCAL_PARTS = ['postmaster', 'abuse'];

export interface Recipient {
  workspaceId: string;
  /** The business address that the item shows as `toAddr`. */
  address: string;
  /** Set if the mail was sent to the return path of this outbound item. */
  sentItem?: { id: string; toAddr: string };
}

async function findMailbox(db: Database, address: string): Promise<Recipient | null> {
  const workspaceId = await findWorkspaceIdByAddress(db, address);
  return workspaceId ? { workspaceId, address } : null;
}

async function findReturnPathOwner(db: Database, sendKey: string): Promise<Recipient | null> {
  const item = await db
    .selectFrom('items')
    .select(['id', 'workspaceId', 'fromAddr', 'toAddr'])
    .where('sendKey', '=', sendKey)
    .executeTakeFirst();
  return item ? { workspaceId: item.workspaceId, address: item.fromAddr, sentItem: item } : null;
}

async function findPostmaster(
  { db, settings }: ServerContext,
  localPart: string,
  domainName: string,
): Promise<Recipient | null> {
  if (domainName === '' || domainName === settings.mailDomain) {
    return settings.postmasterAddress ? findMailbox(db, settings.postmasterAddress) : null;
  }
  const workspaceId = await findWorkspaceIdByDomain(db, domainName);
  return workspaceId ? { workspaceId, address: `${localPart}@${domainName}` } : null;
}

/** Resolves an envelope recipient. Returns null if this server does not receive its mail. */
export async function findRecipient(
  context: ServerContext,
  envelopeAddress: string,
): Promise<Recipient | null> {
  const address = splitAddress(toStorableText(envelopeAddress).toLowerCase());
  const sendKey = parseReturnPath(context.settings.secretKey, address.localPart);
  if (sendKey) return findReturnPathOwner(context.db, sendKey);

  // smtp-server decodes Punycode, and "name+tag" is a subaddress of "name" (RFC 5233).
  const domainName = domainToASCII(address.domainName);
  const localPart = address.localPart.replace(/\+.*/, '');
  const mailbox = await findMailbox(context.db, `${localPart}@${domainName}`);
  if (mailbox || !REQUIRED_LOCAL_PARTS.includes(localPart)) return mailbox;
  return findPostmaster(context, localPart, domainName);
}
