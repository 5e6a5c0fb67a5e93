import { buildPlanInput } from '../../../../test/buildPlanInput';
import { PURCHASE_CASES } from '../../../../test/cases/purchaseCases';
import { BUILT_IN_RULE_SET, calculateOutcome } from '../../../domain';
import { describePriceLimit } from './describePriceLimit';

function describeLimit(overrides) {
  return describePriceLimit(
    calculateOutcome(buildPlanInput(overrides), BUILT_IN_RULE_SET),
    BUILT_IN_RULE_SET,
  );
}

describe('describePriceLimit', () => {
  it.each([
    ['Limited by your cash and CPF', {}],
    ['Limited by your cash', PURCHASE_CASES.shortOfDuty.overrides],
    ['Limited by your income', { buyers: [{ monthlyIncome: 5_000 }] }],
    ['Limited by when your money arrives', PURCHASE_CASES.lateProceeds.overrides],
    ['Limited by the loan amount you set', { loan: { amount: 500_000, isAmountManual: true } }],
    ['The top of the price range', { buyers: [{ monthlyIncome: 500_000 }], funds: { cash: 20_000_000 } }],
  ])('finds "%s"', (expectedTitle, overrides) => {
    expect(describeLimit(overrides).title).toBe(expectedTitle);
  });

  it('names the stage that falls short one step above the highest price', () => {
    expect(describeLimit({}).message).toMatch(
      /^At S\$1,076,000, you would fall short at Completion \(day\s98\)\./,
    );
  });

  it('names a CPF top-up that takes the cash for a cash-only payment', () => {
    expect(describeLimit({ funds: { cash: 50_000, cpfTopUp: 80_000 } }).message).toContain(
      'Your CPF top-up takes S$50,000 of your cash.',
    );
  });

  it('explains the lowest price when no price is affordable', () => {
    expect(describeLimit({ funds: { cash: 0 } }).message).toMatch(/^Even at S\$100,000, /);
  });
});
