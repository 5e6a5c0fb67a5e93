import {
  calculateReimbursableDuty,
  getClosingBalances,
  sumStages,
  type Plan,
  type Stage,
  type StageId,
} from '../../domain';
import { formatMoney, formatPercent } from '../../format/number';
import type { Funding } from '../funding';
import { CHARGE_LABELS } from '../labels';
import { omitAbsentItems } from '../omitAbsentItems';
import { describeDueDate } from '../stageText';
import { describeShortfall, type Warning } from './describeShortfall';

export interface PaymentPart {
  label: string;
  amount: number;
}

/** One entry of the timeline: a stage, or the monthly instalments. */
export interface Payment {
  title: string;
  subtitle: string;
  amount: number;
  /** Empty where the payment has one part, which `subtitle` then names. */
  parts: PaymentPart[];
  funding: Funding;
  shortfall: Warning | null;
  notes: string[];
}

const NEW_LAUNCH_NOTES: Partial<Record<StageId, string>> = {
  COMPLETION: 'TOP is the Temporary Occupation Permit, which lets you move in.',
  STATUTORY_COMPLETION: 'CSC is the Certificate of Statutory Completion.',
};

function describePricePart({ due: { definition } }: Stage): string {
  const { pricePct, priceAmount } = definition;
  if (pricePct === null) return 'Balance of price';
  if (pricePct === 0) return 'Part of price';
  return `${formatPercent(pricePct)} of price${priceAmount < 0 ? ', less booking fee' : ''}`;
}

function listParts(stage: Stage, { charges }: Plan): PaymentPart[] {
  return [
    { label: describePricePart(stage), amount: stage.due.pricePayment },
    ...charges
      .filter(({ stageId }) => stageId === stage.id)
      .map(({ kind, amount }) => ({ label: CHARGE_LABELS[kind], amount })),
  ].filter(({ amount }) => amount > 0);
}

function describeDutyAndCpf(stage: Stage, plan: Plan): string | null {
  if (stage.fromCpf > 0) {
    const solicitor = plan.assessment.purchase.isNew ? 'your solicitor' : 'HDB or your private solicitor';
    return `CPF pays this directly only if ${solicitor} applies in time. If not, you pay in cash first.`;
  }
  const reimbursableDuty = calculateReimbursableDuty(plan);
  if (reimbursableDuty === null || stage.amount === 0) return null;
  return reimbursableDuty >= 1
    ? `The CPF left at completion could pay back ${formatMoney(reimbursableDuty)} of this.`
    : 'No spare CPF is left at completion to pay back this cash.';
}

function describeStage(stage: Stage, plan: Plan): Payment {
  const parts = listParts(stage, plan);
  const hasOnePart = parts.length === 1;
  const { fromGrants } = stage.due;
  return {
    title: stage.label,
    subtitle: [describeDueDate(stage), ...(hasOnePart ? parts.map(({ label }) => label) : [])].join(' · '),
    amount: stage.amount,
    parts: hasOnePart ? [] : parts,
    funding: stage,
    shortfall: describeShortfall(stage, plan),
    notes: omitAbsentItems([
      fromGrants > 0 && `CPF includes ${formatMoney(fromGrants)} of housing grants.`,
      stage.id === 'STAMP_DUTY' && describeDutyAndCpf(stage, plan),
      plan.assessment.purchase.route === 'NEW_LAUNCH' && (NEW_LAUNCH_NOTES[stage.id] ?? null),
    ]),
  };
}

export function describeStages(plan: Plan): Payment[] {
  return plan.stages.map((stage) => describeStage(stage, plan));
}

function describeClosingBalances(plan: Plan): string {
  const { cash, cpf } = getClosingBalances(plan);
  const cpfText = plan.assessment.purchase.members.length > 0 ? ` and ${formatMoney(cpf)} in CPF` : '';
  return `That leaves you ${formatMoney(cash)} in cash${cpfText}.`;
}

export function describeTotalPayment(plan: Plan): Payment {
  const totals = sumStages(plan.stages);
  return {
    title: 'Total',
    subtitle: plan.totalInterest > 0 ? 'Before loan interest' : 'Price, duties and fees',
    amount: totals.amount,
    parts: [
      { label: 'Price', amount: plan.price },
      ...plan.charges.map(({ kind, amount }) => ({ label: CHARGE_LABELS[kind], amount })),
    ],
    funding: totals,
    shortfall: null,
    notes: plan.totalShortfall === 0 ? [describeClosingBalances(plan)] : [],
  };
}

export function describeStageDates({ assessment: { purchase } }: Plan): string {
  return purchase.isNew
    ? 'Day 0 is the day you book. Dates that follow construction are estimates.'
    : 'Day 0 is the day you pay the option fee. Your contract sets the exact dates.';
}
