import type { PlanInput } from '../profile/planInput';
import type { Purchase } from '../profile/purchase';
import { convertFractionToPct, floorYears, YEAR_EPSILON } from '../rounding';
import type { RuleSet } from '../rules/ruleSet';
import { findTenureLimit, type TenureLimit } from './tenure';

/** Why a bank loan falls in the long-tenure tier. */
type LongTenureReason = 'TENURE' | 'AGE';

export interface LoanTerms {
  /** The entered tenure, cut to `tenureLimit`. */
  tenureYears: number;
  tenureLimit: TenureLimit;
  /** The longest tenure that keeps the full LTV. */
  fullLtvTenureYears: number;
  /** The highest count among the buyers. */
  housingLoanCount: number;
  longTenureReason: LongTenureReason | null;
  ltvLimitPct: number;
  minCashPct: number;
  stressRatePct: number;
}

function findLtvTier(housingLoanCount: number, { ltvTiers }: RuleSet) {
  return ltvTiers.reduce((match, tier) => (tier.loanCount <= housingLoanCount ? tier : match));
}

export function determineLoanTerms(
  { buyers, loan }: PlanInput,
  purchase: Purchase,
  age: number,
  leaseFactor: number,
  ruleSet: RuleSet,
): LoanTerms {
  const tenureLimit = findTenureLimit(purchase, age, ruleSet);
  const tenureYears = Math.min(loan.tenureYears, tenureLimit.years);
  const housingLoanCount = buyers.reduce((count, buyer) => Math.max(count, buyer.housingLoansOutstanding), 0);

  if (purchase.isHdbLoan) {
    return {
      tenureYears,
      tenureLimit,
      fullLtvTenureYears: tenureLimit.years,
      housingLoanCount,
      longTenureReason: null,
      ltvLimitPct: convertFractionToPct(ruleSet.hdbLtv) * leaseFactor,
      minCashPct: 0,
      stressRatePct: Math.max(loan.ratePct, ruleSet.hdbStressRateFloorPct),
    };
  }

  const standardTenureYears = purchase.isFlat ? ruleSet.hdbMaxTenure : ruleSet.bankMaxTenure;
  let longTenureReason: LongTenureReason | null = null;
  if (tenureYears > standardTenureYears) longTenureReason = 'TENURE';
  else if (age + tenureYears > ruleSet.ageTenureLimit + YEAR_EPSILON) longTenureReason = 'AGE';

  const tier = findLtvTier(housingLoanCount, ruleSet);
  return {
    tenureYears,
    tenureLimit,
    fullLtvTenureYears: Math.min(
      standardTenureYears,
      floorYears(ruleSet.ageTenureLimit - age),
      tenureLimit.years,
    ),
    housingLoanCount,
    longTenureReason,
    ltvLimitPct: convertFractionToPct(longTenureReason ? tier.longTenureLtv : tier.maxLtv),
    minCashPct: longTenureReason ? tier.longTenureMinCashPct : tier.minCashPct,
    stressRatePct: Math.max(loan.ratePct, ruleSet.stressRateFloorPct),
  };
}
