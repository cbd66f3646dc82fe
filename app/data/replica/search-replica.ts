import type { Conversation, InboxFilter } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import { matchesInboxFilter } from '@inbox/core/rules/inbox-filters';
import {
  getContactSearchTerms,
  getContactSearchText,
  getItemSearchTokens,
  tokenizeText,
} from '@inbox/core/rules/search';
import { getSearchExcerpt } from '@inbox/core/rules/search-excerpt';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { sortNewestFirst } from './coverage';
import type { SearchMatch } from './page-api';
import type { Replica } from './replica-state';

// Memoized so that each keystroke does not tokenize the whole cache again.
const getCachedItemTokens = weakMapMemoize(getItemSearchTokens);

function matchesItem(item: Item, queryTokens: string[]): boolean {
  const itemTokens = getCachedItemTokens(item);
  return queryTokens.every((queryToken, index) =>
    index === queryTokens.length - 1
      ? itemTokens.some((token) => token.startsWith(queryToken))
      : itemTokens.includes(queryToken),
  );
}

/** A search of "all" also finds snoozed conversations. */
function isSearchable(conversation: Conversation, filter: InboxFilter): boolean {
  return filter === 'all' ? !conversation.isBlocked : matchesInboxFilter(conversation, filter);
}

/** Applies the server's search rules to the cached rows. */
export function searchReplica(replica: Replica, filter: InboxFilter, query: string): SearchMatch[] {
  const queryTokens = tokenizeText(query);
  const [firstToken] = queryTokens;
  if (!firstToken) return [];
  const contactTerms = getContactSearchTerms(query);
  const matchingItems = sortNewestFirst(
    Object.values(replica.items).filter((item) => matchesItem(item, queryTokens)),
  );

  const conversations = Object.values(replica.conversations).filter((row) =>
    isSearchable(row, filter),
  );
  return sortNewestFirst(conversations).flatMap(({ id }): SearchMatch[] => {
    const item = matchingItems.find(({ conversationId }) => conversationId === id);
    if (item) return [{ conversationId: id, excerpt: getSearchExcerpt(item, firstToken) }];
    const contact = replica.contacts[id];
    const contactText = contact ? getContactSearchText(contact) : '';
    const matchesContact = contactTerms.every((term) => contactText.includes(term));
    return matchesContact ? [{ conversationId: id, excerpt: undefined }] : [];
  });
}
