import type { Member } from '@inbox/core/models/business';
import { isInviteExpired } from '@inbox/core/rules/team';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMember } from '../../data';
import { Avatar, Badge, MenuButton, spacing, Text, type Tone } from '../../ui';
import { useMemberActions } from './use-member-actions';

function getStatusBadge(member: Member): { label: string; tone: Tone } {
  if (member.role === 'owner') return { label: 'Owner', tone: 'neutral' };
  if (member.status === 'active') return { label: 'Active', tone: 'success' };
  if (member.status === 'removed') return { label: 'Removed', tone: 'neutral' };
  return isInviteExpired(member, new Date())
    ? { label: 'Invite expired', tone: 'danger' }
    : { label: 'Invited', tone: 'warning' };
}

export function MemberRow({ member }: { member: Member }): ReactNode {
  const isCurrentMember = useCurrentMember().id === member.id;
  const actions = useMemberActions(member);

  return (
    <View style={styles.row}>
      <Avatar name={member.displayName} size={40} />
      <View accessible style={styles.details}>
        <View style={styles.nameLine}>
          <Text numberOfLines={1} style={styles.name}>
            {isCurrentMember ? `${member.displayName} (you)` : member.displayName}
          </Text>
          <Badge {...getStatusBadge(member)} />
        </View>
        <Text variant="callout" color="secondaryText" numberOfLines={1}>
          {member.email}
        </Text>
      </View>
      {actions.length > 0 && (
        <MenuButton
          icon="ellipsis-horizontal"
          label={`Manage ${member.email}`}
          menuTitle={member.email}
          actions={actions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  details: { flex: 1, gap: 2, padding: spacing.md },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
});
