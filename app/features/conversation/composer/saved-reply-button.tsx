import { memo, useState, type ReactNode } from 'react';
import { IconButton } from '../../../ui';
import { SavedReplyPicker } from '../../saved-replies/saved-reply-picker';

interface SavedReplyButtonProps {
  onPick: (body: string) => void;
}

export const SavedReplyButton = memo(function SavedReplyButton({
  onPick,
}: SavedReplyButtonProps): ReactNode {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="chatbox-ellipses-outline"
        label="Saved replies"
        iconSize={22}
        color="secondaryText"
        onPress={() => setIsPickerVisible(true)}
      />
      <SavedReplyPicker
        isVisible={isPickerVisible}
        onPick={onPick}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
});
