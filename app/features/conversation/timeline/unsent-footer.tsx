import type { Item } from '@inbox/core/models/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsInOutbox, useIsOnline, useIsReadOnly, useOutbox } from '../../../data';
import { Button, spacing, Text, useSnackbar, type ColorName } from '../../../ui';
import { useCopyAttachments } from '../../attachments/use-copy-attachments';
import { formatDayAndTime } from '../../scheduling/time-labels';
import { useTimelineActions } from './timeline-actions';

const MESSAGE_LABELS = {
  failed: 'Not sent.',
  offline: 'Queued · Sends when you’re back online',
  pending: 'Sending…',
};

/** "Sending" under a private note would read as if the customer were about to get it. */
const NOTE_LABELS = {
  failed: 'Not saved.',
  offline: 'Queued · Saves when you’re back online',
  pending: 'Saving…',
};

function describeStatus(item: Item, isWaitingOffline: boolean): { text: string; color: ColorName } {
  const labels = item.kind === 'note' ? NOTE_LABELS : MESSAGE_LABELS;
  if (item.status === 'failed') {
    return { text: `${labels.failed} ${item.failureReason ?? ''}`.trim(), color: 'danger' };
  }
  const sendTime = item.sendAt && formatDayAndTime(item.sendAt);
  if (isWaitingOffline) {
    const text = sendTime ? `Queued · ${sendTime}, if you’re back online` : labels.offline;
    return { text, color: 'warning' };
  }
  return { text: sendTime ? `Scheduled · ${sendTime}` : labels.pending, color: 'secondaryText' };
}

/** The status and actions of a queued, scheduled or failed item. */
export function UnsentFooter({ item }: { item: Item }): ReactNode {
  const { retryMessage, cancelMessage } = useOutbox();
  const { restoreDraft } = useTimelineActions();
  const copyAttachments = useCopyAttachments();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const isInOutbox = useIsInOutbox(item.id);

  const isFailed = item.status === 'failed';
  const isWaitingOffline = isInOutbox && !isOnline;
  const isUploading = isInOutbox && item.attachments.length > 0;
  const isCancellable = isFailed || item.sendAt !== null || isWaitingOffline || isUploading;
  const { text, color } = describeStatus(item, isWaitingOffline);

  async function cancelItem(): Promise<void> {
    // Cancelling deletes the files of an outbox entry. The server keeps the ones that it accepted.
    const localCopies = isUploading ? await copyAttachments(item.attachments) : undefined;
    if (!(await cancelMessage(item.id))) return;
    const editAction = { label: 'Edit as draft', onPress: () => restoreDraft(item, localCopies) };
    showSnackbar({
      message: isFailed ? 'Message deleted' : 'Message canceled',
      action: isReadOnly ? undefined : editAction,
    });
  }

  return (
    <View style={styles.footer}>
      <Text variant="caption" color={color} align="right" style={styles.status}>
        {text}
      </Text>
      <View style={styles.actions}>
        {isCancellable && (isInOutbox || !isReadOnly) && (
          <Button
            label={isFailed ? 'Delete' : 'Cancel'}
            accessibilityLabel={isFailed ? 'Delete message' : 'Cancel message'}
            variant="plain"
            size="compact"
            onPress={cancelItem}
          />
        )}
        {isFailed && !isReadOnly && (
          <Button
            label="Retry"
            icon="refresh"
            variant="plain"
            size="compact"
            onPress={() => retryMessage(item.id)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-end' },
  status: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  actions: { flexDirection: 'row' },
});
