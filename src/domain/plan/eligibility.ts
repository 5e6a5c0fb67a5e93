import { calculateGrossIncome } from '../loan/income';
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
  | { kind: 'INCOME_ABOVE_CEILING'; income: number; ceiling: number }
  | { kind: 'BUYER_INCOME_ABOVE_GROUP_CEILING'; income: number; ceiling: number };

function isExtendedFamily(buyerCount: number, { isFlat, isSingle }: Purchase, ruleSet: RuleSet): boolean {
  return isFlat && !isSingle && buyerCount >= ruleSet.extendedFamilyMinBuyers;
}

/** null unless the purchase is a new subsidised home or uses an HDB loan. */
export function findIncomeCeiling(buyerCount: number, purchase: Purchase, ruleSet: RuleSet): number | null {
  if (!purchase.isSubsidised || !(purchase.isNew || purchase.isHdbLoan)) return null;
  if (!purchase.isFlat) return ruleSet.ecIncomeCeiling;
  if (purchase.isSingle) return ruleSet.singleIncomeCeiling;
  return isExtendedFamily(buyerCount, purchase, ruleSet)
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

  if (ceiling === null) return issues;
  if (grossIncome > ceiling) issues.push({ kind: 'INCOME_ABOVE_CEILING', income: grossIncome, ceiling });

  // HDB splits an extended family into two groups, each limited to `familyIncomeCeiling`. The inputs hold no
  // relationships, so the test is whether one buyer exceeds it, which fails every split.
  if (isExtendedFamily(buyers.length, purchase, ruleSet)) {
    const income = Math.max(...buyers.map(calculateGrossIncome));
    if (income > ruleSet.familyIncomeCeiling)
      issues.push({ kind: 'BUYER_INCOME_ABOVE_GROUP_CEILING', income, ceiling: ruleSet.familyIncomeCeiling });
  }
  return issues;
}
