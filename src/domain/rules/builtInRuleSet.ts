import type { RuleSet } from './ruleSet';

/** docs/rules.md gives the source of each value and the steps to update one. */
export const BUILT_IN_RULE_SET: RuleSet = {
  effectiveFrom: '2027-01-01',

  ltvTiers: [
    { loanCount: 0, maxLtv: 0.75, minCashPct: 5, longTenureLtv: 0.55, longTenureMinCashPct: 10 },
    { loanCount: 1, maxLtv: 0.45, minCashPct: 25, longTenureLtv: 0.25, longTenureMinCashPct: 25 },
    { loanCount: 2, maxLtv: 0.35, minCashPct: 25, longTenureLtv: 0.15, longTenureMinCashPct: 25 },
  ],
  hdbLtv: 0.75,

  tdsrCap: 0.55,
  msrCap: 0.3,
  stressRateFloorPct: 4,
  hdbStressRateFloorPct: 3,
  variableIncomeWeightPct: 70,
  unpledgedAssetWeightPct: 30,
  assetAmortisationMonths: 48,

  bankMaxTenure: 30,
  hdbMaxTenure: 25,
  ageTenureLimit: 65,
  bankTenureCapYears: 35,
  bankFlatTenureCapYears: 30,
  bankMaturityAge: 75,

  hdbOaRetainedPerMember: 20_000,
  hdbMinProceedsRetained: 25_000,
  hdbProceedsRetainedPct: 50,

  leaseMinYears: 20,
  leaseCoverageAge: 95,

  bsdBands: [
    { upTo: 180_000, ratePct: 1 },
    { upTo: 360_000, ratePct: 2 },
    { upTo: 1_000_000, ratePct: 3 },
    { upTo: 1_500_000, ratePct: 4 },
    { upTo: 3_000_000, ratePct: 5 },
    { upTo: null, ratePct: 6 },
  ],
  absdRates: [
    { residency: 'SC', propertyIndex: 1, ratePct: 0 },
    { residency: 'SC', propertyIndex: 2, ratePct: 20 },
    { residency: 'SC', propertyIndex: 3, ratePct: 30 },
    { residency: 'SPR', propertyIndex: 1, ratePct: 5 },
    { residency: 'SPR', propertyIndex: 2, ratePct: 30 },
    { residency: 'SPR', propertyIndex: 3, ratePct: 35 },
    { residency: 'FOREIGNER', propertyIndex: 1, ratePct: 60 },
  ],
  absdRefundMonths: 6,
  absdRefundSeniorAge: 55,

  ssdChangeDate: '2025-07-04',
  ssdRatesPct: [16, 12, 8, 4],
  earlierSsdRatesPct: [12, 8, 4],

  cpfRetirementAge: 55,
  basicRetirementSum: 114_100,
  fullRetirementSum: 228_200,
  cpfSalaryCeiling: 8_000,
  cpfOaRateBands: [
    { upTo: 35, ratePct: 23 },
    { upTo: 45, ratePct: 21 },
    { upTo: 50, ratePct: 19 },
    { upTo: 55, ratePct: 15 },
    { upTo: 60, ratePct: 12 },
    { upTo: 65, ratePct: 3.5 },
    { upTo: null, ratePct: 1 },
  ],

  mortgageDutyPct: 0.4,
  mortgageDutyCap: 500,
  gstPct: 9,
  bankLegalFees: 3_000,
  hdbLegalFees: 1_500,

  singleMinAge: 35,
  singleIncomeCeiling: 8_000,
  familyIncomeCeiling: 16_000,
  extendedFamilyIncomeCeiling: 24_000,
  extendedFamilyMinBuyers: 3,
  ecIncomeCeiling: 16_000,
};
