import { apiContract } from '@inbox/core/contract/api-contract';
import type { ContactPage } from '@inbox/core/contract/contacts';
import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import { getContactName } from '@inbox/core/rules/contact-names';
import { getContactSearchTerms, getContactSearchText } from '@inbox/core/rules/search';
import { api, useCachedContacts, useDebouncedValue, useIsOnline } from '../../data';
import { SERVER_STATE_TAG } from '../../data/api/api';

const SEARCH_DELAY_MS = 200;

interface ContactListRequest {
  routeName: 'listContacts' | 'listBlockedContacts';
  query?: string;
}

export interface ContactListState {
  contacts: Contact[];
  isLoading: boolean;
  error: unknown;
  loadMore: () => void;
  retry: () => void;
}

const contactListApi = api.injectEndpoints({
  endpoints: (build) => ({
    loadContactPages: build.infiniteQuery<ContactPage, ContactListRequest, string>({
      keepUnusedDataFor: 0,
      providesTags: [SERVER_STATE_TAG],
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { routeName, query }, pageParam: cursor }) => ({
        route: apiContract[routeName],
        input: { q: query, cursor },
      }),
    }),
  }),
});

/** The cache cannot tell an unnamed contact from a deleted one, so it lists only named contacts. */
function filterCachedContacts(
  contacts: Contact[],
  { routeName, query = '' }: ContactListRequest,
): Contact[] {
  const terms = getContactSearchTerms(query);
  return contacts
    .filter((contact) => (routeName === 'listContacts' ? contact.name : isContactBlocked(contact)))
    .filter((contact) => terms.every((term) => getContactSearchText(contact).includes(term)))
    .sort((a, b) => getContactName(a).localeCompare(getContactName(b)));
}

/** Pages through the server's list, or filters the cached contacts while offline. */
export function useContactList({ routeName, query }: ContactListRequest): ContactListState {
  const request = { routeName, query: useDebouncedValue(query?.trim(), SEARCH_DELAY_MS) };
  const isOnline = useIsOnline();
  const cachedContacts = useCachedContacts();
  const {
    data,
    error,
    isFetching,
    isLoading,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = contactListApi.useLoadContactPagesInfiniteQuery(request);
  return {
    contacts: isOnline
      ? (data?.pages.flatMap((page) => page.contacts) ?? [])
      : filterCachedContacts(cachedContacts, request),
    isLoading: isOnline && (isLoading || isFetchingNextPage),
    error: isOnline && !isFetching ? error : undefined,
    loadMore() {
      if (isOnline && hasNextPage && !isFetching) void fetchNextPage();
    },
    retry: () => void refetch(),
  };
}
