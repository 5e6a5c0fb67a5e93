import { omitAbsentItems } from '../../../components/omitAbsentItems';
import { describeDueDate } from '../../../components/stageText';
import type { Outcome, Plan, StageId, Suggestion } from '../../../domain';
import { formatDifference, formatMoney } from '../../../format/number';
import { listInputChanges } from './listInputChanges';

export interface SuggestionEffect {
  label: string;
  value: string;
  /** Signed, such as "+74,000". Empty where either amount does not exist. */
  difference: string;
}

export interface SuggestionText {
  title: string;
  /** Every input that applying it changes. */
  changes: string[];
  /** The reason to apply it. */
  benefit: string;
  /** Each main figure that it changes, for better or worse. */
  effects: SuggestionEffect[];
}

function describeStageDate({ stages }: Plan, stageId: StageId): string {
  const stage = stages.find(({ id }) => id === stageId);
  return stage ? describeDueDate(stage).toLowerCase() : '';
}

function describeAction({ kind, input, plan }: Suggestion, current: Outcome): string {
  switch (kind) {
    case 'MAX_LOAN':
      return 'Borrow the maximum';
    case 'TENURE':
      return `Borrow over ${input.loan.tenureYears} years`;
    case 'EARLIER_SALE':
      return `Get sale money by ${describeStageDate(plan, input.funds.saleStageId)}`;
    case 'EARLIER_OTHER_FUNDS':
      return `Get other funds by ${describeStageDate(plan, input.funds.otherFundsStageId)}`;
    case 'SELL_FIRST':
      return 'Sign the sale of your home first';
    case 'ADD_CASH':
      return `Add ${formatMoney(input.funds.cash - current.input.funds.cash)} in cash`;
    case 'MAX_PRICE':
      return `Buy at ${formatMoney(input.property.price)}`;
  }
}

function describeBenefit({ plan, maxPrice }: Suggestion, current: Outcome): string {
  const shortfallCut = current.plan.totalShortfall - plan.totalShortfall;
  if (shortfallCut === 0) {
    return current.maxPrice === null
      ? 'Brings a lower price within reach'
      : `Raises the highest price by ${formatMoney((maxPrice ?? 0) - current.maxPrice)}`;
  }
  return plan.totalShortfall === 0
    ? `Clears the ${formatMoney(shortfallCut)} shortfall`
    : `Cuts the shortfall by ${formatMoney(shortfallCut)}`;
}

/** null if the two amounts round to the same dollar. */
function describeEffect(
  label: string,
  previousAmount: number | null,
  amount: number | null,
): SuggestionEffect | null {
  if (amount === previousAmount) return null;
  if (amount === null) return { label, value: 'None', difference: '' };
  if (previousAmount === null) return { label, value: formatMoney(amount), difference: '' };
  const difference = Math.round(amount) - Math.round(previousAmount);
  return difference === 0
    ? null
    : { label, value: formatMoney(amount), difference: formatDifference(difference) };
}

export function describeSuggestion(suggestion: Suggestion, current: Outcome): SuggestionText {
  const { plan, maxPrice } = suggestion;
  return {
    title: describeAction(suggestion, current),
    changes: listInputChanges(current, suggestion),
    benefit: describeBenefit(suggestion, current),
    effects: omitAbsentItems([
      plan.totalShortfall > 0 &&
        describeEffect('Still short', current.plan.totalShortfall, plan.totalShortfall),
      describeEffect('Highest price', current.maxPrice, maxPrice),
      describeEffect('ABSD', current.plan.absd, plan.absd),
      describeEffect('Loan', current.plan.loanAmount, plan.loanAmount),
      describeEffect('Instalment', current.plan.monthlyInstalment, plan.monthlyInstalment),
      describeEffect('Interest', current.plan.totalInterest, plan.totalInterest),
    ]),
  };
}
