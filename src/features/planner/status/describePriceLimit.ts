import { LOAN_CAP_REASONS } from '../../../components/labels';
import { omitAbsentItems } from '../../../components/omitAbsentItems';
import { describeShortfall } from '../../../components/schedule/describeShortfall';
import { describeDueDate } from '../../../components/stageText';
import {
  calculatePlanAboveMaxPrice,
  determineShortfallCause,
  isUpfrontStage,
  type Outcome,
  type Plan,
  type RuleSet,
  type Stage,
} from '../../../domain';
import { formatMoney } from '../../../format/number';

function isLoanBelowMaximum({ loanAmount, maxLoan }: Plan): boolean {
  return loanAmount < maxLoan;
}

/** A loan pays no stage that is due on signing and no cash-only part, and late funds are the nearer cause. */
function isLoanRelevant(stage: Stage, plan: Plan): boolean {
  const { isCashOnly, lateFunds } = determineShortfallCause(stage, plan);
  return !isUpfrontStage(stage) && !isCashOnly && lateFunds.length === 0;
}

function describeConstraint(stage: Stage, plan: Plan): string {
  const { isCashOnly, lateFunds } = determineShortfallCause(stage, plan);
  if (lateFunds.length > 0) return 'when your money arrives';
  if (isCashOnly) return 'your cash';
  if (isLoanRelevant(stage, plan)) {
    if (isLoanBelowMaximum(plan)) return 'the loan amount you set';
    if (plan.tenureYears > 0 && (plan.bindingLimit === 'TDSR' || plan.bindingLimit === 'MSR'))
      return 'your income';
  }
  return plan.assessment.purchase.members.length > 0 ? 'your cash and CPF' : 'your cash';
}

function describeLoan(plan: Plan): string {
  if (plan.tenureYears === 0) return 'No lender offers a loan on these terms.';
  const reason = isLoanBelowMaximum(plan) ? 'the amount you set' : LOAN_CAP_REASONS[plan.bindingLimit];
  return `The loan stops at ${formatMoney(plan.loanAmount)}, ${reason}.`;
}

function describeTopUp(stage: Stage, plan: Plan): string | null {
  const { topUp } = plan.assessment.cpf;
  return topUp > 0 && determineShortfallCause(stage, plan).isCashOnly
    ? `Your CPF top-up takes ${formatMoney(topUp)} of your cash.`
    : null;
}

/** What holds the highest price of an eligible purchase where it is. */
export function describePriceLimit(current: Outcome, ruleSet: RuleSet): { title: string; message: string } {
  const plan = calculatePlanAboveMaxPrice(current, ruleSet);
  const stage = plan?.stages.find(({ isShort }) => isShort);
  if (!plan || !stage) {
    return { title: 'The top of the price range', message: 'The Planner goes no higher than this.' };
  }
  const dueDateText = describeDueDate(stage).toLowerCase().replaceAll(' ', '\u00A0');
  const stageText = `${stage.label} (${dueDateText})`;
  return {
    title: `Limited by ${describeConstraint(stage, plan)}`,
    message: omitAbsentItems([
      `${current.maxPrice === null ? 'Even at' : 'At'} ${formatMoney(plan.price)}, you would fall short at ${stageText}.`,
      describeShortfall(stage, plan)?.message ?? null,
      describeTopUp(stage, plan),
      isLoanRelevant(stage, plan) && describeLoan(plan),
    ]).join(' '),
  };
}
