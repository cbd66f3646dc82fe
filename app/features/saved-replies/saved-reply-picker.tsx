import type { FC } from 'react';

export const SavedReplyPicker: FC<{
  isVisible: boolean;
  onPick: (body: string) => void;
  onClose: () => void;
}> = () => null;
