import type { Conversation } from '@inbox/core/models/conversation';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../data';
import { Button, DateTimeField, FieldMessage, ListRow, Sheet, spacing } from '../../ui';
import { formatFutureTime } from './format-times';
import { listSnoozeOptions } from './snooze-options';
import { useCurrentTime } from './use-current-time';
import { useTriageActions } from './use-triage-actions';

interface SnoozeSheetProps {
  conversation: Conversation;
  isVisible: boolean;
  onClose: () => void;
  /** Called once a time has been chosen. */
  onSnooze?: () => void;
}

interface PickerProps {
  onPick: (snoozedUntil: string) => void;
}

export function SnoozeSheet({
  conversation,
  isVisible,
  onClose,
  onSnooze,
}: SnoozeSheetProps): ReactNode {
  const { snoozeConversation } = useTriageActions();

  function handlePick(snoozedUntil: string): void {
    onClose();
    void snoozeConversation(conversation, snoozedUntil);
    onSnooze?.();
  }

  return (
    <Sheet title="Snooze until" isPadded={false} isVisible={isVisible} onClose={onClose}>
      <SnoozeOptions onPick={handlePick} />
    </Sheet>
  );
}

function SnoozeOptions({ onPick }: PickerProps): ReactNode {
  const { hours, workspace } = useBusiness();
  const now = useCurrentTime();
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom) return <CustomTimeForm onPick={onPick} />;

  const schedule = { ...hours, timeZone: workspace.timeZone };
  return (
    <>
      {listSnoozeOptions(DateTime.fromMillis(now), schedule).map(({ label, snoozedUntil }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={`Until ${formatFutureTime(snoozedUntil, now)}`}
          hasChevron={false}
          onPress={() => onPick(snoozedUntil)}
        />
      ))}
      <ListRow title="Pick a date and time" color="accent" onPress={() => setIsCustom(true)} />
    </>
  );
}

function CustomTimeForm({ onPick }: PickerProps): ReactNode {
  const [date, setDate] = useState(() => DateTime.now().plus({ days: 1 }).toISODate());
  const [time, setTime] = useState('09:00');
  const [error, setError] = useState<string>();

  function submitTime(): void {
    const dateTime = DateTime.fromISO(`${date}T${time}`);
    if (dateTime > DateTime.now()) onPick(dateTime.toJSDate().toISOString());
    else setError('Choose a time that’s still ahead.');
  }

  return (
    <View style={styles.form}>
      <View style={styles.fields}>
        <DateTimeField label="Date" mode="date" value={date} onChange={setDate} />
        <DateTimeField label="Time" mode="time" value={time} onChange={setTime} />
      </View>
      <FieldMessage hint="It comes back sooner if they get in touch." error={error} />
      <Button label="Snooze" onPress={submitTime} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
