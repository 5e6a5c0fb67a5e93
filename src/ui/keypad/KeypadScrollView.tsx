import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { KeypadLayoutContext, SetKeypadAnchorContext, useKeypad } from './KeypadContext';

/** Room below the edited pill for its hint and slider. */
const ANCHOR_BOTTOM_MARGIN = 56;

interface KeypadScrollViewProps {
  children: ReactNode;
  /** Extra padding after the content, for a screen with no tab bar below it. */
  bottomInset?: number;
}

/** A list of cards that keeps the edited row above the keypad, and closes the keypad when the user scrolls. */
export function KeypadScrollView({ children, bottomInset = 0 }: KeypadScrollViewProps) {
  const { closeKeypad } = useKeypad();
  const keypad = use(KeypadLayoutContext);
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [anchor, setAnchor] = useState<View | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  // The spacer outlasts the keypad until it has scrolled out of view, so that closing the keypad moves no row.
  const [hasSpacer, setHasSpacer] = useState(false);
  if (anchor && !hasSpacer) setHasSpacer(true);

  useEffect(() => {
    if (!anchor || keypad.height === 0) return;
    viewportRef.current?.measureInWindow((_viewportX, viewportTop) => {
      anchor.measureInWindow((_x, anchorTop, _width, anchorHeight) => {
        const coveredHeight = Math.max(0, anchorTop + anchorHeight + ANCHOR_BOTTOM_MARGIN - keypad.top);
        const distance = Math.min(coveredHeight, anchorTop - viewportTop);
        if (distance !== 0)
          scrollViewRef.current?.scrollTo({ y: scrollOffset.current + distance, animated: !isMotionReduced });
      });
    });
  }, [anchor, keypad.top, keypad.height, viewportHeight, isMotionReduced]);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrollOffset.current = contentOffset.y;
    const spacerTop = contentSize.height - keypad.height;
    const isSpacerHidden = contentOffset.y <= Math.max(0, spacerTop - layoutMeasurement.height);
    if (hasSpacer && !anchor && isSpacerHidden) setHasSpacer(false);
  }

  return (
    <View
      ref={viewportRef}
      collapsable={false}
      className="flex-1"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={trackScroll}
        // Not onScroll, which also fires when the edited row is brought into view.
        onScrollBeginDrag={closeKeypad}
      >
        <SetKeypadAnchorContext value={setAnchor}>
          <View className="gap-3 px-4 pb-4">{children}</View>
        </SetKeypadAnchorContext>
        <View style={{ height: bottomInset + (hasSpacer ? keypad.height : 0) }} />
      </ScrollView>
    </View>
  );
}
