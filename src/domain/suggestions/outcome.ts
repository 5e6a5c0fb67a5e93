import { calculatePlan } from '../plan/calculatePlan';
import { findMaxPrice } from '../plan/findMaxPrice';
import type { Plan } from '../plan/plan';
import type { PlanInput } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';

export interface Outcome {
  input: PlanInput;
  plan: Plan;
  maxPrice: number | null;
}

export function calculateOutcome(input: PlanInput, ruleSet: RuleSet): Outcome {
  return { input, plan: calculatePlan(input, ruleSet), maxPrice: findMaxPrice(input, ruleSet) };
}

/** A sort comparator that puts the lower shortfall first. */
export function compareShortfalls(first: Outcome, second: Outcome): number {
  return first.plan.totalShortfall - second.plan.totalShortfall;
}

/** A sort comparator that puts the higher `maxPrice` first. */
export function compareMaxPrices(first: Outcome, second: Outcome): number {
  return (second.maxPrice ?? 0) - (first.maxPrice ?? 0);
}

/** A sort comparator that puts the lower shortfall first, and on a tie the higher `maxPrice`. */
export function compareOutcomes(first: Outcome, second: Outcome): number {
  return compareShortfalls(first, second) || compareMaxPrices(first, second);
}
