import NativeSlider from '@react-native-community/slider';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useKeypad } from '../keypad/KeypadContext';
import type { NumberInputProps } from '../numberInput';
import { registerDrag, unregisterDrag } from './activeDrag';

/** Small enough to round away, and large enough to survive a 32-bit float at index 200. */
const POSITION_OFFSET = 0.0001;

const styles = StyleSheet.create({ nativeSlider: { height: 44 } });

interface SliderGestureProps extends Pick<
  NumberInputProps,
  'onEditStart' | 'onChange' | 'onCommit' | 'onCancel'
> {
  stops: number[];
  /** The stop nearest to the settled value. The invisible thumb matters only to the next touch. */
  index: number;
}

/** A transparent native slider that turns a drag into one edit. */
export function SliderGesture({
  stops,
  index,
  onEditStart,
  onChange,
  onCommit,
  onCancel,
}: SliderGestureProps) {
  const { haptics } = useServices();
  const { closeKeypad } = useKeypad();
  const lastIndex = stops.length - 1;
  const drag = useRef<{ startIndex: number; value: number | null } | null>(null);
  const isTouched = useRef(false);
  // The native thumb ignores `value` while it is held, and otherwise moves only when `value` changes. Each release
  // toggles an offset, so the thumb returns to `index` even if a cap left that unchanged.
  const [hasOffset, setHasOffset] = useState(false);
  const nativePosition = hasOffset ? index + (index < lastIndex ? POSITION_OFFSET : -POSITION_OFFSET) : index;

  useEffect(
    () => () => {
      if (drag.current) unregisterDrag();
    },
    [],
  );

  function finishDrag() {
    if (!drag.current) return;
    const finalValue = drag.current.value;
    drag.current = null;
    unregisterDrag();
    if (finalValue === null) return onCancel?.();
    haptics.playSelection();
    onCommit(finalValue);
  }

  function startDrag(reportedIndex: number) {
    closeKeypad();
    registerDrag(finishDrag);
    drag.current = { startIndex: Math.round(reportedIndex), value: null };
    onEditStart?.();
  }

  function previewStop(stopIndex: number) {
    const stop = stops[stopIndex];
    if (!drag.current || stop === undefined || stop === drag.current.value) return;
    // A touch that has not left its stop must not round a typed value.
    if (drag.current.value === null && stopIndex === drag.current.startIndex) return;
    drag.current.value = stop;
    onChange?.(stop);
  }

  function holdThumb(reportedIndex: number) {
    isTouched.current = true;
    startDrag(reportedIndex);
  }

  function releaseThumb() {
    isTouched.current = false;
    finishDrag();
    setHasOffset((hadOffset) => !hadOffset);
  }

  function moveThumb(reportedIndex: number) {
    // Either a second finger on another slider ended this drag, or a hardware key moved the thumb with no touch.
    if (!drag.current) startDrag(index);
    previewStop(Math.round(reportedIndex));
    if (!isTouched.current) releaseThumb();
  }

  return (
    <View aria-hidden>
      <NativeSlider
        style={styles.nativeSlider}
        minimumValue={0}
        maximumValue={lastIndex}
        step={1}
        value={nativePosition}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        onSlidingStart={holdThumb}
        onValueChange={moveThumb}
        onSlidingComplete={releaseThumb}
      />
    </View>
  );
}
