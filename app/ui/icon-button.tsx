import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { useTheme, type ColorName } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  iconSize?: number;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round, icon-only button. `label` is announced by screen readers. */
export function IconButton({
  icon,
  label,
  onPress,
  iconSize = 24,
  color = 'accent',
  background,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
