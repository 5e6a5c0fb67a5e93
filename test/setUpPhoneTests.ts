import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The real provider renders nothing until a native event reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React and the native libraries report misuse only to the console. A test that expects a message spies on it.
const consoleMessages: string[] = [];
console.error = console.warn = (...values) => consoleMessages.push(format(...values));

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
