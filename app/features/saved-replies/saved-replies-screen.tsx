import { MAX_SAVED_REPLY_COUNT } from '@inbox/core/contract/saved-replies';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useBusiness } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import {
  Button,
  EmptyState,
  FieldMessage,
  FormScreen,
  ListSection,
  MAX_BAR_FONT_SCALE,
} from '../../ui';
import { EditNotice } from '../editing/edit-notice';
import { useEditRestriction } from '../editing/use-edit-restriction';
import { ReorderList } from './reorder-list';
import { SavedReplyRow } from './saved-reply-row';

export function SavedRepliesScreen({ navigation }: RootScreenProps<'SavedReplies'>): ReactNode {
  const { savedReplies } = useBusiness();
  const restriction = useEditRestriction('member');
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const canReorder = restriction === null && savedReplies.length > 1;
  const isReordering = canReorder && isReorderRequested;
  const isFull = savedReplies.length >= MAX_SAVED_REPLY_COUNT;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        canReorder ? (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            variant="plain"
            size="compact"
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={() => setIsReorderRequested(!isReordering)}
          />
        ) : null,
    });
  }, [navigation, canReorder, isReordering]);

  const footer = (
    <>
      {isFull && (
        <FieldMessage hint={`You can keep up to ${MAX_SAVED_REPLY_COUNT} saved replies.`} />
      )}
      <Button
        label="New saved reply"
        icon="add"
        isDisabled={isFull}
        onPress={() => navigation.navigate('SavedReply', {})}
      />
    </>
  );
  return (
    <FormScreen footer={restriction === null && !isReordering && footer}>
      <EditNotice restriction={restriction} />
      {savedReplies.length === 0 && (
        <EmptyState
          icon="chatbox-ellipses-outline"
          title="No saved replies yet"
          message="Save what you write often, like your prices or “On my way”, and add it to a text or email in two taps."
        />
      )}
      {isReordering ? (
        <ReorderList savedReplies={savedReplies} />
      ) : (
        <ListSection>
          {savedReplies.map((reply) => (
            <SavedReplyRow
              key={reply.id}
              reply={reply}
              onPress={() => navigation.navigate('SavedReply', { savedReplyId: reply.id })}
            />
          ))}
        </ListSection>
      )}
    </FormScreen>
  );
}
