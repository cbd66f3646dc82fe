import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Limits the label's scale, for a badge in a bar or beside a row's title. */
  maxFontScale?: number;
}

/** A short, non-interactive status label. */
export function Badge({ label, tone = 'neutral', maxFontScale }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight="600" color={foreground} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.full },
});
