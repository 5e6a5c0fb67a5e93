import type { PlanInputOverrides } from '../buildPlanInput';

const HIGH_EARNER = { monthlyIncome: 60_000, monthlyVariableIncome: 10_000, monthlyDebt: 2_500 };

/** Four buyers on a new launch at the highest price: the widest figures and the most rows. */
export const LARGEST_PURCHASE: PlanInputOverrides = {
  buyers: [
    { ...HIGH_EARNER, age: 34, propertiesOwned: 1 },
    { ...HIGH_EARNER, age: 33, residency: 'SPR' },
    { ...HIGH_EARNER, age: 35, residency: 'FOREIGNER' },
    { ...HIGH_EARNER, age: 32 },
  ],
  property: { saleType: 'NEW', price: 20_000_000, monthsToCompletion: 48 },
  loan: { tenureYears: 30, ratePct: 9.75 },
  funds: {
    cash: 12_000_000,
    cpfOA: 2_500_000,
    cpfTopUp: 100_000,
    otherFunds: 1_000_000,
    saleProceeds: 20_000_000,
    cpfRefundFromSale: 1_500_000,
  },
  costs: { agentFeePct: 1, otherCosts: 500_000 },
};
