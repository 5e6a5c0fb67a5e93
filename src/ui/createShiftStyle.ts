import type { ViewStyle } from 'react-native';

/** Moves a view by `fraction` of its own width. Unlike a change of `left` or `width`, a transform needs no layout pass. */
export function createShiftStyle(fraction: number): ViewStyle {
  return { transform: [{ translateX: `${Math.round(fraction * 1_000) / 10}%` }] };
}
