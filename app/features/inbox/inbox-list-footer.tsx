import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline, type ConversationList } from '../../data';
import { Banner, ErrorState, LoadingState, spacing, Text } from '../../ui';

interface InboxListFooterProps {
  paging: Omit<ConversationList, 'conversations'>;
  isListEmpty: boolean;
}

export function InboxListFooter({ paging, isListEmpty }: InboxListFooterProps): ReactNode {
  const { isLoading, error, hasMore, loadMore } = paging;
  const isOnline = useIsOnline();
  if (isLoading) return <LoadingState label="Loading conversations" />;
  if (error && isListEmpty) return <ErrorState error={error} onRetry={loadMore} />;
  if (error) {
    const action = { label: 'Try again', onPress: loadMore };
    return <Banner tone="danger" message={error.message} action={action} style={styles.footer} />;
  }
  if (isOnline || !hasMore) return null;
  return (
    <Text variant="caption" color="secondaryText" align="center" style={styles.footer}>
      Showing what’s saved on this phone. The rest loads when you reconnect.
    </Text>
  );
}

const styles = StyleSheet.create({ footer: { margin: spacing.lg } });
