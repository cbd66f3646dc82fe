import type { InboxFilter } from '@inbox/core/models/conversation';
import type { ComponentProps, ReactNode } from 'react';
import { useConversationCount, useIsReadOnly } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { EmptyState } from '../../ui';
import { ShareCard } from './share-card';

const EMPTY_STATES: Record<InboxFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'file-tray-outline',
    title: 'Nothing has arrived yet',
    message: 'Calls, voicemail, texts and email from your customers will show up here.',
  },
  needs_reply: {
    icon: 'checkmark-done-outline',
    title: 'Nobody is waiting',
    message: 'When a customer has the last word, they stay here until you reply.',
  },
  unread: {
    icon: 'mail-open-outline',
    title: 'You’re all caught up',
    message: 'Everything has been read.',
  },
  calls: {
    icon: 'call-outline',
    title: 'No calls yet',
    message: 'Calls and voicemail on your business number will show up here.',
  },
  texts: {
    icon: 'chatbubble-outline',
    title: 'No texts yet',
    message: 'Texts on your business number will show up here.',
  },
  email: {
    icon: 'mail-outline',
    title: 'No email yet',
    message: 'Email to your business address will show up here.',
  },
  snoozed: {
    icon: 'alarm-outline',
    title: 'Nothing is snoozed',
    message: 'Press and hold a conversation to put it off until later.',
  },
  blocked: { icon: 'ban-outline', title: 'Nobody is blocked' },
};

export function EmptyInbox({ filter, query }: { filter: InboxFilter; query: string }): ReactNode {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const hasSnoozed = useConversationCount('snoozed') > 0;
  if (query !== '') {
    const message =
      filter === 'all'
        ? 'Try a name, a number, an address or words from a message.'
        : 'Choose All to search every conversation.';
    return <EmptyState icon="search-outline" title="No matches" message={message} />;
  }
  if ((filter === 'texts' || filter === 'email') && !isReadOnly) {
    const action = { label: 'Write a message', onPress: () => navigation.navigate('NewMessage') };
    return <EmptyState {...EMPTY_STATES[filter]} action={action} />;
  }
  if (filter !== 'all') return <EmptyState {...EMPTY_STATES[filter]} />;
  if (hasSnoozed) {
    return (
      <EmptyState {...EMPTY_STATES.unread} message="Snoozed conversations will come back here." />
    );
  }
  return (
    <>
      <ShareCard />
      <EmptyState {...EMPTY_STATES.all} />
    </>
  );
}
