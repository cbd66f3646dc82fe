import { renderHook } from '@testing-library/react-native';
import { useFollowNewest } from './use-follow-newest';

function renderFollowNewest() {
  const scrollToEnd = jest.fn();
  const { result } = renderHook(() => useFollowNewest({ current: { scrollToEnd } as never }, []));
  scrollToEnd.mockClear();
  return { ...result.current, scrollToEnd };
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
