import type { InboxFilter } from '@inbox/core/models/conversation';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useCatchUp, useConversationList, useInboxSearch, useOutboxItems } from '../../data';
import { ScreenList } from '../../navigation/screen-list';
import { useSplitView } from '../../navigation/split-view-context';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { EmptyInbox } from './empty-inbox';
import { getEntryKey, getTargetKey, listInboxEntries, type InboxEntry } from './inbox-entries';
import { InboxListFooter } from './inbox-list-footer';
import { InboxRow } from './inbox-row';
import { TriageMenu, type TriageMenuState } from './triage-menu';
import { useCurrentTime } from './use-current-time';

// By default FlashList anchors the first visible row, which hides an arrival above it.
const NO_SCROLL_ANCHORING = { disabled: true };

interface InboxListProps {
  filter: InboxFilter;
  query: string;
  /** Banners and cards. They scroll with the rows, which they could otherwise crowd out. */
  children: ReactNode;
}

export function InboxList({ filter, query, children }: InboxListProps): ReactNode {
  const list = useConversationList(filter);
  const search = useInboxSearch(filter, query);
  const outboxItems = useOutboxItems();
  const listEntries = useMemo(
    () => listInboxEntries(list.conversations, outboxItems, filter),
    [list.conversations, outboxItems, filter],
  );
  const isSearching = query !== '';
  const entries = isSearching ? search.matches : listEntries;
  const paging = isSearching ? search : list;

  const listRef = useRef<FlashListRef<InboxEntry>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  const catchUp = useCatchUp();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refreshInbox(): void {
    setIsRefreshing(true);
    void catchUp().then(() => setIsRefreshing(false));
  }

  const now = useCurrentTime();
  const openConversation = useOpenConversation();
  const selectedTarget = useSplitView()?.target;
  const selectedKey = selectedTarget && getTargetKey(selectedTarget);
  const [menuState, setMenuState] = useState<TriageMenuState>();
  const renderRow = useCallback(
    ({ item: entry }: ListRenderItemInfo<InboxEntry>) => (
      <InboxRow
        {...entry}
        query={query}
        now={now}
        isSelected={getEntryKey(entry) === selectedKey}
        onOpen={openConversation}
        onOpenMenu={setMenuState}
      />
    ),
    [query, now, selectedKey, openConversation],
  );

  return (
    <>
      <ScreenList<InboxEntry>
        ref={listRef}
        testID="inbox-list"
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={renderRow}
        ListHeaderComponent={<>{children}</>}
        ListEmptyComponent={
          paging.isLoading || paging.error ? null : <EmptyInbox filter={filter} query={query} />
        }
        ListFooterComponent={<InboxListFooter paging={paging} isListEmpty={entries.length === 0} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onEndReached={paging.error ? undefined : paging.loadMore}
        onEndReachedThreshold={2}
        refreshing={isRefreshing}
        onRefresh={refreshInbox}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {menuState && <TriageMenu {...menuState} onChange={setMenuState} />}
    </>
  );
}
