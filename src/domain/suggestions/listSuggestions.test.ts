import fc from 'fast-check';
import {
  BUILT_IN_RULE_SET,
  calculatePlan,
  findMaxPrice,
  INPUT_RANGES,
  listSuggestions,
  planInputSchema,
  updateGroup,
} from '..';
import { createRangeArbitrary, planInputArbitrary, PROPERTY_TEST_OPTIONS } from '../../../test/arbitraries';
import { buildPlanInput } from '../../../test/buildPlanInput';
import { PURCHASE_CASES } from '../../../test/cases/purchaseCases';

const OWNER = { propertiesOwned: 1, housingLoansOutstanding: 1, monthlyHousingDebt: 1_500 };

function listKinds(overrides) {
  return listSuggestions(buildPlanInput(overrides), BUILT_IN_RULE_SET).map(({ kind }) => kind);
}

function findSuggestion(kind, overrides) {
  return listSuggestions(buildPlanInput(overrides), BUILT_IN_RULE_SET).find((other) => other.kind === kind);
}

describe('the tenure suggestion', () => {
  it('offers 24 years to the default buyer at age 41', () => {
    expect(findSuggestion('TENURE', { buyers: [{ age: 41 }] }).input.loan.tenureYears).toBe(24);
  });

  it('offers the longest tenure at full LTV when income limits the loan', () => {
    expect(findSuggestion('TENURE', { buyers: [{ monthlyIncome: 6_000 }] }).input.loan.tenureYears).toBe(30);
  });

  it('offers no tenure above the lender’s limit', () => {
    const suggestion = findSuggestion('TENURE', {
      buyers: [{ age: 45, monthlyIncome: 6_000 }],
      property: { type: 'HDB', price: 700_000 },
      loan: { source: 'HDB', tenureYears: 10 },
    });

    expect(suggestion.input.loan.tenureYears).toBe(20);
  });
});

describe('the suggestions to receive funds earlier', () => {
  it('offers EXERCISE for sale proceeds that arrive too late, which makes the plan affordable', () => {
    const { input, plan } = findSuggestion('EARLIER_SALE', PURCHASE_CASES.lateProceeds.overrides);

    expect(input.funds.saleStageId).toBe('EXERCISE');
    expect(plan.affordabilityStatus).toBe('AFFORDABLE');
  });

  it('offers the latest stage at which other funds clear the shortfall', () => {
    const funds = { cash: 50_000, otherFunds: 100_000, otherFundsStageId: 'COMPLETION' };

    expect(findSuggestion('EARLIER_OTHER_FUNDS', { funds }).input.funds.otherFundsStageId).toBe('STAMP_DUTY');
  });

  it('offers the stage with the highest price when the plan is already affordable', () => {
    const funds = { cash: 80_000, saleProceeds: 200_000 };

    expect(findSuggestion('EARLIER_SALE', { funds }).input.funds.saleStageId).toBe('STAMP_DUTY');
  });
});

describe('the suggestion to sell first', () => {
  it('removes the property, its loan and its instalment', () => {
    expect(findSuggestion('SELL_FIRST', { buyers: [OWNER] }).input).toEqual(buildPlanInput());
  });

  it('removes the home of a married couple from both buyers', () => {
    const { input } = findSuggestion('SELL_FIRST', { buyers: [OWNER, OWNER], isMarriedCouple: true });

    expect(input.buyers.map((buyer) => buyer.propertiesOwned)).toEqual([0, 0]);
  });

  it('keeps a second housing loan and the instalments', () => {
    const { input } = findSuggestion('SELL_FIRST', { buyers: [{ ...OWNER, housingLoansOutstanding: 2 }] });

    expect(input.buyers[0]).toMatchObject({ housingLoansOutstanding: 1, monthlyHousingDebt: 1_500 });
  });

  it('is not offered to unmarried buyers', () => {
    expect(listKinds({ buyers: [OWNER, OWNER] })).not.toContain('SELL_FIRST');
  });

  it('is not offered to an owner of two properties', () => {
    expect(listKinds({ buyers: [{ propertiesOwned: 2 }] })).not.toContain('SELL_FIRST');
  });
});

