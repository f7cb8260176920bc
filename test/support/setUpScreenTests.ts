import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanups';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Each test launches the whole app, which takes longer than the default of one second.
configure({ asyncUtilTimeout: 20_000 });

afterEach(runCleanups);
