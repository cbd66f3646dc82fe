import type { Domain } from '@inbox/core/contract/addresses';
import type { ReactNode } from 'react';
import { api } from '../../data';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import {
  Button,
  confirmAction,
  ErrorState,
  FormScreen,
  getErrorMessage,
  LoadingState,
  shareText,
  showToast,
  useSnackbar,
} from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { OfflineBanner } from '../inbox/offline-banner';
import { DnsRecordCard } from './dns-record-card';
import { DomainStatusCard } from './domain-status-card';
import { ExistingMailWarning } from './existing-mail-warning';
import { useAddressPermissions } from './use-address-permissions';

/** Plain text for whoever manages the domain for the owner. */
function formatRecords({ name, dnsRecords, otherMailServers }: Domain): string {
  const records = dnsRecords.map(({ type, host, value, priority, status }) =>
    [
      `Type: ${type}${status === 'different' ? ' (replaces the current record)' : ''}`,
      `Host: ${host}`,
      `Value: ${value}`,
      ...(priority === null ? [] : [`Priority: ${priority}`]),
    ].join('\n'),
  );
  const warnings =
    otherMailServers.length > 0
      ? [`Changing the MX record stops mail going to ${otherMailServers.join(', ')}.`]
      : [];
  return [`DNS records for email at ${name}`, ...records, ...warnings].join('\n\n');
}

function CheckButton({ domain }: { domain: Domain }): ReactNode {
  const [checkDomain, { isLoading }] = api.useCheckDomainMutation();
  const showSnackbar = useSnackbar();

  async function checkRecords(): Promise<void> {
    try {
      const { dnsRecords } = await checkDomain({ id: domain.id }).unwrap();
      const foundCount = dnsRecords.filter(({ status }) => status === 'found').length;
      showToast(`Found ${foundCount} of ${dnsRecords.length} records`);
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  const variant = domain.verification === 'verified' ? 'secondary' : 'primary';
  return (
    <Button label="Check now" variant={variant} isLoading={isLoading} onPress={checkRecords} />
  );
}

function RemoveButton({ domain }: { domain: Domain }): ReactNode {
  const navigation = useAppNavigation();
  const [removeDomain, { isLoading }] = api.useRemoveDomainMutation();
  const awaitMutation = useAwaitMutation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${domain.name}?`,
      message: 'Its addresses are removed too, and new mail to them will bounce. Past emails stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await awaitMutation(removeDomain({ id: domain.id }))) navigation.goBack();
  }

  return (
    <Button
      label="Remove domain"
      variant="destructive"
      isLoading={isLoading}
      onPress={confirmRemoval}
    />
  );
}

export function DomainScreen({ route }: RootScreenProps<'Domain'>): ReactNode {
  const {
    currentData: domain,
    error,
    refetch,
  } = api.useGetDomainQuery({ id: route.params.domainId });
  const { canManage } = useAddressPermissions();
  if (!domain) {
    return (
      <FormScreen>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </FormScreen>
    );
  }
  return (
    <FormScreen footer={canManage && <CheckButton domain={domain} />}>
      <OfflineBanner message="You can check the records once you’re back online." />
      <DomainStatusCard domain={domain} />
      <ExistingMailWarning domain={domain} />
      {domain.dnsRecords.map((record) => (
        <DnsRecordCard key={record.purpose} record={record} />
      ))}
      <Button
        label="Share these records"
        icon="share-outline"
        variant="secondary"
        onPress={() => shareText(formatRecords(domain))}
      />
      {canManage && <RemoveButton domain={domain} />}
    </FormScreen>
  );
}
