import { sql, type RawBuilder } from 'kysely';
import { FILTER_PREDICATES } from './filter-predicates';
import type { ConversationQuery } from './list-conversations';

export type SearchQuery = ConversationQuery & { text: string };

export interface Match {
  /** The conversation's ID. */
  id: string;
  /** The time of the matching item, or the last activity if the contact itself matches. */
  matchedAt: string;
  itemId: string | null;
}

/** A condition on conversations. Snoozing hides a conversation from the list, not from a search. */
export function isSearched({ workspaceId, filter }: SearchQuery): RawBuilder<boolean> {
  const predicate = filter === 'all' ? sql`not is_blocked` : FILTER_PREDICATES[filter];
  return sql`workspace_id = ${workspaceId} and ${predicate}`;
}
