import type { PlanInput } from '../profile/planInput';
import type { Purchase } from '../profile/purchase';
import type { RuleSet } from '../rules/ruleSet';

export type EligibilityIssue =
  | { kind: 'FOREIGNER_BUYS_SUBSIDISED' }
  | { kind: 'NO_CITIZEN_FOR_NEW_HOME' }
  | { kind: 'NO_CITIZEN_FOR_HDB_LOAN' }
  | { kind: 'SINGLE_BUYS_NEW_EC' }
  | { kind: 'SINGLE_NOT_CITIZEN' }
  | { kind: 'SINGLE_BELOW_MIN_AGE'; minAge: number }
  | { kind: 'INCOME_ABOVE_CEILING'; income: number; ceiling: number };

/** null unless the purchase is a new subsidised home or uses an HDB loan. */
export function findIncomeCeiling(buyerCount: number, purchase: Purchase, ruleSet: RuleSet): number | null {
  if (!purchase.isSubsidised || !(purchase.isNew || purchase.isHdbLoan)) return null;
  if (!purchase.isFlat) return ruleSet.ecIncomeCeiling;
  if (purchase.isSingle) return ruleSet.singleIncomeCeiling;
  return buyerCount >= ruleSet.extendedFamilyMinBuyers
    ? ruleSet.extendedFamilyIncomeCeiling
    : ruleSet.familyIncomeCeiling;
}

export function listEligibilityIssues(
  { buyers }: PlanInput,
  purchase: Purchase,
  grossIncome: number,
  ceiling: number | null,
  ruleSet: RuleSet,
): EligibilityIssue[] {
  const issues: EligibilityIssue[] = [];
  if (!purchase.isSubsidised) return issues;
  const { isFlat, isNew, isHdbLoan, isSingle, hasCitizen } = purchase;

  if (purchase.members.length < buyers.length) issues.push({ kind: 'FOREIGNER_BUYS_SUBSIDISED' });
  if (!hasCitizen && isNew) issues.push({ kind: 'NO_CITIZEN_FOR_NEW_HOME' });
  if (!hasCitizen && isHdbLoan) issues.push({ kind: 'NO_CITIZEN_FOR_HDB_LOAN' });

  if (isSingle && !isFlat) issues.push({ kind: 'SINGLE_BUYS_NEW_EC' });
  if (isSingle && isFlat && !hasCitizen) issues.push({ kind: 'SINGLE_NOT_CITIZEN' });
  if (isSingle && isFlat && buyers.some(({ age }) => age < ruleSet.singleMinAge)) {
    issues.push({ kind: 'SINGLE_BELOW_MIN_AGE', minAge: ruleSet.singleMinAge });
  }

  if (ceiling !== null && grossIncome > ceiling) {
    issues.push({ kind: 'INCOME_ABOVE_CEILING', income: grossIncome, ceiling });
  }
  return issues;
}
