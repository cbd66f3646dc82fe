import { configure } from '@testing-library/react-native';
import { Alert } from 'react-native';

// With a cold cache, the first render also transforms the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Updates arrive over real sockets, outside any act() scope; tests await their results instead.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
});
