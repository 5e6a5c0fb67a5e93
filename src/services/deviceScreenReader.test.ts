import { AccessibilityInfo } from 'react-native';
import { deviceScreenReader } from './deviceScreenReader';

it('sends a focus event to the view', () => {
  const view = {};

  deviceScreenReader.moveFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
