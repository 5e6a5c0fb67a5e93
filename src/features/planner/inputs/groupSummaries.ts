import { describeProperty } from '../../../components/labels';
import { omitAbsentItems } from '../../../components/omitAbsentItems';
import type { Buyer, Residency } from '../../../domain';
import { formatCount, formatMoney, formatNumber, formatPercent } from '../../../format/number';
import type { PlanState } from '../../../storage';

const RESIDENCY_NOUNS: Record<Residency, string> = { SC: 'citizen', SPR: 'PR', FOREIGNER: 'foreigner' };

function describeResidencies(buyers: Buyer[]): string {
  const [residency, ...otherResidencies] = new Set(buyers.map((buyer) => buyer.residency));
  return formatCount(
    buyers.length,
    residency && otherResidencies.length === 0 ? RESIDENCY_NOUNS[residency] : 'buyer',
  );
}

export function summariseBuyers({ input, plan }: PlanState): string {
  return `${describeResidencies(input.buyers)} · ${formatMoney(plan.assessment.income.grossIncome)} a month`;
}

export function summariseProperty({ input }: PlanState): string {
  return `${describeProperty(input)} · ${formatMoney(input.property.price)}`;
}

export function summariseLoan({ plan }: PlanState): string {
  if (plan.loanAmount === 0) return 'No loan';
  const lender = plan.assessment.purchase.isHdbLoan ? 'HDB' : 'Bank';
  return `${lender} · ${formatCount(plan.tenureYears, 'year')} at ${formatPercent(plan.ratePct)}`;
}

export function summariseFunds({ plan }: PlanState): string {
  const { cash, cpf } = plan.assessment;
  const totalCash = cash.openingBalance + cash.saleProceeds + cash.otherFunds;
  const totalCpf = cpf.openingBalance + cpf.usableRefund + cpf.grants;
  return omitAbsentItems([
    `Cash ${formatNumber(totalCash)}`,
    totalCpf > 0 && `${cpf.grants > 0 ? 'CPF and grants' : 'CPF'} ${formatNumber(totalCpf)}`,
  ]).join(' · ');
}

export function summariseCosts({ plan }: PlanState): string {
  const costs = plan.charges.filter(
    ({ kind }) => kind === 'LEGAL_FEES' || kind === 'AGENT_FEE' || kind === 'OTHER_COSTS',
  );
  return `${formatMoney(costs.reduce((sum, { amount }) => sum + amount, 0))} in fees and costs`;
}
