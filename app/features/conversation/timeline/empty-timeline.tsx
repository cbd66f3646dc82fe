import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBusiness, type Timeline } from '../../../data';
import { EmptyState, ErrorState, LoadingState } from '../../../ui';

function StatusMessage({ timeline }: { timeline: Timeline }): ReactNode {
  const { number, address } = useBusiness();
  switch (timeline.status) {
    case 'loading':
      return <LoadingState label="Loading messages" />;
    case 'error':
      return <ErrorState error={timeline.error} onRetry={timeline.loadOlder} />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Not on this phone yet"
          message="These messages load when you’re back online."
        />
      );
    case 'notFound':
      return (
        <EmptyState
          icon="help-circle-outline"
          title="This conversation is gone"
          message="It may have been joined with another. Search the inbox to find it."
        />
      );
    case 'ready':
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          message={`What you send comes from your business:\n${formatPhoneNumber(number)}\n${address}`}
        />
      );
  }
}

/** Scrolls, because the keyboard can leave it less room than it needs. */
export function EmptyTimeline({ timeline }: { timeline: Timeline }): ReactNode {
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <StatusMessage timeline={timeline} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, content: { flexGrow: 1 } });
