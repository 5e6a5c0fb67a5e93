import { z } from 'zod';
import { createRangeSchema } from '../numericRange';
import { INPUT_RANGES, MAX_BUYER_COUNT } from './inputRanges';

export const residencySchema = z.enum(['SC', 'SPR', 'FOREIGNER']);

export const stageIdSchema = z.enum([
  'OPTION',
  'EXERCISE',
  'STAMP_DUTY',
  'FOUNDATION',
  'CONCRETE_FRAME',
  'WALLS',
  'ROOF',
  'FITTINGS',
  'CAR_PARK',
  'COMPLETION',
  'STATUTORY_COMPLETION',
]);

const monthlyIncomeSchema = createRangeSchema(INPUT_RANGES.monthlyIncome);
const monthlyDebtSchema = createRangeSchema(INPUT_RANGES.monthlyDebt);
const priceSchema = createRangeSchema(INPUT_RANGES.price);
const cashAmountSchema = createRangeSchema(INPUT_RANGES.cashAmount);
const cpfAmountSchema = createRangeSchema(INPUT_RANGES.cpfAmount);

const buyerSchema = z.strictObject({
  age: createRangeSchema(INPUT_RANGES.age),
  /** Fixed gross salary. */
  monthlyIncome: monthlyIncomeSchema,
  /** Commission or self-employed income, as a 12-month average. */
  monthlyVariableIncome: monthlyIncomeSchema,
  monthlyBonusAndRent: monthlyIncomeSchema,
  /** Excludes `monthlyHousingDebt`. */
  monthlyDebt: monthlyDebtSchema,
  monthlyHousingDebt: monthlyDebtSchema,
  residency: residencySchema,
  hasTreatyAbsdRate: z.boolean(),
  /** Counted on the day of signing, as is `housingLoansOutstanding`. */
  propertiesOwned: createRangeSchema(INPUT_RANGES.propertiesOwned),
  housingLoansOutstanding: createRangeSchema(INPUT_RANGES.housingLoansOutstanding),
  /** Special Account or Retirement Account balance. */
  cpfRetirementBalance: cpfAmountSchema,
});

const propertySchema = z.strictObject({
  type: z.enum(['HDB', 'EC', 'PRIVATE']),
  saleType: z.enum(['RESALE', 'NEW']),
  price: priceSchema,
  /** null follows `price`. */
  valuation: priceSchema.nullable(),
  /** null is a long lease or freehold. */
  remainingLeaseYears: createRangeSchema(INPUT_RANGES.remainingLeaseYears).nullable(),
  depositTerms: z.enum(['OPTION_5_EXERCISE_5', 'OPTION_1_EXERCISE_4', 'OPTION_1_EXERCISE_9']),
  monthsToCompletion: createRangeSchema(INPUT_RANGES.monthsToCompletion),
  isDownpaymentStaggered: z.boolean(),
});

const loanSchema = z.strictObject({
  source: z.enum(['BANK', 'HDB']),
  /** Ignored unless `isAmountManual` is true. */
  amount: createRangeSchema(INPUT_RANGES.loanAmount),
  isAmountManual: z.boolean(),
  tenureYears: createRangeSchema(INPUT_RANGES.tenureYears),
  ratePct: createRangeSchema(INPUT_RANGES.ratePct),
});

const fundsSchema = z.strictObject({
  cash: cashAmountSchema,
  cpfOA: cpfAmountSchema,
  /** Household Ordinary Account (OA) inflow. null is estimated from salary and age. */
  cpfMonthlyContribution: createRangeSchema(INPUT_RANGES.cpfMonthlyContribution).nullable(),
  cpfTopUp: cpfAmountSchema,
  cpfWithdrawal: cpfAmountSchema,
  cpfReserve: cpfAmountSchema,
  grants: createRangeSchema(INPUT_RANGES.grants),
  /** Net cash, after the old loan, the CPF refund and fees. */
  saleProceeds: cashAmountSchema,
  cpfRefundFromSale: cpfAmountSchema,
  /** A stage id that the route lacks means `COMPLETION`, as it does for `otherFundsStageId`. */
  saleStageId: stageIdSchema,
  otherFunds: cashAmountSchema,
  otherFundsStageId: stageIdSchema,
  /** Shown to a bank as income and never spent, as is `unpledgedAssets`. */
  pledgedDeposits: cashAmountSchema,
  unpledgedAssets: cashAmountSchema,
});

const costsSchema = z.strictObject({
  /** null takes the rule set's estimate for the loan source. */
  legalFees: createRangeSchema(INPUT_RANGES.legalFees).nullable(),
  /** Before GST. */
  agentFeePct: createRangeSchema(INPUT_RANGES.agentFeePct),
  otherCosts: createRangeSchema(INPUT_RANGES.otherCosts),
});

export const planInputSchema = z
  .strictObject({
    buyers: z.array(buyerSchema).min(1).max(MAX_BUYER_COUNT),
    isMarriedCouple: z.boolean(),
    /** A lone buyer applies with a spouse, child or parent. */
    hasFamilyOccupier: z.boolean(),
    property: propertySchema,
    loan: loanSchema,
    funds: fundsSchema,
    costs: costsSchema,
  })
  .refine(({ loan, property }) => loan.source !== 'HDB' || property.type === 'HDB', {
    path: ['loan', 'source'],
    error: 'loan.source "HDB" requires property.type "HDB"',
  });

export type PlanInput = z.infer<typeof planInputSchema>;
export type Buyer = z.infer<typeof buyerSchema>;
export type Property = z.infer<typeof propertySchema>;
export type Loan = z.infer<typeof loanSchema>;
export type Funds = z.infer<typeof fundsSchema>;
export type Costs = z.infer<typeof costsSchema>;
export type Residency = z.infer<typeof residencySchema>;
export type StageId = z.infer<typeof stageIdSchema>;
