import { act, render } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Sheet } from './sheet';

test.each([
  ['closes it', 120, 1],
  ['leaves it open', 20, 0],
])('dragging the header down %s after %d points', async (_, translationY, expectedCallCount) => {
  const onClose = jest.fn();
  render(<Sheet title="Snooze" isVisible onClose={onClose} />);

  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY }]));

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
