import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui';
import { CallLine } from '../../calls/call-line';
import { VoicemailCard } from '../../voicemail/voicemail-card';
import { EmailCard } from '../email/email-card';
import { ItemFooter } from './item-footer';
import { NoteCard } from './note-card';
import { TextBubble } from './text-bubble';
import { useTimelineActions } from './timeline-actions';
import type { ItemRow } from './timeline-rows';

type TimelineItemProps = Omit<ItemRow, 'type' | 'key'>;

// The list recycles rows, so the cards that hold state are keyed by item ID.
function ItemContent({ item, isGroupStart }: TimelineItemProps): ReactNode {
  const { startReply } = useTimelineActions();
  switch (item.kind) {
    case 'sms':
      return <TextBubble item={item} isGroupStart={isGroupStart} />;
    case 'email':
      return <EmailCard key={item.id} item={item} />;
    case 'note':
      return <NoteCard item={item} />;
    case 'call':
      return <CallLine item={item} />;
    case 'voicemail':
      return (
        <VoicemailCard
          key={item.id}
          item={item}
          onText={() => startReply('sms', { to: item.fromAddr, cc: [] })}
        />
      );
  }
}

export const TimelineItem = memo(function TimelineItem(props: TimelineItemProps): ReactNode {
  const { item, isGroupEnd, isLastOutbound } = props;
  const hasFooter = isGroupEnd && item.kind !== 'call' && item.kind !== 'voicemail';
  return (
    <View testID={`timeline-${item.kind}`} style={[styles.row, isGroupEnd && styles.groupEnd]}>
      <ItemContent {...props} />
      {hasFooter && <ItemFooter item={item} isLastOutbound={isLastOutbound} />}
    </View>
  );
});

// All spacing is below a row, so that its height does not change when older items load above it.
const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: 2 },
  groupEnd: { paddingBottom: spacing.md },
});
