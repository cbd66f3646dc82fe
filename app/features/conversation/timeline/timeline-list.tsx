import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { DateTime } from 'luxon';
import { useImperativeHandle, useMemo, useRef } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Timeline } from '../../../data';
import { ScreenList } from '../../../navigation/screen-list';
import { Badge, FLOATING_SHADOW, IconButton, spacing, Text } from '../../../ui';
import { useCurrentTime } from '../../inbox/use-current-time';
import { formatDay } from '../../scheduling/time-labels';
import { OlderItemsNotice } from './older-items-notice';
import { TimelineItem } from './timeline-item';
import { buildTimelineRows, type TimelineRow } from './timeline-rows';
import { useFollowNewest } from './use-follow-newest';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

export interface TimelineListHandle {
  scrollToNewest: () => void;
}

interface TimelineListProps {
  timeline: Timeline;
  ref: Ref<TimelineListHandle>;
}

function DayDivider({ timestamp }: { timestamp: string }): ReactNode {
  const now = useCurrentTime();
  return (
    <Text
      role="heading"
      variant="caption"
      weight="600"
      color="secondaryText"
      align="center"
      style={styles.divider}
    >
      {formatDay(timestamp, DateTime.fromMillis(now))}
    </Text>
  );
}

function renderRow({ item: row }: ListRenderItemInfo<TimelineRow>): ReactElement {
  if (row.type === 'day-divider') return <DayDivider timestamp={row.timestamp} />;
  const { type, key, ...itemProps } = row;
  return <TimelineItem {...itemProps} />;
}

const getRowKey = (row: TimelineRow): string => row.key;
const getRowType = (row: TimelineRow): string => (row.type === 'item' ? row.item.kind : row.type);

export function TimelineList({ timeline, ref }: TimelineListProps): ReactNode {
  const { items, hasOlder, loadOlder } = timeline;
  const rows = useMemo(() => buildTimelineRows(items, hasOlder), [items, hasOlder]);
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const { isScrolledBack, scrollToNewest, scrollHandlers, handleResize } = useFollowNewest(
    listRef,
    rows,
  );
  useImperativeHandle(ref, () => ({ scrollToNewest }));

  return (
    <View style={styles.container} onLayout={handleResize}>
      <ScreenList
        ref={listRef}
        testID="timeline"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        ListHeaderComponent={<OlderItemsNotice timeline={timeline} />}
        keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
        keyboardShouldPersistTaps="handled"
        {...scrollHandlers}
      />
      {isScrolledBack && timeline.isLoadingOlder && (
        <View style={styles.loadingBadge}>
          <Badge tone="neutral" label="Loading earlier messages…" />
        </View>
      )}
      {isScrolledBack && (
        <IconButton
          icon="arrow-down"
          label="Go to the newest message"
          iconSize={20}
          background="surface"
          style={styles.newestButton}
          onPress={scrollToNewest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  divider: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  loadingBadge: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  newestButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.md,
    boxShadow: FLOATING_SHADOW,
  },
});
