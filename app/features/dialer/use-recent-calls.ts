import { apiContract } from '@inbox/core/contract/api-contract';
import type { RecentCallPage } from '@inbox/core/contract/calls';
import type { Item } from '@inbox/core/models/item';
import { api, useCachedCalls, useCachedContacts, useIsOnline } from '../../data';
import { SERVER_STATE_TAG } from '../../data/api/api';

export interface RecentCall {
  call: Item;
  contactName: string | null;
}

interface RecentCallList {
  recentCalls: RecentCall[];
  isLoading: boolean;
  error: unknown;
  loadMore: () => void;
  retry: () => void;
}

const recentCallsApi = api.injectEndpoints({
  endpoints: (build) => ({
    loadRecentCallPages: build.infiniteQuery<RecentCallPage, undefined, string | null>({
      providesTags: [SERVER_STATE_TAG],
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ pageParam }) => ({
        route: apiContract.listRecentCalls,
        input: { cursor: pageParam ?? undefined },
      }),
    }),
  }),
});

function toRecentCalls({ items, contacts }: Omit<RecentCallPage, 'nextCursor'>): RecentCall[] {
  const namesById = new Map(contacts.map(({ id, name }) => [id, name]));
  return items.map((call) => ({ call, contactName: namesById.get(call.conversationId) ?? null }));
}

/** Pages through the server's list. Until its first page arrives, returns the cached calls. */
export function useRecentCalls(): RecentCallList {
  const isOnline = useIsOnline();
  const cachedPage = { items: useCachedCalls(), contacts: useCachedContacts() };
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    recentCallsApi.useLoadRecentCallPagesInfiniteQuery(undefined);
  return {
    recentCalls: (data?.pages ?? [cachedPage]).flatMap(toRecentCalls),
    isLoading: isOnline && isFetching && !data,
    error: isOnline && !isFetching ? error : undefined,
    loadMore() {
      if (isOnline && hasNextPage) void fetchNextPage();
    },
    retry: () => void refetch(),
  };
}
