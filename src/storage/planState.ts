import { calculatePlan, findMaxPrice, type Plan, type PlanInput, type RuleSet } from '../domain';

/** Computed once per input and rule set, and shared by every subscriber. */
export interface PlanState {
  input: PlanInput;
  ruleSet: RuleSet;
  plan: Plan;
  /** Runs `findMaxPrice` on the first call only. */
  getMaxPrice(): number | null;
}

export function createPlanState(input: PlanInput, ruleSet: RuleSet): PlanState {
  let maxPrice: number | null | undefined;
  return {
    input,
    ruleSet,
    plan: calculatePlan(input, ruleSet),
    getMaxPrice() {
      if (maxPrice === undefined) maxPrice = findMaxPrice(input, ruleSet);
      return maxPrice;
    },
  };
}
