import {
  buildFundsFlow,
  calculateUnusedGrants,
  type FundsAmounts,
  type FundsFlow,
  type FundsMovement,
  type FundsMovementKind,
  type Plan,
  type StageFlow,
} from '../../domain';
import { formatDifference, formatMoney, formatNumber } from '../../format/number';
import { omitAbsentItems } from '../omitAbsentItems';
import { describeDueDate } from '../stageText';
import type { Table, TableGroup, TableRow } from './table';

const MOVEMENT_LABELS: Record<FundsMovementKind, string> = {
  CPF_TOP_UP: 'CPF top-up',
  CPF_WITHDRAWAL: 'CPF withdrawal',
  SALE_PROCEEDS: 'Sale proceeds',
  CPF_REFUND: 'CPF refund',
  RETIREMENT_TRANSFER: 'To Retirement Account',
  OTHER_FUNDS: 'Other funds',
  CPF_SAVINGS: 'CPF contributions',
  GRANTS: 'Housing grants',
  EXTRA_CASH: 'Extra cash needed',
  PAYMENT: 'Payment',
};

function formatChange(amount: number): string {
  return amount === 0 ? '' : formatDifference(amount);
}

function describeMovement({ kind, cash, cpf }: FundsMovement): TableRow {
  const isPaidByLoan = kind === 'PAYMENT' && cash === 0 && cpf === 0;
  return {
    label: isPaidByLoan ? 'Paid by the loan' : MOVEMENT_LABELS[kind],
    cells: [formatChange(cash), formatChange(cpf)],
    emphasis: kind === 'EXTRA_CASH' ? 'danger' : undefined,
  };
}

function describeBalances(label: string, { cash, cpf }: FundsAmounts): TableRow {
  return { label, cells: [formatNumber(cash), formatNumber(cpf)], emphasis: 'total' };
}

function describeOpening({ enteredBalances, transfers, openingBalances }: FundsFlow): TableGroup {
  const transferRows = [
    { ...describeBalances('You have', enteredBalances), emphasis: undefined },
    ...transfers.map(describeMovement),
  ];
  return {
    title: 'Before you start',
    rows: [
      ...(transfers.length > 0 ? transferRows : []),
      describeBalances('Opening balance', openingBalances),
    ],
  };
}

function describeStageFlow({ stage, movements }: StageFlow): TableGroup {
  // An edited rule set can leave the stamp duty stage with nothing to pay.
  const visibleMovements = movements.filter(({ kind }) => kind !== 'PAYMENT' || stage.amount > 0);
  return {
    title: stage.label,
    subtitle: describeDueDate(stage),
    rows: [
      ...visibleMovements.map(describeMovement),
      describeBalances('Balance', { cash: stage.cashBalance, cpf: stage.cpfBalance }),
    ],
  };
}

export function describeFundsFlow(plan: Plan): Table {
  const fundsFlow = buildFundsFlow(plan);
  return {
    labelHeading: 'In S$',
    labelWidthEm: 9.5,
    cellHeadings: ['Cash', 'CPF'],
    groups: [describeOpening(fundsFlow), ...fundsFlow.stageFlows.map(describeStageFlow)],
  };
}

function describeSetAside({ assessment: { cpf } }: Plan): string | null {
  if (cpf.minimumBalance === 0) return null;
  const reason =
    cpf.retirementSetAside === cpf.minimumBalance
      ? 'an owner of another property must first set aside the Basic Retirement Sum'
      : 'you chose to keep it';
  return `The first ${formatMoney(cpf.minimumBalance)} of CPF is not used: ${reason}.`;
}

export function listFundsNotes(plan: Plan): string[] {
  const { cpf, purchase } = plan.assessment;
  const unusedGrants = calculateUnusedGrants(plan);
  return omitAbsentItems([
    describeSetAside(plan),
    cpf.refundToRetirementAccount > 0 &&
      `${formatMoney(cpf.refundToRetirementAccount)} of the CPF refund goes to the Retirement Account, and can’t pay for this home.`,
    unusedGrants >= 1 &&
      `${formatMoney(unusedGrants)} of your grants is not used. Grants pay only the part of the price that is left after the loan and any cash-only payment.`,
    plan.stages.some(({ cpfSavings }) => cpfSavings > 0) &&
      `CPF contributions add ${formatMoney(cpf.netContribution)} a month${plan.loanAmount > 0 ? ', until the instalments start' : ''}.`,
    purchase.members.length > 0 && cpf.leaseFactor === 0 && 'The lease is too short for CPF to pay anything.',
    purchase.members.length > 0 ? 'CPF is the Ordinary Account.' : 'Foreigners have no CPF.',
    'Each figure is rounded on its own, so a balance may differ from its rows by S$1.',
  ]);
}
