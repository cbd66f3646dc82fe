import type { Item } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, spacing, Text } from '../../../ui';
import { LinkedText } from './linked-text';

export function NoteCard({ item }: { item: Item }): ReactNode {
  return (
    <Card background="warningSoft" style={styles.card}>
      <View style={styles.heading}>
        <Icon name="lock-closed" size={12} color="warning" />
        <Text variant="caption" weight="600" color="warning">
          Private note
        </Text>
      </View>
      <LinkedText text={item.body ?? ''} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-end', maxWidth: '84%', gap: 2, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
