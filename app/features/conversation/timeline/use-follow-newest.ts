import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this distance of the end, the user counts as reading the newest item. */
const FOLLOW_DISTANCE = 80;

interface FollowNewest {
  /** More than half a screen from the end. */
  isScrolledBack: boolean;
  scrollToNewest: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleResize: () => void;
}

/**
 * Keeps the list at its end while the user has not scrolled away. FlashList's own
 * `autoscrollToBottomThreshold` loses the end when a row grows while the list shrinks.
 */
export function useFollowNewest<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  rows: Row[],
): FollowNewest {
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const isFollowingRef = useRef(true);
  const maxOffsetRef = useRef(0);

  const followNewest = useCallback(() => {
    if (isFollowingRef.current) listRef.current?.scrollToEnd({ animated: false });
  }, [listRef]);

  useEffect(followNewest, [followNewest, rows]);

  return {
    isScrolledBack,
    handleResize: followNewest,
    scrollToNewest() {
      isFollowingRef.current = true;
      followNewest();
    },
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const maxOffset = contentSize.height - layoutMeasurement.height;
      const distanceToEnd = maxOffset - contentOffset.y;
      // If `maxOffset` has changed, the end may have moved away rather than the user.
      if (distanceToEnd <= FOLLOW_DISTANCE) isFollowingRef.current = true;
      else if (maxOffset === maxOffsetRef.current) isFollowingRef.current = false;
      maxOffsetRef.current = maxOffset;
      setIsScrolledBack(distanceToEnd > layoutMeasurement.height / 2);
    },
  };
}
