import { LIMITS } from '@inbox/core/limits';
import { countTeammates } from '@inbox/core/rules/team';
import type { ReactNode } from 'react';
import { useBusiness } from '../../data';
import { EmptyState, FormScreen, ListSection } from '../../ui';
import { EditNotice } from '../editing/edit-notice';
import { useEditRestriction } from '../editing/use-edit-restriction';
import { useOpenWebAccount } from '../plan/use-open-web-account';
import { InviteForm } from './invite-form';
import { MemberRow } from './member-row';

export function TeamScreen(): ReactNode {
  const openWebAccount = useOpenWebAccount();
  const { workspace, members } = useBusiness();
  const restriction = useEditRestriction('owner');

  if (workspace.plan === 'solo') {
    return (
      <FormScreen background="background">
        <EmptyState
          icon="people-outline"
          title="Teammates are on the Business plan"
          message={`Up to ${LIMITS.teammateCount} people can share your inbox and answer your calls. Manage your plan on the web.`}
          action={{ label: 'Manage on the web', onPress: openWebAccount }}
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
      <EditNotice restriction={restriction} />
      {restriction === null && <InviteForm />}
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
