import type { ReactNode } from 'react';
import { useBusiness, useCurrentMember } from '../../data';
import { DeleteAccountForm } from './delete-account-form';

export function DeleteAccountScreen(): ReactNode {
  const { workspace, number, address } = useBusiness();
  const { role } = useCurrentMember();
  return <DeleteAccountForm business={{ name: workspace.name, number, address, role }} />;
}
