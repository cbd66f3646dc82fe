import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, useBusiness } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, showToast, spacing, Text } from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { PromptCard } from './prompt-card';

export function TextBackOffer(): ReactNode {
  const navigation = useAppNavigation();
  const { hours } = useBusiness();
  const awaitMutation = useAwaitMutation();
  const [updateBusinessHours, { isLoading }] = api.useUpdateBusinessHoursMutation();

  async function enableTextBack(): Promise<void> {
    const isSaved = await awaitMutation(updateBusinessHours({ missedCallTextEnabled: true }));
    if (isSaved) showToast('Missed-call text is on');
  }

  return (
    <PromptCard
      title="Text callers you miss?"
      dismissAction={{
        label: 'No thanks',
        onPress: () => awaitMutation(updateBusinessHours({ textBackOfferDismissed: true })),
      }}
    >
      <Text variant="callout" numberOfLines={3}>
        “{hours.missedCallText}”
      </Text>
      <View style={styles.actions}>
        <Button label="Turn on" size="compact" isDisabled={isLoading} onPress={enableTextBack} />
        <Button
          label="Edit the text"
          variant="plain"
          size="compact"
          onPress={() => navigation.navigate('MissedCallText', { isInitiallyEnabled: true })}
        />
      </View>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
