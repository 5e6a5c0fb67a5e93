import {
  buildAmortisationSchedule,
  determineRepayment,
  groupAmortisationByYear,
  splitInstalment,
  type AmortisationMonth,
  type AmortisationYear,
  type Plan,
  type Repayment,
} from '../../domain';
import { formatCount, formatDifference, formatMoney, formatNumber, formatPercent } from '../../format/number';
import { describeCpfCap } from '../explanations/describeCpfCap';
import { omitAbsentItems } from '../omitAbsentItems';
import { describeDueDate } from '../stageText';
import type { Payment } from './describePayments';
import type { Table, TableRow, TitledTable } from './table';

export interface Instalments {
  /** The highest instalment and its split, as an entry of the timeline. */
  payment: Payment;
  /** Introduces `payment.amount`: "Every month for 25 years at 2.6%". */
  headline: string;
  /** null unless the loan is paid out in several drawdowns. */
  steps: TitledTable | null;
  rateRises: TitledTable;
  years: AmortisationYear[];
  /** One row for each of `years`. */
  yearTable: Table;
  yearNote: string;
  loanAmount: number;
  totalInterest: number;
}

export function describeRepaymentPeriod(
  label: string,
  { principal, interest, balance }: AmortisationMonth | AmortisationYear,
): TableRow {
  return { label, cells: [principal, interest, balance].map(formatNumber) };
}

function describeSteps({ steps }: Repayment, plan: Plan): TitledTable | null {
  if (steps.length === 1) return null;
  const rows = steps.map(({ drawdown: { stage, amount }, instalment }) => ({
    label: stage.label,
    detail: describeDueDate(stage),
    cells: [formatNumber(amount), formatNumber(instalment)],
  }));
  return {
    title: 'As the home is built',
    table: {
      labelHeading: 'Stage',
      labelWidthEm: 9,
      cellHeadings: ['Paid out', 'Instalment'],
      groups: [{ rows }],
    },
    note:
      `Paid out at once, the loan would cost ${formatMoney(plan.monthlyInstalment)} a month, as the summary shows. ` +
      'Later parts are repaid over fewer months, so the instalment ends higher. The dates are estimates.',
  };
}

function describeRateRises({ peakInstalment, rateRises }: Repayment, plan: Plan): Table {
  const rows = [
    { label: formatPercent(plan.ratePct), detail: 'Your rate', cells: [formatNumber(peakInstalment), ''] },
    ...rateRises.map((rise) => ({
      label: formatPercent(rise.ratePct),
      detail: `Up ${formatCount(rise.risePct, 'point')}`,
      // The difference of the rounded instalments, so that each row adds up as shown.
      cells: [
        formatNumber(rise.peakInstalment),
        formatDifference(Math.round(rise.peakInstalment) - Math.round(peakInstalment)),
      ],
    })),
  ];
  return { labelHeading: 'Rate', labelWidthEm: 6, cellHeadings: ['Instalment', 'Extra'], groups: [{ rows }] };
}

function describeMonthlyPayment(repayment: Repayment, paymentCount: number, plan: Plan): Payment {
  const { firstPaymentMonth, steps, peakInstalment } = repayment;
  const [firstStep, secondStep] = steps;
  const { purchase } = plan.assessment;
  const split = splitInstalment(peakInstalment, plan);
  return {
    title: 'Monthly instalments',
    subtitle: `From ${purchase.isNew ? 'about ' : ''}month ${firstPaymentMonth} · ${formatCount(paymentCount, 'payment')}`,
    amount: peakInstalment,
    parts: [],
    funding: split,
    shortfall: null,
    notes: omitAbsentItems([
      firstStep && secondStep
        ? `The instalment starts at ${formatMoney(firstStep.instalment)} and rises to this as the loan is paid out.`
        : null,
      describeCpfCap(split),
    ]),
  };
}

/** null with no loan. */
export function describeInstalments(plan: Plan): Instalments | null {
  const repayment = determineRepayment(plan);
  if (!repayment) return null;
  const months = buildAmortisationSchedule(plan);
  const years = groupAmortisationByYear(months);
  const steps = describeSteps(repayment, plan);
  const rateText = formatPercent(plan.ratePct);
  return {
    payment: describeMonthlyPayment(repayment, months.length, plan),
    headline: steps
      ? `Highest monthly instalment, at ${rateText}`
      : `Every month for ${formatCount(plan.tenureYears, 'year')} at ${rateText}`,
    steps,
    rateRises: { title: 'If rates rise', table: describeRateRises(repayment, plan) },
    years,
    yearTable: {
      labelHeading: 'Year',
      labelWidthEm: 4.6,
      cellHeadings: ['Principal', 'Interest', 'Balance'],
      groups: [{ rows: years.map((year) => describeRepaymentPeriod(String(year.yearNumber), year)) }],
    },
    yearNote: `Year 1 starts with the first instalment, and the rate stays at ${rateText}.${steps ? ' The balance rises while the loan is paid out.' : ''}`,
    loanAmount: plan.loanAmount,
    totalInterest: plan.totalInterest,
  };
}
