import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../tokens';
import { useBackButton } from '../useBackButton';
import { useTransitionProgress } from '../useTransitionProgress';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OpenOverlayContext, OverlayLayerContext, type OpenOverlay } from './OverlayContext';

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
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={dismiss} className="flex-1 bg-scrim" />
      </Animated.View>
      <OverlayLayerContext value={{ progress, dismiss, isCovered: isOpen && !isTopmost }}>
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
      setOverlays((current) => [...current, overlay]);
    });

  const topmostOverlay = overlays.filter(({ isOpen }) => isOpen).at(-1);
  return (
    <OpenOverlayContext value={openOverlay}>
      <View aria-hidden={topmostOverlay !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTopmost={overlay === topmostOverlay} />
      ))}
    </OpenOverlayContext>
  );
}
