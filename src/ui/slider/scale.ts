import type { NumberRange } from '../numberInput';

const stopsByRange = new WeakMap<NumberRange, number[]>();

function buildStops({ min, segments, decimalPlaces }: NumberRange): number[] {
  const stops = [min];
  let start = min;
  for (const { step, upTo } of segments) {
    const stepCount = Math.round((upTo - start) / step);
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
      stops.push(Number((start + stepIndex * step).toFixed(decimalPlaces)));
    }
    start = upTo;
  }
  return stops;
}

/** The values at which a slider stops. It slides over their indexes, because a fractional step emits 2.600000143. */
export function getStops(range: NumberRange): number[] {
  const stops = stopsByRange.get(range) ?? buildStops(range);
  stopsByRange.set(range, stops);
  return stops;
}

/** The index of `value` in `stops`; fractional for a typed value between two stops. */
export function findStopPosition(stops: number[], value: number): number {
  const upperIndex = stops.findIndex((stop) => stop >= value);
  const lowerStop = stops[upperIndex - 1];
  const upperStop = stops[upperIndex];
  if (upperStop === undefined) return stops.length - 1;
  if (lowerStop === undefined) return 0;
  return upperIndex - (upperStop - value) / (upperStop - lowerStop);
}
