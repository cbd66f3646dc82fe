import type { ReactNode } from 'react';
import { useBusiness, useCurrentMember, useIsOwner, useIsReadOnly } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { FormScreen, ListRow, ListSection, Text } from '../../ui';
import { BusinessCard } from './business-card';
import { SignOutRow } from './sign-out-row';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { workspace } = useBusiness();
  const member = useCurrentMember();
  const isOwner = useIsOwner();
  const isReadOnly = useIsReadOnly();
  return (
    <FormScreen edges={['top']}>
      <Text role="heading" variant="largeTitle">
        Settings
      </Text>
      <BusinessCard />
      <ListSection title="Replies">
        <ListRow
          icon="time-outline"
          title="Business hours"
          onPress={() => navigation.navigate('BusinessHours')}
        />
        <ListRow
          icon="flash-outline"
          title="Saved replies"
          onPress={() => navigation.navigate('SavedReplies')}
        />
        <ListRow
          icon="create-outline"
          title="Email signature"
          onPress={() => navigation.navigate('Signature')}
        />
      </ListSection>
      <ListSection title="Customers">
        <ListRow
          icon="person-circle-outline"
          title="Contacts"
          onPress={() => navigation.navigate('Contacts')}
        />
        <ListRow
          icon="ban-outline"
          title="Blocked"
          onPress={() => navigation.navigate('Blocked')}
        />
      </ListSection>
      <ListSection title="Your business">
        {isOwner && !isReadOnly && (
          <ListRow
            icon="storefront-outline"
            title="Name and time zone"
            onPress={() => navigation.navigate('BusinessDetails')}
          />
        )}
        <ListRow
          icon="at-outline"
          title="Addresses"
          onPress={() => navigation.navigate('Addresses')}
        />
        <ListRow icon="people-outline" title="Team" onPress={() => navigation.navigate('Team')} />
        <ListRow
          icon="card-outline"
          title="Plan"
          value={workspace.plan === 'solo' ? 'Solo' : 'Business'}
          onPress={() => navigation.navigate('Plan')}
        />
      </ListSection>
      <ListSection title="You" footer={`Signed in as ${member.email}`}>
        <ListRow
          icon="person-outline"
          title="Your name"
          value={member.displayName}
          onPress={isReadOnly ? undefined : () => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListSection>
      <ListSection>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          color="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListSection>
    </FormScreen>
  );
}
