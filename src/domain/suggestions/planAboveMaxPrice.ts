import { calculatePlan } from '../plan/calculatePlan';
import { MAX_PRICE_STEP } from '../plan/findMaxPrice';
import type { Plan } from '../plan/plan';
import { repriceProperty } from '../profile/editPlanInput';
import { INPUT_RANGES } from '../profile/inputRanges';
import type { RuleSet } from '../rules/ruleSet';
import type { Outcome } from './outcome';

/**
 * The plan one step above `maxPrice`, or at the lowest price if `maxPrice` is null. Its first short stage is what
 * limits the price. Returns null at the top of the price range.
 */
export function calculatePlanAboveMaxPrice({ input, maxPrice }: Outcome, ruleSet: RuleSet): Plan | null {
  const price = maxPrice === null ? INPUT_RANGES.price.min : maxPrice + MAX_PRICE_STEP;
  if (price > INPUT_RANGES.price.max) return null;
  return calculatePlan({ ...input, property: repriceProperty(input.property, price) }, ruleSet);
}
