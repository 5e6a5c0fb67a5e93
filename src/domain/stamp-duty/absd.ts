import type { Buyer } from '../profile/planInput';
import type { Purchase } from '../profile/purchase';
import type { RuleSet } from '../rules/ruleSet';

export type AbsdRemission = 'SUBSIDISED_HOME' | 'FLAT_AT_FIRST_PROPERTY_RATE' | 'MARRIED_FIRST_HOME';
export type AbsdRefund = 'MARRIED_COUPLE' | 'SENIOR';

export interface AbsdTerms {
  /** Each buyer's own rate before any remission, in the order of `buyers`. */
  buyerRatesPct: number[];
  ratePct: number;
  /** Set only where it lowers the rate. */
  remission: AbsdRemission | null;
  /** The refund on selling the first home in time. The plan never counts it as funds. */
  refund: AbsdRefund | null;
}

function findBuyerRatePct(buyer: Buyer, propertiesOwned: number, { absdRates }: RuleSet): number {
  const residency = buyer.hasTreatyAbsdRate ? 'SC' : buyer.residency;
  let ratePct = 0;
  for (const rate of absdRates) {
    if (rate.residency === residency && rate.propertyIndex <= propertiesOwned + 1) ratePct = rate.ratePct;
  }
  return ratePct;
}

function findRemission(buyers: Buyer[], purchase: Purchase): AbsdRemission | null {
  if (!purchase.hasCitizen) return purchase.isFlat ? 'FLAT_AT_FIRST_PROPERTY_RATE' : null;
  if (purchase.isSubsidised) return 'SUBSIDISED_HOME';
  const isFirstHome = buyers.every((buyer) => buyer.propertiesOwned === 0);
  return purchase.isMarriedCouple && isFirstHome ? 'MARRIED_FIRST_HOME' : null;
}

function findRefund(buyers: Buyer[], purchase: Purchase, ruleSet: RuleSet): AbsdRefund | null {
  if (!purchase.hasCitizen || buyers.some((buyer) => buyer.propertiesOwned > 1)) return null;
  if (purchase.isMarriedCouple) return 'MARRIED_COUPLE';
  const isLoneSeniorOwner =
    buyers.length === 1 &&
    buyers.every((buyer) => buyer.age >= ruleSet.absdRefundSeniorAge && buyer.propertiesOwned === 1);
  return isLoneSeniorOwner ? 'SENIOR' : null;
}

export function determineAbsdTerms(buyers: Buyer[], purchase: Purchase, ruleSet: RuleSet): AbsdTerms {
  const buyerRatesPct = buyers.map((buyer) => findBuyerRatePct(buyer, buyer.propertiesOwned, ruleSet));
  const fullRatePct = Math.max(...buyerRatesPct);
  const remission = findRemission(buyers, purchase);

  let ratePct = remission ? 0 : fullRatePct;
  if (remission === 'FLAT_AT_FIRST_PROPERTY_RATE') {
    ratePct = Math.max(...buyers.map((buyer) => findBuyerRatePct(buyer, 0, ruleSet)));
  }
  return {
    buyerRatesPct,
    ratePct,
    remission: ratePct < fullRatePct ? remission : null,
    refund: ratePct > 0 ? findRefund(buyers, purchase, ruleSet) : null,
  };
}
