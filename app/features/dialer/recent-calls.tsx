import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { describeCall } from '@inbox/core/rules/snippets';
import type { ReactNode } from 'react';
import { ScreenList } from '../../navigation/screen-list';
import { Avatar, EmptyState, ErrorState, LoadingState } from '../../ui';
import { getCallIcon } from '../calls/call-icon';
import { formatActivityTime } from '../inbox/format-times';
import { useCurrentTime } from '../inbox/use-current-time';
import { DialerRow } from './dialer-row';
import { useRecentCalls, type RecentCall } from './use-recent-calls';

function RecentCallRow({ call, contactName, now }: RecentCall & { now: number }): ReactNode {
  const phone = call.direction === 'in' ? call.fromAddr : call.toAddr;
  const isMissed = call.direction === 'in' && call.status === 'missed';
  const description = call.kind === 'voicemail' ? 'Voicemail' : describeCall(call);
  const icon = getCallIcon(call);
  return (
    <DialerRow
      conversationId={call.conversationId}
      phone={phone}
      avatar={<Avatar name={contactName} badgeIcon={icon.name} badgeColor={icon.color} />}
      title={contactName ?? formatPhoneNumber(phone)}
      titleColor={isMissed ? 'danger' : 'text'}
      subtitle={`${description} · ${formatActivityTime(call.occurredAt, now)}`}
    />
  );
}

export function RecentCalls(): ReactNode {
  const now = useCurrentTime();
  const { recentCalls, isLoading, error, loadMore, retry } = useRecentCalls();

  if (recentCalls.length === 0) {
    if (isLoading) return <LoadingState />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        icon="call-outline"
        title="No recent calls"
        message="Calls to and from your business number show up here."
      />
    );
  }
  return (
    <ScreenList
      data={recentCalls}
      keyExtractor={({ call }) => call.id}
      renderItem={({ item }) => <RecentCallRow {...item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
    />
  );
}
