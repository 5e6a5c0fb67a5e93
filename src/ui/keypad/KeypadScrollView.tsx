import { createContext, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_COMPACT_FONT_SCALE, SCREEN_MARGIN } from '../tokens';
import { KeypadLayoutContext, SetKeypadAnchorContext, useKeypad } from './KeypadContext';

const CARD_GAP = 12;
/** Room below the edited pill for its hint and slider, at a font scale of 1. */
const ANCHOR_BOTTOM_MARGIN = 60;

/** Scrolls the enclosing `KeypadScrollView` to show as much of a view as fits, from its top. */
export const RevealViewContext = createContext<(view: View) => void>(() => {});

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
  const anchorMargin =
    ANCHOR_BOTTOM_MARGIN * Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [anchor, setAnchor] = useState<View | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  // The padding outlasts the keypad until it has scrolled out of view, so that closing the keypad moves no row.
  const [hasKeypadPadding, setHasKeypadPadding] = useState(false);
  if (anchor && !hasKeypadPadding) setHasKeypadPadding(true);

  /** Scrolls until the bottom of `view` is above `limitY` and inside the list, but no further than its top allows. */
  function revealView(view: View, limitY = Infinity) {
    // `measure` is relative to the root view, as `keypad.top` is.
    viewportRef.current?.measure((_x, _y, _width, listHeight, _pageX, listTop) => {
      view.measure((_viewX, _viewY, _viewWidth, viewHeight, _viewPageX, viewTop) => {
        const hiddenHeight = Math.max(0, viewTop + viewHeight - Math.min(limitY, listTop + listHeight));
        const distance = Math.min(hiddenHeight, viewTop - listTop);
        if (distance !== 0)
          scrollViewRef.current?.scrollTo({ y: scrollOffset.current + distance, animated: !isMotionReduced });
      });
    });
  }

  const revealAnchor = useEffectEvent(revealView);
  useEffect(() => {
    if (anchor && keypad.height > 0) revealAnchor(anchor, keypad.top - anchorMargin);
  }, [anchor, anchorMargin, keypad.top, keypad.height, viewportHeight]);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrollOffset.current = contentOffset.y;
    const paddingTop = contentSize.height - keypad.height;
    const isPaddingHidden = contentOffset.y <= Math.max(0, paddingTop - layoutMeasurement.height);
    if (hasKeypadPadding && !anchor && isPaddingHidden) setHasKeypadPadding(false);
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
        contentContainerStyle={{
          gap: CARD_GAP,
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: SCREEN_MARGIN + bottomInset + (hasKeypadPadding ? keypad.height : 0),
        }}
        scrollEventThrottle={16}
        onScroll={trackScroll}
        // Not onScroll, which also fires when the edited row is brought into view.
        onScrollBeginDrag={closeKeypad}
      >
        <SetKeypadAnchorContext value={setAnchor}>
          <RevealViewContext value={revealView}>{children}</RevealViewContext>
        </SetKeypadAnchorContext>
      </ScrollView>
    </View>
  );
}
