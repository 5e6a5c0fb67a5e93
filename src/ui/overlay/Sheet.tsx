import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '../Button';
import { SCREEN_MARGIN } from '../tokens';
import { useOverlayLayer } from './OverlayContext';
import { OverlayHeading } from './OverlayHeading';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TOP_CLEARANCE = 32;

const styles = StyleSheet.create({ panel: { position: 'absolute', left: 0, right: 0, bottom: 0 } });

interface SheetProps {
  accessibilityLabel: string;
  /** Holds one `OverlayHeading`, and is pinned above the scrolling content. Dragging it down dismisses the sheet. */
  header: ReactNode;
  children: ReactNode;
  closeLabel?: string;
}

/** The `header` of a sheet that has only a title. */
export function SheetTitle({ title }: { title: string }) {
  return <OverlayHeading>{title}</OverlayHeading>;
}

/** A bottom sheet, as tall as its content. Pass it to `openOverlay`. */
export function Sheet({ accessibilityLabel, header, children, closeLabel = 'Close' }: SheetProps) {
  const { progress, dismiss } = useOverlayLayer();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE;
  const scrollViewRef = useRef<ScrollView>(null);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * maxHeight + dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(dismiss);
      else dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View style={[styles.panel, slideStyle]}>
      <View
        role="dialog"
        aria-modal
        aria-label={accessibilityLabel}
        className="rounded-t-3xl bg-surface"
        style={{ maxHeight, paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="px-5 pb-3">
            <View className="mb-3 mt-2 h-1 w-9 self-center rounded-full bg-neutral" />
            {header}
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollViewRef}
          // Shows that there is more, when a row happens to end at the button.
          onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
          persistentScrollbar
          tabIndex={0}
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-4 px-5 pb-2"
        >
          {children}
        </ScrollView>
        <Button label={closeLabel} variant="secondary" onPress={dismiss} className="mx-5 mt-2" />
      </View>
    </Animated.View>
  );
}
