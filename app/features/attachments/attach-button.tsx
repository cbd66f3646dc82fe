import { useState, type ReactNode } from 'react';
import { ActionMenu, IconButton } from '../../ui';
import type { AttachmentSource } from './use-attachment-picker';

interface AttachButtonProps {
  isDisabled: boolean;
  onSelectSource: (source: AttachmentSource) => unknown;
}

export function AttachButton({ isDisabled, onSelectSource }: AttachButtonProps): ReactNode {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="add"
        label="Attach"
        iconSize={28}
        color="secondaryText"
        isDisabled={isDisabled}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        title="Attach"
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { label: 'Photos', icon: 'images-outline', onPress: () => onSelectSource('photos') },
          { label: 'Files', icon: 'document-outline', onPress: () => onSelectSource('files') },
        ]}
      />
    </>
  );
}
