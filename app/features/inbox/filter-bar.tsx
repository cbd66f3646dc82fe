import type { InboxFilter } from '@inbox/core/models/conversation';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useConversationCount } from '../../data';
import { Chip, spacing } from '../../ui';

const MAX_DISPLAYED_COUNT = 99;

interface FilterBarProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

function appendCount(label: string, count: number): string {
  if (count === 0) return label;
  return `${label} · ${count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}`;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const waitingCount = useConversationCount('needs_reply');
  const snoozedCount = useConversationCount('snoozed');
  const options: [InboxFilter, string][] = [
    ['all', 'All'],
    ['needs_reply', appendCount('Needs reply', waitingCount)],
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
