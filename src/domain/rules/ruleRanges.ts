import { defineRange } from '../numericRange';

export const MAX_BAND_COUNT = 12;

/** The limits of each kind of rule value. A fraction is edited as a percentage and stored divided by 100. */
export const RULE_RANGES = {
  percentage: defineRange(0, [0.5, 100]),
  // Above 0, because the income that reaches a loan is a division by the cap.
  ratioCapPct: defineRange(1, [0.5, 100]),
  interestRatePct: defineRange(0, [0.1, 20]),
  years: defineRange(1, [1, 50]),
  months: defineRange(1, [1, 120]),
  age: defineRange(21, [1, 120]),
  buyerCount: defineRange(2, [1, 4]),
  fee: defineRange(0, [100, 10_000], [1_000, 50_000]),
  monthlyIncome: defineRange(0, [500, 50_000], [10_000, 500_000]),
  amount: defineRange(0, [1_000, 100_000], [10_000, 1_000_000]),
  dutyBandLimit: defineRange(
    1_000,
    [1_000, 10_000],
    [10_000, 1_000_000],
    [100_000, 5_000_000],
    [1_000_000, 50_000_000],
  ),
};
