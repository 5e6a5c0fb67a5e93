import type { Unit } from '../format/quantity';

/** The shape of the domain's `NumericRange`. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
  readonly decimalPlaces: number;
  readonly segments: readonly { readonly upTo: number; readonly step: number }[];
}

/** One edit is a drag or a keypad entry: `onEditStart`, any number of `onChange`, then `onCommit` or `onCancel`. */
export interface NumberInputProps {
  label: string;
  value: number;
  unit: Unit;
  range: NumberRange;
  /** Replaces the formatted `value`, for a value that is not set. */
  valueText?: string;
  onEditStart?: () => void;
  /** Receives only values within `range`. */
  onChange?: (value: number) => void;
  /** Receives the final value, clamped to `range`. */
  onCommit: (value: number) => void;
  /** The edit ended with no value: undo every `onChange` since `onEditStart`. */
  onCancel?: () => void;
}
