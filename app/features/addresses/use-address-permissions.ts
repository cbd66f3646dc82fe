import { useBusiness } from '../../data';
import { useEditRestriction } from '../editing/use-edit-restriction';

interface AddressPermissions {
  /** The plan has no custom domains or extra addresses. */
  isLocked: boolean;
  /** The member may check and remove what exists, which stays possible after a downgrade. */
  canManage: boolean;
  canAdd: boolean;
}

export function useAddressPermissions(): AddressPermissions {
  const isLocked = useBusiness().workspace.plan === 'solo';
  const canManage = useEditRestriction('owner') === null;
  return { isLocked, canManage, canAdd: canManage && !isLocked };
}
