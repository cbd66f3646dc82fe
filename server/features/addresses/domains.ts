import { randomBytes } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { INVALID_DOMAIN_MESSAGE } from '@inbox/core/contract/addresses';
import { getDomain as getRegisteredDomain } from 'tldts';
import type { ServerContext } from '../../platform/context';
import type { Database, Row } from '../../platform/db/database';
import { ApiError, createFieldError, createNotFoundError } from '../../platform/http/api-error';
import { generateDkimKey } from '../../platform/mail/dkim-keys';
import { writeAsMember, type ActingMember } from '../../platform/member-write';
import { markBusinessChanged, type WorkspaceWrite } from '../../platform/workspace-write';
import { assertBusinessPlan } from './business-plan';

const MAX_DOMAIN_COUNT = 10;
// Leaves room for the DKIM record's labels within the 253 characters of a DNS name.
const MAX_NAME_LENGTH = 200;

export function listDomains(db: Database, workspaceId: string): Promise<Row<'domains'>[]> {
  return db
    .selectFrom('domains')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('name')
    .execute();
}

export function getDomain(db: Database, workspaceId: string, id: string): Promise<Row<'domains'>> {
  return db
    .selectFrom('domains')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('domain'));
}

export function findVerifiedDomain(
  db: Database,
  name: string,
): Promise<Row<'domains'> | undefined> {
  return db
    .selectFrom('domains')
    .selectAll()
    .where('name', '=', name)
    .where('verification', '=', 'verified')
    .executeTakeFirst();
}

/** Returns the ASCII form of the name. Throws a 400 ApiError if no workspace may claim it. */
function toClaimableName(unicodeName: string, mailDomain: string): string {
  const name = domainToASCII(unicodeName);
  // A public suffix such as "co.uk" has no registered domain.
  if (name.length > MAX_NAME_LENGTH || /(^|\.)-|-(\.|$)/.test(name) || !getRegisteredDomain(name)) {
    throw createFieldError('name', INVALID_DOMAIN_MESSAGE);
  }
  if (`.${name}`.endsWith(`.${mailDomain}`)) {
    throw createFieldError('name', `${mailDomain} is our domain. Enter one that you own.`);
  }
  return name;
}

export async function addDomain(
  context: ServerContext,
  actor: ActingMember,
  unicodeName: string,
): Promise<Row<'domains'>> {
  const { workspaceId } = actor;
  const name = toClaimableName(unicodeName, context.settings.mailDomain);
  const dkimKey = await generateDkimKey(context.settings.secretKey);

  return writeAsMember(context, actor, async ({ tx, workspace, now }) => {
    assertBusinessPlan(workspace);
    const domains = await listDomains(tx, workspaceId);
    if (domains.some((domain) => domain.name === name)) {
      const message = `You’ve already added ${name}.`;
      throw new ApiError(409, { code: 'domain_exists', field: 'name', message });
    }
    if (domains.length >= MAX_DOMAIN_COUNT) {
      const message = `You can have up to ${MAX_DOMAIN_COUNT} domains. Remove one first.`;
      throw new ApiError(409, { code: 'domain_limit', field: 'name', message });
    }
    return tx
      .insertInto('domains')
      .values({
        workspaceId,
        name,
        verification: 'pending',
        ownershipToken: randomBytes(16).toString('hex'),
        dkimKey: JSON.stringify(dkimKey),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function removeDomain(write: WorkspaceWrite, id: string): Promise<void> {
  await getDomain(write.tx, write.workspace.id, id);
  await write.tx.deleteFrom('domains').where('id', '=', id).execute();
  await markBusinessChanged(write);
}
