import { DEFAULT_BUYER, type Buyer, type NumericRange, type PlanInput } from '../../domain';
import type { Unit } from '../../format/quantity';
import type { PlanState } from '../../storage';

// Each input is declared once, as data. The Planner edits these fields; the report and Compare list them.

export interface FieldContext extends PlanState {
  /** The buyer that a buyer's field refers to. Other fields ignore both. */
  buyer: Buyer;
  buyerIndex: number;
}

export function createFieldContext(state: PlanState, buyerIndex: number): FieldContext {
  return { ...state, buyerIndex, buyer: state.input.buyers[buyerIndex] ?? DEFAULT_BUYER };
}

/** A `HIDDEN` field must not affect any figure. */
export type Placement = 'MAIN' | 'MORE' | 'HIDDEN';

interface Field<Value> {
  /** Unique among all fields. */
  label: string;
  /** `MAIN` if omitted. */
  getPlacement?: (context: FieldContext) => Placement;
  getHint?: (context: FieldContext) => string;
  getValue: (context: FieldContext) => Value;
  setValue: (context: FieldContext, value: Value) => PlanInput;
}

export interface NumberField extends Field<number> {
  kind: 'number';
  unit: Unit;
  range: NumericRange;
  /** True while the plan uses a different value from the one entered, which the hint then explains. */
  isOverridden?: (context: FieldContext) => boolean;
  getMarker?: (context: FieldContext) => number | null;
  /** True where a value of 0 is worth stating in a list of inputs. */
  isEssential?: boolean;
  /** For a value that is estimated, or follows another, until the user sets it. */
  automatic?: {
    isActive: (context: FieldContext) => boolean;
    /** Replaces the number while active. */
    valueText?: string;
    /** Follows the number in a list of inputs while active. */
    note?: string;
    resetLabel: string;
    reset: (context: FieldContext) => PlanInput;
  };
}

export interface FieldOption {
  value: string;
  label: string;
  detail?: string;
  isDisabled?: boolean;
}

export interface ChoiceField extends Field<string> {
  /** `segments` shows every option in the row; `select` opens them in a sheet. */
  kind: 'segments' | 'select';
  getOptions: (context: FieldContext) => FieldOption[];
  /** For options that explain themselves. A screen reader still hears the label. */
  isLabelHidden?: boolean;
}

export interface SwitchField extends Field<boolean> {
  kind: 'switch';
}

export type InputField = NumberField | ChoiceField | SwitchField;

export function getPlacement(field: InputField, context: FieldContext): Placement {
  return field.getPlacement?.(context) ?? 'MAIN';
}

export function choosePlacement(isVisible: boolean, placement: Placement = 'MAIN'): Placement {
  return isVisible ? placement : 'HIDDEN';
}

/** Whether the field holds something other than an empty or automatic value. */
export function isFieldSet(field: InputField, context: FieldContext): boolean {
  if (field.kind === 'number' && field.automatic) return !field.automatic.isActive(context);
  return Boolean(field.getValue(context));
}
