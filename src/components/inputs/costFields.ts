import { calculateAgentFee, INPUT_RANGES, updateGroup } from '../../domain';
import { formatMoney } from '../../format/number';
import { bindGroup } from './bindings';
import type { InputField } from './inputField';

export const COST_FIELDS: InputField[] = [
  {
    kind: 'number',
    label: 'Legal fees',
    unit: 'money',
    range: INPUT_RANGES.legalFees,
    isEssential: true,
    ...bindGroup('costs', 'legalFees'),
    getValue: ({ plan }) => plan.assessment.legalFees,
    getHint: ({ input }) =>
      input.costs.legalFees === null ? 'An estimate until you set it' : 'As quoted by your solicitor',
    automatic: {
      isActive: ({ input }) => input.costs.legalFees === null,
      note: 'estimate',
      resetLabel: 'Use the estimated legal fees',
      reset: ({ input }) => updateGroup(input, 'costs', { legalFees: null }),
    },
  },
  {
    kind: 'number',
    label: 'Agent fee',
    unit: 'percent',
    range: INPUT_RANGES.agentFeePct,
    ...bindGroup('costs', 'agentFeePct'),
    getHint: ({ input: { property, costs }, ruleSet }) =>
      costs.agentFeePct > 0
        ? `${formatMoney(calculateAgentFee(property.price, costs.agentFeePct, ruleSet))} with GST, in cash`
        : 'Of the price, before GST',
  },
  {
    kind: 'number',
    label: 'Other costs',
    unit: 'money',
    range: INPUT_RANGES.otherCosts,
    ...bindGroup('costs', 'otherCosts'),
    getHint: () => 'Renovation, resale levy and the like, in cash',
  },
];
