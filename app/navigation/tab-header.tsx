import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing, Text } from '../ui';

/** The large title of a tab. `children` are placed at the trailing edge. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    padding: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 0, marginHorizontal: spacing.sm },
});
