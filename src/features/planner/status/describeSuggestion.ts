import { keepPresent } from '../../../components/explanations/explanation';
import { describeDueDate } from '../../../components/stageText';
import type { Outcome, Plan, StageId, Suggestion } from '../../../domain';
import { formatMoney } from '../../../format/number';
import { listInputChanges } from './listInputChanges';

export interface SuggestionText {
  title: string;
  /** Every input that applying it changes. */
  changes: string[];
  /** The reason to apply it. */
  benefit: string;
  /** Its other effects, good or bad. */
  effects: string[];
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
      return `Get the sale money by ${describeStageDate(plan, input.funds.saleStageId)}`;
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

/** "up S$5,000 to S$80,000", or null if the two amounts round to the same dollar. */
function describeMovement(previousAmount: number, amount: number): string | null {
  const difference = Math.round(amount) - Math.round(previousAmount);
  if (difference === 0) return null;
  return `${difference > 0 ? 'up' : 'down'} ${formatMoney(Math.abs(difference))} to ${formatMoney(amount)}`;
}

function describeFigure(label: string, previousAmount: number, amount: number): string | null {
  const movement = describeMovement(previousAmount, amount);
  return movement && `${label} ${movement}`;
}

function describeShortfallEffect(previousShortfall: number, shortfall: number): string | null {
  if (shortfall === 0 && previousShortfall > 0)
    return `Clears the ${formatMoney(previousShortfall)} shortfall`;
  return describeFigure('Shortfall', previousShortfall, shortfall);
}

function describeMaxPriceEffect(previousMaxPrice: number | null, maxPrice: number | null): string | null {
  if (maxPrice === previousMaxPrice) return null;
  if (maxPrice === null) return 'No price is affordable';
  if (previousMaxPrice === null) return `Highest price becomes ${formatMoney(maxPrice)}`;
  return describeFigure('Highest price', previousMaxPrice, maxPrice);
}

export function describeSuggestion(suggestion: Suggestion, current: Outcome): SuggestionText {
  const { plan, maxPrice } = suggestion;
  const [benefit = '', ...effects] = keepPresent([
    describeShortfallEffect(current.plan.totalShortfall, plan.totalShortfall),
    describeMaxPriceEffect(current.maxPrice, maxPrice),
    describeFigure('ABSD', current.plan.absd, plan.absd),
    describeFigure('Loan', current.plan.loanAmount, plan.loanAmount),
    describeFigure('Instalment', current.plan.monthlyInstalment, plan.monthlyInstalment),
    describeFigure('Interest', current.plan.totalInterest, plan.totalInterest),
  ]);
  return {
    title: describeAction(suggestion, current),
    changes: listInputChanges(current, suggestion),
    benefit,
    effects,
  };
}
