import { encodePageCursor } from '@inbox/core/contract/page-cursor';
import { useCallback, useState } from 'react';
import { useAppSelector } from '../data-provider';
import { useIsOnline } from '../session/session-hooks';
import type { Coverage } from './coverage';

/** A list with fewer rows may not fill the screen, so it loads its next page without a scroll. */
const MIN_ROW_COUNT = 20;

interface PageRequestState {
  /** The arguments of the page to load now, or null if none is needed. */
  request: { generation: number; cursor: string | undefined } | null;
  requestNextPage: () => void;
}

export function usePageRequest(
  listKey: string | undefined,
  coverage: Coverage | undefined,
  rowCount: number,
): PageRequestState {
  const isOnline = useIsOnline();
  const generation = useAppSelector((state) => state.replica.generation);
  const cursor = typeof coverage === 'object' ? encodePageCursor(coverage) : undefined;
  const nextPageKey = [listKey, cursor].join();
  const [requestedPageKey, setRequestedPageKey] = useState<string>();
  const requestNextPage = useCallback(() => setRequestedPageKey(nextPageKey), [nextPageKey]);

  const isNeeded = !coverage || rowCount < MIN_ROW_COUNT || requestedPageKey === nextPageKey;
  const shouldLoad = isOnline && isNeeded && coverage !== 'complete';
  return { request: shouldLoad ? { generation, cursor } : null, requestNextPage };
}
