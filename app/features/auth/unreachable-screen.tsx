import { useTransition, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../data';
import { Button, EmptyState, Screen, spacing } from '../../ui';

export function UnreachableScreen(): ReactNode {
  const { retry } = useSession();
  const [isRetrying, startTransition] = useTransition();
  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="cloud-offline-outline"
        title="Can’t connect"
        message="Check your Wi-Fi or mobile data, then try again."
      >
        <Button
          label="Try again"
          isLoading={isRetrying}
          style={styles.button}
          onPress={() => startTransition(retry)}
        />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md, minWidth: 160 } });
