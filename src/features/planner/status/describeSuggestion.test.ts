import fc from 'fast-check';
import { planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../../test/arbitraries';
import { buildPlanInput } from '../../../../test/buildPlanInput';
import { BUILT_IN_RULE_SET, calculateOutcome, listSuggestions } from '../../../domain';
import { describeSuggestion } from './describeSuggestion';

const INPUT_LABELS = {
  price: 'Price',
  valuation: 'Valuation',
  isAmountManual: 'Loan amount',
  tenureYears: 'Tenure',
  cash: 'Cash on hand',
  cpfTopUp: 'CPF top-up',
  saleStageId: 'Sale money arrives by',
  otherFundsStageId: 'Other funds arrive by',
  propertiesOwned: 'Properties owned',
  housingLoansOutstanding: 'Housing loans',
  monthlyHousingDebt: 'Housing instalments',
};

function listChangedKeys(previous, next) {
  return Object.keys(previous).flatMap((key) => {
    if (previous[key] === next[key]) return [];
    return typeof previous[key] === 'object' && previous[key]
      ? listChangedKeys(previous[key], next[key])
      : [key];
  });
}

function describeKind(kind, overrides) {
  const input = buildPlanInput(overrides);
  const suggestion = listSuggestions(input, BUILT_IN_RULE_SET).find((other) => other.kind === kind);
  return describeSuggestion(suggestion, calculateOutcome(input, BUILT_IN_RULE_SET));
}

describe('describeSuggestion', () => {
  it('names exactly the inputs that a suggestion changes, for any valid input', () => {
    const property = fc.property(planInputArbitrary, (input) => {
      for (const suggestion of listSuggestions(input, BUILT_IN_RULE_SET)) {
        const { changes } = describeSuggestion(suggestion, calculateOutcome(input, BUILT_IN_RULE_SET));
        const expectedLabels = listChangedKeys(input, suggestion.input).map((key) => INPUT_LABELS[key]);
        expect(new Set(changes.map((change) => change.split(':')[0]))).toEqual(new Set(expectedLabels));
      }
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('states the larger loan that a change of tenure brings', () => {
    expect(describeKind('TENURE', { buyers: [{ age: 41 }] })).toMatchObject({
      title: 'Borrow over 24 years',
      changes: ['Tenure: 25 years → 24 years'],
      benefit: 'Clears the S$178,100 shortfall',
      effects: expect.arrayContaining([{ label: 'Loan', value: 'S$750,000', difference: '+200,000' }]),
    });
  });

  it('states what is left of a shortfall that a change only lowers', () => {
    const { benefit, effects } = describeKind('TENURE', { buyers: [{ age: 41 }], funds: { cash: 100_000 } });

    expect(benefit).toBe('Cuts the shortfall by S$200,000');
    expect(effects[0]).toMatchObject({ label: 'Still short', value: 'S$28,100' });
  });
});
