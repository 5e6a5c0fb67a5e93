import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['playSelection', 'clock-tick', selectionAsync, []],
  ['playSuccess', 'confirm', notificationAsync, ['success']],
  ['playWarning', 'reject', notificationAsync, ['warning']],
])("%s calls only the platform's own function", (methodName, androidType, iosFunction, iosArguments) => {
  const isAndroid = Platform.OS === 'android';

  deviceHaptics[methodName]();

  expect(performAndroidHapticsAsync.mock.calls).toEqual(isAndroid ? [[androidType]] : []);
  expect(iosFunction.mock.calls).toEqual(isAndroid ? [] : [iosArguments]);
});
