import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Action } from './button';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export interface MenuAction extends Action {
  icon?: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionMenuProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  actions: MenuAction[];
}

/** A sheet that closes and then runs the chosen action. Keep it mounted while it closes. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactNode {
  const pendingActionRef = useRef<MenuAction>(null);

  function selectAction(action: MenuAction): void {
    sheetProps.onClose();
    // iOS cannot present a picker, share sheet or alert until this modal has been dismissed.
    if (Platform.OS === 'ios') pendingActionRef.current = action;
    else action.onPress();
  }

  function runPendingAction(): void {
    pendingActionRef.current?.onPress();
    pendingActionRef.current = null;
  }

  return (
    <Sheet isPadded={false} onDismiss={runPendingAction} {...sheetProps}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.subtitle}
          icon={action.icon}
          color={action.isDestructive ? 'danger' : undefined}
          isSelected={action.isSelected}
          hasChevron={false}
          onPress={() => selectAction(action)}
        />
      ))}
    </Sheet>
  );
}
