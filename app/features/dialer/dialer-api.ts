import { apiContract } from '@inbox/core/contract/api-contract';
import type { RecentCallPage } from '@inbox/core/contract/calls';
import { api, SERVER_STATE_TAG } from '../../data/api/api';

export const dialerApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRecentCallPages: build.infiniteQuery<RecentCallPage, undefined, string | null>({
      providesTags: [SERVER_STATE_TAG],
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ pageParam }) => ({
        route: apiContract.listRecentCalls,
        input: { cursor: pageParam ?? undefined },
      }),
    }),
  }),
});
