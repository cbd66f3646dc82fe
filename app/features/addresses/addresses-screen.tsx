import type { AddressSettings } from '@inbox/core/contract/addresses';
import { LIMITS } from '@inbox/core/limits';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { FormScreen, ListRow, ListSection, type Action } from '../../ui';
import { AddressRow } from './address-row';
import { AddressSettingsLoader } from './address-settings-loader';
import { BusinessPlanCard } from './business-plan-card';
import { useAddressPermissions } from './use-address-permissions';
import { VerificationBadge } from './verification-badge';

function AddRow({
  label,
  onPress,
  isAtLimit = false,
}: Action & { isAtLimit?: boolean }): ReactNode {
  const { isLocked } = useAddressPermissions();
  return (
    <ListRow
      title={label}
      icon={isLocked ? 'lock-closed-outline' : 'add'}
      color="accent"
      isDisabled={isLocked || isAtLimit}
      onPress={onPress}
    />
  );
}

function AddressSections({ addresses, domains }: AddressSettings): ReactNode {
  const navigation = useAppNavigation();
  const { isLocked, canManage } = useAddressPermissions();
  const extraCount = addresses.filter(({ isPrimary }) => !isPrimary).length;
  return (
    <>
      <ListSection
        title="Email addresses"
        footer={
          isLocked
            ? undefined
            : `They all share one inbox. ${extraCount} of ${LIMITS.extraAddressCount} extra addresses used.`
        }
      >
        {addresses.map((emailAddress) => (
          <AddressRow key={emailAddress.id} emailAddress={emailAddress} />
        ))}
        {canManage && (
          <AddRow
            label="Add an address"
            isAtLimit={extraCount >= LIMITS.extraAddressCount}
            onPress={() => navigation.navigate('AddAddress', { domainId: domains[0]?.id })}
          />
        )}
      </ListSection>
      {(canManage || domains.length > 0) && (
        <ListSection title="Your domains">
          {domains.map((domain) => (
            <ListRow
              key={domain.id}
              title={domain.name}
              trailing={<VerificationBadge domain={domain} />}
              onPress={() => navigation.navigate('Domain', { domainId: domain.id })}
            />
          ))}
          {canManage && (
            <AddRow label="Add a domain" onPress={() => navigation.navigate('AddDomain')} />
          )}
        </ListSection>
      )}
    </>
  );
}

export function AddressesScreen(): ReactNode {
  const { isLocked } = useAddressPermissions();
  return (
    <FormScreen>
      {isLocked && <BusinessPlanCard />}
      <AddressSettingsLoader>
        {(settings) => <AddressSections {...settings} />}
      </AddressSettingsLoader>
    </FormScreen>
  );
}
