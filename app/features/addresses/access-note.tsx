import type { ReactNode } from 'react';
import { useIsOwner } from '../../data';
import { Banner, Button } from '../../ui';
import { useOpenWebAccount } from '../plan/use-open-web-account';
import { useAddressPermissions } from './use-address-permissions';

/** Says why the member cannot add domains or addresses. Renders nothing if they can. */
export function AccessNote(): ReactNode {
  const { isLocked, canManage } = useAddressPermissions();
  const isOwner = useIsOwner();
  const openWebAccount = useOpenWebAccount();

  if (!isOwner)
    return <Banner tone="neutral" message="Only the owner can change addresses and domains." />;
  if (!canManage)
    return <Banner tone="warning" message="Your plan has ended, so addresses can’t be changed." />;
  if (!isLocked) return null;
  return (
    <>
      <Banner
        icon="lock-closed-outline"
        title="Part of the Business plan"
        message="Your own domain and extra addresses, like hello@yourbusiness.com, are locked on Solo. Manage your plan on the web."
      />
      <Button label="Manage on the web" icon="open-outline" onPress={openWebAccount} />
    </>
  );
}
