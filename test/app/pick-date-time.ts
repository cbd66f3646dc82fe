import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { parsePickerValue } from '../../app/ui/date-time-value';
import { pressButton } from './user-actions';

/** Chooses `value` ("17:30" or "2027-12-25") in the system picker of a DateTimeField. */
export async function pickDateTime(label: string, value: string) {
  const date = parsePickerValue(value).toJSDate();
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    const openDialog = jest.mocked(DateTimePickerAndroid.open);
    await pressButton(new RegExp(`^${label},`));
    await act(async () => openDialog.mock.lastCall![0].onValueChange!(event, date));
  } else {
    const picker = await screen.findByLabelText(label);
    await act(async () => fireEvent(picker, 'valueChange', event, date));
  }
}
