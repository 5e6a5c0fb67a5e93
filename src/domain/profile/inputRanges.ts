import { defineRange } from '../numericRange';

export const MAX_BUYER_COUNT = 4;

// Each slider has at most about 200 positions, because the native slider allocates per position on every render.
export const INPUT_RANGES = {
  age: defineRange(21, [1, 75]),
  monthlyIncome: defineRange(
    0,
    [100, 10_000],
    [250, 20_000],
    [1_000, 50_000],
    [10_000, 100_000],
    [50_000, 500_000],
  ),
  monthlyDebt: defineRange(0, [50, 5_000], [250, 15_000], [2_500, 50_000], [10_000, 100_000]),
  propertiesOwned: defineRange(0, [1, 5]),
  housingLoansOutstanding: defineRange(0, [1, 3]),
  price: defineRange(
    100_000,
    [10_000, 1_000_000],
    [20_000, 2_000_000],
    [100_000, 5_000_000],
    [500_000, 20_000_000],
  ),
  remainingLeaseYears: defineRange(1, [1, 99]),
  monthsToCompletion: defineRange(6, [1, 60]),
  loanAmount: defineRange(
    0,
    [1_000, 10_000],
    [10_000, 1_000_000],
    [25_000, 2_000_000],
    [100_000, 5_000_000],
    [1_000_000, 20_000_000],
  ),
  tenureYears: defineRange(5, [1, 35]),
  ratePct: defineRange(0, [0.05, 10]),
  cashAmount: defineRange(
    0,
    [1_000, 50_000],
    [5_000, 300_000],
    [20_000, 1_000_000],
    [100_000, 5_000_000],
    [1_000_000, 20_000_000],
  ),
  cpfAmount: defineRange(0, [1_000, 60_000], [5_000, 400_000], [20_000, 1_000_000], [200_000, 5_000_000]),
  cpfMonthlyContribution: defineRange(0, [20, 3_000], [200, 8_000], [1_000, 20_000]),
  grants: defineRange(0, [2_500, 300_000]),
  legalFees: defineRange(0, [100, 10_000], [1_000, 50_000]),
  agentFeePct: defineRange(0, [0.25, 3]),
  otherCosts: defineRange(0, [1_000, 100_000], [10_000, 500_000], [100_000, 2_000_000]),
};
