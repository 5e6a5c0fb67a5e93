import { z } from 'zod';
import { createRangeSchema, type NumericRange } from '../numericRange';
import { INPUT_RANGES } from '../profile/inputRanges';
import { residencySchema } from '../profile/planInput';
import { convertFractionToPct } from '../rounding';
import { MAX_BAND_COUNT, RULE_RANGES } from './ruleRanges';

/** The `message` of a zod issue for a rule that involves several values. */
export type RuleSetViolation =
  | 'BANDS_OUT_OF_ORDER'
  | 'LAST_BAND_NOT_OPEN'
  | 'LTV_PLUS_MIN_CASH_ABOVE_100'
  | 'LTV_TIERS_OUT_OF_ORDER'
  | 'ABSD_RATES_OUT_OF_ORDER';

function addViolation(context: z.RefinementCtx, violation: RuleSetViolation, path: (string | number)[]) {
  context.addIssue({ code: 'custom', message: violation, path });
}

function createFractionSchema({ min, max }: NumericRange) {
  return z
    .number()
    .min(min / 100)
    .max(max / 100);
}

const percentageSchema = createRangeSchema(RULE_RANGES.percentage);
const fractionSchema = createFractionSchema(RULE_RANGES.percentage);
const ratioCapSchema = createFractionSchema(RULE_RANGES.ratioCapPct);
const interestRateSchema = createRangeSchema(RULE_RANGES.interestRatePct);
const yearsSchema = createRangeSchema(RULE_RANGES.years);
const monthsSchema = createRangeSchema(RULE_RANGES.months);
const ageSchema = createRangeSchema(RULE_RANGES.age);
const feeSchema = createRangeSchema(RULE_RANGES.fee);
const monthlyIncomeSchema = createRangeSchema(RULE_RANGES.monthlyIncome);
const amountSchema = createRangeSchema(RULE_RANGES.amount);
const yearlyRatesSchema = z.array(percentageSchema).min(1).max(MAX_BAND_COUNT);

/** Bands ascend by `upTo`, which is inclusive. The last band, and only that band, has `upTo` null. */
function createBandsSchema(limitRange: NumericRange) {
  return z
    .array(z.strictObject({ upTo: createRangeSchema(limitRange).nullable(), ratePct: percentageSchema }))
    .min(1)
    .max(MAX_BAND_COUNT)
    .superRefine((bands, context) => {
      let previousLimit = -Infinity;
      bands.forEach(({ upTo }, index) => {
        if ((upTo ?? Infinity) <= previousLimit) addViolation(context, 'BANDS_OUT_OF_ORDER', [index, 'upTo']);
        previousLimit = upTo ?? Infinity;
      });
      if (previousLimit !== Infinity) addViolation(context, 'LAST_BAND_NOT_OPEN', [bands.length - 1, 'upTo']);
    });
}

const ltvTierSchema = z
  .strictObject({
    /** Outstanding housing loans. The last tier also covers every higher count. */
    loanCount: createRangeSchema(INPUT_RANGES.housingLoansOutstanding),
    maxLtv: fractionSchema,
    minCashPct: percentageSchema,
    longTenureLtv: fractionSchema,
    longTenureMinCashPct: percentageSchema,
  })
  .superRefine((tier, context) => {
    if (convertFractionToPct(tier.maxLtv + tier.minCashPct / 100) > 100) {
      addViolation(context, 'LTV_PLUS_MIN_CASH_ABOVE_100', ['maxLtv']);
    }
    if (convertFractionToPct(tier.longTenureLtv + tier.longTenureMinCashPct / 100) > 100) {
      addViolation(context, 'LTV_PLUS_MIN_CASH_ABOVE_100', ['longTenureLtv']);
    }
  });

const ltvTiersSchema = z
  .array(ltvTierSchema)
  .min(1)
  .superRefine((tiers, context) => {
    if (tiers.some(({ loanCount }, index) => loanCount !== index))
      addViolation(context, 'LTV_TIERS_OUT_OF_ORDER', []);
  });

