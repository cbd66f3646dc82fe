import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, createThemedStyles, Icon, radii, spacing, Text } from '../../ui';
import type { RowDescription } from './describe-row';
import { HighlightedWords } from './highlighted-words';

/** Fits three lines at the default text size, so that all rows are equally tall. */
const ROW_HEIGHT = 78;

interface InboxRowContentProps {
  row: RowDescription;
  /** Null for an unnamed contact, whose avatar has no initials. */
  contactName: string | null;
  query: string;
}

export function InboxRowContent({ row, contactName, query }: InboxRowContentProps): ReactNode {
  const styles = useStyles();
  const { name, time, isUnread, channel, prefix, snippet, tags } = row;
  return (
    <View style={styles.row}>
      <View style={styles.avatar}>
        <Avatar name={contactName} badgeIcon={channel.icon} badgeColor={channel.color} />
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight={isUnread ? '700' : '500'} numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="callout"
            color={isUnread ? 'text' : 'secondaryText'}
            weight={isUnread ? '500' : '400'}
            numberOfLines={tags.length > 0 ? 1 : 2}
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: ROW_HEIGHT, paddingStart: spacing.lg },
  avatar: { justifyContent: 'center' },
  lines: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingEnd: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.accent },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: 2 },
  tag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  tagText: { flexShrink: 1 },
}));
