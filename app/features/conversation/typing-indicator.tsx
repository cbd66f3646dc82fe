import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, spacing, Text } from '../../ui';
import { useActiveMembers } from './team-hooks';
import { useTypingMemberIds } from './typing-hooks';

export function TypingIndicator({ conversationId }: { conversationId: string }): ReactNode {
  const memberIds = useTypingMemberIds(conversationId);
  const names = useActiveMembers()
    .filter((member) => memberIds.includes(member.id))
    .map((member) => member.displayName);
  if (names.length === 0) return null;
  return (
    <View style={styles.row}>
      <Icon name="ellipsis-horizontal" size={16} color="secondaryText" />
      <Text aria-live="polite" variant="caption" color="secondaryText" style={styles.label}>
        {names.join(' and ')} {names.length === 1 ? 'is' : 'are'} replying
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
