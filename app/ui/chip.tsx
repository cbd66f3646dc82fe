import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChipProps extends Action {
  icon?: IconName;
  /** When defined, the chip has the radio role; otherwise it is a button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  isSelected,
  isDisabled,
  accessibilityLabel = label,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="callout" weight="500" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
