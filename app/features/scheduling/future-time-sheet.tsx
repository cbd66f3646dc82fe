import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../data';
import { Button, DateTimeField, FieldMessage, ListRow, Sheet, spacing } from '../../ui';
import { formatDayAndTime } from './time-labels';
import { listTimePresets } from './time-presets';

interface TimePickerProps {
  /** The label of the button under the date and time fields. */
  confirmLabel: string;
  hint: string;
  onPick: (timestamp: string) => void;
}

interface FutureTimeSheetProps extends TimePickerProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

function CustomTimeForm({ confirmLabel, onPick }: Omit<TimePickerProps, 'hint'>): ReactNode {
  const [date, setDate] = useState(() => DateTime.now().plus({ days: 1 }).toISODate());
  const [time, setTime] = useState('09:00');
  const timestamp = DateTime.fromISO(`${date}T${time}`).toUTC().toISO();
  return (
    <View style={styles.section}>
      <View style={styles.fields}>
        <DateTimeField label="Date" mode="date" value={date} onChange={setDate} />
        <DateTimeField label="Time" mode="time" value={time} onChange={setTime} />
      </View>
      <Button label={confirmLabel} onPress={() => onPick(timestamp ?? '')} />
    </View>
  );
}

function TimePicker({ confirmLabel, hint, onPick }: TimePickerProps): ReactNode {
  const { hours, workspace } = useBusiness();
  const [presets] = useState(() =>
    listTimePresets(DateTime.now(), { ...hours, timeZone: workspace.timeZone }),
  );
  const [isCustom, setIsCustom] = useState(false);
  const [error, setError] = useState<string>();

  // A preset can also have passed, if the sheet was left open.
  function pickIfFuture(timestamp: string): void {
    if (DateTime.fromISO(timestamp) > DateTime.now()) onPick(timestamp);
    else setError('Choose a time that’s still ahead.');
  }

  return (
    <>
      {isCustom ? (
        <CustomTimeForm confirmLabel={confirmLabel} onPick={pickIfFuture} />
      ) : (
        <>
          {presets.map(({ label, timestamp }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={formatDayAndTime(timestamp)}
              hasChevron={false}
              onPress={() => pickIfFuture(timestamp)}
            />
          ))}
          <ListRow title="Pick a date and time" color="accent" onPress={() => setIsCustom(true)} />
        </>
      )}
      <View style={styles.section}>
        <FieldMessage hint={hint} error={error} />
      </View>
    </>
  );
}

/** Offers preset times and a free choice, in the device's time zone. It closes on a choice. */
export function FutureTimeSheet({
  confirmLabel,
  hint,
  onPick,
  ...sheetProps
}: FutureTimeSheetProps): ReactNode {
  function closeAndPick(timestamp: string): void {
    sheetProps.onClose();
    onPick(timestamp);
  }

  return (
    <Sheet isPadded={false} {...sheetProps}>
      <TimePicker confirmLabel={confirmLabel} hint={hint} onPick={closeAndPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
