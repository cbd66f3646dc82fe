import { PLAN_NAMES, STATUS_BADGES } from '@inbox/core/rules/plans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useCurrentMember, useIsOwner } from '../../data';
import type { RootRoutes } from '../../navigation/routes';
import { TabHeader } from '../../navigation/tab-header';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { FormScreen, ListRow, ListSection, spacing, type IconName } from '../../ui';
import { BusinessCard } from './business-card';
import { SignOutRow } from './sign-out-row';

type RouteWithoutParams = {
  [Name in keyof RootRoutes]: RootRoutes[Name] extends undefined ? Name : never;
}[keyof RootRoutes];

interface LinkRowProps {
  to: RouteWithoutParams;
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  color?: 'danger';
}

function LinkRow({ to, ...rowProps }: LinkRowProps): ReactNode {
  const navigation = useAppNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(to)} />;
}

export function SettingsScreen(): ReactNode {
  const { plan, planStatus } = useBusiness().workspace;
  const { displayName, email } = useCurrentMember();
  const isOwner = useIsOwner();
  return (
    <FormScreen edges={['top']}>
      <View style={styles.header}>
        <TabHeader title="Settings" />
      </View>
      <BusinessCard />
      <ListSection title="Answering">
        <LinkRow
          to="BusinessHours"
          icon="time-outline"
          title="Business hours"
          subtitle="Auto-replies and voicemail"
        />
        <LinkRow to="SavedReplies" icon="chatbox-ellipses-outline" title="Saved replies" />
        <LinkRow to="Signature" icon="create-outline" title="Email signature" />
      </ListSection>
      <ListSection title="Customers">
        <LinkRow to="Contacts" icon="person-circle-outline" title="Contacts" />
        <LinkRow to="Blocked" icon="ban-outline" title="Blocked" />
      </ListSection>
      <ListSection title="Your business">
        {isOwner && (
          <LinkRow to="BusinessDetails" icon="storefront-outline" title="Name and time zone" />
        )}
        <LinkRow to="Addresses" icon="at-outline" title="Addresses" />
        <LinkRow to="Team" icon="people-outline" title="Team" />
        <LinkRow
          to="Plan"
          icon="card-outline"
          title="Plan"
          value={planStatus === 'active' ? PLAN_NAMES[plan] : STATUS_BADGES[planStatus].statusLabel}
        />
      </ListSection>
      <ListSection title="You" footer={`Signed in as ${email}`}>
        <LinkRow to="DisplayName" icon="person-outline" title="Your name" value={displayName} />
        <LinkRow to="Notifications" icon="notifications-outline" title="Notifications" />
        <LinkRow to="ChangePassword" icon="key-outline" title="Change password" />
      </ListSection>
      <ListSection>
        <SignOutRow />
        <LinkRow to="DeleteAccount" icon="trash-outline" title="Delete account" color="danger" />
      </ListSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // Cancels FormScreen's padding, because TabHeader has its own.
  header: { margin: -spacing.lg },
});
