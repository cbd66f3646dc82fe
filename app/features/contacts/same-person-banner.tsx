import { isContactBlocked } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import { formatAddress } from '@inbox/core/rules/contact-names';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { api, useIsOnline, useIsReadOnly } from '../../data';
import { Banner, showToast } from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';

export function SamePersonBanner({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, suggestedAddress: address } = conversation;
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const awaitMutation = useAwaitMutation();
  const [acceptSuggestion] = api.useAcceptMergeSuggestionMutation();
  const [dismissSuggestion] = api.useDismissMergeSuggestionMutation();
  const holder = api.useFindContactByAddressQuery(address ? { address } : skipToken).currentData
    ?.contact;

  if (!address || !holder || holder.id === id || !isOnline || isReadOnly) return null;
  // Joining would extend a block to the other contact, which one tap must not do.
  if (conversation.isBlocked || isContactBlocked(holder)) return null;

  const joinContacts = async (): Promise<void> => {
    if (await awaitMutation(acceptSuggestion({ id, address }))) showToast('Conversations joined');
  };
  return (
    <Banner
      isFullWidth
      icon="people-outline"
      title={holder.name ? `Same person as ${holder.name}?` : 'Same person?'}
      message={`They mentioned ${formatAddress(address)}.`}
      action={{ label: 'Join', onPress: joinContacts }}
      onDismiss={() => void awaitMutation(dismissSuggestion({ id, address }))}
    />
  );
}
