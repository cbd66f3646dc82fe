import type { AddressSettings } from '@inbox/core/contract/addresses';
import type { ReactNode } from 'react';
import { api } from '../../data';
import { ErrorState, LoadingState } from '../../ui';
import { OfflineBanner } from '../inbox/offline-banner';

interface AddressSettingsLoaderProps {
  children: (settings: AddressSettings) => ReactNode;
}

export function AddressSettingsLoader({ children }: AddressSettingsLoaderProps): ReactNode {
  const { data: settings, error, refetch } = api.useGetAddressSettingsQuery({});
  if (!settings) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      <OfflineBanner message="You can change your addresses once you’re back online." />
      {children(settings)}
    </>
  );
}
