import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TextProps } from '../../../ui';
import { LinkedText } from '../timeline/linked-text';
import { DisclosureButton } from './disclosure-button';
import { getExcerpt, type ExcerptLimits } from './get-excerpt';

const COLLAPSED_LIMITS: ExcerptLimits = { maxLength: 320, maxLineCount: 10 };

/** Laying out megabytes of text at once would freeze the app, so it is revealed in steps. */
const EXPANSION_LENGTH = 10_000;

interface CollapsibleTextProps extends Pick<TextProps, 'variant' | 'color'> {
  text: string;
}

export function CollapsibleText({ text, ...textProps }: CollapsibleTextProps): ReactNode {
  const [limits, setLimits] = useState(COLLAPSED_LIMITS);
  const excerpt = getExcerpt(text, limits);
  const isTruncated = excerpt.length < text.length;
  const expandText = (): void =>
    setLimits({ maxLength: limits.maxLength + EXPANSION_LENGTH, maxLineCount: text.length });
  return (
    <View>
      <LinkedText text={isTruncated ? `${excerpt} …` : text} fullText={text} {...textProps} />
      {isTruncated && (
        <DisclosureButton label="Show more" isExpanded={false} onPress={expandText} />
      )}
    </View>
  );
}
