import { describeIneligibility } from '../../../components/describeEligibilityIssue';
import { formatFraction } from '../../../components/labels';
import { describeFirstShortfall } from '../../../components/schedule/describeShortfall';
import { determineRepayment, type LoanLimitKind, type Plan, type ServicingTest } from '../../../domain';
import { formatCount, formatMoney, formatPercent, formatRatio } from '../../../format/number';
import type { PlanState } from '../../../storage';
import type { ReportFigure, ReportSummary } from './report';

const BINDING_LIMIT_DETAILS: Record<LoanLimitKind, string> = {
  LTV: 'Set by the property’s value',
  TDSR: 'Set by income (TDSR)',
  MSR: 'Set by income (MSR)',
  AFTER_CPF: 'After your CPF is used',
};

function describeOutcome(plan: Plan): Pick<ReportSummary, 'headline' | 'reasons'> {
  const warning = describeIneligibility(plan) ?? describeFirstShortfall(plan);
  if (warning) return { headline: warning.title, reasons: [warning.message] };
  return { headline: 'You can pay the price, duties and fees when each is due.', reasons: [] };
}

function describeMaxPrice({ plan, getMaxPrice }: PlanState): ReportFigure {
  const label = 'Highest affordable price';
  const maxPrice = getMaxPrice();
  if (maxPrice === null) return { label, value: 'None', detail: 'With these inputs' };
  const difference = maxPrice - plan.price;
  const detail = `${formatMoney(Math.abs(difference))} ${difference > 0 ? 'above' : 'below'} this price`;
  return { label, value: maxPrice, detail: difference === 0 ? 'The same as this price' : detail };
}

function describeInstalment(plan: Plan): string {
  const repayment = determineRepayment(plan);
  if (!repayment) return 'No loan';
  const [firstStep, secondStep] = repayment.steps;
  return firstStep && secondStep
    ? `If paid out at once. In stages, it rises from ${formatMoney(firstStep.instalment)} to ${formatMoney(repayment.peakInstalment)}`
    : `${formatCount(plan.tenureYears, 'year')} at ${formatPercent(plan.ratePct)}`;
}

function describeCap({ cap }: ServicingTest): string {
  return `Limit ${formatFraction(cap)} of income`;
}

function describeMsr({ assessment: { msrTest }, msrPct, isMsrPassed }: Plan): ReportFigure {
  const label = 'Mortgage servicing ratio (MSR)';
  return msrTest
    ? { label, value: formatRatio(msrPct), detail: describeCap(msrTest), isPassed: isMsrPassed === true }
    : { label, value: 'Does not apply', detail: 'HDB flats and new ECs only' };
}

function listOtherFigures(plan: Plan): ReportFigure[] {
  const { tdsrTest, absdTerms } = plan.assessment;
  return [
    {
      label: 'Loan used',
      value: plan.loanAmount,
      detail: `Loan-to-value (LTV) ${formatPercent(plan.ltvPct, 0)}`,
    },
    {
      label: 'Total interest',
      value: plan.totalInterest,
      detail:
        plan.loanAmount > 0
          ? `Over ${formatCount(plan.tenureYears, 'year')} at ${formatPercent(plan.ratePct)}`
          : 'No loan',
    },
    { label: 'Minimum cash', value: plan.minCash, detail: 'Part of the downpayment' },
    { label: 'Cash required now', value: plan.cashRequiredNow, detail: 'Deposit and stamp duty' },
    {
      label: 'Total debt servicing ratio (TDSR)',
      value: formatRatio(plan.tdsrPct),
      detail: describeCap(tdsrTest),
      isPassed: plan.isTdsrPassed,
    },
    describeMsr(plan),
    { label: 'Buyer’s stamp duty (BSD)', value: plan.bsd, detail: `On ${formatMoney(plan.dutyBase)}` },
    {
      label: 'Additional buyer’s stamp duty (ABSD)',
      value: plan.absd,
      detail: `At ${formatPercent(absdTerms.ratePct)}`,
    },
  ];
}

export function buildSummary(planState: PlanState): ReportSummary {
  const { plan } = planState;
  return {
    status: plan.affordabilityStatus,
    ...describeOutcome(plan),
    mainFigures: [
      describeMaxPrice(planState),
      {
        label: 'Max loan',
        value: plan.maxLoan,
        detail: plan.tenureYears === 0 ? 'No tenure is possible' : BINDING_LIMIT_DETAILS[plan.bindingLimit],
      },
      { label: 'Monthly instalment', value: plan.monthlyInstalment, detail: describeInstalment(plan) },
    ],
    otherFigures: listOtherFigures(plan),
  };
}
