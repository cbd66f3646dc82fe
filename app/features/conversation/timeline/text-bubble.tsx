import type { Item } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../../../ui';
import { AttachmentList } from '../../attachments/attachment-list';
import { LinkedText } from './linked-text';
import type { ItemRow } from './timeline-rows';

function getBubbleColors(item: Item): { background: ColorName; foreground: ColorName } {
  if (item.direction === 'in') return { background: 'fill', foreground: 'text' };
  if (item.autoReply) return { background: 'accentSoft', foreground: 'secondaryText' };
  if (item.status === 'failed') return { background: 'dangerSoft', foreground: 'text' };
  if (item.sendAt !== null) return { background: 'background', foreground: 'text' };
  return { background: 'accent', foreground: 'onAccent' };
}

/** The corners on the sender's side are tight, except at the top of a group. */
function getCornerStyle(isOutbound: boolean, isGroupStart: boolean): ViewStyle {
  const topRadius = isGroupStart ? radii.card : radii.bubbleTail;
  return isOutbound
    ? { borderTopEndRadius: topRadius, borderBottomEndRadius: radii.bubbleTail }
    : { borderTopStartRadius: topRadius, borderBottomStartRadius: radii.bubbleTail };
}

export function TextBubble({
  item,
  isGroupStart,
}: Pick<ItemRow, 'item' | 'isGroupStart'>): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = getBubbleColors(item);
  const isOutbound = item.direction === 'out';
  const alignment = isOutbound ? 'flex-end' : 'flex-start';
  const body = item.body?.trim() ?? '';
  return (
    <View style={[styles.column, { alignSelf: alignment, alignItems: alignment }]}>
      <AttachmentList item={item} alignment={alignment} />
      {(body !== '' || item.attachments.length === 0) && (
        <LinkedText
          text={body || '(No message)'}
          color={foreground}
          accessibilityHint={isOutbound ? 'Outgoing text' : 'Incoming text'}
          style={[
            styles.bubble,
            getCornerStyle(isOutbound, isGroupStart),
            { backgroundColor: colors[background], borderColor: colors.accent },
            item.sendAt !== null && styles.scheduled,
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '84%', maxWidth: 480, gap: 2 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  scheduled: { borderWidth: 1, borderStyle: 'dashed' },
});
