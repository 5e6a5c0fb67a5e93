import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../tokens';
import { LiveValueContext } from './LiveValueContext';
import { findStopPosition } from './scale';

const THUMB_SIZE = 26;

const styles = StyleSheet.create({
  // The travel of the thumb's left edge, so that a fraction of its width is that fraction of the range.
  travel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: THUMB_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  rail: { left: 0, right: -THUMB_SIZE },
  thumb: { right: -THUMB_SIZE, width: THUMB_SIZE, height: THUMB_SIZE, boxShadow: SHADOWS.thumb },
});

function formatTrackOffset(stops: number[], value: number): `${number}%` {
  return `${(100 * findStopPosition(stops, value)) / (stops.length - 1)}%`;
}

function Fill({ stops }: { stops: number[] }) {
  const width = formatTrackOffset(stops, use(LiveValueContext).value);
  return (
    <View className="h-1 justify-center rounded-l-full bg-accent" style={{ width }}>
      <View className="absolute rounded-full bg-thumb" style={styles.thumb} />
    </View>
  );
}

function Marker({ stops }: { stops: number[] }) {
  const { marker } = use(LiveValueContext);
  if (marker === null) return null;
  const left = formatTrackOffset(stops, marker);
  return <View className="absolute ml-3 h-3.5 w-0.5 rounded-full bg-marker" style={{ left }} />;
}

/** Drawn from state, so that the thumb stops at a cap, lines up with the marker, and looks alike on each platform. */
export function SliderTrack({ stops }: { stops: number[] }) {
  return (
    <View style={styles.travel}>
      <View className="absolute h-1 rounded-full bg-muted" style={styles.rail} />
      <Fill stops={stops} />
      <Marker stops={stops} />
    </View>
  );
}
