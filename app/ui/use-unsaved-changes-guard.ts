import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from './confirm-action';

interface UnsavedChangesGuard {
  /** Goes back without the confirmation, for use after a save or a delete. */
  leaveScreen: () => void;
}

/** Asks for confirmation before a back button or gesture removes a screen with unsaved input. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isBypassedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmAction({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function leaveScreen(): void {
    // After a slow request another screen can be on top, and `goBack` would remove that one.
    if (!navigation.isFocused()) return;
    isBypassedRef.current = true;
    navigation.goBack();
  }

  return { leaveScreen };
}
