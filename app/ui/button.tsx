import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { TONES } from './tones';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: TONES.info,
  destructive: TONES.danger,
  plain: { foreground: 'accent', background: undefined },
} as const;

/** A labelled callback. It may be asynchronous, and then handles its own errors. */
export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  /** Limits the label's scale, for a button in a header or bar. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  maxFontScale,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'compact' ? 'callout' : 'headline'}
        weight="600"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.lg },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
