import { RULE_RANGES } from '../../../domain';
import { formatCount } from '../../../format/number';
import { formatFraction } from '../../labels';
import { bindFraction, bindNumber, defineFixedSection } from '../fixedSection';
import { defineLtvSection } from '../ltvSection';
import type { RuleGroup } from '../rule';

const { percentage, ratioCapPct, interestRatePct, years, months, age, amount } = RULE_RANGES;

const MAS_LTV_CITATION = 'MAS (mas.gov.sg), on loan tenure and loan-to-value limits';

export const LTV_GROUP: RuleGroup = {
  title: 'Bank loan limits',
  getSummary: ({ ltvTiers }) => `LTV ${ltvTiers.map(({ maxLtv }) => formatFraction(maxLtv)).join(' · ')}`,
  description:
    'The loan-to-value (LTV) limit and the minimum cash are shares of the price or the valuation, whichever is lower.',
  sections: [
    defineLtvSection({
      title: 'Standard tenure',
      note: 'Only housing loans count as other loans.',
      labelSuffix: '',
      ltvKey: 'maxLtv',
      minCashKey: 'minCashPct',
    }),
    defineLtvSection({
      title: 'Long tenure',
      note: 'For a loan that runs longer, or ends later in life, than “Tenure and age” allows at full LTV.',
      labelSuffix: ' (long tenure)',
      ltvKey: 'longTenureLtv',
      minCashKey: 'longTenureMinCashPct',
    }),
  ],
  sources: [{ topic: 'LTV and minimum cash', citation: MAS_LTV_CITATION, evidence: 'OFFICIAL' }],
};

export const INCOME_TEST_GROUP: RuleGroup = {
  title: 'Income tests',
  getSummary: ({ tdsrCap, msrCap }) => `TDSR ${formatFraction(tdsrCap)} · MSR ${formatFraction(msrCap)}`,
  description:
    'The total debt servicing ratio (TDSR) and the mortgage servicing ratio (MSR) cap repayments as a share of monthly income.',
  sections: [
    defineFixedSection('Caps', [
      bindFraction('tdsrCap', ratioCapPct, { label: 'TDSR cap', hint: 'All debts' }),
      bindFraction('msrCap', ratioCapPct, {
        label: 'MSR cap',
        hint: 'Housing loans, for a flat or a new EC',
      }),
    ]),
    defineFixedSection('Stress test', [
      bindNumber('stressRateFloorPct', 'percent', interestRatePct, {
        label: 'Bank stress rate floor',
        hint: 'Used if your rate is lower',
      }),
      bindNumber('hdbStressRateFloorPct', 'percent', interestRatePct, {
        label: 'HDB stress rate floor',
        hint: 'The same, for an HDB loan',
      }),
    ]),
    defineFixedSection('Income that a bank counts', [
      bindNumber('variableIncomeWeightPct', 'percent', percentage, {
        label: 'Variable income counted',
        hint: 'Commission, bonus and rent',
      }),
      bindNumber('unpledgedAssetWeightPct', 'percent', percentage, {
        label: 'Unpledged assets counted',
        hint: 'Pledged deposits count in full',
      }),
      bindNumber('assetAmortisationMonths', 'months', months, {
        label: 'Assets spread over',
        hint: 'To give a monthly income',
      }),
    ]),
  ],
  sources: [
    {
      topic: 'Caps and stress test',
      citation: 'MAS (mas.gov.sg), on MSR and TDSR rules; HDB (hdb.gov.sg), on its housing loan',
      evidence: 'OFFICIAL',
    },
    { topic: 'Income counted', citation: 'Industry guides and calculators', evidence: 'SECONDARY' },
  ],
};

export const TENURE_GROUP: RuleGroup = {
  title: 'Tenure and age',
  getSummary: ({ bankMaxTenure }) => `Full LTV up to ${formatCount(bankMaxTenure, 'year')}`,
  description:
    'A bank lends its full loan-to-value (LTV) only within these limits. A longer loan gets a lower LTV.',
  sections: [
    defineFixedSection('Full-LTV limits', [
      bindNumber('bankMaxTenure', 'years', years, { label: 'Full-LTV tenure', hint: 'Private home or EC' }),
      bindNumber('hdbMaxTenure', 'years', years, {
        label: 'Full-LTV tenure for a flat',
        hint: 'Also the longest HDB loan',
      }),
      bindNumber('ageTenureLimit', 'years', age, {
        label: 'Age plus tenure limit',
        hint: 'An HDB loan ends by this age',
      }),
    ]),
    defineFixedSection('Longest bank loan', [
      bindNumber('bankTenureCapYears', 'years', years, {
        label: 'Longest tenure',
        hint: 'Private home or EC',
      }),
      bindNumber('bankFlatTenureCapYears', 'years', years, { label: 'Longest tenure for a flat' }),
      bindNumber('bankMaturityAge', 'years', age, {
        label: 'Bank loan ends by age',
        hint: 'Buyers’ ages, weighted by income',
      }),
    ]),
  ],
  sources: [
    { topic: 'Tenure limits', citation: MAS_LTV_CITATION, evidence: 'OFFICIAL' },
    { topic: 'Age when a bank loan ends', citation: 'Banks’ usual practice', evidence: 'ESTIMATE' },
  ],
};

export const HDB_LOAN_GROUP: RuleGroup = {
  title: 'HDB loan',
  getSummary: ({ hdbLtv }) => `LTV ${formatFraction(hdbLtv)}, after your CPF`,
  description:
    'HDB lends up to its loan-to-value (LTV) limit, after you have used your CPF Ordinary Account (OA) and part of any sale proceeds.',
  sections: [
    defineFixedSection('Limit', [
      bindFraction('hdbLtv', percentage, { label: 'HDB loan LTV', hint: 'A short lease lowers it' }),
    ]),
    defineFixedSection('What you may keep', [
      bindNumber('hdbOaRetainedPerMember', 'money', amount, {
        label: 'OA savings kept',
        hint: 'By each citizen or PR',
      }),
      bindNumber('hdbProceedsRetainedPct', 'percent', percentage, { label: 'Share of sale proceeds kept' }),
      bindNumber('hdbMinProceedsRetained', 'money', amount, {
        label: 'Min. sale proceeds kept',
        hint: 'Even if the share is less',
      }),
    ]),
  ],
  sources: [{ topic: 'HDB loan', citation: 'HDB (hdb.gov.sg), on its housing loan', evidence: 'OFFICIAL' }],
};
