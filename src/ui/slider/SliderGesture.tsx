import NativeSlider from '@react-native-community/slider';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { NumberInputProps } from '../numberInput';

export const SETTLE_DELAY_MS = 60;

const styles = StyleSheet.create({ nativeSlider: { height: 44 } });

interface SliderGestureProps extends Pick<
  NumberInputProps,
  'onEditStart' | 'onChange' | 'onCommit' | 'onCancel'
> {
  stops: number[];
  /** The stop nearest to the value. */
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
  const lastIndex = stops.length - 1;
  const drag = useRef<{ startIndex: number; value: number | null } | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [nativePosition, setNativePosition] = useState(index);

  // The invisible thumb matters only to the next touch, so it follows a value once that has settled.
  useEffect(() => {
    if (isDragging || nativePosition === index) return;
    const timeout = setTimeout(() => setNativePosition(index), SETTLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isDragging, nativePosition, index]);

  function startDrag(reportedIndex: number) {
    const startIndex = Math.round(reportedIndex);
    drag.current = { startIndex, value: null };
    setIsDragging(true);
    // The native thumb moves only when its `value` changes. A position between two indexes guarantees a change
    // after the release, even if a cap kept the value where it was.
    setNativePosition(startIndex + (startIndex < lastIndex ? 0.01 : -0.01));
    onEditStart?.();
  }

  function moveThumb(reportedIndex: number) {
    // A hardware keyboard changes the value with no start event.
    if (!drag.current) startDrag(nativePosition);
    const stopIndex = Math.round(reportedIndex);
    const stop = stops[stopIndex];
    if (!drag.current || stop === undefined || stop === drag.current.value) return;
    // A touch that has not left its stop must not round a typed value.
    if (drag.current.value === null && stopIndex === drag.current.startIndex) return;
    drag.current.value = stop;
    onChange?.(stop);
  }

  function finishDrag() {
    if (!drag.current) return;
    const finalValue = drag.current.value;
    drag.current = null;
    setIsDragging(false);
    if (finalValue === null) return onCancel?.();
    haptics.playSelection();
    onCommit(finalValue);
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
        onSlidingStart={startDrag}
        onValueChange={moveThumb}
        onSlidingComplete={finishDrag}
      />
    </View>
  );
}
