import type { Purchase } from '../profile/purchase';
import { floorYears } from '../rounding';
import type { RuleSet } from '../rules/ruleSet';

export interface TenureLimit {
  years: number;
  /** `LENDER` is the lender's own cap. */
  reason: 'LENDER' | 'AGE' | 'LEASE';
}

function pickShorterLimit(first: TenureLimit, second: TenureLimit): TenureLimit {
  return second.years < first.years ? second : first;
}

/** The longest tenure that the lender offers at any LTV. */
export function findTenureLimit(purchase: Purchase, age: number, ruleSet: RuleSet): TenureLimit {
  if (!purchase.isHdbLoan) {
    return pickShorterLimit(
      {
        years: purchase.isFlat ? ruleSet.bankFlatTenureCapYears : ruleSet.bankTenureCapYears,
        reason: 'LENDER',
      },
      { years: floorYears(ruleSet.bankMaturityAge - age), reason: 'AGE' },
    );
  }
  const limit = pickShorterLimit(
    { years: ruleSet.hdbMaxTenure, reason: 'LENDER' },
    { years: floorYears(ruleSet.ageTenureLimit - age), reason: 'AGE' },
  );
  if (purchase.remainingLeaseYears === null) return limit;
  return pickShorterLimit(limit, {
    years: floorYears(purchase.remainingLeaseYears - ruleSet.leaseMinYears),
    reason: 'LEASE',
  });
}
