import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline, type Timeline } from '../../../data';
import { Button, spacing, Text } from '../../../ui';

/**
 * Says why older items are not loading. It takes no room while they are: a new row that appeared
 * in its place would become the scroll anchor before it is measured, and the list would jump.
 */
export function OlderItemsNotice({ timeline }: { timeline: Timeline }): ReactNode {
  const isOnline = useIsOnline();
  const { hasOlder, error, loadOlder } = timeline;
  if (hasOlder && !isOnline) {
    return (
      <Text variant="caption" color="secondaryText" align="center" style={styles.message}>
        Earlier messages load when you’re back online.
      </Text>
    );
  }
  return (
    error && (
      <Button label="Load earlier messages" variant="plain" size="compact" onPress={loadOlder} />
    )
  );
}

const styles = StyleSheet.create({ message: { padding: spacing.md } });
