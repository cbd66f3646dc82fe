import type { Conversation, InboxFilter } from '@inbox/core/models/conversation';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { toApiError, type ApiError } from '../api/api-error';
import { useAppSelector } from '../data-provider';
import { pageApi } from './page-api';
import { selectConversationList } from './replica-selectors';
import { getListCoverage } from './replica-state';
import { usePageRequest } from './use-page-request';

export interface ConversationList {
  /** Newest first. */
  conversations: Conversation[];
  hasMore: boolean;
  isLoading: boolean;
  error: ApiError | null;
  /** Loads the next page, or retries it after an error. */
  loadMore: () => void;
}

export function useConversationList(filter: InboxFilter): ConversationList {
  const conversations = useAppSelector(
    (state) => selectConversationList(state, filter),
    shallowEqual,
  );
  const coverage = useAppSelector((state) => getListCoverage(state.replica, filter));
  const { request, requestNextPage } = usePageRequest(filter, coverage, conversations.length);
  const { isError, error, refetch } = pageApi.useLoadConversationPageQuery(
    request ? { ...request, filter } : skipToken,
  );
  const loadMore = useCallback(() => {
    if (isError) void refetch();
    else requestNextPage();
  }, [isError, refetch, requestNextPage]);

  return {
    conversations,
    hasMore: coverage !== 'complete',
    isLoading: request !== null && !isError,
    error: isError ? toApiError(error) : null,
    loadMore,
  };
}
