import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Separator, spacing, useSnackbarInset } from '../../../ui';

/** Measures the composer, so that a snackbar never covers it. */
export function ComposerFrame({ children }: PropsWithChildren): ReactNode {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  // Only the wide layout has a tab bar below the composer. Its height includes the safe area.
  const bottomOffset = use(TabBarLayoutContext)?.height ?? insets.bottom;
  useSnackbarInset(isFocused ? bottomOffset + height : null);

  return (
    <View
      testID="composer"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Separator />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexShrink: 1, paddingBottom: spacing.sm } });
