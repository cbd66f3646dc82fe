import type { WaitingCustomer } from '@inbox/core/contract/hours';
import { formatPhoneNumber } from '@inbox/core/rules/phone-numbers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { api } from '../../data';
import { useOpenConversation } from '../../navigation/use-open-conversation';
import { Button, IconButton, MIN_TOUCH_SIZE, spacing, Text, Touchable } from '../../ui';
import { useStartCall } from '../calls/use-start-call';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { formatDayAndTime } from '../scheduling/time-labels';
import { PromptCard } from './prompt-card';

const COLLAPSED_ROW_COUNT = 3;

function describeAttempt({ kind }: WaitingCustomer): string {
  if (kind === 'voicemail') return 'Left a voicemail';
  return kind === 'call' ? 'Called' : 'Texted';
}

/** Lists who called or texted during the "On a job" period that has ended, until they are answered. */
export function CallBackCard({ customers }: { customers: WaitingCustomer[] }): ReactNode {
  const [dismissWaitingCustomers] = api.useDismissWaitingCustomersMutation();
  const awaitMutation = useAwaitMutation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCustomers = isExpanded ? customers : customers.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <PromptCard
      title="While you were on a job"
      dismissAction={{
        label: 'Dismiss the call-back list',
        onPress: () => awaitMutation(dismissWaitingCustomers({})),
      }}
    >
      {visibleCustomers.map((customer) => (
        <CustomerRow key={customer.conversationId} customer={customer} />
      ))}
      {visibleCustomers.length < customers.length && (
        <Button
          label={`Show all ${customers.length}`}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </PromptCard>
  );
}

function CustomerRow({ customer }: { customer: WaitingCustomer }): ReactNode {
  const openConversation = useOpenConversation();
  const startCall = useStartCall();
  const { conversationId, phone, occurredAt } = customer;
  const name = customer.name ?? formatPhoneNumber(phone);
  return (
    <View style={styles.row}>
      <Touchable style={styles.labels} onPress={() => openConversation({ conversationId })}>
        <Text numberOfLines={1}>{name}</Text>
        <Text variant="caption" color="secondaryText">
          {describeAttempt(customer)} · {formatDayAndTime(occurredAt)}
        </Text>
      </Touchable>
      <IconButton
        icon="call"
        iconSize={20}
        background="surface"
        label={`Call back ${name}`}
        onPress={() => startCall(phone)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
