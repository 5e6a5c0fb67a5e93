import { INPUT_RANGES, updateGroup } from '../../domain';
import { formatCount, formatMoney, formatPercent } from '../../format/number';
import { describeTenureLimit } from '../explanations/describeTenureLimit';
import { bindGroup } from './bindings';
import type { FieldContext, InputField, NumberField } from './inputField';

function describeAmount({ input, plan }: FieldContext): string {
  if (!input.loan.isAmountManual) return 'Follows the maximum loan until you set it';
  if (plan.isLoanCapped) return `Capped at the maximum; you set ${formatMoney(input.loan.amount)}`;
  return `Set by you; the maximum is ${formatMoney(plan.maxLoan)}`;
}

function isTenureCut({ input, plan }: FieldContext): boolean {
  return plan.tenureYears < input.loan.tenureYears;
}

function describeTenure(context: FieldContext): string {
  const { plan, ruleSet } = context;
  const { fullLtvTenureYears, longTenureReason } = plan.assessment.loanTerms;
  const ltvText = formatPercent(plan.ltvLimitPct, 1);
  if (plan.tenureYears === 0) return `No loan: ${describeTenureLimit(plan, ruleSet)}`;
  if (isTenureCut(context)) {
    const cutText = `Cut to ${formatCount(plan.tenureYears, 'year')}`;
    return longTenureReason === null
      ? `${cutText}: ${describeTenureLimit(plan, ruleSet)}`
      : `${cutText}, with the LTV lowered to ${ltvText}`;
  }
  if (longTenureReason === null)
    return `Borrow up to ${ltvText} within ${formatCount(fullLtvTenureYears, 'year')}`;
  if (fullLtvTenureYears < INPUT_RANGES.tenureYears.min)
    return `Ending after age ${ruleSet.ageTenureLimit} lowers the LTV to ${ltvText}`;
  return `Over ${formatCount(fullLtvTenureYears, 'year')} lowers the LTV to ${ltvText}`;
}

export const LOAN_AMOUNT_FIELD: NumberField = {
  kind: 'number',
  label: 'Loan amount',
  unit: 'money',
  range: INPUT_RANGES.loanAmount,
  isEssential: true,
  getValue: ({ plan }) => plan.loanAmount,
  // Asking for more than the maximum leaves a following loan following: pinning it would lower the highest price.
  setValue: ({ input, plan }, amount) =>
    amount > plan.maxLoan && !input.loan.isAmountManual
      ? input
      : updateGroup(input, 'loan', { amount: Math.min(amount, plan.maxLoan), isAmountManual: true }),
  getHint: describeAmount,
  isOverridden: ({ plan }) => plan.isLoanCapped,
  getMarker: ({ plan }) => plan.maxLoan,
  automatic: {
    isActive: ({ input }) => !input.loan.isAmountManual,
    note: 'maximum',
    resetLabel: 'Let the loan follow the maximum',
    reset: ({ input }) => updateGroup(input, 'loan', { isAmountManual: false }),
  },
};

export const LOAN_FIELDS: InputField[] = [
  {
    kind: 'segments',
    label: 'Lender',
    isLabelHidden: true,
    getOptions: ({ plan }) => [
      { value: 'BANK', label: 'Bank loan' },
      { value: 'HDB', label: 'HDB loan', isDisabled: !plan.assessment.purchase.isFlat },
    ],
    ...bindGroup('loan', 'source'),
    getHint: ({ plan }) => (plan.assessment.purchase.isFlat ? '' : 'An HDB loan is only for an HDB flat'),
  },
  LOAN_AMOUNT_FIELD,
  {
    kind: 'number',
    label: 'Tenure',
    unit: 'years',
    range: INPUT_RANGES.tenureYears,
    ...bindGroup('loan', 'tenureYears'),
    getHint: describeTenure,
    isOverridden: isTenureCut,
    getMarker: ({ plan }) => {
      const { fullLtvTenureYears } = plan.assessment.loanTerms;
      return fullLtvTenureYears >= INPUT_RANGES.tenureYears.min ? fullLtvTenureYears : null;
    },
  },
  {
    kind: 'number',
    label: 'Interest rate',
    unit: 'percent',
    range: INPUT_RANGES.ratePct,
    isEssential: true,
    ...bindGroup('loan', 'ratePct'),
    getHint: ({ plan }) =>
      `Yearly; lenders test your income at ${formatPercent(plan.assessment.loanTerms.stressRatePct)}`,
  },
];
