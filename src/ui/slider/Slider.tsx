import { View, type AccessibilityActionEvent } from 'react-native';
import { formatQuantity } from '../../format/quantity';
import { useKeypad } from '../keypad/KeypadContext';
import type { NumberInputProps } from '../numberInput';
import { findStopPosition, getStops } from './scale';
import { SliderGesture } from './SliderGesture';
import { SliderTrack } from './SliderTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `SliderGesture` takes the touch and `SliderTrack` draws. This view is what a screen reader adjusts. */
export function Slider({
  label,
  value,
  unit,
  range,
  valueText,
  onEditStart,
  onChange,
  onCommit,
  onCancel,
}: NumberInputProps) {
  const { closeKeypad } = useKeypad();
  const stops = getStops(range);
  const lastIndex = stops.length - 1;
  const position = findStopPosition(stops, value);
  const index = Math.round(position);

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
      // React Native gives VoiceOver the adjustable trait for this name only, not for role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={valueText ?? formatQuantity(value, unit)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
    >
      <SliderTrack stops={stops} />
      <SliderGesture
        stops={stops}
        index={index}
        onEditStart={onEditStart}
        onChange={onChange}
        onCommit={onCommit}
        onCancel={onCancel}
      />
    </View>
  );
}
