import type { Item } from '@inbox/core/models/item';
import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { describeCall } from '@inbox/core/rules/snippets';
import { useMemo, type ReactNode } from 'react';
import { ScreenList } from '../../navigation/screen-list';
import { Avatar, EmptyState, ErrorState, LoadingState } from '../../ui';
import { getCallIcon } from '../calls/call-icon';
import { formatActivityTime } from '../inbox/format-times';
import { useCurrentTime } from '../inbox/use-current-time';
import { dialerApi } from './dialer-api';
import { DialerRow } from './dialer-row';

interface RecentCallRowProps {
  call: Item;
  contactName: string | null;
  now: number;
}

function RecentCallRow({ call, contactName, now }: RecentCallRowProps): ReactNode {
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
  const { data, error, refetch, hasNextPage, fetchNextPage } =
    dialerApi.useListRecentCallPagesInfiniteQuery(undefined);
  const rows = useMemo(
    () =>
      data?.pages.flatMap(({ items, contacts }) =>
        items.map((call) => ({
          call,
          contactName: contacts.find(({ id }) => id === call.conversationId)?.name ?? null,
        })),
      ),
    [data],
  );

  if (!rows) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="call-outline"
        title="No calls yet"
        message="Calls to and from your business number show up here."
      />
    );
  }
  return (
    <ScreenList
      data={rows}
      keyExtractor={({ call }) => call.id}
      renderItem={({ item }) => <RecentCallRow {...item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
    />
  );
}
