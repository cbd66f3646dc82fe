import type { EmailAddress } from '@inbox/core/contract/addresses';
import { useState, type ReactNode } from 'react';
import { api } from '../../data';
import { ActionMenu, confirmAction, copyText, Icon, ListRow, type MenuAction } from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { useAddressPermissions } from './use-address-permissions';

function describeAddress(
  { isPrimary, isActive }: EmailAddress,
  isLocked: boolean,
): string | undefined {
  if (isPrimary) return 'Your free address';
  if (isActive) return undefined;
  return isLocked ? 'Off on the Solo plan' : 'Off until the domain is verified';
}

export function AddressRow({ emailAddress }: { emailAddress: EmailAddress }): ReactNode {
  const { id, address, domainId, isPrimary } = emailAddress;
  const { isLocked, canManage } = useAddressPermissions();
  const [removeAddress] = api.useRemoveAddressMutation();
  const awaitMutation = useAwaitMutation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${address}?`,
      message: `New mail to it will bounce. ${domainId ? 'Past emails stay.' : 'You can’t get it back.'}`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await awaitMutation(removeAddress({ id }));
  }

  const actions: MenuAction[] = [
    { label: 'Copy address', icon: 'copy-outline', onPress: () => copyText(address) },
  ];
  if (canManage && !isPrimary) {
    actions.push({
      label: 'Remove address',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmRemoval,
    });
  }

  return (
    <>
      <ListRow
        title={address}
        subtitle={describeAddress(emailAddress, isLocked)}
        trailing={<Icon name="ellipsis-horizontal" size={24} color="accent" />}
        hasChevron={false}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        title={address}
        actions={actions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
