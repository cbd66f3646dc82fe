import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 900;

/** True when the window fits the inbox and a conversation side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
