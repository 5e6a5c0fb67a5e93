import { calculateTotalInterest, listDrawdowns } from '../loan/drawdowns';
import { calculateInstalment, MONTHS_PER_YEAR } from '../loan/instalment';
import { calculateServicingRatioPct, isServicingTestPassed } from '../loan/servicingRatio';
import type { PlanInput } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';
import { calculateCashRequiredNow } from '../schedule/stageTotals';
import { assessBuyers, type Assessment } from './assessment';
import { financePurchase, type Financing } from './financing';
import type { AffordabilityStatus, LoanLimitKind, Plan } from './plan';

function determineStatus(
  { eligibilityIssues }: Assessment,
  { totalShortfall }: Financing,
): AffordabilityStatus {
  if (eligibilityIssues.length > 0) return 'NOT_ELIGIBLE';
  return totalShortfall > 0 ? 'NOT_AFFORDABLE' : 'AFFORDABLE';
}

function findBindingLimit(
  { msrLimit, tdsrLimit }: Assessment,
  { maxLoan, ltvLimit }: Financing,
): LoanLimitKind {
  if (ltvLimit === maxLoan) return 'LTV';
  if (msrLimit === maxLoan) return 'MSR';
  return tdsrLimit === maxLoan ? 'TDSR' : 'AFTER_CPF';
}

export function calculatePlan(input: PlanInput, ruleSet: RuleSet): Plan {
  const assessment = assessBuyers(input, ruleSet);
  const financing = financePurchase(input, input.property, assessment, ruleSet);
  const { loanTerms, tdsrTest, msrTest } = assessment;
  const { loanAmount, stages } = financing;
  const { tenureYears } = loanTerms;
  const { ratePct } = input.loan;

  const monthCount = tenureYears * MONTHS_PER_YEAR;
  const stressInstalment = calculateInstalment(loanAmount, loanTerms.stressRatePct, monthCount);
  const drawdowns = listDrawdowns(stages, ratePct, tenureYears);

  return Object.assign(financing, {
    assessment,
    affordabilityStatus: determineStatus(assessment, financing),
    ltvLimitPct: loanTerms.ltvLimitPct,
    tdsrLimit: assessment.tdsrLimit,
    msrLimit: assessment.msrLimit,
    loanLimitAfterCpf: financing.hdbLoanLimit?.limit ?? null,
    bindingLimit: findBindingLimit(assessment, financing),
    isLoanCapped: input.loan.isAmountManual && input.loan.amount > loanAmount,
    ltvPct: (loanAmount * 100) / financing.lendingBase,
    tenureYears,
    ratePct,
    monthlyInstalment: calculateInstalment(loanAmount, ratePct, monthCount),
    stressInstalment,
    drawdowns,
    totalInterest: calculateTotalInterest(drawdowns, ratePct),
    tdsrPct: calculateServicingRatioPct(tdsrTest, stressInstalment),
    isTdsrPassed: isServicingTestPassed(tdsrTest, stressInstalment),
    msrPct: msrTest && calculateServicingRatioPct(msrTest, stressInstalment),
    isMsrPassed: msrTest && isServicingTestPassed(msrTest, stressInstalment),
    cashRequiredNow: calculateCashRequiredNow(stages),
  });
}
