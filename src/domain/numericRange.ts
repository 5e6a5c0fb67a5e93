import { z } from 'zod';

/** One definition of a number's limits, shared by its schema, its slider and the keypad. */
export interface NumericRange {
  readonly min: number;
  readonly max: number;
  /** Digits that the keypad accepts after the decimal point. 0 makes the schema require an integer. */
  readonly decimalPlaces: number;
  /** Slider segments in ascending order; each advances by `step` until `upTo`. */
  readonly segments: readonly { readonly upTo: number; readonly step: number }[];
}

/** Builds a range from `min` and `[step, upTo]` segments. The last `upTo` is the maximum. */
export function defineRange(min: number, ...steps: [step: number, upTo: number][]): NumericRange {
  const segments = steps.map(([step, upTo]) => ({ step, upTo }));
  return {
    min,
    max: Math.max(...segments.map(({ upTo }) => upTo)),
    decimalPlaces: segments.every(({ step }) => Number.isInteger(step)) ? 0 : 2,
    segments,
  };
}

export function createRangeSchema({ min, max, decimalPlaces }: NumericRange) {
  return (decimalPlaces === 0 ? z.int() : z.number()).min(min).max(max);
}

export function clampToRange(value: number, { min, max }: NumericRange): number {
  return Math.min(max, Math.max(min, value));
}
