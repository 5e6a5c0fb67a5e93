import { calculateInstalment, MONTHS_PER_YEAR } from '../loan/instalment';
import { calculateRequiredIncome } from '../loan/servicingRatio';
import type { Plan } from './plan';

/** The assessed monthly income at which TDSR and MSR allow `ltvLimit`; null unless income limits the loan. */
export function calculateIncomeForFullLtv(plan: Plan): number | null {
  const isIncomeBinding = plan.bindingLimit === 'TDSR' || plan.bindingLimit === 'MSR';
  if (!isIncomeBinding || plan.tenureYears === 0) return null;

  const { loanTerms, tdsrTest, msrTest } = plan.assessment;
  const stressInstalment = calculateInstalment(
    plan.ltvLimit,
    loanTerms.stressRatePct,
    plan.tenureYears * MONTHS_PER_YEAR,
  );
  return Math.max(
    calculateRequiredIncome(tdsrTest, stressInstalment),
    msrTest ? calculateRequiredIncome(msrTest, stressInstalment) : 0,
  );
}
