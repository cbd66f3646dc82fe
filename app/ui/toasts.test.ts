import { toast } from 'burnt';
import { Platform } from 'react-native';
import { presentToast } from './toasts';

test('a toast’s message is its subtitle on iOS, and follows its title on Android', () => {
  presentToast({ preset: 'error', title: 'Text failed', message: 'That is a landline.' });

  expect(jest.mocked(toast).mock.lastCall![0]).toMatchObject(
    Platform.OS === 'ios'
      ? { title: 'Text failed', message: 'That is a landline.' }
      : { title: 'Text failed. That is a landline.' },
  );
});
