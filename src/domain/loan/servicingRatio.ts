import { DOLLAR_EPSILON, floorDollars } from '../rounding';

/** One income test. TDSR counts all debts; MSR counts housing debts. */
export interface ServicingTest {
  /** A fraction of `income`. */
  cap: number;
  income: number;
  debt: number;
}

/** The loan that the income left under the cap repays. `annuityFactor` is at the stress rate. */
export function calculateServicingLimit({ cap, income, debt }: ServicingTest, annuityFactor: number): number {
  return floorDollars((cap * income - debt) * annuityFactor);
}

/** null with no income. */
export function calculateServicingRatioPct(
  { income, debt }: ServicingTest,
  stressInstalment: number,
): number | null {
  return income > 0 ? ((stressInstalment + debt) * 100) / income : null;
}

export function isServicingTestPassed(
  { cap, income, debt }: ServicingTest,
  stressInstalment: number,
): boolean {
  return income > 0 && stressInstalment + debt <= cap * income + DOLLAR_EPSILON;
}

/** The least whole-dollar income at which `stressInstalment` passes. */
export function calculateRequiredIncome({ cap, debt }: ServicingTest, stressInstalment: number): number {
  return Math.ceil((stressInstalment + debt) / cap - DOLLAR_EPSILON);
}
