import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const COMPACT_LAYOUT_MAX_WIDTH = 300;

/** True when large text leaves room for only a few words on a line. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_LAYOUT_MAX_WIDTH;
}
