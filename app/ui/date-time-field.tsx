import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Chip } from './chip';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIME_ZONE,
  type DateTimeFieldProps,
} from './date-time-value';
import { useTheme } from './theme';

/** The system's date or time picker: inline on iOS, and a dialog on Android. */
export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  isDisabled,
}: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const dateTime = parsePickerValue(value);
  const pickerProps = {
    mode,
    value: dateTime.toJSDate(),
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) => onChange(formatPickerValue(date, mode)),
  };

  if (Platform.OS === 'android') {
    const displayValue = dateTime.toLocaleString(
      mode === 'time' ? DateTime.TIME_SIMPLE : DateTime.DATE_MED,
    );
    return (
      <Chip
        label={displayValue}
        accessibilityLabel={`${label}, ${displayValue}`}
        isDisabled={isDisabled}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={scheme}
      disabled={isDisabled}
      {...pickerProps}
    />
  );
}
