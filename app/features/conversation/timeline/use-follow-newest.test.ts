import { act, renderHook } from '@testing-library/react-native';
import { useFollowNewest } from './use-follow-newest';

function renderFollowNewest() {
  const scrollToEnd = jest.fn();
  const listRef = { current: { scrollToEnd } as never };
  const { result } = renderHook((rows: string[]) => useFollowNewest(listRef, rows), {
    initialProps: [],
  });
  scrollToEnd.mockClear();
  function scrollTo(y: number) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 500 },
    };
    act(() => result.current.scrollHandlers.onScroll({ nativeEvent } as never));
  }
  return { ...result.current, scrollToEnd, scrollTo };
}

test('a keyboard that closes during a drag does not scroll the list back', () => {
  const { scrollHandlers, handleResize, scrollToEnd } = renderFollowNewest();
  scrollHandlers.onScrollBeginDrag();

  handleResize();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('a resize after the drag keeps the list at its end', () => {
  const { scrollHandlers, handleResize, scrollToEnd } = renderFollowNewest();
  scrollHandlers.onScrollBeginDrag();
  scrollHandlers.onScrollEndDrag();

  handleResize();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a scroll up without a drag stops the list from following', () => {
  const { scrollTo, handleResize, scrollToEnd } = renderFollowNewest();
  scrollTo(1500);
  scrollTo(1000);

  handleResize();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('a scroll that has yet to reach the end keeps the list following', () => {
  const { scrollTo, handleResize, scrollToEnd } = renderFollowNewest();
  scrollTo(900);
  scrollTo(1000);

  handleResize();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
