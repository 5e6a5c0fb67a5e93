import type { PlanCase } from './PlanCase';

/** Each case isolates one rule. */
export const RULE_CASES: PlanCase[] = [
  {
    name: 'lends 75% with 5% cash when there is no other loan',
    overrides: {},
    expected: { ltvLimit: 750_000, maxLoan: 750_000, minCash: 50_000 },
  },
  {
    name: 'lends 45% with 25% cash when there is one other loan',
    overrides: { buyers: [{ housingLoansOutstanding: 1 }] },
    expected: { ltvLimit: 450_000, minCash: 250_000 },
  },
  {
    name: 'lends 55% with 10% cash over 35 years',
    overrides: { loan: { tenureYears: 35 } },
    expected: { ltvLimitPct: 55, ltvPct: 55, minCash: 100_000 },
  },
  {
    name: 'charges a citizen 20% ABSD on a second property',
    overrides: { buyers: [{ propertiesOwned: 1 }] },
    expected: { bsd: 24_600, absd: 200_000 },
  },
  {
    name: 'gives the instalment and TDSR of 500,000 at 4% over 25 years',
    overrides: {
      buyers: [{ monthlyIncome: 8000 }],
      loan: { amount: 500_000, ratePct: 4, tenureYears: 25, isAmountManual: true },
    },
    expected: { monthlyInstalment: 2639.18, tdsrPct: 32.99 },
  },
  {
    name: 'tests TDSR at the 4% floor and shows the instalment at 2.5%',
    overrides: {
      buyers: [{ monthlyIncome: 8000 }],
      loan: { amount: 500_000, ratePct: 2.5, tenureYears: 25, isAmountManual: true },
    },
    expected: { monthlyInstalment: 2243.08, tdsrPct: 32.99 },
  },
  {
    name: 'is short at the option with 10,000 of cash',
    overrides: { funds: { cash: 10_000, cpfOA: 0 } },
    expected: { affordabilityStatus: 'NOT_AFFORDABLE', stages: { OPTION: { shortfall: 40_000 } } },
  },
  {
    name: 'divides the loan evenly at a rate of 0',
    overrides: { loan: { amount: 500_000, ratePct: 0, tenureYears: 25, isAmountManual: true } },
    expected: { monthlyInstalment: 1666.67, totalInterest: 0 },
  },
  {
    name: 'lends nothing and gives no ratio with no income',
    overrides: { buyers: [{ monthlyIncome: 0 }] },
    expected: { maxLoan: 0, tdsrPct: null, msrPct: null },
  },
  {
    name: 'charges 6% BSD above 3,000,000',
    publishedSource: 'IRAS example',
    overrides: { property: { price: 4_500_100 } },
    expected: { bsd: 209_606 },
  },
  {
    name: 'gives the instalment of 600,000 at 3.5% over 20 years',
    publishedSource: 'MoneySense example',
    overrides: { loan: { amount: 600_000, ratePct: 3.5, tenureYears: 20, isAmountManual: true } },
    expected: { monthlyInstalment: 3479.76 },
  },
  {
    name: 'pro-rates an HDB loan on a short lease',
    publishedSource: 'MND 2019 example, at the current 75%',
    overrides: {
      buyers: [{ age: 25 }],
      property: { type: 'HDB', price: 430_000, remainingLeaseYears: 65 },
      loan: { source: 'HDB' },
    },
    expected: { ltvLimit: 290_250 },
  },
  {
    name: 'takes 10% of a new flat by the Agreement for Lease',
    publishedSource: 'HDB example',
    overrides: { property: { type: 'HDB', saleType: 'NEW', price: 345_000 }, loan: { source: 'HDB' } },
    expected: { bsd: 5100, stages: { OPTION: { amount: 2000 }, EXERCISE: { amount: 32_500 } } },
  },
  {
    name: 'tests an HDB loan at 3%',
    overrides: {
      buyers: [{ monthlyIncome: 6000 }],
      property: { type: 'HDB', price: 600_000 },
      loan: { source: 'HDB' },
    },
    expected: { ltvLimit: 450_000, msrLimit: 379_577 },
  },
  {
    name: 'cuts an HDB loan to end by age 65',
    overrides: {
      buyers: [{ age: 55, monthlyIncome: 5000, propertiesOwned: 1 }],
      property: { type: 'HDB', price: 450_000 },
      loan: { source: 'HDB' },
    },
    expected: { tenureYears: 10, maxLoan: 155_342, absd: 0 },
  },
  {
    name: 'lends 55% on a flat over more than 25 years',
    overrides: {
      buyers: [{ age: 30 }],
      property: { type: 'HDB', price: 600_000 },
      loan: { tenureYears: 28 },
    },
    expected: { ltvLimit: 330_000, minCash: 60_000 },
  },
  {
    name: 'counts 70% of variable income',
    overrides: {
      buyers: [{ age: 40, monthlyIncome: 0, monthlyVariableIncome: 12_000, monthlyDebt: 1000 }],
      property: { price: 1_400_000 },
    },
    expected: { maxLoan: 685_817 },
  },
  {
    name: 'lends nothing when debts exceed the TDSR cap',
    overrides: { buyers: [{ monthlyDebt: 6000 }] },
    expected: { maxLoan: 0, tdsrPct: 60 },
  },
  {
    name: 'charges duty on a valuation above the price',
    overrides: { buyers: [{ propertiesOwned: 1 }], property: { price: 1_500_000, valuation: 1_550_000 } },
    expected: { bsd: 47_100, absd: 310_000 },
  },
  {
    name: 'takes the amount above the valuation in cash',
    overrides: { property: { type: 'HDB', price: 550_000, valuation: 500_000 } },
    expected: { ltvLimit: 375_000, stages: { COMPLETION: { fromCpf: 100_000 } } },
  },
  {
    name: 'remits ABSD for a citizen married to a PR buying a first home',
    overrides: { isMarriedCouple: true, buyers: [{}, { residency: 'SPR' }], property: { price: 1_400_000 } },
    expected: { absd: 0 },
  },
  {
    name: 'charges the PR rate to an unmarried citizen and PR',
    overrides: { buyers: [{}, { residency: 'SPR' }], property: { price: 1_400_000 } },
    expected: { absd: 70_000 },
  },
  {
    name: 'applies no MSR to a resale EC',
    overrides: { property: { type: 'EC', saleType: 'RESALE' } },
    expected: { msrLimit: null, msrPct: null },
  },
  {
    name: 'refuses CPF for stamp duty on a private resale',
    overrides: { funds: { cash: 50_000, cpfOA: 300_000 } },
    expected: { totalShortfall: 24_600, stages: { STAMP_DUTY: { shortfall: 24_600 } } },
  },
  {
    name: 'finds a single above the income ceiling not eligible',
    overrides: {
      buyers: [{ monthlyIncome: 9000 }],
      property: { type: 'HDB', price: 600_000 },
      loan: { source: 'HDB' },
    },
    expected: { affordabilityStatus: 'NOT_ELIGIBLE' },
  },
  {
    name: 'requires no minimum cash with no loan',
    overrides: {
      buyers: [{ age: 66, monthlyIncome: 0 }],
      property: { type: 'HDB', price: 400_000 },
      funds: { cash: 15_000, cpfOA: 420_000 },
    },
    expected: { affordabilityStatus: 'AFFORDABLE', minCash: 0 },
  },
  {
    name: 'deducts half of the sale proceeds from an HDB loan',
    overrides: {
      buyers: [{ monthlyIncome: 5000 }, { monthlyIncome: 4000 }],
      property: { type: 'HDB', price: 750_000 },
      loan: { source: 'HDB' },
      funds: { cpfOA: 40_000, cpfRefundFromSale: 220_000, saleProceeds: 200_000 },
    },
    expected: { maxLoan: 448_600 },
  },
  {
    name: 'finds the highest price on a short lease',
    overrides: {
      hasFamilyOccupier: true,
      buyers: [{ age: 30 }],
      property: { type: 'HDB', price: 400_000, valuation: 380_000, remainingLeaseYears: 50 },
      loan: { source: 'HDB' },
      funds: { cash: 20_000, cpfOA: 200_000 },
    },
    expected: { maxPrice: 402_000 },
  },
  {
    name: 'rounds a construction stage at half a month up',
    overrides: { property: { saleType: 'NEW', monthsToCompletion: 45 } },
    expected: { stages: { FITTINGS: { dueDayOffset: 960 } } },
  },
  {
    name: 'finds a foreigner not eligible for a flat',
    overrides: { buyers: [{ residency: 'FOREIGNER' }], property: { type: 'HDB', price: 500_000 } },
    expected: { affordabilityStatus: 'NOT_ELIGIBLE' },
  },
];
