import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../test/app/user-actions';
import { DateTimeField } from './date-time-field';

async function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Opens').props;
  await pressButton(/^Opens/);
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test.each([
  ['time', '09:00', '02:30'],
  ['date', '2027-01-01', '2027-03-14'],
] as const)('reports the picked %s as a wall-clock value', async (mode, value, expected) => {
  const onChange = jest.fn();
  render(<DateTimeField label="Opens" mode={mode} value={value} onChange={onChange} />);

  (await openPicker()).onValueChange({}, new Date('2027-03-14T02:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});
