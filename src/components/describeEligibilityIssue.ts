import type { EligibilityIssue, Plan } from '../domain';
import { formatMoney } from '../format/number';
import type { Warning } from './schedule/describeShortfall';

interface EligibilityText {
  reason: string;
  /** The inputs that decide it, by their labels in the Planner. */
  decidingInput: string;
}

export function describeEligibilityIssue(issue: EligibilityIssue): EligibilityText {
  switch (issue.kind) {
    case 'FOREIGNER_BUYS_SUBSIDISED':
      return { reason: 'A foreigner can’t buy an HDB flat or a new EC.', decidingInput: 'Residency' };
    case 'NO_CITIZEN_FOR_NEW_HOME':
      return {
        reason: 'A new flat or a new EC needs at least one citizen buyer.',
        decidingInput: 'Residency',
      };
    case 'NO_CITIZEN_FOR_HDB_LOAN':
      return {
        reason: 'An HDB loan needs at least one citizen buyer.',
        decidingInput: 'Residency, or a bank loan',
      };
    case 'SINGLE_BUYS_NEW_EC':
      return {
        reason: 'A single buyer can’t buy a new EC alone.',
        decidingInput: 'Applying with family, or a second buyer',
      };
    case 'SINGLE_NOT_CITIZEN':
      return {
        reason: 'A single buyer of an HDB flat must be a citizen.',
        decidingInput: 'Residency, or Applying with family',
      };
    case 'SINGLE_BELOW_MIN_AGE':
      return {
        reason: `A single buyer of an HDB flat must be ${issue.minAge} or older.`,
        decidingInput: 'Age, or Applying with family',
      };
    case 'INCOME_ABOVE_CEILING':
      return {
        reason: `Household income of ${formatMoney(issue.income)} a month is above the ${formatMoney(issue.ceiling)} ceiling.`,
        decidingInput: 'Monthly income and Variable income',
      };
    case 'BUYER_INCOME_ABOVE_GROUP_CEILING':
      return {
        reason: `HDB splits an extended family into two groups, each with a ${formatMoney(issue.ceiling)} ceiling. One buyer alone earns ${formatMoney(issue.income)} a month.`,
        decidingInput: 'Monthly income and Variable income',
      };
  }
}

/** null for an eligible purchase. */
export function describeIneligibility({ assessment: { eligibilityIssues } }: Plan): Warning | null {
  if (eligibilityIssues.length === 0) return null;
  const reasons = eligibilityIssues.map((issue) => describeEligibilityIssue(issue).reason);
  return { title: 'You can’t make this purchase.', message: reasons.join(' ') };
}
