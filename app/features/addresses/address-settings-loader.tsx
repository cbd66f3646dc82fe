import type { AddressSettings } from '@inbox/core/contract/addresses';
import type { ReactNode } from 'react';
import { api } from '../../data';
import { ErrorState, LoadingState } from '../../ui';
import { EditNotice } from '../editing/edit-notice';
import { useEditRestriction } from '../editing/use-edit-restriction';

interface AddressSettingsLoaderProps {
  children: (settings: AddressSettings) => ReactNode;
}

export function AddressSettingsLoader({ children }: AddressSettingsLoaderProps): ReactNode {
  const { data: settings, error, refetch } = api.useGetAddressSettingsQuery({});
  const restriction = useEditRestriction('owner');
  if (!settings) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      <EditNotice restriction={restriction} />
      {children(settings)}
    </>
  );
}
