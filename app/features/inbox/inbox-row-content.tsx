import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../navigation/use-is-compact-layout';
import { createThemedStyles, Icon, radii, spacing, Text } from '../../ui';
import type { RowDescription } from './describe-row';
import { HighlightedWords } from './highlighted-words';

/** Fits three lines at the default text size, so that all rows are equally tall. */
const ROW_HEIGHT = 78;

interface InboxRowContentProps {
  row: RowDescription;
  query: string;
}

export function InboxRowContent({ row, query }: InboxRowContentProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { name, time, isUnread, prefix, snippet, tags } = row;
  // In a search result, only the matching words stand out.
  const isSnippetBold = isUnread && query === '';
  return (
    <View style={styles.lines}>
      <View style={!isCompact && styles.line}>
        <Text weight={isUnread ? '700' : '500'} numberOfLines={1} style={!isCompact && styles.fill}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {time}
        </Text>
      </View>
      <View style={styles.line}>
        <Text
          variant="callout"
          color={isSnippetBold ? 'text' : 'secondaryText'}
          weight={isSnippetBold ? '500' : '400'}
          numberOfLines={tags.length === 0 || isCompact ? 2 : 1}
          style={styles.fill}
        >
          {prefix && <Text variant="callout" color={prefix.color}>{`${prefix.text} `}</Text>}
          {query === '' ? snippet : <HighlightedWords text={snippet} query={query} />}
        </Text>
        {isUnread && <View style={styles.unreadDot} />}
      </View>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(({ text, icon, color }) => (
            <View key={icon} style={styles.tag}>
              <Icon name={icon} size={13} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} style={styles.tagText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: {
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    paddingVertical: 6,
    paddingEnd: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.accent },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  tagText: { flexShrink: 1 },
}));
