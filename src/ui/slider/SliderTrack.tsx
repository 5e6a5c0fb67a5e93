import { StyleSheet, View } from 'react-native';
import { createShiftStyle } from '../createShiftStyle';
import { SHADOWS } from '../tokens';

const THUMB_RADIUS = 13;
const SHADOW_MARGIN = 6;

const styles = StyleSheet.create({
  // The clip keeps a shifted carrier from widening the list, and the margin leaves room for the thumb's shadow.
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SHADOW_MARGIN,
    right: -SHADOW_MARGIN,
    paddingHorizontal: SHADOW_MARGIN,
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // As wide as the thumb's travel, so that a shift by a fraction of its width is that fraction of the range.
  carrier: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SHADOW_MARGIN + THUMB_RADIUS,
    right: SHADOW_MARGIN + THUMB_RADIUS,
    justifyContent: 'center',
  },
  thumb: {
    width: 2 * THUMB_RADIUS,
    height: 2 * THUMB_RADIUS,
    marginLeft: -THUMB_RADIUS,
    boxShadow: SHADOWS.thumb,
  },
});

interface SliderTrackProps {
  /** From 0 to 1, as is `markerFraction`. */
  fraction: number;
  markerFraction: number | null;
}

/** Drawn from state, so that the thumb stops at a cap, lines up with the marker, and looks alike on each platform. */
export function SliderTrack({ fraction, markerFraction }: SliderTrackProps) {
  return (
    <View style={styles.frame}>
      <View className="h-1 overflow-hidden rounded-full bg-muted">
        <View className="h-1 bg-accent" style={createShiftStyle(fraction - 1)} />
      </View>
      <View style={[styles.carrier, createShiftStyle(fraction)]}>
        <View className="rounded-full bg-thumb" style={styles.thumb} />
      </View>
      {markerFraction !== null && (
        <View style={[styles.carrier, createShiftStyle(markerFraction)]}>
          <View className="-ml-px h-3.5 w-0.5 rounded-full bg-marker" />
        </View>
      )}
    </View>
  );
}
