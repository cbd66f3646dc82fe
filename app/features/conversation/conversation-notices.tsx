import { isContactBlocked, type Contact } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConversation, useIsReadOnly } from '../../data';
import { Badge, Banner, MAX_BAR_FONT_SCALE, Separator, spacing } from '../../ui';
import { SamePersonBanner } from '../contacts/same-person-banner';
import { useSetBlocked } from '../contacts/use-set-blocked';
import { formatFutureTime } from '../inbox/format-times';
import { OfflineBanner } from '../inbox/offline-banner';
import { useCurrentTime } from '../inbox/use-current-time';
import { useActiveMembers } from './team-hooks';

const BADGE_PROPS = { maxFontScale: MAX_BAR_FONT_SCALE };

function StatusBadges({ conversation }: { conversation: Conversation }): ReactNode {
  const { isUrgent, assigneeId, snoozedUntil } = conversation;
  const now = useCurrentTime();
  const assignee = useActiveMembers().find((member) => member.id === assigneeId);
  if (!isUrgent && !assignee && snoozedUntil === null) return null;
  return (
    <>
      <View style={styles.badges}>
        {isUrgent && <Badge {...BADGE_PROPS} tone="danger" label="Urgent" />}
        {assignee && <Badge {...BADGE_PROPS} label={`Assigned to ${assignee.displayName}`} />}
        {snoozedUntil !== null && (
          <Badge {...BADGE_PROPS} label={`Snoozed until ${formatFutureTime(snoozedUntil, now)}`} />
        )}
      </View>
      <Separator />
    </>
  );
}

export function ConversationNotices({ contact }: { contact: Contact | undefined }): ReactNode {
  const conversation = useConversation(contact?.id);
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
      {conversation && <StatusBadges conversation={conversation} />}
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
