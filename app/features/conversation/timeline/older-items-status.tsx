import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline, type Timeline } from '../../../data';
import { Button, MIN_TOUCH_SIZE, Text, useTheme } from '../../../ui';

/** Keeps its height in every state, so that loading a page never moves the rows below it. */
export function OlderItemsStatus({ timeline }: { timeline: Timeline }): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { hasOlder, isLoadingOlder, error, loadOlder } = timeline;
  return (
    <View style={styles.container}>
      {isLoadingOlder && (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.secondaryText} />
      )}
      {error && isOnline && (
        <Button label="Load earlier messages" variant="plain" size="compact" onPress={loadOlder} />
      )}
      {hasOlder && !isOnline && (
        <Text variant="caption" color="secondaryText" align="center">
          Earlier messages load when you’re back online.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
