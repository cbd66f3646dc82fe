import { LIMITS } from '@inbox/core/limits';
import { countTeammates } from '@inbox/core/rules/team';
import type { ReactNode } from 'react';
import { useBusiness, useIsOnline, useIsOwner, useIsReadOnly } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Banner, EmptyState, FormScreen, ListSection } from '../../ui';
import { InviteForm } from './invite-form';
import { MemberRow } from './member-row';

export function TeamScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { workspace, members } = useBusiness();
  const isOwner = useIsOwner();
  const isReadOnly = useIsReadOnly();
  const isOnline = useIsOnline();

  if (workspace.plan === 'solo') {
    return (
      <FormScreen background="background">
        <EmptyState
          icon="lock-closed-outline"
          title="Teammates are on the Business plan"
          message={`Up to ${LIMITS.teammateCount} people can share your inbox and answer your calls. Manage your plan on the web.`}
          action={{ label: 'View plan', onPress: () => navigation.navigate('Plan') }}
        />
      </FormScreen>
    );
  }

  const currentMembers = members.filter(({ status }) => status !== 'removed');
  // A revoked invite has no user, and is not listed.
  const formerMembers = members.filter(
    ({ status, userId }) => status === 'removed' && userId !== null,
  );
  return (
    <FormScreen>
      {!isOwner && (
        <Banner tone="neutral" message="Only the owner can invite or remove teammates." />
      )}
      {isOwner && !isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="You’re offline. Changes to your team need a connection."
        />
      )}
      {isOwner &&
        (isReadOnly ? (
          <Banner tone="warning" message="Your plan has ended, so you can’t invite teammates." />
        ) : (
          <InviteForm />
        ))}
      <ListSection
        title="People"
        footer={`${countTeammates(members)} of ${LIMITS.teammateCount} teammates, counting invites.`}
      >
        {currentMembers.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListSection>
      {formerMembers.length > 0 && (
        <ListSection title="Former teammates" footer="Their names stay on past replies and calls.">
          {formerMembers.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </ListSection>
      )}
    </FormScreen>
  );
}
