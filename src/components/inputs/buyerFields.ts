import { INPUT_RANGES, isCitizen, isCpfMember, isOfRetirementAge, residencySchema } from '../../domain';
import { formatPercent } from '../../format/number';
import { RESIDENCY_LABELS } from '../labels';
import { bindBuyer } from './bindings';
import { choosePlacement, type InputField } from './inputField';

/** Shown once for each buyer. */
export const BUYER_FIELDS: InputField[] = [
  {
    kind: 'number',
    label: 'Age',
    unit: 'count',
    range: INPUT_RANGES.age,
    ...bindBuyer('age'),
    getHint: () => 'Decides how long the loan can run',
  },
  {
    kind: 'number',
    label: 'Monthly income',
    unit: 'money',
    range: INPUT_RANGES.monthlyIncome,
    isEssential: true,
    ...bindBuyer('monthlyIncome'),
    getHint: () => 'Fixed gross salary, before CPF',
  },
  {
    kind: 'number',
    label: 'Monthly debt',
    unit: 'money',
    range: INPUT_RANGES.monthlyDebt,
    isEssential: true,
    ...bindBuyer('monthlyDebt'),
    getHint: () => 'Car, study and card payments, not housing',
  },
  {
    kind: 'segments',
    label: 'Residency',
    ...bindBuyer('residency'),
    getOptions: () => residencySchema.options.map((value) => ({ value, label: RESIDENCY_LABELS[value] })),
  },
  {
    kind: 'switch',
    label: 'Treaty stamp duty rate',
    ...bindBuyer('hasTreatyAbsdRate'),
    getPlacement: ({ buyer }) => choosePlacement(!isCitizen(buyer)),
    getHint: () => 'For US nationals, and nationals or PRs of Iceland, Liechtenstein, Norway or Switzerland',
  },
  {
    kind: 'number',
    label: 'Properties owned',
    unit: 'count',
    range: INPUT_RANGES.propertiesOwned,
    isEssential: true,
    ...bindBuyer('propertiesOwned'),
    getHint: ({ plan }) =>
      plan.assessment.purchase.isSubsidised
        ? 'Leave out a home you have sold or must sell'
        : 'Leave out a home under a sale contract',
  },
  {
    kind: 'number',
    label: 'Housing loans',
    unit: 'count',
    range: INPUT_RANGES.housingLoansOutstanding,
    isEssential: true,
    ...bindBuyer('housingLoansOutstanding'),
    getHint: () => 'Only on the properties counted above',
  },
  {
    kind: 'number',
    label: 'Housing instalments',
    unit: 'money',
    range: INPUT_RANGES.monthlyDebt,
    isEssential: true,
    ...bindBuyer('monthlyHousingDebt'),
    // A restored file may hold an instalment with no loan. It counts, so it shows.
    getPlacement: ({ buyer }) =>
      choosePlacement(buyer.housingLoansOutstanding > 0 || buyer.monthlyHousingDebt > 0),
    getHint: () => 'Each month, on the loans counted above',
  },
  {
    kind: 'number',
    label: 'CPF retirement balance',
    unit: 'money',
    range: INPUT_RANGES.cpfAmount,
    isEssential: true,
    ...bindBuyer('cpfRetirementBalance'),
    getPlacement: ({ buyer, ruleSet }) =>
      choosePlacement(isCpfMember(buyer) && (isOfRetirementAge(buyer, ruleSet) || buyer.propertiesOwned > 0)),
    getHint: () => 'Special Account or Retirement Account',
  },
  {
    kind: 'number',
    label: 'Variable income',
    unit: 'money',
    range: INPUT_RANGES.monthlyIncome,
    ...bindBuyer('monthlyVariableIncome'),
    getPlacement: () => 'MORE',
    getHint: () => 'Commission or self-employed, monthly average',
  },
  {
    kind: 'number',
    label: 'Bonus and rent',
    unit: 'money',
    range: INPUT_RANGES.monthlyIncome,
    ...bindBuyer('monthlyBonusAndRent'),
    getPlacement: () => 'MORE',
    getHint: ({ plan, ruleSet }) =>
      plan.assessment.purchase.isHdbLoan
        ? 'Monthly average; HDB does not count it'
        : `Monthly average; banks count ${formatPercent(ruleSet.variableIncomeWeightPct)}`,
  },
];

/** Shown once for all buyers. */
export const HOUSEHOLD_FIELDS: InputField[] = [
  {
    kind: 'switch',
    label: 'Married couple',
    getValue: ({ input }) => input.isMarriedCouple,
    setValue: ({ input }, isMarriedCouple) => ({ ...input, isMarriedCouple }),
    getPlacement: ({ input }) => choosePlacement(input.buyers.length === 2),
    getHint: () => 'Both buyers; can reduce stamp duty',
  },
  {
    kind: 'switch',
    label: 'Applying with family',
    getValue: ({ input }) => input.hasFamilyOccupier,
    setValue: ({ input }, hasFamilyOccupier) => ({ ...input, hasFamilyOccupier }),
    getPlacement: ({ input, plan }) =>
      choosePlacement(input.buyers.length === 1 && plan.assessment.purchase.isSubsidised),
    getHint: () => 'A spouse, child or parent is on the application',
  },
];
