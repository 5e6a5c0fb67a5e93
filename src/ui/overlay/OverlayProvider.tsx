import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useKeypad } from '../keypad/KeypadContext';
import { TRANSITION_DURATION_MS } from '../tokens';
import { useBackButton } from '../useBackButton';
import { useTransitionProgress } from '../useTransitionProgress';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OpenOverlayContext, OverlayLayerContext, type OpenOverlay } from './OverlayContext';

// A closing overlay takes touches and ignores them, so that the second tap of a double tap reaches nothing below it.
const styles = StyleSheet.create({ closingLayer: { pointerEvents: 'box-only' } });

interface Overlay {
  id: number;
  content: ReactNode;
  dismiss: () => void;
  /** False during the closing transition. */
  isOpen: boolean;
}

function OverlayLayer({
  overlay: { content, dismiss, isOpen },
  isTopmost,
}: {
  overlay: Overlay;
  isTopmost: boolean;
}) {
  const progress = useTransitionProgress(isOpen);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(dismiss, isOpen);
  return (
    <View
      aria-hidden={!isTopmost}
      // Fabric otherwise flattens this view, and VoiceOver's escape gesture never reaches it.
      collapsable={false}
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closingLayer]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={dismiss} className="flex-1 bg-scrim" />
      </Animated.View>
      <OverlayLayerContext value={{ progress, dismiss, isTopmost, isCovered: isOpen && !isTopmost }}>
        {content}
      </OverlayLayerContext>
      <DoubleTapGuard />
    </View>
  );
}

/**
 * Draws sheets and dialogs in the tree, above the tabs. A native `Modal` would hide toasts, and iOS drops one that
 * opens while another is closing.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const lastId = useRef(0);
  const { closeKeypad } = useKeypad();

  const openOverlay: OpenOverlay = (render) =>
    new Promise((resolve) => {
      lastId.current += 1;
      const id = lastId.current;
      const close: Parameters<typeof render>[0] = (result) => {
        Keyboard.dismiss();
        setOverlays((current) =>
          current.map((overlay) => (overlay.id === id ? { ...overlay, isOpen: false } : overlay)),
        );
        setTimeout(
          () => setOverlays((current) => current.filter((overlay) => overlay.id !== id)),
          TRANSITION_DURATION_MS,
        );
        resolve(result);
      };
      const overlay = { id, content: render(close), dismiss: () => close(), isOpen: true };
      Keyboard.dismiss();
      // The keypad is drawn above the overlays.
      closeKeypad();
      setOverlays((current) => [...current, overlay]);
    });

  const topmostOverlay = overlays.filter(({ isOpen }) => isOpen).at(-1);
  const hasOpenOverlay = topmostOverlay !== undefined;
  return (
    <OpenOverlayContext value={openOverlay}>
      <View
        aria-hidden={hasOpenOverlay}
        collapsable={false}
        // On a phone, a second tap can land here before the overlay's native views are mounted.
        onStartShouldSetResponderCapture={hasOpenOverlay ? () => true : undefined}
        className="flex-1"
      >
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTopmost={overlay === topmostOverlay} />
      ))}
    </OpenOverlayContext>
  );
}
