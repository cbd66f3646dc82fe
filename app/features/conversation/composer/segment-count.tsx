import type { ReactNode } from 'react';
import { Text } from '../../../ui';
import { describeTextLength } from './describe-text-length';

export function SegmentCount({ body }: { body: string }): ReactNode {
  const length = describeTextLength(body);
  if (!length) return null;
  return (
    <Text variant="caption" color={length.isOverLimit ? 'danger' : 'secondaryText'} align="right">
      {length.label}
    </Text>
  );
}
