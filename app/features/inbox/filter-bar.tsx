import type { InboxFilter } from '@inbox/core/models/conversation';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useConversationCount } from '../../data';
import { Chip, spacing } from '../../ui';

interface FilterBarProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const snoozedCount = useConversationCount('snoozed');
  const options: [InboxFilter, string][] = [
    ['all', 'All'],
    ['unread', 'Unread'],
    ['calls', 'Calls'],
    ['texts', 'Texts'],
    ['email', 'Email'],
  ];
  if (snoozedCount > 0 || filter === 'snoozed') options.push(['snoozed', 'Snoozed']);

  return (
    <View role="radiogroup" aria-label="Filter conversations">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        contentContainerStyle={styles.chips}
      >
        {options.map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === filter}
            onPress={() => onChange(value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
