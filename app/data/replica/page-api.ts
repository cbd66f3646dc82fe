import { apiContract } from '@inbox/core/contract/api-contract';
import type { InboxFilter } from '@inbox/core/models/conversation';
import { api, SERVER_STATE_TAG, type ApiServices } from '../api/api';
import { toApiError, type ApiError } from '../api/api-error';
import type { HttpClient } from '../api/create-http-client';
import { conversationPageReceived, itemPageReceived, rowsReceived } from './replica-slice';

/** `generation` is part of the cache key, so a page that the replica discards is requested again. */
interface PageRequest {
  generation: number;
  cursor?: string;
}

interface SearchRequest {
  generation: number;
  filter: InboxFilter;
  query: string;
}

export interface SearchMatch {
  conversationId: string;
  excerpt: string | undefined;
}

interface SearchPage {
  matches: SearchMatch[];
  nextCursor: string | null;
}

async function runQuery<Data>(
  extra: unknown,
  loadData: (httpClient: HttpClient) => Promise<Data>,
): Promise<{ data: Data } | { error: ApiError }> {
  try {
    return { data: await loadData((extra as ApiServices).httpClient) };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** These queries store their rows in the replica. RTK Query holds only the request state. */
export const pageApi = api.injectEndpoints({
  endpoints: (build) => ({
    loadConversationPage: build.query<null, PageRequest & { filter: InboxFilter }>({
      keepUnusedDataFor: 0,
      queryFn: ({ generation, filter, cursor }, { dispatch, extra }) =>
        runQuery(extra, async ({ callRoute }) => {
          const page = await callRoute(apiContract.listConversations, { filter, cursor });
          dispatch(conversationPageReceived({ generation, filter, page }));
          return null;
        }),
    }),
    loadItemPage: build.query<null, PageRequest & { id: string }>({
      keepUnusedDataFor: 0,
      queryFn: ({ generation, id, cursor }, { dispatch, extra }) =>
        runQuery(extra, async ({ callRoute }) => {
          const page = await callRoute(apiContract.listItems, { id, cursor });
          dispatch(itemPageReceived({ generation, page }));
          return null;
        }),
    }),
    loadContactByAddress: build.query<null, { generation: number; address: string }>({
      keepUnusedDataFor: 0,
      queryFn: ({ generation, address }, { dispatch, extra }) =>
        runQuery(extra, async ({ callRoute }) => {
          const { contact } = await callRoute(apiContract.findContactByAddress, { address });
          if (contact) dispatch(rowsReceived({ generation, rows: { contacts: [contact] } }));
          return null;
        }),
    }),
    searchInbox: build.infiniteQuery<SearchPage, SearchRequest, string | null>({
      keepUnusedDataFor: 0,
      providesTags: [SERVER_STATE_TAG],
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: ({ queryArg: { generation, filter, query }, pageParam }, { dispatch, extra }) =>
        runQuery(extra, async ({ callRoute }) => {
          const request = { filter, q: query, cursor: pageParam ?? undefined };
          const page = await callRoute(apiContract.listConversations, request);
          dispatch(rowsReceived({ generation, rows: page }));
          const matches = page.conversations.map(({ id }) => ({
            conversationId: id,
            excerpt: page.excerpts[id],
          }));
          return { matches, nextCursor: page.nextCursor };
        }),
    }),
  }),
});
