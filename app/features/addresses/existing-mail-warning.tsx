import type { Domain } from '@inbox/core/contract/addresses';
import type { ReactNode } from 'react';
import { api } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, Card, getErrorMessage, Text, useSnackbar } from '../../ui';
import { useAddressPermissions } from './use-address-permissions';

/** Renders nothing unless the domain has MX records of another provider. */
export function ExistingMailWarning({ domain }: { domain: Domain }): ReactNode {
  const { id, name, otherMailServers, suggestedSubdomain } = domain;
  const { canAdd } = useAddressPermissions();
  const navigation = useAppNavigation();
  const [addDomain, { isLoading }] = api.useAddDomainMutation();
  const [removeDomain] = api.useRemoveDomainMutation();
  const { data: settings } = api.useGetAddressSettingsQuery({});
  const showSnackbar = useSnackbar();
  const [mailServer] = otherMailServers;
  if (!mailServer) return null;

  async function switchToSubdomain(subdomainName: string): Promise<void> {
    try {
      const subdomain = await addDomain({ name: subdomainName }).unwrap();
      navigation.navigate('Domain', { domainId: subdomain.id });
      const isUnused = settings?.addresses.every(({ domainId }) => domainId !== id);
      if (isUnused) await removeDomain({ id }).unwrap();
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  return (
    <Card background="warningSoft">
      <Text role="heading" variant="headline">
        This domain already gets email
      </Text>
      <Text variant="callout">
        {suggestedSubdomain
          ? `Mail for ${name} goes to ${mailServer}. If you change the MX record, your mailboxes there stop getting it. A subdomain leaves them as they are.`
          : `Some mail for ${name} may still go to ${mailServer}. Remove the other MX records to get all of it here.`}
      </Text>
      {canAdd && suggestedSubdomain !== null && (
        <Button
          label={`Use ${suggestedSubdomain} instead`}
          size="compact"
          isLoading={isLoading}
          onPress={() => switchToSubdomain(suggestedSubdomain)}
        />
      )}
    </Card>
  );
}
