import type { ReactNode } from 'react';
import { MAX_BAR_FONT_SCALE, Text } from '../../../ui';
import { describeTextLength } from './describe-text-length';

export function SegmentCount({ body }: { body: string }): ReactNode {
  const length = describeTextLength(body);
  if (!length) return null;
  return (
    <Text
      variant="caption"
      color={length.isOverLimit ? 'danger' : 'secondaryText'}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {length.label}
    </Text>
  );
}
