import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme, type ColorName } from './theme';
import { radii, spacing } from './tokens';

interface CardProps extends ViewProps {
  background?: ColorName;
}

export function Card({ background = 'surface', style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
