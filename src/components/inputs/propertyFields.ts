import { INPUT_RANGES, setPropertyType, updateGroup, type Property } from '../../domain';
import { formatMoney, formatPercent } from '../../format/number';
import { bindGroup } from './bindings';
import { choosePlacement, type FieldContext, type InputField } from './inputField';

const DEPOSIT_HINTS: Record<Property['depositTerms'], string> = {
  OPTION_5_EXERCISE_5: 'Option in cash; CPF may pay on exercise',
  OPTION_1_EXERCISE_4: 'The usual contract; both parts in cash',
  OPTION_1_EXERCISE_9: 'For any 10% deposit that is all cash',
};

function describeMaxPrice({ input, plan, getMaxPrice }: FieldContext): string {
  const maxPrice = getMaxPrice();
  if (plan.affordabilityStatus === 'NOT_ELIGIBLE') return 'You are not eligible at any price';
  if (maxPrice === null) return 'Your funds fall short at any price';
  return plan.assessment.purchase.isNew || input.property.valuation === null
    ? `You can afford up to ${formatMoney(maxPrice)}`
    : `Up to ${formatMoney(maxPrice)} if the valuation moves too`;
}

function describeValuation({ input, plan }: FieldContext): string {
  if (input.property.valuation === null) return 'Follows the price until you set it';
  if (plan.lendingBase < plan.price)
    return `${formatMoney(plan.price - plan.lendingBase)} gap is paid in cash`;
  return plan.dutyBase > plan.price ? 'Stamp duty is charged on this higher value' : 'The same as the price';
}

function describeLease({ input, plan, ruleSet }: FieldContext): string {
  const { leaseFactor } = plan.assessment.cpf;
  if (input.property.remainingLeaseYears === null) return 'Taken as long enough until you set it';
  if (leaseFactor === 1) return `Lasts until the youngest buyer is ${ruleSet.leaseCoverageAge}`;
  if (leaseFactor === 0) return 'Too short for CPF, HDB and most banks';
  return `Limits CPF to ${formatPercent(leaseFactor * 100, 1)} of the home’s value`;
}

export const PROPERTY_FIELDS: InputField[] = [
  {
    kind: 'segments',
    label: 'Property type',
    isLabelHidden: true,
    getOptions: () => [
      { value: 'HDB', label: 'HDB' },
      { value: 'EC', label: 'EC' },
      { value: 'PRIVATE', label: 'Private' },
    ],
    getValue: ({ input }) => input.property.type,
    setValue: ({ input }, type) => setPropertyType(input, type as Property['type']),
  },
  {
    kind: 'segments',
    label: 'Resale or new',
    isLabelHidden: true,
    getOptions: () => [
      { value: 'RESALE', label: 'Resale' },
      { value: 'NEW', label: 'New' },
    ],
    ...bindGroup('property', 'saleType'),
    getHint: ({
      input,
      plan: {
        assessment: { purchase },
      },
    }) =>
      input.property.type === 'EC' && !purchase.isNew && purchase.members.length < input.buyers.length
        ? 'A foreigner may buy only a fully privatised EC'
        : '',
  },
  {
    kind: 'number',
    label: 'Price',
    unit: 'money',
    range: INPUT_RANGES.price,
    ...bindGroup('property', 'price'),
    getHint: describeMaxPrice,
    getMarker: ({ getMaxPrice }) => getMaxPrice(),
  },
  {
    kind: 'number',
    label: 'Valuation',
    unit: 'money',
    range: INPUT_RANGES.price,
    ...bindGroup('property', 'valuation'),
    getValue: ({ input }) => input.property.valuation ?? input.property.price,
    getPlacement: ({ plan }) => choosePlacement(!plan.assessment.purchase.isNew),
    getHint: describeValuation,
    automatic: {
      isActive: ({ input }) => input.property.valuation === null,
      note: 'as price',
      resetLabel: 'Let the valuation follow the price',
      reset: ({ input }) => updateGroup(input, 'property', { valuation: null }),
    },
  },
  {
    kind: 'number',
    label: 'Lease left',
    unit: 'years',
    range: INPUT_RANGES.remainingLeaseYears,
    ...bindGroup('property', 'remainingLeaseYears'),
    getValue: ({ input }) => input.property.remainingLeaseYears ?? INPUT_RANGES.remainingLeaseYears.max,
    getPlacement: ({
      plan: {
        assessment: { purchase },
      },
    }) => choosePlacement(!purchase.isNew, purchase.isFlat ? 'MAIN' : 'MORE'),
    getHint: describeLease,
    automatic: {
      isActive: ({ input }) => input.property.remainingLeaseYears === null,
      valueText: 'Long',
      resetLabel: 'Take the lease as long enough',
      reset: ({ input }) => updateGroup(input, 'property', { remainingLeaseYears: null }),
    },
  },
  {
    kind: 'segments',
    label: 'Deposit terms',
    getOptions: () => [
      { value: 'OPTION_5_EXERCISE_5', label: '5% + 5%' },
      { value: 'OPTION_1_EXERCISE_4', label: '1% + 4%' },
      { value: 'OPTION_1_EXERCISE_9', label: '1% + 9%' },
    ],
    ...bindGroup('property', 'depositTerms'),
    getPlacement: ({ plan }) => choosePlacement(plan.assessment.purchase.route === 'PRIVATE_RESALE'),
    getHint: ({ input }) => DEPOSIT_HINTS[input.property.depositTerms],
  },
  {
    kind: 'number',
    label: 'Time to keys',
    unit: 'months',
    range: INPUT_RANGES.monthsToCompletion,
    ...bindGroup('property', 'monthsToCompletion'),
    getPlacement: ({ plan }) => choosePlacement(plan.assessment.purchase.isNew),
    getHint: () => 'From booking until you collect the keys',
  },
  {
    kind: 'switch',
    label: 'Staggered downpayment',
    ...bindGroup('property', 'isDownpaymentStaggered'),
    getPlacement: ({ plan }) => choosePlacement(plan.assessment.purchase.route === 'NEW_FLAT'),
    getHint: () => 'Halves the amount due when you sign',
  },
];
