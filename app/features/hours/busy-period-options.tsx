import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, useBusiness } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import {
  Banner,
  Button,
  DateTimeField,
  getErrorMessage,
  ListRow,
  Separator,
  spacing,
  Text,
} from '../../ui';
import { useHasTeam } from '../conversation/team-hooks';
import { getEndAfterDuration, getNextOccurrence, toTimeOfDay } from './busy-period-times';
import { formatLocalTime } from './format-hours';
import { useClockValue } from './use-clock-value';

const DURATIONS = [
  { label: 'For 30 minutes', minutes: 30 },
  { label: 'For 1 hour', minutes: 60 },
  { label: 'For 2 hours', minutes: 120 },
];
const DEFAULT_CUSTOM_DURATION_MINUTES = 180;

interface BusyPeriodOptionsProps {
  isBusy: boolean;
  onDone: () => void;
}

export function BusyPeriodOptions({ isBusy, onDone }: BusyPeriodOptionsProps): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useBusiness().workspace;
  const hasTeam = useHasTeam();
  const now = new Date(useClockValue((time) => time.startOf('minute').toMillis()));
  const [customTime, setCustomTime] = useState(() =>
    toTimeOfDay(getEndAfterDuration(now, DEFAULT_CUSTOM_DURATION_MINUTES), timeZone),
  );
  const [startBusyPeriod, startResult] = api.useStartBusyPeriodMutation();
  const [endBusyPeriod, endResult] = api.useEndBusyPeriodMutation();
  const isSaving = startResult.isLoading || endResult.isLoading;
  const error = startResult.error ?? endResult.error;

  async function setBusyUntil(until: Date | null): Promise<void> {
    const result = await (until
      ? startBusyPeriod({ until: until.toISOString() })
      : endBusyPeriod({}));
    if (!result.error) onDone();
  }

  function openBusinessHours(): void {
    onDone();
    navigation.navigate('BusinessHours');
  }

  return (
    <>
      <View style={styles.introduction}>
        <Text variant="callout" color="secondaryText">
          {hasTeam ? 'Nobody’s phone on the team will ring.' : 'Your phone won’t ring.'} Callers are
          told when you’ll be free, by voice and by text. Afterward you get a list of who to call
          back.
        </Text>
        {error && <Banner tone="danger" message={getErrorMessage(error)} />}
        {isBusy && (
          <Button label="I’m free now" isDisabled={isSaving} onPress={() => setBusyUntil(null)} />
        )}
      </View>
      {DURATIONS.map(({ label, minutes }) => {
        const until = getEndAfterDuration(now, minutes);
        return (
          <ListRow
            key={label}
            title={label}
            value={`until ${formatLocalTime(until, timeZone)}`}
            color="accent"
            isDisabled={isSaving}
            onPress={() => setBusyUntil(until)}
          />
        );
      })}
      <View style={styles.customTime}>
        <Text style={styles.customTimeLabel}>
          {customTime > toTimeOfDay(now, timeZone) ? 'Until' : 'Until tomorrow'}
        </Text>
        <DateTimeField
          label="On a job until"
          mode="time"
          value={customTime}
          onChange={setCustomTime}
        />
        <Button
          label="Set"
          variant="secondary"
          size="compact"
          isDisabled={isSaving}
          onPress={() => setBusyUntil(getNextOccurrence(now, customTime, timeZone))}
        />
      </View>
      <Separator />
      <ListRow title="Business hours" icon="time-outline" onPress={openBusinessHours} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  customTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  customTimeLabel: { flexGrow: 1 },
});
