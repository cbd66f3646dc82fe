import type { ReactNode } from 'react';
import { Button, Card, Text } from '../../ui';
import { useOpenWebAccount } from '../plan/use-open-web-account';

export function BusinessPlanCard(): ReactNode {
  const openWebAccount = useOpenWebAccount();
  return (
    <Card>
      <Text role="heading" variant="headline">
        Part of the Business plan
      </Text>
      <Text variant="callout" color="secondaryText">
        Your own domain and extra addresses, like hello@ or support@, are locked on Solo. Manage
        your plan on the web.
      </Text>
      <Button
        label="Manage on the web"
        icon="open-outline"
        variant="secondary"
        onPress={openWebAccount}
      />
    </Card>
  );
}
