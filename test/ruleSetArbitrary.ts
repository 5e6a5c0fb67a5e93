import fc from 'fast-check';
import { MAX_BAND_COUNT, residencySchema, RULE_RANGES, type NumericRange, type RuleSet } from '../src/domain';
import { createRangeArbitrary } from './arbitraries';

const percentage = createRangeArbitrary(RULE_RANGES.percentage);
const ratioCap = createRangeArbitrary(RULE_RANGES.ratioCapPct).map((capPct) => capPct / 100);
const interestRate = createRangeArbitrary(RULE_RANGES.interestRatePct);
const years = createRangeArbitrary(RULE_RANGES.years);
const months = createRangeArbitrary(RULE_RANGES.months);
const age = createRangeArbitrary(RULE_RANGES.age);
const fee = createRangeArbitrary(RULE_RANGES.fee);
const monthlyIncome = createRangeArbitrary(RULE_RANGES.monthlyIncome);
const amount = createRangeArbitrary(RULE_RANGES.amount);
const yearlyRates = fc.array(percentage, { minLength: 1, maxLength: MAX_BAND_COUNT });
const isoDate = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

function createBandsArbitrary(limitRange: NumericRange) {
  const closedBands = fc.uniqueArray(
    fc.record({ upTo: createRangeArbitrary(limitRange), ratePct: percentage }),
    {
      maxLength: MAX_BAND_COUNT - 1,
      selector: ({ upTo }) => upTo,
    },
  );
  return fc
    .tuple(closedBands, percentage)
    .map(([bands, ratePct]) => [
      ...[...bands].sort((first, second) => first.upTo - second.upTo),
      { upTo: null, ratePct },
    ]);
}

const ltvTiers = fc
  .array(fc.tuple(percentage, percentage, percentage, percentage), { minLength: 1, maxLength: 4 })
  .map((tiers) =>
    tiers.map(([ltvPct, minCashPct, longTenureLtvPct, longTenureMinCashPct], loanCount) => ({
      loanCount,
      maxLtv: ltvPct / 100,
      minCashPct: Math.min(minCashPct, 100 - ltvPct),
      longTenureLtv: longTenureLtvPct / 100,
      longTenureMinCashPct: Math.min(longTenureMinCashPct, 100 - longTenureLtvPct),
    })),
  );

const absdRates = fc
  .tuple(
    ...residencySchema.options.map((residency) =>
      fc
        .array(percentage, { minLength: 1, maxLength: 6 })
        .map((rates) => rates.map((ratePct, index) => ({ residency, propertyIndex: index + 1, ratePct }))),
    ),
  )
  .map((rows) => rows.flat());

export const ruleSetArbitrary = fc.record<RuleSet>({
  effectiveFrom: isoDate,
  ltvTiers,
  hdbLtv: percentage.map((ltvPct) => ltvPct / 100),
  tdsrCap: ratioCap,
  msrCap: ratioCap,
  stressRateFloorPct: interestRate,
  hdbStressRateFloorPct: interestRate,
  variableIncomeWeightPct: percentage,
  unpledgedAssetWeightPct: percentage,
  assetAmortisationMonths: months,
  bankMaxTenure: years,
  hdbMaxTenure: years,
  ageTenureLimit: age,
  bankTenureCapYears: years,
  bankFlatTenureCapYears: years,
  bankMaturityAge: age,
  hdbOaRetainedPerMember: amount,
  hdbMinProceedsRetained: amount,
  hdbProceedsRetainedPct: percentage,
  leaseMinYears: years,
  leaseCoverageAge: age,
  bsdBands: createBandsArbitrary(RULE_RANGES.dutyBandLimit),
  absdRates,
  absdRefundMonths: months,
  absdRefundSeniorAge: age,
  ssdChangeDate: isoDate,
  ssdRatesPct: yearlyRates,
  earlierSsdRatesPct: yearlyRates,
  cpfRetirementAge: age,
  basicRetirementSum: amount,
  fullRetirementSum: amount,
  cpfSalaryCeiling: monthlyIncome,
  cpfOaRateBands: createBandsArbitrary(RULE_RANGES.age),
  mortgageDutyPct: percentage,
  mortgageDutyCap: fee,
  gstPct: percentage,
  bankLegalFees: fee,
  hdbLegalFees: fee,
  singleMinAge: age,
  singleIncomeCeiling: monthlyIncome,
  familyIncomeCeiling: monthlyIncome,
  extendedFamilyIncomeCeiling: monthlyIncome,
  extendedFamilyMinBuyers: createRangeArbitrary(RULE_RANGES.buyerCount),
  ecIncomeCeiling: monthlyIncome,
});
