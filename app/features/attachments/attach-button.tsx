import { memo, type ReactNode } from 'react';
import { MenuButton } from '../../ui';
import type { AttachmentSource } from './use-attachment-picker';

interface AttachButtonProps {
  isDisabled: boolean;
  onSelectSource: (source: AttachmentSource) => unknown;
}

export const AttachButton = memo(function AttachButton({
  isDisabled,
  onSelectSource,
}: AttachButtonProps): ReactNode {
  return (
    <MenuButton
      icon="add"
      label="Attach"
      iconSize={28}
      color="secondaryText"
      isDisabled={isDisabled}
      menuTitle="Attach"
      actions={[
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => onSelectSource('camera') },
        { label: 'Photos', icon: 'images-outline', onPress: () => onSelectSource('photos') },
        { label: 'Files', icon: 'document-outline', onPress: () => onSelectSource('files') },
      ]}
    />
  );
});
