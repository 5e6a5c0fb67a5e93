import { View, type DimensionValue } from 'react-native';
import { SHADOWS } from '../tokens';

interface SliderTrackProps {
  /** From 0 to 1, as is `markerFraction`. */
  fraction: number;
  markerFraction: number | null;
}

function convertToOffset(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Drawn from state, so that the thumb stops at a cap, lines up with the marker, and looks alike on each platform. */
export function SliderTrack({ fraction, markerFraction }: SliderTrackProps) {
  const thumbOffset = convertToOffset(fraction);
  return (
    <View className="pointer-events-none absolute inset-0 justify-center">
      <View className="h-1 rounded-full bg-muted" />
      <View className="absolute inset-y-0 left-[13px] right-[13px] justify-center">
        <View className="absolute -left-[13px] h-1 w-4 rounded-full bg-accent" />
        <View className="absolute h-1 bg-accent" style={{ width: thumbOffset }} />
        {markerFraction !== null && (
          <View
            className="absolute -ml-px h-3.5 w-0.5 rounded-full bg-secondary"
            style={{ left: convertToOffset(markerFraction) }}
          />
        )}
        <View
          className="absolute -ml-[13px] h-[26px] w-[26px] rounded-full bg-thumb"
          style={{ left: thumbOffset, boxShadow: SHADOWS.thumb }}
        />
      </View>
    </View>
  );
}
