import { useState, type ComponentProps, type ReactNode } from 'react';
import { ActionMenu, type MenuAction } from './action-menu';
import { IconButton } from './icon-button';

interface MenuButtonProps extends Omit<ComponentProps<typeof IconButton>, 'onPress'> {
  menuTitle: string;
  actions: MenuAction[];
}

/** An `IconButton` that opens an `ActionMenu`. */
export function MenuButton({ menuTitle, actions, ...buttonProps }: MenuButtonProps): ReactNode {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <IconButton {...buttonProps} onPress={() => setIsMenuVisible(true)} />
      <ActionMenu
        title={menuTitle}
        actions={actions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
