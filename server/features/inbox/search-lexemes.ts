import type { Item } from '@inbox/core/models/item';
import { getItemSearchTokens } from '@inbox/core/rules/search';
import { computeSha256 } from '../../platform/secrets';

/*
 * Each lexeme starts with a hash of its workspace and month, which partitions the one GIN index.
 * A lookup then reads the entries of one month of one business, however common the word is in
 * other months and businesses.
 */

const PARTITION_KEY_LENGTH = 8;
// Keeps the vector below PostgreSQL's 1 MB limit even if every token has its maximum length.
const MAX_SEARCH_TOKEN_COUNT = 5000;

/** `month` is "yyyy-MM" in UTC. */
function getPartitionKey(workspaceId: string, month: string): string {
  return computeSha256(workspaceId + month)
    .toString('base64url')
    .slice(0, PARTITION_KEY_LENGTH);
}

/** Returns a tsvector in text form. Tokens are alphanumeric, so they need no escaping. */
export function buildSearchVector(workspaceId: string, item: Item): string {
  const partitionKey = getPartitionKey(workspaceId, item.occurredAt.slice(0, 'yyyy-MM'.length));
  return getItemSearchTokens(item)
    .slice(0, MAX_SEARCH_TOKEN_COUNT)
    .map((token) => partitionKey + token)
    .join(' ');
}

/** Returns a tsquery in text form for the items of `month`. The last token matches as a prefix. */
export function buildSearchQuery(workspaceId: string, month: string, tokens: string[]): string {
  const partitionKey = getPartitionKey(workspaceId, month);
  return `${tokens.map((token) => `'${partitionKey}${token}'`).join(' & ')}:*`;
}
