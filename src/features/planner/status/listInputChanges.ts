import type { Outcome, StageId } from '../../../domain';
import { formatCount, formatMoney } from '../../../format/number';

type DescribeInput = [label: string, formatValue: (outcome: Outcome) => string];

function getStageLabel({ plan }: Outcome, stageId: StageId): string {
  return plan.stages.find(({ id }) => id === stageId)?.label ?? '';
}

// These read the entered values. `describeInputs` shows derived ones, and omits a row that a change hides.
const HOUSEHOLD_INPUTS: DescribeInput[] = [
  ['Price', ({ input }) => formatMoney(input.property.price)],
  ['Valuation', ({ input }) => formatMoney(input.property.valuation ?? 0)],
  [
    'Loan amount',
    ({ input }) => (input.loan.isAmountManual ? formatMoney(input.loan.amount) : 'the maximum'),
  ],
  ['Tenure', ({ input }) => formatCount(input.loan.tenureYears, 'year')],
  ['Cash on hand', ({ input }) => formatMoney(input.funds.cash)],
  ['CPF top-up', ({ input }) => formatMoney(input.funds.cpfTopUp)],
  ['Sale money arrives by', (outcome) => getStageLabel(outcome, outcome.plan.assessment.cash.saleStageId)],
  [
    'Other funds arrive by',
    (outcome) => getStageLabel(outcome, outcome.plan.assessment.cash.otherFundsStageId),
  ],
];

/** Each value lists the buyers in order: "1 and 0". */
const BUYER_INPUTS: DescribeInput[] = [
  ['Properties owned', ({ input }) => input.buyers.map((buyer) => buyer.propertiesOwned).join(' and ')],
  ['Housing loans', ({ input }) => input.buyers.map((buyer) => buyer.housingLoansOutstanding).join(' and ')],
  [
    'Housing instalments',
    ({ input }) => input.buyers.map((buyer) => formatMoney(buyer.monthlyHousingDebt)).join(' and '),
  ],
];

/** "Tenure: 25 years → 24 years", for each input that a suggestion can change and that differs. */
export function listInputChanges(current: Outcome, suggested: Outcome): string[] {
  return [...BUYER_INPUTS, ...HOUSEHOLD_INPUTS]
    .filter(([, formatValue]) => formatValue(current) !== formatValue(suggested))
    .map(([label, formatValue]) => `${label}: ${formatValue(current)} → ${formatValue(suggested)}`);
}
