import { RULE_RANGES } from '../../../domain';
import { formatMoney, formatPercent } from '../../../format/number';
import { defineBandSection } from '../bandSection';
import { bindNumber, defineFixedSection } from '../fixedSection';
import type { RuleGroup } from '../rule';

const { percentage, years, age, amount, fee, monthlyIncome, buyerCount } = RULE_RANGES;

export const CPF_GROUP: RuleGroup = {
  title: 'CPF',
  getSummary: () => 'Sums, rates and leases',
  description: 'These rules decide how much of the CPF Ordinary Account (OA) can go to the home.',
  sections: [
    defineFixedSection('Retirement', [
      bindNumber('basicRetirementSum', 'money', amount, {
        label: 'Basic Retirement Sum',
        hint: 'Set aside for a second home',
      }),
      bindNumber('fullRetirementSum', 'money', amount, {
        label: 'Full Retirement Sum',
        hint: 'Filled first by a CPF refund',
      }),
      bindNumber('cpfRetirementAge', 'years', age, {
        label: 'Retirement Account age',
        hint: 'Also when withdrawals start',
      }),
    ]),
    defineFixedSection('Monthly contribution', [
      bindNumber('cpfSalaryCeiling', 'money', monthlyIncome, {
        label: 'CPF salary ceiling',
        hint: 'Pay above it adds no CPF',
      }),
    ]),
    defineBandSection({
      key: 'cpfOaRateBands',
      title: 'OA rate by age',
      note: 'The share of salary that reaches the OA.',
      bandName: 'CPF age band',
      limit: { columnLabel: 'Age up to', unit: 'years', range: age },
      addedBandWidth: 5,
    }),
    defineFixedSection('Short leases', [
      bindNumber('leaseCoverageAge', 'years', age, {
        label: 'Lease must last to age',
        hint: 'Of the youngest buyer, for full CPF use and a full HDB loan',
      }),
      bindNumber('leaseMinYears', 'years', years, {
        label: 'Lease must be over',
        hint: 'For any CPF use or HDB loan',
      }),
    ]),
  ],
  sources: [
    {
      topic: 'Retirement sums and OA rates',
      citation: 'Industry guides and calculators',
      evidence: 'SECONDARY',
    },
    {
      topic: 'Short leases',
      citation: 'MOM (mom.gov.sg), on buying a home for life. The formula reproduces its examples.',
      evidence: 'DERIVED',
    },
  ],
};

export const ELIGIBILITY_GROUP: RuleGroup = {
  title: 'Eligibility',
  getSummary: ({ familyIncomeCeiling }) => `Family ceiling ${formatMoney(familyIncomeCeiling)}`,
  description:
    'Income ceilings are monthly. They apply to a new flat, a new executive condominium (EC) and an HDB loan.',
  sections: [
    defineFixedSection('Families', [
      bindNumber('familyIncomeCeiling', 'money', monthlyIncome, { label: 'Family income ceiling' }),
      bindNumber('extendedFamilyIncomeCeiling', 'money', monthlyIncome, { label: 'Extended family ceiling' }),
      bindNumber('extendedFamilyMinBuyers', 'count', buyerCount, {
        label: 'Extended family size',
        hint: 'This many buyers or more',
      }),
      bindNumber('ecIncomeCeiling', 'money', monthlyIncome, { label: 'EC income ceiling' }),
    ]),
    defineFixedSection('Singles', [
      bindNumber('singleIncomeCeiling', 'money', monthlyIncome, { label: 'Single’s income ceiling' }),
      bindNumber('singleMinAge', 'years', age, {
        label: 'Single’s minimum age',
        hint: 'To buy a flat alone',
      }),
    ]),
  ],
  sources: [
    { topic: 'Flats', citation: 'HDB (hdb.gov.sg), on its housing loan', evidence: 'OFFICIAL' },
    {
      topic: 'Extended families',
      citation: 'HDB counts two groups. Industry guides limit each group to the family ceiling.',
      evidence: 'SECONDARY',
    },
    {
      topic: 'EC ceiling',
      citation: 'Industry guides. Sites tendered from 24 Aug 2026 will have a ceiling of S$18,000.',
      evidence: 'SECONDARY',
    },
  ],
};

export const FEE_GROUP: RuleGroup = {
  title: 'Fees',
  getSummary: ({ gstPct }) => `Legal, mortgage duty, GST ${formatPercent(gstPct)}`,
  description: 'A profile uses these legal fees until you enter its own in the Planner.',
  sections: [
    defineFixedSection('Legal fees', [
      bindNumber('bankLegalFees', 'money', fee, { label: 'Legal fees with a bank loan' }),
      bindNumber('hdbLegalFees', 'money', fee, { label: 'Legal fees with an HDB loan' }),
    ]),
    defineFixedSection('Taxes', [
      bindNumber('mortgageDutyPct', 'percent', percentage, {
        label: 'Mortgage duty',
        hint: 'A share of the loan',
      }),
      bindNumber('mortgageDutyCap', 'money', fee, { label: 'Mortgage duty cap' }),
      bindNumber('gstPct', 'percent', percentage, {
        label: 'GST',
        hint: 'Goods and services tax, on agent fees',
      }),
    ]),
  ],
  sources: [
    { topic: 'Legal fees', citation: 'Usual market prices', evidence: 'ESTIMATE' },
    { topic: 'Mortgage duty', citation: 'IRAS (iras.gov.sg), on mortgage duty', evidence: 'OFFICIAL' },
    { topic: 'GST', citation: 'The Government (gov.sg), on the rate from 2024', evidence: 'OFFICIAL' },
  ],
};
