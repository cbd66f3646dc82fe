import type { ReactNode } from 'react';
import { Text, type TextProps } from '../../../ui';

/** The largest text scale at which the caller and every button fit on a small phone. */
export const MAX_CALL_FONT_SCALE = 1.4;

export function CallText(props: TextProps): ReactNode {
  return <Text align="center" maxFontSizeMultiplier={MAX_CALL_FONT_SCALE} {...props} />;
}
