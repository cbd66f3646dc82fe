import type { BusinessDay, OpeningWindow } from '@inbox/core/models/business-hours';
import { isAllDay } from '@inbox/core/rules/hours';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  DateTimeField,
  FieldMessage,
  MenuButton,
  spacing,
  Switch,
  Text,
  type MenuAction,
} from '../../ui';
import { addSecondWindow } from './add-second-window';

const ALL_DAY: BusinessDay = { open: true, start: '00:00', end: '00:00' };
const WORKING_DAY: BusinessDay = { open: true, start: '09:00', end: '17:00' };

interface DayEditorProps {
  dayName: string;
  day: BusinessDay;
  hint: string | undefined;
  error: string | undefined;
  /** Shows "Copy to all days" under the times, as well as in the menu. */
  isCopySuggested: boolean;
  onChange: (day: BusinessDay) => void;
  onCopyToAllDays: () => void;
}

function listMenuActions({ day, onChange, onCopyToAllDays }: DayEditorProps): MenuAction[] {
  const copyAction: MenuAction = {
    label: 'Copy to all days',
    subtitle: 'Closed days stay closed',
    icon: 'copy-outline',
    onPress: onCopyToAllDays,
  };
  if (isAllDay(day)) return [copyAction];
  return [
    copyAction,
    { label: 'Open 24 hours', icon: 'infinite-outline', onPress: () => onChange(ALL_DAY) },
    day.secondWindow
      ? {
          label: 'Remove the second opening',
          icon: 'remove-circle-outline',
          onPress: () => onChange({ ...day, secondWindow: null }),
        }
      : {
          label: 'Add a second opening',
          subtitle: 'For a lunch break or evening hours',
          icon: 'add-circle-outline',
          onPress: () => onChange(addSecondWindow(day)),
        },
  ];
}

export function DayEditor(props: DayEditorProps): ReactNode {
  const { dayName, day, hint, error, isCopySuggested, onChange, onCopyToAllDays } = props;
  // A picker's wheel can pass through start = end, which must not unmount the open picker.
  const [pickedWindow, setPickedWindow] = useState<OpeningWindow>();
  const hasPickers =
    !isAllDay(day) || (pickedWindow?.start === day.start && pickedWindow.end === day.end);

  function changeFirstWindow(window: OpeningWindow): void {
    setPickedWindow(window);
    onChange({ ...day, ...window });
  }

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text weight="600" style={styles.fill}>
          {dayName}
        </Text>
        {day.open ? (
          <MenuButton
            icon="ellipsis-horizontal"
            label={`More options for ${dayName}`}
            menuTitle={dayName}
            actions={listMenuActions(props)}
          />
        ) : (
          <Text color="secondaryText">Closed</Text>
        )}
        <Switch
          label={`Open on ${dayName}`}
          value={day.open}
          onValueChange={(open) => onChange({ ...day, open })}
        />
      </View>
      {day.open && (
        <View style={styles.body}>
          {hasPickers ? (
            <WindowFields
              startLabel={`${dayName} opens`}
              endLabel={`${dayName} closes`}
              window={day}
              onChange={changeFirstWindow}
            />
          ) : (
            <View style={styles.window}>
              <Text color="secondaryText" style={styles.fill}>
                Open 24 hours
              </Text>
              <Chip
                label="Set hours"
                icon="time-outline"
                accessibilityLabel={`Set hours for ${dayName}`}
                onPress={() => onChange(WORKING_DAY)}
              />
            </View>
          )}
          {day.secondWindow && (
            <WindowFields
              startLabel={`${dayName} reopens`}
              endLabel={`${dayName} closes again`}
              window={day.secondWindow}
              onChange={(secondWindow) => onChange({ ...day, secondWindow })}
            />
          )}
          <FieldMessage hint={hasPickers && isAllDay(day) ? 'Open 24 hours' : hint} error={error} />
          {isCopySuggested && (
            <Button
              label="Copy to all days"
              icon="copy-outline"
              variant="secondary"
              size="compact"
              onPress={onCopyToAllDays}
            />
          )}
        </View>
      )}
    </View>
  );
}

interface WindowFieldsProps {
  startLabel: string;
  endLabel: string;
  window: OpeningWindow;
  onChange: (window: OpeningWindow) => void;
}

function WindowFields({ startLabel, endLabel, window, onChange }: WindowFieldsProps): ReactNode {
  return (
    <View style={styles.window}>
      <DateTimeField
        label={startLabel}
        mode="time"
        value={window.start}
        onChange={(start) => onChange({ start, end: window.end })}
      />
      <Text aria-hidden color="secondaryText">
        –
      </Text>
      <DateTimeField
        label={endLabel}
        mode="time"
        value={window.end}
        onChange={(end) => onChange({ start: window.start, end })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingStart: spacing.lg, paddingEnd: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 52 },
  fill: { flex: 1 },
  body: { alignItems: 'flex-start', gap: spacing.sm, paddingBottom: spacing.md },
  window: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.xs,
  },
});
