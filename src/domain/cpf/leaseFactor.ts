import type { Buyer } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';

/** The share, from 0 to 1, of the usual CPF use and HDB loan that a short lease allows. */
export function calculateLeaseFactor(
  remainingLeaseYears: number | null,
  buyers: Buyer[],
  ruleSet: RuleSet,
): number {
  if (remainingLeaseYears === null) return 1;
  if (remainingLeaseYears <= ruleSet.leaseMinYears) return 0;
  const yearsToCover = ruleSet.leaseCoverageAge - Math.min(...buyers.map((buyer) => buyer.age));
  if (remainingLeaseYears >= yearsToCover) return 1;
  return (remainingLeaseYears - ruleSet.leaseMinYears) / (yearsToCover - ruleSet.leaseMinYears);
}
