import {
  INPUT_RANGES,
  MAX_BAND_COUNT,
  residencySchema,
  RULE_RANGES,
  type Residency,
  type RuleSet,
} from '../../../domain';
import { formatCount, formatPercent } from '../../../format/number';
import { PROPERTY_ORDINALS, RESIDENCY_LABELS } from '../../labels';
import { defineBandSection } from '../bandSection';
import { bindDate, bindNumber, defineFixedSection } from '../fixedSection';
import { defineRateListSection } from '../rateListSection';
import type { RuleGroup, RuleSection } from '../rule';

function formatRateSpan(ratesPct: number[]): string {
  const [lowest, highest] = [Math.min(...ratesPct), Math.max(...ratesPct)];
  return lowest === highest ? formatPercent(lowest) : `${formatPercent(lowest)} to ${formatPercent(highest)}`;
}

export const BSD_GROUP: RuleGroup = {
  title: 'Buyer’s stamp duty',
  getSummary: ({ bsdBands }) =>
    `${formatRateSpan(bsdBands.map(({ ratePct }) => ratePct))} in ${formatCount(bsdBands.length, 'band')}`,
  description: 'Buyer’s stamp duty (BSD) is charged on the price or the valuation, whichever is higher.',
  sections: [
    defineBandSection({
      key: 'bsdBands',
      title: 'Bands',
      note: 'Each rate applies only to the part in its band.',
      bandName: 'BSD band',
      limit: { columnLabel: 'Up to', unit: 'money', range: RULE_RANGES.dutyBandLimit },
      addedBandWidth: 1_000_000,
    }),
  ],
  sources: [
    { topic: 'BSD bands', citation: 'IRAS (iras.gov.sg), on buyer’s stamp duty', evidence: 'OFFICIAL' },
  ],
};

function getAbsdRates({ absdRates }: RuleSet, residency: Residency): number[] {
  return absdRates.filter((rate) => rate.residency === residency).map(({ ratePct }) => ratePct);
}

function setAbsdRates(ruleSet: RuleSet, editedResidency: Residency, ratesPct: number[]): RuleSet {
  const absdRates = residencySchema.options.flatMap((residency) => {
    const rates = residency === editedResidency ? ratesPct : getAbsdRates(ruleSet, residency);
    return rates.map((ratePct, index) => ({ residency, propertyIndex: index + 1, ratePct }));
  });
  return { ...ruleSet, absdRates };
}

function describeAbsdRow(rowIndex: number, isLastRow: boolean): string {
  if (!isLastRow) return `${PROPERTY_ORDINALS[rowIndex]} property`;
  return rowIndex === 0 ? 'Any property' : `${PROPERTY_ORDINALS[rowIndex]} or later`;
}

function defineAbsdSection(residency: Residency): RuleSection {
  return defineRateListSection({
    title: RESIDENCY_LABELS[residency],
    listName: `${RESIDENCY_LABELS[residency]} ABSD`,
    rowNoun: 'rate',
    columnLabel: 'Buying',
    maxRowCount: INPUT_RANGES.propertiesOwned.max + 1,
    describeRow: describeAbsdRow,
    getRates: (ruleSet) => getAbsdRates(ruleSet, residency),
    setRates: (ruleSet, ratesPct) => setAbsdRates(ruleSet, residency, ratesPct),
    // The last row covers every higher count, so a copy of it changes no figure.
    getAddedRate: (ratesPct) => ratesPct.at(-1) ?? 0,
  });
}

export const ABSD_GROUP: RuleGroup = {
  title: 'Additional stamp duty',
  getSummary: ({ absdRates }) => `ABSD ${formatRateSpan(absdRates.map(({ ratePct }) => ratePct))}`,
  description:
    'Additional buyer’s stamp duty (ABSD) is charged at the highest rate among the buyers, unless a remission applies.',
  sections: [
    ...residencySchema.options.map(defineAbsdSection),
    defineFixedSection('Refund on selling the first home', [
      bindNumber('absdRefundMonths', 'months', RULE_RANGES.months, { label: 'Time to sell for a refund' }),
      bindNumber('absdRefundSeniorAge', 'years', RULE_RANGES.age, {
        label: 'Senior refund from age',
        hint: 'A lone citizen buying a cheaper home',
      }),
    ]),
  ],
  sources: [
    { topic: 'ABSD rates', citation: 'Industry guides and calculators', evidence: 'SECONDARY' },
    { topic: 'Refunds', citation: 'MND (mnd.gov.sg), on ABSD revisions for seniors', evidence: 'OFFICIAL' },
  ],
};

function defineSsdSection(key: 'ssdRatesPct' | 'earlierSsdRatesPct', title: string, listName: string) {
  return defineRateListSection({
    title,
    note: 'No duty is due after the last year.',
    listName,
    rowNoun: 'year',
    columnLabel: 'Sold in',
    maxRowCount: MAX_BAND_COUNT,
    describeRow: (rowIndex) => `Year ${rowIndex + 1}`,
    getRates: (ruleSet) => ruleSet[key],
    setRates: (ruleSet, ratesPct) => ({ ...ruleSet, [key]: ratesPct }),
    getAddedRate: () => 0,
  });
}

export const SSD_GROUP: RuleGroup = {
  title: 'Seller’s stamp duty',
  getSummary: ({ ssdRatesPct }) =>
    `${formatRateSpan(ssdRatesPct)} for ${formatCount(ssdRatesPct.length, 'year')}`,
  description:
    'Seller’s stamp duty (SSD) is charged on a home that is sold soon after it was bought. The sale worksheet uses these rates.',
  sections: [
    defineFixedSection('When the rates changed', [
      bindDate('ssdChangeDate', {
        label: 'SSD change date',
        hint: 'By date of purchase',
      }),
    ]),
    defineSsdSection('ssdRatesPct', 'Bought on or after that date', 'SSD'),
    defineSsdSection('earlierSsdRatesPct', 'Bought before that date', 'Earlier SSD'),
  ],
  sources: [
    { topic: 'SSD rates', citation: 'IRAS (iras.gov.sg) and MND (mnd.gov.sg)', evidence: 'OFFICIAL' },
  ],
};
