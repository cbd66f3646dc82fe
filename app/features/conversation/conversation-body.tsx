import { useMemo, useRef, type ReactNode } from 'react';
import { useIsReadOnly, type Timeline } from '../../data';
import { Banner } from '../../ui';
import type { Customer } from './addressing';
import { Composer, type ComposerHandle } from './composer/composer';
import { ConversationNotices } from './conversation-notices';
import { EmptyTimeline } from './timeline/empty-timeline';
import { TimelineActionsContext, type TimelineActions } from './timeline/timeline-actions';
import { TimelineList, type TimelineListHandle } from './timeline/timeline-list';
import { useAddressMenu } from './timeline/use-address-menu';
import { TypingIndicator } from './typing-indicator';

interface ConversationBodyProps {
  timeline: Timeline;
  /** Undefined until the contact of an uncached conversation has loaded. */
  customer: Customer | undefined;
  preferredAddress: string | undefined;
  onEditContact: () => void;
}

/** Everything below the header: notices, the timeline and the composer. */
export function ConversationBody({
  timeline,
  customer,
  ...composerProps
}: ConversationBodyProps): ReactNode {
  const { conversationId, items } = timeline;
  const isReadOnly = useIsReadOnly();
  const listRef = useRef<TimelineListHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const { addressMenu, showAddressMenu } = useAddressMenu();
  const timelineActions = useMemo<TimelineActions>(
    () => ({
      startReply: (channel, addressing) => composerRef.current?.startReply(channel, addressing),
      restoreDraft: (item, localCopies) => composerRef.current?.restoreDraft(item, localCopies),
      showAddressMenu,
    }),
    [showAddressMenu],
  );

  return (
    <>
      <ConversationNotices contact={timeline.contact} />
      <TimelineActionsContext value={timelineActions}>
        {items.length > 0 ? (
          <TimelineList ref={listRef} timeline={timeline} />
        ) : (
          <EmptyTimeline timeline={timeline} />
        )}
      </TimelineActionsContext>
      {conversationId !== undefined && (
        // The key clears the indicator when the reply that was being typed arrives.
        <TypingIndicator key={items.at(-1)?.id} conversationId={conversationId} />
      )}
      {isReadOnly && (
        <Banner
          isFullWidth
          tone="neutral"
          icon="lock-closed-outline"
          message="The plan is canceled, so this conversation is read-only."
        />
      )}
      {customer && !isReadOnly && (
        <Composer
          ref={composerRef}
          conversationId={conversationId}
          customer={customer}
          items={items}
          onSend={() => listRef.current?.scrollToNewest()}
          {...composerProps}
        />
      )}
      {addressMenu}
    </>
  );
}
