import type { Buyer } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';

/** The household's monthly Ordinary Account inflow, from each member's fixed salary and age. */
export function estimateCpfContribution(members: Buyer[], ruleSet: RuleSet): number {
  let contribution = 0;
  for (const { age, monthlyIncome } of members) {
    const band = ruleSet.cpfOaRateBands.find(({ upTo }) => upTo === null || age <= upTo);
    contribution += (Math.min(monthlyIncome, ruleSet.cpfSalaryCeiling) * (band?.ratePct ?? 0)) / 100;
  }
  return contribution;
}
