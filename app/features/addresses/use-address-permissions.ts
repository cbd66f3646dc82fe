import { useBusiness, useIsOwner, useIsReadOnly } from '../../data';

interface AddressPermissions {
  /** The plan has no custom domains or extra addresses. */
  isLocked: boolean;
  /** The member may check and remove what exists, which stays possible after a downgrade. */
  canManage: boolean;
  canAdd: boolean;
}

export function useAddressPermissions(): AddressPermissions {
  const isLocked = useBusiness().workspace.plan === 'solo';
  const isOwner = useIsOwner();
  const isReadOnly = useIsReadOnly();
  const canManage = isOwner && !isReadOnly;
  return { isLocked, canManage, canAdd: canManage && !isLocked };
}
