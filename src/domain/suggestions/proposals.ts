import { clampToRange } from '../numericRange';
import { calculatePlan } from '../plan/calculatePlan';
import { repriceProperty, updateBuyer, updateGroup } from '../profile/editPlanInput';
import { INPUT_RANGES } from '../profile/inputRanges';
import type { PlanInput } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';
import { calculateOutcome, compareMaxPrices, compareShortfalls, type Outcome } from './outcome';

/** Returns a valid changed input, or null where the change does not apply. Whether it helps is the caller's test. */
type ProposeInput = (current: Outcome, ruleSet: RuleSet) => PlanInput | null;

/** The tenure with the largest maximum loan, and the longest on a tie. */
function proposeTenure({ input, plan }: Outcome, ruleSet: RuleSet) {
  const { min, max } = INPUT_RANGES.tenureYears;
  const longestYears = Math.min(max, plan.assessment.loanTerms.tenureLimit.years);
  let bestInput: PlanInput | null = null;
  let largestLoan = 0;
  for (let tenureYears = min; tenureYears <= longestYears; tenureYears++) {
    const candidateInput = updateGroup(input, 'loan', { tenureYears });
    const { maxLoan } = calculatePlan(candidateInput, ruleSet);
    if (maxLoan >= largestLoan) [bestInput, largestLoan] = [candidateInput, maxLoan];
  }
  return bestInput;
}

function proposeMaxLoan({ input }: Outcome) {
  return input.loan.isAmountManual ? updateGroup(input, 'loan', { isAmountManual: false }) : null;
}

/** The latest earlier stage with the lowest shortfall or, if none lowers it, with the highest `maxPrice`. */
function proposeEarlierStage(current: Outcome, field: 'saleStageId' | 'otherFundsStageId', ruleSet: RuleSet) {
  const { stages, assessment } = current.plan;
  const arrivalIndex = stages.findIndex(({ id }) => id === assessment.cash[field]);
  const latestFirstOutcomes = stages
    .slice(0, arrivalIndex)
    .reverse()
    .map(({ id }) => calculateOutcome(updateGroup(current.input, 'funds', { [field]: id }), ruleSet));
  const canLowerShortfall = latestFirstOutcomes.some((outcome) => compareShortfalls(outcome, current) < 0);
  return latestFirstOutcomes.sort(canLowerShortfall ? compareShortfalls : compareMaxPrices)[0]?.input ?? null;
}

function proposeEarlierSale(current: Outcome, ruleSet: RuleSet) {
  const { cash, cpf } = current.plan.assessment;
  return cash.saleProceeds + cpf.usableRefund > 0
    ? proposeEarlierStage(current, 'saleStageId', ruleSet)
    : null;
}

function proposeEarlierOtherFunds(current: Outcome, ruleSet: RuleSet) {
  return current.input.funds.otherFunds > 0
    ? proposeEarlierStage(current, 'otherFundsStageId', ruleSet)
    : null;
}

/** A home under a sale contract no longer counts, nor does its loan. A couple's one property each is one joint home. */
function proposeSellingFirst({ input, plan }: Outcome) {
  const isOneHousehold = input.buyers.length === 1 || plan.assessment.purchase.isMarriedCouple;
  if (!isOneHousehold || Math.max(...input.buyers.map((buyer) => buyer.propertiesOwned)) !== 1) return null;
  return input.buyers.reduce(
    (soldInput, buyer, buyerIndex) =>
      buyer.propertiesOwned === 0
        ? soldInput
        : updateBuyer(soldInput, buyerIndex, {
            propertiesOwned: 0,
            housingLoansOutstanding: Math.max(0, buyer.housingLoansOutstanding - 1),
          }),
    input,
  );
}

/** Also lowers a cut `cpfTopUp` to the amount in use, because the added cash would otherwise go to the OA. */
function proposeMissingCash({ input, plan }: Outcome) {
  const { topUp, isTopUpCut } = plan.assessment.cpf;
  const cash = clampToRange(input.funds.cash + plan.totalShortfall, INPUT_RANGES.cashAmount);
  return updateGroup(input, 'funds', { cash, cpfTopUp: isTopUpCut ? topUp : input.funds.cpfTopUp });
}

function proposeMaxPrice({ input, plan, maxPrice }: Outcome) {
  if (maxPrice === null || plan.totalShortfall === 0) return null;
  // A new home has no valuation on screen, so the stored one is left unchanged.
  return plan.assessment.purchase.isNew
    ? updateGroup(input, 'property', { price: maxPrice })
    : { ...input, property: repriceProperty(input.property, maxPrice) };
}

/** Suggestions with the same effect keep this order, which puts those that cost the buyer least first. */
export const PROPOSALS = [
  { kind: 'MAX_LOAN', proposeInput: proposeMaxLoan },
  { kind: 'TENURE', proposeInput: proposeTenure },
  { kind: 'EARLIER_OTHER_FUNDS', proposeInput: proposeEarlierOtherFunds },
  { kind: 'EARLIER_SALE', proposeInput: proposeEarlierSale },
  { kind: 'SELL_FIRST', proposeInput: proposeSellingFirst },
  { kind: 'ADD_CASH', proposeInput: proposeMissingCash },
  { kind: 'MAX_PRICE', proposeInput: proposeMaxPrice },
] as const satisfies { kind: string; proposeInput: ProposeInput }[];

export type SuggestionKind = (typeof PROPOSALS)[number]['kind'];
