import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The real provider renders nothing until a native event reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
