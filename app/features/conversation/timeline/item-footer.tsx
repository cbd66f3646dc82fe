import type { ItemStatus } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, Text } from '../../../ui';
import { formatTime } from '../../scheduling/time-labels';
import { useHandlerName } from '../team-hooks';
import { isUnsent, type ItemRow } from './timeline-rows';
import { UnsentFooter } from './unsent-footer';

const STATUS_LABELS: Partial<Record<ItemStatus, string>> = { sent: 'Sent', delivered: 'Delivered' };

/** The line under a text, email or note: who wrote it, when, and its delivery status. */
export function ItemFooter({
  item,
  isLastOutbound,
}: Pick<ItemRow, 'item' | 'isLastOutbound'>): ReactNode {
  const handlerName = useHandlerName(item.handledByMemberId);
  if (isUnsent(item)) return <UnsentFooter item={item} />;

  const author = item.autoReply ? 'Auto-reply' : handlerName;
  const status = isLastOutbound ? STATUS_LABELS[item.status] : undefined;
  return (
    <Text
      variant="caption"
      color="secondaryText"
      align={item.direction === 'out' ? 'right' : 'left'}
      style={styles.footer}
    >
      {[author, formatTime(item.occurredAt), status].filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});
