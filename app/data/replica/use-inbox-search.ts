import type { InboxFilter } from '@inbox/core/models/conversation';
import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { toApiError } from '../api/api-error';
import type { AppState } from '../create-store';
import { useAppSelector } from '../data-provider';
import { useIsOnline } from '../session/session-hooks';
import { useDebouncedValue } from '../use-debounced-value';
import { pageApi, type SearchMatch } from './page-api';
import { searchReplica } from './search-replica';
import type { ConversationList } from './use-conversation-list';

const DEBOUNCE_MS = 200;

export interface InboxSearch extends Omit<ConversationList, 'conversations'> {
  matches: SearchMatch[];
}

/** Shows the matches in the cache at once, and replaces them with the server's when online. */
export function useInboxSearch(filter: InboxFilter, query: string): InboxSearch {
  const selectCachedMatches = useMemo(
    () =>
      createSelector([(state: AppState) => state.replica], (replica) =>
        searchReplica(replica, filter, query),
      ),
    [filter, query],
  );
  const cachedMatches = useAppSelector(selectCachedMatches);
  const generation = useAppSelector((state) => state.replica.generation);
  const usesServer = useIsOnline() && query !== '';
  const isDebounced = useDebouncedValue(query, DEBOUNCE_MS) === query;
  const search = pageApi.useSearchInboxInfiniteQuery(
    usesServer && isDebounced ? { generation, filter, query } : skipToken,
  );
  const pages = search.currentData?.pages;

  return {
    matches: pages?.flatMap((page) => page.matches) ?? cachedMatches,
    hasMore: pages ? search.hasNextPage : true,
    isLoading: usesServer && !search.isError && (!pages || search.isFetchingNextPage),
    error: search.isError ? toApiError(search.error) : null,
    loadMore() {
      if (search.isError) void search.refetch();
      else if (pages && search.hasNextPage && !search.isFetching) void search.fetchNextPage();
    },
  };
}
