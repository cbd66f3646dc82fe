import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type ColorName } from './theme';
import { typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight = typography[variant].fontWeight,
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        typography[variant],
        { color: colors[color], fontWeight: weight, textAlign: align, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
