import {
  describeSubscription,
  PLAN_FEATURES,
  PLAN_NAMES,
  STATUS_BADGES,
} from '@inbox/core/rules/plans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, useBusiness, useIsOwner } from '../../data';
import {
  Badge,
  Button,
  Card,
  FormScreen,
  getErrorMessage,
  Icon,
  ListRow,
  ListSection,
  spacing,
  Text,
} from '../../ui';
import { useOpenWebAccount } from './use-open-web-account';

/** The plan and its status are cached. Only the dates need the server. */
function PlanCard(): ReactNode {
  const { plan, planStatus, timeZone } = useBusiness().workspace;
  const { data: subscription, error, refetch } = api.useGetSubscriptionQuery({});
  const summary = subscription && describeSubscription(subscription, timeZone);
  const { statusLabel, tone } = summary ?? STATUS_BADGES[planStatus];
  const placeholder = error ? getErrorMessage(error) : 'Checking your plan…';
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {PLAN_NAMES[plan]} plan
        </Text>
        <Badge label={statusLabel} tone={tone} />
      </View>
      <Text color="secondaryText">{summary?.explanation ?? placeholder}</Text>
      {error && !summary && (
        <Button label="Retry" variant="secondary" size="compact" onPress={refetch} />
      )}
    </Card>
  );
}

export function PlanScreen(): ReactNode {
  const { plan } = useBusiness().workspace;
  const isOwner = useIsOwner();
  const openWebAccount = useOpenWebAccount();
  return (
    <FormScreen
      footer={
        isOwner && <Button label="Manage on the web" icon="open-outline" onPress={openWebAccount} />
      }
    >
      <PlanCard />
      <ListSection title="Included">
        {PLAN_FEATURES[plan].map((feature) => (
          <ListRow
            key={feature}
            title={feature}
            leading={<Icon name="checkmark" color="success" />}
          />
        ))}
      </ListSection>
      <Text variant="caption" color="secondaryText" align="center">
        {isOwner
          ? 'Your plan, billing history and data export are in your web account.'
          : 'The owner manages the plan in the web account.'}
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
});
