import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldMessage } from './field-message';

test('announces an error on iOS only, since Android reads the live region', () => {
  render(<FieldMessage error="Enter your password." />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Enter your password.']] : [],
  );
});
