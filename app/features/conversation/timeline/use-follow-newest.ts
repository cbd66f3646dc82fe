import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this distance of the end, the user counts as reading the newest item. */
const FOLLOW_DISTANCE = 80;

interface ScrollHandlers {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onScrollBeginDrag: () => void;
  onScrollEndDrag: () => void;
  onMomentumScrollBegin: () => void;
  onMomentumScrollEnd: () => void;
}

interface FollowNewest {
  /** More than half a screen from the end. */
  isScrolledBack: boolean;
  scrollToNewest: () => void;
  scrollHandlers: ScrollHandlers;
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
  // A drag dismisses the keyboard, and the resulting resize must not undo the drag.
  const isUserScrollingRef = useRef(false);
  const lastScrollRef = useRef({ offset: 0, maxOffset: 0 });

  const followNewest = useCallback(() => {
    if (isFollowingRef.current && !isUserScrollingRef.current) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [listRef]);

  useEffect(followNewest, [followNewest, rows]);

  function beginUserScroll(): void {
    isUserScrollingRef.current = true;
  }

  function endUserScroll(): void {
    isUserScrollingRef.current = false;
  }

  return {
    isScrolledBack,
    handleResize: followNewest,
    scrollToNewest() {
      isFollowingRef.current = true;
      endUserScroll();
      followNewest();
    },
    scrollHandlers: {
      onScrollBeginDrag: beginUserScroll,
      onScrollEndDrag: endUserScroll,
      onMomentumScrollBegin: beginUserScroll,
      onMomentumScrollEnd: endUserScroll,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const maxOffset = contentSize.height - layoutMeasurement.height;
        const distanceToEnd = maxOffset - contentOffset.y;
        // A screen reader or a wheel scrolls without a drag. A layout change also moves `maxOffset`.
        const lastScroll = lastScrollRef.current;
        const isScrollingUp =
          maxOffset === lastScroll.maxOffset && contentOffset.y < lastScroll.offset;
        if (distanceToEnd <= FOLLOW_DISTANCE) isFollowingRef.current = true;
        else if (isUserScrollingRef.current || isScrollingUp) isFollowingRef.current = false;
        lastScrollRef.current = { offset: contentOffset.y, maxOffset };
        setIsScrolledBack(distanceToEnd > layoutMeasurement.height / 2);
      },
    },
  };
}