const absdRatesSchema = z
  .array(
    z.strictObject({
      residency: residencySchema,
      /** Properties owned after the purchase, from 1. A residency's last row also covers every higher count. */
      propertyIndex: z
        .int()
        .min(1)
        .max(INPUT_RANGES.propertiesOwned.max + 1),
      ratePct: percentageSchema,
    }),
  )
  .superRefine((rates, context) => {
    for (const residency of residencySchema.options) {
      const rows = rates.filter((rate) => rate.residency === residency);
      if (rows.length === 0 || rows.some(({ propertyIndex }, index) => propertyIndex !== index + 1)) {
        addViolation(context, 'ABSD_RATES_OUT_OF_ORDER', []);
      }
    }
  });

/** A name that ends in `Pct` holds a percentage (75). `maxLtv`, `longTenureLtv`, `hdbLtv` and the ratio caps hold a fraction (0.75). */
export const ruleSetSchema = z.strictObject({
  effectiveFrom: z.iso.date(),

  ltvTiers: ltvTiersSchema,
  hdbLtv: fractionSchema,

  tdsrCap: ratioCapSchema,
  msrCap: ratioCapSchema,
  stressRateFloorPct: interestRateSchema,
  hdbStressRateFloorPct: interestRateSchema,
  variableIncomeWeightPct: percentageSchema,
  unpledgedAssetWeightPct: percentageSchema,
  assetAmortisationMonths: monthsSchema,

  /** Longest tenure at full LTV on a private home or an EC. */
  bankMaxTenure: yearsSchema,
  /** Longest tenure at full LTV on a flat, and so the longest HDB loan. */
  hdbMaxTenure: yearsSchema,
  /** Age plus tenure above this lowers a bank's LTV. An HDB loan ends by this age. */
  ageTenureLimit: ageSchema,
  bankTenureCapYears: yearsSchema,
  bankFlatTenureCapYears: yearsSchema,
  bankMaturityAge: ageSchema,

  hdbOaRetainedPerMember: amountSchema,
  hdbMinProceedsRetained: amountSchema,
  hdbProceedsRetainedPct: percentageSchema,

  leaseMinYears: yearsSchema,
  leaseCoverageAge: ageSchema,

  bsdBands: createBandsSchema(RULE_RANGES.dutyBandLimit),
  absdRates: absdRatesSchema,
  absdRefundMonths: monthsSchema,
  absdRefundSeniorAge: ageSchema,

  /** A home bought on or after this date pays `ssdRatesPct`; one bought earlier pays `earlierSsdRatesPct`. */
  ssdChangeDate: z.iso.date(),
  /** Index 0 is the first year of ownership. */
  ssdRatesPct: yearlyRatesSchema,
  earlierSsdRatesPct: yearlyRatesSchema,

  cpfRetirementAge: ageSchema,
  basicRetirementSum: amountSchema,
  fullRetirementSum: amountSchema,
  cpfSalaryCeiling: monthlyIncomeSchema,
  /** Share of salary that reaches the Ordinary Account, by age. */
  cpfOaRateBands: createBandsSchema(RULE_RANGES.age),

  mortgageDutyPct: percentageSchema,
  mortgageDutyCap: feeSchema,
  gstPct: percentageSchema,
  bankLegalFees: feeSchema,
  hdbLegalFees: feeSchema,

  singleMinAge: ageSchema,
  singleIncomeCeiling: monthlyIncomeSchema,
  familyIncomeCeiling: monthlyIncomeSchema,
  extendedFamilyIncomeCeiling: monthlyIncomeSchema,
  extendedFamilyMinBuyers: createRangeSchema(RULE_RANGES.buyerCount),
  ecIncomeCeiling: monthlyIncomeSchema,
});

export type RuleSet = z.infer<typeof ruleSetSchema>;
export type RateBand = RuleSet['bsdBands'][number];
