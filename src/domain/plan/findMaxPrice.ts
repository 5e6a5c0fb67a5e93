import { repriceProperty } from '../profile/editPlanInput';
import { INPUT_RANGES } from '../profile/inputRanges';
import type { PlanInput } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';
import { assessBuyers } from './assessment';
import { financePurchase } from './financing';

export const MAX_PRICE_STEP = 1_000;

/** The highest multiple of `MAX_PRICE_STEP` in the price range that is affordable, or null if there is none. */
export function findMaxPrice(input: PlanInput, ruleSet: RuleSet): number | null {
  const assessment = assessBuyers(input, ruleSet);
  if (assessment.eligibilityIssues.length > 0) return null;

  // Bisection is valid because the shortfall does not fall as the price rises.
  let maxPrice: number | null = null;
  let lowIndex = INPUT_RANGES.price.min / MAX_PRICE_STEP;
  let highIndex = INPUT_RANGES.price.max / MAX_PRICE_STEP;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const property = repriceProperty(input.property, middleIndex * MAX_PRICE_STEP);
    if (financePurchase(input, property, assessment, ruleSet).totalShortfall === 0) {
      maxPrice = property.price;
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return maxPrice;
}
