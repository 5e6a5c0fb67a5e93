import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { SHADOWS, type ColorToken } from './tokens';

const TOAST_DURATION_MS = { success: 2_000, info: 4_000, error: 6_000 };
/** Clears the tab bar, and the buttons at the foot of a modal screen. */
const TOAST_BOTTOM_OFFSET = 84;

export function showToast(type: keyof typeof TOAST_DURATION_MS, message: string) {
  Toast.show({ type, text1: message, visibilityTime: TOAST_DURATION_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

function ToastCard({ glyph, color, message }: { glyph: IconGlyph; color: ColorToken; message?: string }) {
  if (!message) return null;
  return (
    <View
      className="mx-4 flex-row items-center gap-2.5 rounded-2xl bg-summary-track px-4 py-3"
      style={{ boxShadow: SHADOWS.floating }}
    >
      <Icon glyph={glyph} color={color} />
      <Text size="label" weight="medium" color="summary-primary" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard glyph={CircleCheck} color="summary-success" message={text1} />,
  info: ({ text1 }) => <ToastCard glyph={Info} color="summary-accent" message={text1} />,
  error: ({ text1 }) => <ToastCard glyph={CircleAlert} color="summary-danger" message={text1} />,
};

/** A native modal covers the root host, so a modal screen mounts one of its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET} />;
}
