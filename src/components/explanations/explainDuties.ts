import type { AbsdRefund, AbsdRemission, Buyer, Plan } from '../../domain';
import { formatCount, formatMoney, formatPercent } from '../../format/number';
import { PROPERTY_ORDINALS, RESIDENCY_LABELS } from '../labels';
import { omitAbsentItems } from '../omitAbsentItems';
import type { Explanation, ExplanationSource } from './explanation';

const REMISSION_NOTES: Record<AbsdRemission, string> = {
  SUBSIDISED_HOME: 'There is no ABSD on an HDB flat or a new EC bought with a citizen.',
  FLAT_AT_FIRST_PROPERTY_RATE: 'On an HDB flat, every buyer is charged the first-property rate.',
  MARRIED_FIRST_HOME: 'A married couple with a citizen pays no ABSD when neither owns a property.',
};

function describeDutyBase({ dutyBase, price }: Plan): string {
  return dutyBase > price
    ? `the ${formatMoney(dutyBase)} valuation, which is above the price`
    : `the ${formatMoney(price)} price`;
}

function describeBuyerRate({ residency, hasTreatyAbsdRate, propertiesOwned }: Buyer): string {
  const treatyText = hasTreatyAbsdRate && residency !== 'SC' ? ' at the treaty rate' : '';
  return `${RESIDENCY_LABELS[residency]}${treatyText}, ${PROPERTY_ORDINALS[propertiesOwned]?.toLowerCase()} property`;
}

function describeRefund(refund: AbsdRefund, { plan, ruleSet }: ExplanationSource): string {
  const startText = plan.assessment.purchase.isNew ? 'this one’s completion' : 'buying this one';
  const saleText = `sell every other home within ${formatCount(ruleSet.absdRefundMonths, 'month')} of ${startText}`;
  const condition =
    refund === 'MARRIED_COUPLE'
      ? `As a married couple with a citizen, you can claim it back if you ${saleText}.`
      : `As a single citizen aged ${ruleSet.absdRefundSeniorAge} or more, you can claim it back if this home costs less and you ${saleText}.`;
  return `${condition} You pay it first, so this plan does not count the refund.`;
}

export function explainBsd({ plan }: ExplanationSource): Explanation {
  return {
    title: 'Buyer’s stamp duty (BSD)',
    value: plan.bsd,
    summary: `Charged once, in bands, on ${describeDutyBase(plan)}.`,
    rows: [
      ...plan.bsdBands.map(({ amount, ratePct, duty }, index) => ({
        label: `${formatPercent(ratePct)} of the ${index === 0 ? 'first' : 'next'} ${formatMoney(amount)}`,
        value: duty,
      })),
      { label: 'Total, rounded down', value: plan.bsd, isTotal: true },
    ],
    notes: [],
  };
}

export function explainAbsd(source: ExplanationSource): Explanation {
  const { input, plan } = source;
  const { isMarriedCouple, hasCitizen } = plan.assessment.purchase;
  const { buyerRatesPct, ratePct, remission, refund } = plan.assessment.absdTerms;
  const hasSeveralBuyers = input.buyers.length > 1;
  return {
    title: 'Additional buyer’s stamp duty (ABSD)',
    value: plan.absd,
    summary:
      ratePct > 0
        ? `${formatPercent(ratePct)} of ${describeDutyBase(plan)}.`
        : 'You pay none on this purchase.',
    rows: [
      ...input.buyers.map((buyer, index) => ({
        label: hasSeveralBuyers ? `Buyer ${index + 1}` : 'Your rate',
        value: formatPercent(buyerRatesPct[index] ?? 0),
        detail: describeBuyerRate(buyer),
      })),
      { label: 'Rate charged', value: formatPercent(ratePct), isTotal: true },
    ],
    notes: omitAbsentItems([
      remission && REMISSION_NOTES[remission],
      hasSeveralBuyers && ratePct > 0 && 'The highest rate among the buyers applies to the whole home.',
      refund && describeRefund(refund, source),
      ratePct > 0 &&
        isMarriedCouple &&
        !hasCitizen &&
        input.buyers.some((buyer) => buyer.hasTreatyAbsdRate) &&
        'A treaty may also give you the relief that a citizen’s spouse gets. This plan does not count it: ask IRAS.',
    ]),
  };
}
