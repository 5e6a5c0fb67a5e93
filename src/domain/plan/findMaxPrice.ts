import { repriceProperty } from '../profile/editPlanInput';
import { INPUT_RANGES } from '../profile/inputRanges';
import type { PlanInput } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';
import { assessBuyers } from './assessment';
import { financePurchase, type Financing } from './financing';

export const MAX_PRICE_STEP = 1_000;

/** Bisects for the highest price from `minPrice` that passes `isMatch`, given that no price passes after one has failed. */
function findLastPrice(minPrice: number, isMatch: (price: number) => boolean): number | null {
  let lastPrice: number | null = null;
  let lowIndex = minPrice / MAX_PRICE_STEP;
  let highIndex = INPUT_RANGES.price.max / MAX_PRICE_STEP;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isMatch(middleIndex * MAX_PRICE_STEP)) {
      lastPrice = middleIndex * MAX_PRICE_STEP;
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lastPrice;
}

/**
 * The one case in which the shortfall falls as the price rises: HDB's limit after CPF fixes the equity, and a short
 * lease caps CPF at a share of the price. A higher price then lets idle CPF replace cash.
 */
function canHigherPriceSaveCash(financing: Financing, cpfMinimumBalance: number): boolean {
  const { hdbLoanLimit, loanAmount, requiredCash, price, lendingBase, stages } = financing;
  const hasIdleCpf = (stages.at(-1)?.cpfBalance ?? 0) >= cpfMinimumBalance + 1;
  const cashDeposit = stages.reduce(
    (sum, { due }) => sum + (due.definition.isCpfBlocked ? due.pricePayment : 0),
    0,
  );
  const isCpfCapped = requiredCash > Math.max(price - lendingBase, cashDeposit);
  return loanAmount === hdbLoanLimit?.limit && isCpfCapped && hasIdleCpf;
}

/** The highest multiple of `MAX_PRICE_STEP` in the price range that is affordable, or null if there is none. */
export function findMaxPrice(input: PlanInput, ruleSet: RuleSet): number | null {
  const assessment = assessBuyers(input, ruleSet);
  const { eligibilityIssues, purchase, cash, cpf } = assessment;
  if (eligibilityIssues.length > 0) return null;

  function financePrice(price: number) {
    return financePurchase(input, repriceProperty(input.property, price), assessment, ruleSet);
  }

  function isAffordable(price: number) {
    return price <= INPUT_RANGES.price.max && financePrice(price).totalShortfall === 0;
  }

  let minPrice = INPUT_RANGES.price.min;
  if (purchase.isHdbLoan && cpf.leaseFactor < 1 && cash.saleProceeds > 0) {
    // The shortfall has a local minimum at this price or the next, and only rises above it.
    const turningPrice = findLastPrice(minPrice, (price) =>
      canHigherPriceSaveCash(financePrice(price), cpf.minimumBalance),
    );
    if (turningPrice !== null)
      minPrice = [turningPrice + MAX_PRICE_STEP, turningPrice].find(isAffordable) ?? minPrice;
  }
  return findLastPrice(minPrice, isAffordable);
}
