import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from './theme';

export interface SwitchProps {
  /** Announced by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

// react-native-web colors the thumb of a switch that is on with its own `activeThumbColor` prop.
const THUMB_COLORS = { thumbColor: 'white', activeThumbColor: 'white' };

export function Switch({ label, value, onValueChange, isDisabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={(nextValue) => void onValueChange(nextValue)}
      disabled={isDisabled}
      trackColor={{ false: colors.separator, true: colors.accent }}
      {...THUMB_COLORS}
    />
  );
}
