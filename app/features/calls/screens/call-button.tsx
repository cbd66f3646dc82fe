import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radii, spacing, Touchable, useTheme, type Action, type IconName } from '../../../ui';
import { CallText } from './call-text';

const VARIANTS = {
  neutral: { background: 'fill', foreground: 'text' },
  selected: { background: 'text', foreground: 'background' },
  answer: { background: 'success', foreground: 'background' },
  end: { background: 'danger', foreground: 'background' },
} as const;

/** Turns the handset icon face down. */
export const HANG_UP_ICON_STYLE = { transform: [{ rotate: '135deg' }] };

interface CallButtonProps extends Action {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  accessibilityLabel?: string;
}

export function CallButton({
  icon,
  label,
  variant = 'neutral',
  accessibilityLabel = label,
  onPress,
}: CallButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon
          name={icon}
          size={32}
          color={foreground}
          style={variant === 'end' && HANG_UP_ICON_STYLE}
        />
      </View>
      <CallText variant="callout">{label}</CallText>
    </Touchable>
  );
}

export function CallButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around', paddingTop: spacing.sm },
  button: { width: 96, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
