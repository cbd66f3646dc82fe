import { apiContract, type ApiContract, type RouteName } from '@inbox/core/contract/api-contract';
import type { Route, RouteOutput, RouteRequest } from '@inbox/core/contract/route';
import {
  createApi,
  type BaseQueryFn,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { OFFLINE_ERROR, toApiError, type ApiError } from './api-error';
import type { HttpClient } from './create-http-client';

/** The only cache tag. Invalidating it refetches every query that a mounted screen uses. */
export const SERVER_STATE_TAG = 'ServerState';

/** Options for a mutation that no hook owns, whose result would otherwise stay in the store. */
export const UNTRACKED = { track: false };

/** No write changes the response of these routes. */
const IMMUTABLE_ROUTES: Route[] = [apiContract.getEmailHtml, apiContract.getFileLink];

const CALLS_PATH = '/v1/calls';

/** The store's thunk argument. */
export interface ApiServices {
  httpClient: HttpClient;
  pullChanges: () => Promise<void>;
}

type BaseQuery = BaseQueryFn<{ route: Route; input: Record<string, unknown> }, unknown, ApiError>;
type Tag = typeof SERVER_STATE_TAG;

type Endpoint<R extends Route> = R['method'] extends 'GET'
  ? QueryDefinition<RouteRequest<R>, BaseQuery, Tag, RouteOutput<R>, 'api'>
  : MutationDefinition<RouteRequest<R>, BaseQuery, Tag, RouteOutput<R>, 'api'>;

type Endpoints = { [Name in RouteName]: Endpoint<ApiContract[Name]> };

const baseQuery: BaseQuery = async ({ route, input }, { extra, type }) => {
  const { httpClient, pullChanges } = extra as ApiServices;
  try {
    const data = await httpClient.callRoute(route, input);
    // Answering a call must not wait for another round trip. Its changes follow on the socket.
    if (type === 'mutation' && !route.path.startsWith(CALLS_PATH)) await pullChanges();
    return { data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const api = createApi({
  baseQuery,
  tagTypes: [SERVER_STATE_TAG],
  refetchOnMountOrArgChange: true,
  endpoints(build) {
    const endpoints = Object.entries<Route>(apiContract).map(([name, route]) => {
      const query = (input: Record<string, unknown>): Parameters<BaseQuery>[0] => ({
        route,
        input,
      });
      const tags: Tag[] = IMMUTABLE_ROUTES.includes(route) ? [] : [SERVER_STATE_TAG];
      // Queries refetch on reconnect. An earlier refetch would end the offline state, and the
      // outbox would repeat a request that always fails without any delay.
      const invalidatesTags = (_result: unknown, error?: ApiError): Tag[] =>
        error?.code === OFFLINE_ERROR.code ? [] : tags;
      return [
        name,
        route.method === 'GET'
          ? build.query({ query, providesTags: tags })
          : build.mutation({ query, invalidatesTags }),
      ];
    });
    return Object.fromEntries(endpoints) as Endpoints;
  },
});
