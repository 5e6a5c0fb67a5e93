import { isUpfrontStage, sumStages, type Plan, type Stage } from '../../domain';
import { formatMoney, formatPercent } from '../../format/number';
import { omitAbsentItems } from '../omitAbsentItems';
import { describeDueDate } from '../stageText';
import { describeLendingBase, describeLtvTier } from './explainMaxLoan';
import type { Explanation, ExplanationSource } from './explanation';

function describeMinCash(plan: Plan): string {
  const { purchase, loanTerms } = plan.assessment;
  if (plan.loanAmount === 0) return 'With no loan, there is no minimum cash downpayment.';
  if (purchase.isHdbLoan) return 'An HDB loan has no minimum cash downpayment.';
  return `A bank needs ${formatPercent(loanTerms.minCashPct)} of ${describeLendingBase(plan)} paid in cash, not CPF.`;
}

export function explainMinCash(source: ExplanationSource): Explanation {
  const { plan } = source;
  const valuationGap = plan.price - plan.lendingBase;
  const cpfLimitExcess = plan.requiredCash - plan.minCash - valuationGap;
  const rows = omitAbsentItems([
    { label: 'Minimum cash downpayment', value: plan.minCash },
    valuationGap > 0 && {
      label: 'Price above the valuation',
      value: valuationGap,
      detail: 'Neither CPF nor the loan may pay it',
    },
    cpfLimitExcess >= 1 && {
      label: 'Above the CPF limit',
      value: cpfLimitExcess,
      detail: 'The short lease limits the CPF that you may use',
    },
    { label: 'Least cash towards the price', value: plan.requiredCash, isTotal: true },
  ]);
  const hasBankLoan = plan.loanAmount > 0 && !plan.assessment.purchase.isHdbLoan;
  return {
    title: 'Minimum cash',
    value: plan.minCash,
    summary: describeMinCash(plan),
    rows: plan.requiredCash - plan.minCash >= 1 ? rows : [],
    notes: omitAbsentItems([
      hasBankLoan && describeLtvTier(source),
      'Deposits paid in cash count towards the minimum. Stamp duty and fees come on top.',
    ]),
  };
}

function describeUpfrontStage(stage: Stage, cpfMinimumBalance: number): string {
  return omitAbsentItems([
    describeDueDate(stage),
    stage.fromCpf >= 1 && `CPF pays ${formatMoney(stage.fromCpf)}`,
    stage.due.definition.isCpfBlocked && 'cash only',
    stage.due.cashFirst > 0 &&
      stage.fromCpf === 0 &&
      stage.cpfBalance > cpfMinimumBalance &&
      'CPF may pay instead',
    stage.isShort && `short by ${formatMoney(Math.max(1, stage.shortfall))}`,
  ]).join(' · ');
}

export function explainCashNow({ plan }: ExplanationSource): Explanation {
  const laterTotals = sumStages(plan.stages.filter((stage) => !isUpfrontStage(stage)));
  const laterCash = laterTotals.fromCash + laterTotals.shortfall;
  return {
    title: 'Cash required now',
    value: plan.cashRequiredNow,
    summary: 'The cash that secures the home and pays its stamp duty.',
    rows: [
      ...plan.stages.filter(isUpfrontStage).map((stage) => ({
        label: stage.label,
        value: stage.fromCash + stage.shortfall,
        detail: describeUpfrontStage(stage, plan.assessment.cpf.minimumBalance),
      })),
      { label: 'Total', value: plan.cashRequiredNow, isTotal: true },
    ],
    notes: [
      laterCash >= 1
        ? `Later payments take another ${formatMoney(laterCash)} in cash, before any instalment.`
        : 'Later payments take no more cash, apart from any instalments.',
    ],
  };
}
