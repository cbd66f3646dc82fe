import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH } from './tokens';

export interface ScreenProps extends PropsWithChildren {
  background?: 'background' | 'groupedBackground';
  /** The safe-area edges to inset besides left and right. A header or tab bar insets its own. */
  edges?: Edge[];
  /** Limits the content to `MAX_CONTENT_WIDTH`. */
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The container of a screen that does not scroll, or that holds its own list. */
export function Screen({
  background = 'background',
  edges = [],
  isCentered = false,
  style,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={['left', 'right', ...edges]}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, isCentered && styles.centered, style]}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
