import type { SavedReply } from '@inbox/core/models/business';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, Text, Touchable } from '../../ui';

interface SavedReplyRowProps {
  reply: SavedReply;
  onPress: () => void;
}

export function SavedReplyRow({ reply, onPress }: SavedReplyRowProps): ReactNode {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Text weight="600">{reply.title}</Text>
      <Text variant="callout" color="secondaryText" numberOfLines={2}>
        {reply.body}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
