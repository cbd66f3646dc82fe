import { tokenizeText } from '@inbox/core/rules/search';
import { matchesQueryToken } from '@inbox/core/rules/search-excerpt';
import type { ReactNode } from 'react';
import { Text } from '../../ui';

/** Renders `text` inside a parent `Text`, with the words that match `query` in bold. */
export function HighlightedWords({ text, query }: { text: string; query: string }): ReactNode {
  const queryTokens = tokenizeText(query);
  return text.split(/(\s+)/).map((word, index) => {
    if (!queryTokens.some((token) => matchesQueryToken(word, token))) return word;
    return (
      <Text key={index} variant="callout" weight="700">
        {word}
      </Text>
    );
  });
}
