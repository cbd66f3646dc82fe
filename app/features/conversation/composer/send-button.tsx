import { memo, type ReactNode } from 'react';
import { IconButton } from '../../../ui';

interface SendButtonProps {
  isNote: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export const SendButton = memo(function SendButton({
  isNote,
  ...buttonProps
}: SendButtonProps): ReactNode {
  return (
    <IconButton
      icon={isNote ? 'lock-closed' : 'arrow-up'}
      label={isNote ? 'Add note' : 'Send'}
      iconSize={22}
      color="onAccent"
      background={isNote ? 'warning' : 'accent'}
      {...buttonProps}
    />
  );
});
