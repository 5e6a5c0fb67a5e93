import { formatQuantity } from '../../format/quantity';
import type { PlanState } from '../../storage';
import { BUYER_FIELDS, HOUSEHOLD_FIELDS } from './buyerFields';
import { COST_FIELDS } from './costFields';
import { FUNDS_FIELDS } from './fundsFields';
import {
  createFieldContext,
  getPlacement,
  isFieldSet,
  type FieldContext,
  type InputField,
} from './inputField';
import { LOAN_FIELDS } from './loanFields';
import { PROPERTY_FIELDS } from './propertyFields';

interface InputDescription {
  label: string;
  text: string;
  /** Set for a value that is estimated or follows another: "estimate". */
  note: string | undefined;
  /** False for a switch that is off and for an optional number at 0 or not set. */
  isInUse: boolean;
}

export interface InputSection {
  title: string;
  inputs: InputDescription[];
}

function describeField(field: InputField, context: FieldContext): InputDescription {
  const { label } = field;
  const isSet = isFieldSet(field, context);
  if (field.kind === 'switch') return { label, text: isSet ? 'Yes' : 'No', note: undefined, isInUse: isSet };
  if (field.kind === 'number') {
    const automatic = isSet ? undefined : field.automatic;
    return {
      label,
      text: automatic?.valueText ?? formatQuantity(field.getValue(context), field.unit),
      note: automatic?.note,
      isInUse: isSet || field.isEssential === true || automatic?.note !== undefined,
    };
  }
  const selectedOption = field.getOptions(context).find(({ value }) => value === field.getValue(context));
  return { label, text: selectedOption?.label ?? '', note: undefined, isInUse: true };
}

/** Every input that the Planner shows for `state`, as text. A section with no such input is left out. */
export function describeInputs(state: PlanState): InputSection[] {
  function describeSection(title: string, fields: InputField[], buyerIndex = 0): InputSection {
    const context = createFieldContext(state, buyerIndex);
    const visibleFields = fields.filter((field) => getPlacement(field, context) !== 'HIDDEN');
    return { title, inputs: visibleFields.map((field) => describeField(field, context)) };
  }

  return [
    describeSection('Household', HOUSEHOLD_FIELDS),
    ...state.input.buyers.map((_, index) => describeSection(`Buyer ${index + 1}`, BUYER_FIELDS, index)),
    describeSection('Property', PROPERTY_FIELDS),
    describeSection('Loan', LOAN_FIELDS),
    describeSection('Funds', FUNDS_FIELDS),
    describeSection('Costs', COST_FIELDS),
  ].filter(({ inputs }) => inputs.length > 0);
}
