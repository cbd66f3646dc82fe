import { memo, useState, type ReactNode } from 'react';
import { IconButton } from '../../../ui';
import { FutureTimeSheet } from '../../scheduling/future-time-sheet';

interface SendLaterButtonProps {
  isDisabled: boolean;
  onSchedule: (sendAt: string) => void;
}

export const SendLaterButton = memo(function SendLaterButton({
  isDisabled,
  onSchedule,
}: SendLaterButtonProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="time-outline"
        label="Send later"
        iconSize={22}
        color="secondaryText"
        isDisabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <FutureTimeSheet
        title="Send later"
        confirmLabel="Schedule"
        hint="You can cancel it until it’s sent."
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={onSchedule}
      />
    </>
  );
});
