import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { SCREEN_MARGIN } from '../tokens';
import { useOverlayLayer } from './OverlayContext';
import { OverlayHeading } from './OverlayHeading';

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  panel: { width: '88%', maxWidth: 360, flexShrink: 1, marginBottom: SCREEN_MARGIN },
});

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** `Button`s, the main one last. Each takes `className="grow"`; they stack when they do not fit in a row. */
  actions: ReactNode;
  /** A third `Button`, at full width above `actions`. */
  topAction?: ReactNode;
}

/** A centred dialog that stays above the system keyboard. Pass it to `openOverlay`. */
export function Dialog({ title, message, children, actions, topAction }: DialogProps) {
  const { progress, isCovered } = useOverlayLayer();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    // A covered dialog keeps its state, but its edges must not show around the one above it.
    opacity: isCovered ? 0 : progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));
  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: insets.top + SCREEN_MARGIN }]}
    >
      <Animated.View style={[styles.panel, fadeStyle]}>
        <View role="dialog" aria-modal aria-label={title} className="shrink gap-5 rounded-3xl bg-surface p-5">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="gap-2"
          >
            <OverlayHeading>{title}</OverlayHeading>
            {message !== undefined && <Text color="secondary">{message}</Text>}
            {children}
          </ScrollView>
          <View className="gap-2">
            {topAction}
            <View className="flex-row flex-wrap-reverse gap-2">{actions}</View>
          </View>
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
