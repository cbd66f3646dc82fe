import type { SavedReply } from '@inbox/core/models/business';
import { tokenizeText } from '@inbox/core/rules/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ListRow, SearchField, Separator, Sheet, spacing, Text } from '../../ui';
import { SavedReplyRow } from './saved-reply-row';

interface PickerCallbacks {
  onPick: (body: string) => void;
  onClose: () => void;
}

function searchReplies(replies: SavedReply[], query: string): SavedReply[] {
  const terms = tokenizeText(query);
  if (terms.length === 0) return replies;
  return replies.filter(({ title, body }) => {
    const searchText = tokenizeText(`${title} ${body}`).join(' ');
    return terms.every((term) => searchText.includes(term));
  });
}

export function SavedReplyPicker({
  isVisible,
  ...callbacks
}: PickerCallbacks & { isVisible: boolean }): ReactNode {
  return (
    <Sheet title="Saved replies" isVisible={isVisible} isPadded={false} onClose={callbacks.onClose}>
      <PickerContent {...callbacks} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so each opening starts with an empty search. */
function PickerContent({ onPick, onClose }: PickerCallbacks): ReactNode {
  const navigation = useAppNavigation();
  const { savedReplies } = useBusiness();
  const [query, setQuery] = useState('');
  const matches = searchReplies(savedReplies, query);

  function pickReply({ body }: SavedReply): void {
    onClose();
    onPick(body);
  }

  function createReply(): void {
    onClose();
    navigation.navigate('SavedReply', {});
  }

  return (
    <>
      {savedReplies.length > 0 && (
        <SearchField
          label="Search saved replies"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {matches.map((reply) => (
        <SavedReplyRow key={reply.id} reply={reply} onPress={() => pickReply(reply)} />
      ))}
      {matches.length === 0 && (
        <Text color="secondaryText" align="center" style={styles.emptyMessage}>
          {query
            ? `No saved reply matches “${query}”.`
            : 'Save what you write often, and it will be here.'}
        </Text>
      )}
      <Separator />
      <ListRow title="New saved reply" icon="add" color="accent" onPress={createReply} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  emptyMessage: { padding: spacing.xl },
});
