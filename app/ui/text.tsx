import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme, type ColorName } from './theme';
import { typography } from './tokens';

type Variant = keyof typeof typography;

/** As in the systems' own type scales, titles grow less than body text, so that words stay whole. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { largeTitle: 1.3, title: 1.6 };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight = typography[variant].fontWeight,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: colors[color], fontWeight: weight, textAlign: align, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
