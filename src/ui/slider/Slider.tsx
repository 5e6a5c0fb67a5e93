import NativeSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { formatQuantity } from '../../format/quantity';
import { useServices } from '../../services/ServicesContext';
import { useKeypad } from '../keypad/KeypadContext';
import type { NumberInputProps } from '../numberInput';
import { findStopPosition, getStops } from './scale';
import { SliderTrack } from './SliderTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const styles = StyleSheet.create({ nativeSlider: { height: 44 } });

export interface SliderProps extends NumberInputProps {
  /** A value to mark on the track. */
  marker?: number | null;
}

/** The native slider takes the gesture and is transparent; `SliderTrack` draws. */
export function Slider({
  label,
  value,
  unit,
  range,
  valueText,
  marker = null,
  onEditStart,
  onChange,
  onCommit,
  onCancel,
}: SliderProps) {
  const { haptics } = useServices();
  const { closeKeypad } = useKeypad();
  const stops = getStops(range);
  const lastIndex = stops.length - 1;
  const position = findStopPosition(stops, value);
  const index = Math.round(position);

  const drag = useRef<{ startIndex: number; value: number | null } | null>(null);
  // The native slider ignores `value` during a drag, and moves afterwards only if that prop changes. Holding the
  // prop at a value between two indexes guarantees the change.
  const [heldPosition, setHeldPosition] = useState<number | null>(null);

  function startDrag() {
    drag.current = { startIndex: index, value: null };
    setHeldPosition(index + (index < lastIndex ? 0.01 : -0.01));
    onEditStart?.();
  }

  function moveThumb(reportedIndex: number) {
    if (!drag.current) startDrag();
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
    setHeldPosition(null);
    if (finalValue === null) return onCancel?.();
    haptics.playSelection();
    onCommit(finalValue);
  }

  function stepValue({ nativeEvent }: AccessibilityActionEvent) {
    const stop =
      stops[nativeEvent.actionName === 'increment' ? Math.floor(position) + 1 : Math.ceil(position) - 1];
    if (stop === undefined) return;
    closeKeypad();
    onEditStart?.();
    onCommit(stop);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={valueText ?? formatQuantity(value, unit)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
    >
      <SliderTrack
        fraction={position / lastIndex}
        markerFraction={marker === null ? null : findStopPosition(stops, marker) / lastIndex}
      />
      <View aria-hidden>
        <NativeSlider
          style={styles.nativeSlider}
          minimumValue={0}
          maximumValue={lastIndex}
          step={1}
          value={heldPosition ?? index}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          onSlidingStart={startDrag}
          onValueChange={moveThumb}
          onSlidingComplete={finishDrag}
        />
      </View>
    </View>
  );
}
