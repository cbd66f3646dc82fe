import type { Contact } from '@inbox/core/models/contact';
import type { Item } from '@inbox/core/models/item';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { toApiError, type ApiError } from '../api/api-error';
import type { AppState } from '../create-store';
import { useAppSelector } from '../data-provider';
import { selectOutboxItems } from '../outbox/outbox-selectors';
import { useIsOnline } from '../session/session-hooks';
import { pageApi } from './page-api';
import { useContact } from './replica-hooks';
import { selectContactsByAddress, selectStoredTimeline } from './replica-selectors';
import { resolveContactId } from './replica-state';
import { usePageRequest } from './use-page-request';

export type TimelineTarget = { conversationId: string } | { address: string };

export interface Timeline {
  status: 'loading' | 'ready' | 'offline' | 'notFound' | 'error';
  /** Follows merges. Undefined for an address that belongs to no known contact. */
  conversationId: string | undefined;
  contact: Contact | undefined;
  /** Oldest first, followed by the messages in the outbox. */
  items: Item[];
  hasOlder: boolean;
  isLoadingOlder: boolean;
  error: ApiError | null;
  /** Loads the next older page, or retries it after an error. */
  loadOlder: () => void;
}

function selectTargetId(state: AppState, target: TimelineTarget): string | undefined {
  return 'conversationId' in target
    ? resolveContactId(state.replica, target.conversationId)
    : selectContactsByAddress(state).get(target.address)?.id;
}

function selectTimelineItems(state: AppState, target: TimelineTarget): Item[] {
  const id = selectTargetId(state, target);
  const outboxItems = selectOutboxItems(state).filter(
    (item) => item.conversationId === id || ('address' in target && item.toAddr === target.address),
  );
  return [...(id ? selectStoredTimeline(state, id) : []), ...outboxItems];
}

/** Loads the uncached contact of `address`, if there is one. Returns whether it is loading. */
function useAddressLookup(address: string | undefined): boolean {
  const isOnline = useIsOnline();
  const generation = useAppSelector((state) => state.replica.generation);
  return pageApi.useLoadContactByAddressQuery(
    address && isOnline ? { generation, address } : skipToken,
  ).isLoading;
}

function getEmptyStatus(
  { error, hasOlder }: Pick<Timeline, 'error' | 'hasOlder'>,
  isLoading: boolean,
): Timeline['status'] {
  if (error) return error.status === 404 ? 'notFound' : 'error';
  if (isLoading) return 'loading';
  return hasOlder ? 'offline' : 'ready';
}

export function useTimeline(target: TimelineTarget): Timeline {
  const id = useAppSelector((state) => selectTargetId(state, target));
  const items = useAppSelector((state) => selectTimelineItems(state, target), shallowEqual);
  const coverage = useAppSelector((state) =>
    id ? state.replica.timelineCoverage[id] : 'complete',
  );
  const isLookingUp = useAddressLookup(!id && 'address' in target ? target.address : undefined);

  const { request, requestNextPage } = usePageRequest(id, coverage, items.length);
  const pageQuery = pageApi.useLoadItemPageQuery(id && request ? { ...request, id } : skipToken);
  const { isError, refetch } = pageQuery;
  const loadOlder = useCallback(() => {
    if (isError) void refetch();
    else requestNextPage();
  }, [isError, refetch, requestNextPage]);

  const paging = {
    hasOlder: coverage !== 'complete',
    isLoadingOlder: request !== null && !isError,
    error: isError ? toApiError(pageQuery.error) : null,
    loadOlder,
  };
  const isLoading = isLookingUp || paging.isLoadingOlder;
  return {
    status: items.length > 0 ? 'ready' : getEmptyStatus(paging, isLoading),
    conversationId: id,
    contact: useContact(id),
    items,
    ...paging,
  };
}
