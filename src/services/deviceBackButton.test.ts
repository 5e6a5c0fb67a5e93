import { BackHandler } from 'react-native';
import { deviceBackButton } from './deviceBackButton';

const remove = jest.fn();
const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

it('calls the listener and consumes the press', () => {
  const listener = jest.fn();
  deviceBackButton.addListener(listener);
  const [eventName, dispatchPress] = addEventListener.mock.lastCall;

  const isConsumed = dispatchPress();

  expect([eventName, isConsumed, listener.mock.calls.length]).toEqual(['hardwareBackPress', true, 1]);
});

it('removes the subscription', () => {
  const removeListener = deviceBackButton.addListener(jest.fn());

  removeListener();

  expect(remove).toHaveBeenCalledTimes(1);
});
