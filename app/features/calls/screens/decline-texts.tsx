import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBusiness } from '../../../data';
import { Chip, ListRow, ListSection, spacing } from '../../../ui';

// ASCII apostrophes keep each text in one GSM-7 segment.
const DECLINE_TEXTS = [
  "Sorry, I can't talk right now. I'll call you back shortly.",
  "I'm with a customer. Text me what you need and I'll get right back to you.",
  "I'm on my way.",
];

/** The saved replies scroll sideways, so that any number of them leaves room for Answer. */
export function DeclineTexts({ onSelect }: { onSelect: (body: string) => unknown }): ReactNode {
  const { savedReplies } = useBusiness();
  return (
    <View>
      <ListSection title="Decline and send">
        {DECLINE_TEXTS.map((text) => (
          <ListRow key={text} title={text} hasChevron={false} onPress={() => onSelect(text)} />
        ))}
      </ListSection>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.savedReplies}
      >
        {savedReplies.map(({ id, title, body }) => (
          <Chip
            key={id}
            label={title}
            icon="chatbox-ellipses-outline"
            onPress={() => onSelect(body)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ savedReplies: { gap: spacing.sm, paddingTop: spacing.sm } });
