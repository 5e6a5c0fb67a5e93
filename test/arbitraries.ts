import fc from 'fast-check';
import {
  INPUT_RANGES,
  MAX_BUYER_COUNT,
  residencySchema,
  stageIdSchema,
  type NumericRange,
  type PlanInput,
} from '../src/domain';

/** The seed is fixed, so that a failure repeats. */
export const PROPERTY_TEST_OPTIONS = { seed: 20_270_101, numRuns: 1_000 };

/** Any value that the keypad accepts, from `range.min` to `max`. */
export function createRangeArbitrary(range: NumericRange, max = range.max) {
  const scale = 10 ** range.decimalPlaces;
  return fc.integer({ min: range.min * scale, max: max * scale }).map((value) => value / scale);
}

/** Mostly up to `typicalMax`, so that affordable plans are common, and sometimes anywhere in `range`. */
function createTypicalArbitrary(range: NumericRange, typicalMax: number) {
  return fc.oneof(
    { weight: 9, arbitrary: fc.noBias(createRangeArbitrary(range, typicalMax)) },
    { weight: 1, arbitrary: createRangeArbitrary(range) },
  );
}

/** 0 in most cases. */
function createOptionalArbitrary(range: NumericRange, typicalMax: number) {
  return fc.oneof(
    { weight: 2, arbitrary: fc.constant(0) },
    { weight: 1, arbitrary: createTypicalArbitrary(range, typicalMax) },
  );
}

function createNullableArbitrary(arbitrary: fc.Arbitrary<number>) {
  return fc.option(arbitrary, { freq: 2 });
}

const buyerArbitrary = fc.record({
  age: createTypicalArbitrary(INPUT_RANGES.age, 60),
  monthlyIncome: createTypicalArbitrary(INPUT_RANGES.monthlyIncome, 12_000),
  monthlyVariableIncome: createOptionalArbitrary(INPUT_RANGES.monthlyIncome, 4_000),
  monthlyBonusAndRent: createOptionalArbitrary(INPUT_RANGES.monthlyIncome, 3_000),
  monthlyDebt: createOptionalArbitrary(INPUT_RANGES.monthlyDebt, 1_500),
  monthlyHousingDebt: createOptionalArbitrary(INPUT_RANGES.monthlyDebt, 2_000),
  residency: fc.oneof(fc.constant('SC' as const), fc.constantFrom(...residencySchema.options)),
  hasTreatyAbsdRate: fc.boolean(),
  propertiesOwned: createOptionalArbitrary(INPUT_RANGES.propertiesOwned, 2),
  housingLoansOutstanding: createOptionalArbitrary(INPUT_RANGES.housingLoansOutstanding, 1),
  cpfRetirementBalance: createTypicalArbitrary(INPUT_RANGES.cpfAmount, 300_000),
});

const priceArbitrary = createTypicalArbitrary(INPUT_RANGES.price, 1_800_000);
const stageIdArbitrary = fc.constantFrom(...stageIdSchema.options);

export const planInputArbitrary: fc.Arbitrary<PlanInput> = fc
  .record({
    buyers: fc.array(buyerArbitrary, { minLength: 1, maxLength: MAX_BUYER_COUNT }),
    isMarriedCouple: fc.boolean(),
    hasFamilyOccupier: fc.boolean(),
    property: fc.record({
      type: fc.constantFrom('HDB', 'EC', 'PRIVATE'),
      saleType: fc.constantFrom('RESALE', 'NEW'),
      price: priceArbitrary,
      valuation: createNullableArbitrary(priceArbitrary),
      remainingLeaseYears: createNullableArbitrary(createRangeArbitrary(INPUT_RANGES.remainingLeaseYears)),
      depositTerms: fc.constantFrom('OPTION_5_EXERCISE_5', 'OPTION_1_EXERCISE_4', 'OPTION_1_EXERCISE_9'),
      monthsToCompletion: createRangeArbitrary(INPUT_RANGES.monthsToCompletion),
      isDownpaymentStaggered: fc.boolean(),
    }),
    loan: fc.record({
      source: fc.constantFrom('BANK', 'HDB'),
      amount: createTypicalArbitrary(INPUT_RANGES.loanAmount, 1_200_000),
      isAmountManual: fc.boolean(),
      tenureYears: createRangeArbitrary(INPUT_RANGES.tenureYears),
      ratePct: createRangeArbitrary(INPUT_RANGES.ratePct),
    }),
    funds: fc.record({
      cash: createTypicalArbitrary(INPUT_RANGES.cashAmount, 800_000),
      cpfOA: createTypicalArbitrary(INPUT_RANGES.cpfAmount, 400_000),
      cpfMonthlyContribution: createNullableArbitrary(
        createTypicalArbitrary(INPUT_RANGES.cpfMonthlyContribution, 4_000),
      ),
      cpfTopUp: createOptionalArbitrary(INPUT_RANGES.cpfAmount, 60_000),
      cpfWithdrawal: createOptionalArbitrary(INPUT_RANGES.cpfAmount, 60_000),
      cpfReserve: createOptionalArbitrary(INPUT_RANGES.cpfAmount, 60_000),
      grants: createOptionalArbitrary(INPUT_RANGES.grants, 120_000),
      saleProceeds: createOptionalArbitrary(INPUT_RANGES.cashAmount, 600_000),
      cpfRefundFromSale: createOptionalArbitrary(INPUT_RANGES.cpfAmount, 400_000),
      saleStageId: stageIdArbitrary,
      otherFunds: createOptionalArbitrary(INPUT_RANGES.cashAmount, 200_000),
      otherFundsStageId: stageIdArbitrary,
      pledgedDeposits: createOptionalArbitrary(INPUT_RANGES.cashAmount, 200_000),
      unpledgedAssets: createOptionalArbitrary(INPUT_RANGES.cashAmount, 500_000),
    }),
    costs: fc.record({
      legalFees: createNullableArbitrary(createTypicalArbitrary(INPUT_RANGES.legalFees, 5_000)),
      agentFeePct: createOptionalArbitrary(INPUT_RANGES.agentFeePct, 2),
      otherCosts: createOptionalArbitrary(INPUT_RANGES.otherCosts, 100_000),
    }),
  })
  .map((input) =>
    input.property.type === 'HDB' ? input : { ...input, loan: { ...input.loan, source: 'BANK' } },
  );
