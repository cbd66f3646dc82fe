import type { Domain } from '@inbox/core/contract/addresses';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, Card, spacing, Text } from '../../ui';
import { useAddressPermissions } from './use-address-permissions';
import { VerificationBadge } from './verification-badge';

function describeStatus({ verification, isVerifiedElsewhere, dnsRecords }: Domain): string {
  if (isVerifiedElsewhere) {
    return 'Another business has verified this domain. Remove its _inbox-verify record, keep yours, and check again.';
  }
  if (verification === 'pending') {
    return 'Add the four records below where you manage your domain’s DNS. They can take a few hours to show, and we check every hour.';
  }
  if (verification === 'failed') {
    return 'The record that proves the domain is yours is gone, so its addresses are off. Put it back, and check again.';
  }
  return dnsRecords.some(({ status }) => status === 'missing' || status === 'different')
    ? 'A record below has changed. Until you put it back, some mail may not arrive.'
    : 'This domain is ready. Keep the records below in place.';
}

export function DomainStatusCard({ domain }: { domain: Domain }): ReactNode {
  const navigation = useAppNavigation();
  const { isLocked, canAdd } = useAddressPermissions();
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="title" style={styles.name}>
          {domain.name}
        </Text>
        <VerificationBadge domain={domain} />
      </View>
      <Text variant="callout" aria-live="polite">
        {isLocked ? 'This domain’s addresses are off on the Solo plan.' : describeStatus(domain)}
      </Text>
      {domain.checkedAt !== null && (
        <Text variant="caption" color="secondaryText">
          Last checked {DateTime.fromISO(domain.checkedAt).toLocaleString(DateTime.DATETIME_MED)}
        </Text>
      )}
      {canAdd && domain.verification === 'verified' && (
        <Button
          label="Add an address here"
          icon="add"
          onPress={() => navigation.navigate('AddAddress', { domainId: domain.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { maxWidth: '100%' },
});
