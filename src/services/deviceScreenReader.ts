import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from './Services';

export const deviceScreenReader: ScreenReader = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
