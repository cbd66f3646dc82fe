import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  useBusiness,
  useContact,
  useConversation,
  useCurrentMember,
  useDraftPreview,
  useIsReadOnly,
  useLastReplierId,
} from '../../data';
import type { ConversationTarget } from '../../navigation/routes';
import { Avatar, createThemedStyles, spacing, Touchable } from '../../ui';
import { describeRow, getAccessibilityLabel } from './describe-row';
import { getEntryTarget, type InboxEntry } from './inbox-entries';
import { InboxRowContent } from './inbox-row-content';
import { SwipeableRow } from './swipeable-row';
import type { TriageMenuState } from './triage-menu';
import { getTriageMenuActions, listMenuActions } from './triage-menu-actions';
import { useTriageActions } from './use-triage-actions';

const AVATAR_SIZE = 48;

interface InboxRowProps extends InboxEntry {
  /** Empty unless the row is a search result. */
  query: string;
  now: number;
  isSelected: boolean;
  onOpen: (target: ConversationTarget) => void;
  onOpenMenu: (state: TriageMenuState) => void;
}

/** Subscribes to its own conversation, so that a change re-renders no other row. */
export const InboxRow = memo(function InboxRow(props: InboxRowProps): ReactNode {
  const { conversationId, unsentItem, excerpt, now, isSelected, onOpen, onOpenMenu } = props;
  const styles = useStyles();
  const conversation = useConversation(conversationId);
  const contact = useContact(conversationId);
  const draft = useDraftPreview(conversationId);
  const team = {
    members: useBusiness().members,
    currentMemberId: useCurrentMember().id,
    lastReplierId: useLastReplierId(conversationId),
  };
  const isReadOnly = useIsReadOnly();
  const triage = useTriageActions();
  const [isSwiping, setIsSwiping] = useState(false);

  const row = describeRow({ conversation, contact, unsentItem, draft, excerpt, now, ...team });
  const openActionMenu = (): void => onOpenMenu({ conversationId, openSheet: 'actions' });
  const openSnoozeSheet = (): void => onOpenMenu({ conversationId, openSheet: 'snooze' });
  const actions =
    conversation && !isReadOnly
      ? getTriageMenuActions(conversation, triage, openSnoozeSheet)
      : null;
  const menuActions = actions ? listMenuActions(actions) : [];

  // The avatar lies under the button, not in it: its initials are no part of the button's name.
  const content = (
    <View style={isSelected && styles.selected}>
      <View style={styles.avatar}>
        <Avatar
          name={contact?.name}
          size={AVATAR_SIZE}
          badgeIcon={row.channel.icon}
          badgeColor={row.channel.color}
        />
      </View>
      <Touchable
        testID="inbox-row"
        aria-label={getAccessibilityLabel(row)}
        accessibilityActions={menuActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          menuActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={isSwiping ? undefined : () => onOpen(getEntryTarget(props))}
        onLongPress={actions && !isSwiping ? openActionMenu : undefined}
        style={styles.button}
      >
        <InboxRowContent row={row} query={props.query} />
      </Touchable>
    </View>
  );
  if (!actions) return content;
  return (
    <SwipeableRow
      leadingAction={actions.toggleUnread}
      trailingAction={actions.done ?? actions.toggleSnooze}
      isSwiping={isSwiping}
      onSwipingChange={setIsSwiping}
    >
      {content}
    </SwipeableRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  avatar: { position: 'absolute', top: 0, bottom: 0, start: spacing.lg, justifyContent: 'center' },
  button: { paddingStart: spacing.lg + AVATAR_SIZE + spacing.md },
  selected: { backgroundColor: colors.accentSoft },
}));