describe('the suggestion to add cash', () => {
  it('adds exactly the missing cash', () => {
    expect(findSuggestion('ADD_CASH', { funds: { cash: 100_000 } }).input.funds.cash).toBe(128_100);
  });

  it('lowers a top-up above the cash to the amount that the plan uses', () => {
    const { input } = findSuggestion('ADD_CASH', { funds: { cash: 50_000, cpfTopUp: 80_000 } });

    expect(input.funds).toMatchObject({ cash: 128_100, cpfTopUp: 50_000 });
  });

  it('keeps the top-up of a household with no CPF member', () => {
    const { input } = findSuggestion('ADD_CASH', {
      buyers: [{ residency: 'FOREIGNER' }],
      funds: { cash: 50_000, cpfTopUp: 80_000 },
    });

    expect(input.funds.cpfTopUp).toBe(80_000);
  });

  it('makes any short plan affordable by adding totalShortfall, with any top-up', () => {
    const topUpArbitrary = fc.noBias(createRangeArbitrary(INPUT_RANGES.cpfAmount, 800_000));
    const property = fc.property(planInputArbitrary, topUpArbitrary, (generatedInput, cpfTopUp) => {
      const input = updateGroup(generatedInput, 'funds', { cpfTopUp });
      const { affordabilityStatus, totalShortfall } = calculatePlan(input, BUILT_IN_RULE_SET);
      const expectedCash = input.funds.cash + totalShortfall;
      fc.pre(affordabilityStatus === 'NOT_AFFORDABLE' && expectedCash <= INPUT_RANGES.cashAmount.max);

      const suggestion = listSuggestions(input, BUILT_IN_RULE_SET).find(({ kind }) => kind === 'ADD_CASH');

      expect(suggestion).toMatchObject({
        input: { funds: { cash: expectedCash } },
        plan: { affordabilityStatus: 'AFFORDABLE' },
      });
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('listSuggestions', () => {
  it('moves a set valuation with the price', () => {
    const { property } = findSuggestion('MAX_PRICE', {
      property: { price: 1_500_000, valuation: 1_480_000 },
    }).input;

    expect(property.price - property.valuation).toBe(20_000);
  });

  it('lets a manual loan follow the maximum', () => {
    const { plan } = findSuggestion('MAX_LOAN', { loan: { amount: 500_000, isAmountManual: true } });

    expect(plan.loanAmount).toBe(750_000);
  });

  it('ranks a change that keeps the price and the cash above adding cash and lowering the price', () => {
    expect(listKinds({ buyers: [{ age: 41 }] })).toEqual(['TENURE', 'ADD_CASH', 'MAX_PRICE']);
  });

  it('offers nothing when no change helps', () => {
    expect(listKinds({})).toEqual([]);
  });

  it('offers nothing for an ineligible purchase', () => {
    expect(listKinds({ buyers: [{ residency: 'FOREIGNER' }], property: { type: 'HDB' } })).toEqual([]);
  });
});

describe('every suggestion for any valid input', () => {
  function checkSuggestions(checkSuggestion) {
    const property = fc.property(planInputArbitrary, (input) => {
      for (const suggestion of listSuggestions(input, BUILT_IN_RULE_SET)) checkSuggestion(suggestion, input);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  }

  it('is a valid input', () => {
    checkSuggestions(({ input }) => expect(planInputSchema.safeParse(input).error).toBeUndefined());
  });

  it('gives exactly the shortfall and the highest price that it promises', () => {
    checkSuggestions(({ input, plan, maxPrice }) => {
      expect(calculatePlan(input, BUILT_IN_RULE_SET).totalShortfall).toBe(plan.totalShortfall);
      expect(findMaxPrice(input, BUILT_IN_RULE_SET)).toBe(maxPrice);
    });
  });

  it('lowers the shortfall, or keeps it and raises the highest price', () => {
    checkSuggestions(({ plan, maxPrice }, input) => {
      const shortfallChange = plan.totalShortfall - calculatePlan(input, BUILT_IN_RULE_SET).totalShortfall;
      const maxPriceChange = (maxPrice ?? 0) - (findMaxPrice(input, BUILT_IN_RULE_SET) ?? 0);
      expect(shortfallChange < 0 || (shortfallChange === 0 && maxPriceChange > 0)).toBe(true);
    });
  });

  it('is affordable when it uses the highest price', () => {
    checkSuggestions(({ kind, plan }) =>
      expect(kind !== 'MAX_PRICE' || plan.totalShortfall === 0).toBe(true),
    );
  });
});
