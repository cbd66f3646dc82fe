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
  ListRow,
  ListSection,
  LoadingState,
  shareText,
  showToast,
  useSnackbar,
} from '../../ui';
import { EditNotice } from '../editing/edit-notice';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { useEditRestriction } from '../editing/use-edit-restriction';
import { DnsRecordCard } from './dns-record-card';
import { DomainStatusCard } from './domain-status-card';
import { ExistingMailWarning } from './existing-mail-warning';
import { formatDnsRecords } from './format-dns-records';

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

function RemoveRow({ domain }: { domain: Domain }): ReactNode {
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
    const isRemoved = await awaitMutation(removeDomain({ id: domain.id }));
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <ListRow
      title="Remove domain"
      icon="trash-outline"
      color="danger"
      isDisabled={isLoading}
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
  const restriction = useEditRestriction('owner');
  const canManage = restriction === null;
  if (!domain) {
    return (
      <FormScreen>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </FormScreen>
    );
  }
  return (
    <FormScreen footer={canManage && <CheckButton domain={domain} />}>
      <EditNotice restriction={restriction} />
      <DomainStatusCard domain={domain} />
      <ExistingMailWarning domain={domain} />
      {domain.dnsRecords.map((record) => (
        <DnsRecordCard key={record.purpose} record={record} />
      ))}
      <ListSection>
        <ListRow
          title="Share these records"
          icon="share-outline"
          color="accent"
          onPress={() => shareText(formatDnsRecords(domain))}
        />
        {canManage && <RemoveRow domain={domain} />}
      </ListSection>
    </FormScreen>
  );
}
