import fc from 'fast-check';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../test/arbitraries';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { BUILT_IN_RULE_SET, planInputSchema } from '../../domain';
import { createPlanState } from '../../storage/planState';
import { BUYER_FIELDS, HOUSEHOLD_FIELDS } from './buyerFields';
import { COST_FIELDS } from './costFields';
import { describeInputs } from './describeInputs';
import { FUNDS_FIELDS } from './fundsFields';
import { createFieldContext, getPlacement } from './inputField';
import { LOAN_FIELDS } from './loanFields';
import { PROPERTY_FIELDS } from './propertyFields';

const FIELDS = [
  ...HOUSEHOLD_FIELDS,
  ...BUYER_FIELDS,
  ...PROPERTY_FIELDS,
  ...LOAN_FIELDS,
  ...FUNDS_FIELDS,
  ...COST_FIELDS,
];

function listEditedInputs(field, context) {
  let values = [true, false];
  if (field.kind === 'number') values = [field.range.min, field.range.max];
  if (field.getOptions)
    values = field
      .getOptions(context)
      .filter(({ isDisabled }) => !isDisabled)
      .map(({ value }) => value);
  return values.map((value) => field.setValue(context, value));
}

function assertForEveryField(assertion) {
  const property = fc.property(planInputArbitrary, (input) => {
    const context = createFieldContext(createPlanState(input, BUILT_IN_RULE_SET), 0);
    FIELDS.forEach((field) => assertion(field, context));
  });
  fc.assert(property, { ...PROPERTY_TEST_OPTIONS, numRuns: 200 });
}

function serializeFigures({ assessment, ...figures }) {
  return JSON.stringify(figures);
}

describe('the input fields', () => {
  it('have unique labels', () => {
    expect(new Set(FIELDS.map(({ label }) => label)).size).toBe(FIELDS.length);
  });

  it('leave a valid input after any edit', () => {
    assertForEveryField((field, context) => {
      for (const input of listEditedInputs(field, context))
        expect(planInputSchema.safeParse(input).error).toBeUndefined();
    });
  });

  it('affect no figure while hidden', () => {
    assertForEveryField((field, context) => {
      if (getPlacement(field, context) !== 'HIDDEN') return;
      for (const input of listEditedInputs(field, context)) {
        const editedContext = createFieldContext(createPlanState(input, BUILT_IN_RULE_SET), 0);
        if (getPlacement(field, editedContext) !== 'HIDDEN') continue;

        expect(serializeFigures(editedContext.plan)).toBe(serializeFigures(context.plan));
      }
    });
  });
});

describe('describeInputs', () => {
  it('gives the funds in use of the blank profile', () => {
    const sections = describeInputs(createPlanState(buildPlanInput(), BUILT_IN_RULE_SET));

    expect(
      sections.find(({ title }) => title === 'Funds').inputs.filter(({ isInUse }) => isInUse),
    ).toMatchObject([
      { label: 'Cash on hand', text: 'S$150,000' },
      { label: 'CPF OA balance', text: 'S$150,000' },
      { label: 'Monthly CPF', text: 'S$1,840', note: 'estimate' },
    ]);
  });
});
