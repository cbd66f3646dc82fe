import { isContactBlocked } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly, type Timeline } from '../../data';
import { Badge, Banner, Separator, spacing } from '../../ui';
import { SamePersonBanner } from '../contacts/same-person-banner';
import { useSetBlocked } from '../contacts/use-set-blocked';
import { formatFutureTime } from '../inbox/format-times';
import { OfflineBanner } from '../inbox/offline-banner';
import { useCurrentTime } from '../inbox/use-current-time';
import { useActiveMembers } from './team-hooks';

interface StatusBadgesProps {
  conversation: Conversation;
  scheduledCount: number;
}

function StatusBadges({ conversation, scheduledCount }: StatusBadgesProps): ReactNode {
  const { isUrgent, assigneeId, snoozedUntil } = conversation;
  const now = useCurrentTime();
  const assignee = useActiveMembers().find((member) => member.id === assigneeId);
  if (!isUrgent && !assignee && snoozedUntil === null && scheduledCount === 0) return null;
  return (
    <>
      <View style={styles.badges}>
        {isUrgent && <Badge tone="danger" label="Urgent" />}
        {assignee && <Badge tone="neutral" label={`Assigned to ${assignee.displayName}`} />}
        {snoozedUntil !== null && (
          <Badge tone="neutral" label={`Snoozed until ${formatFutureTime(snoozedUntil, now)}`} />
        )}
        {scheduledCount > 0 && <Badge tone="neutral" label={`${scheduledCount} to send later`} />}
      </View>
      <Separator />
    </>
  );
}

export function ConversationNotices({ timeline }: { timeline: Timeline }): ReactNode {
  const { contact, conversation, items } = timeline;
  const scheduledCount = items.filter((item) => item.sendAt !== null).length;
  const setBlocked = useSetBlocked();
  const isReadOnly = useIsReadOnly();
  return (
    <>
      <OfflineBanner />
      {contact && isContactBlocked(contact) && (
        <Banner
          isFullWidth
          tone="neutral"
          icon="ban-outline"
          title="Blocked"
          message="They can’t ring or alert you. What they send is kept here."
          action={
            isReadOnly ? undefined : { label: 'Unblock', onPress: () => setBlocked(contact, false) }
          }
        />
      )}
      {conversation && <SamePersonBanner conversation={conversation} />}
      {conversation && <StatusBadges conversation={conversation} scheduledCount={scheduledCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
