import { configure } from '@testing-library/react-native';
import { Alert } from 'react-native';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
});
