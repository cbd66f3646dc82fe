import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from './theme';
import { spacing } from './tokens';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.secondaryText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xxl } });
