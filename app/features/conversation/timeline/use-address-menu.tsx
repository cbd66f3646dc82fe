import { formatAddress, isEmailAddress } from '@inbox/core/rules/contact-names';
import { useCallback, useState, type ReactNode } from 'react';
import { useOpenConversation } from '../../../navigation/use-open-conversation';
import { ActionMenu, copyText, type MenuAction } from '../../../ui';
import { useStartCall } from '../../calls/use-start-call';

interface AddressMenuProps {
  address: string;
  isVisible: boolean;
  onClose: () => void;
}

function AddressMenu({ address, ...menuProps }: AddressMenuProps): ReactNode {
  const startCall = useStartCall();
  const openConversation = useOpenConversation();
  const title = formatAddress(address);
  const writeMessage = (): void => openConversation({ address });
  const contactActions: MenuAction[] = isEmailAddress(address)
    ? [{ label: 'Email', icon: 'mail-outline', onPress: writeMessage }]
    : [
        { label: 'Call', icon: 'call-outline', onPress: () => startCall(address) },
        { label: 'Text', icon: 'chatbubble-outline', onPress: writeMessage },
      ];
  return (
    <ActionMenu
      title={title}
      actions={[
        ...contactActions,
        { label: 'Copy', icon: 'copy-outline', onPress: () => copyText(title) },
      ]}
      {...menuProps}
    />
  );
}

interface AddressMenuHandle {
  /** The element for the caller to render. */
  addressMenu: ReactNode;
  showAddressMenu: (address: string) => void;
}

/** A menu that offers to call, write to or copy a number or email address found in a message. */
export function useAddressMenu(): AddressMenuHandle {
  const [state, setState] = useState<Omit<AddressMenuProps, 'onClose'>>();
  return {
    addressMenu: state && (
      <AddressMenu {...state} onClose={() => setState({ ...state, isVisible: false })} />
    ),
    showAddressMenu: useCallback((address) => setState({ address, isVisible: true }), []),
  };
}
