import { INPUT_RANGES, isOfRetirementAge, updateGroup } from '../../domain';
import { formatMoney, formatPercent } from '../../format/number';
import { describeDueDate } from '../stageText';
import { bindGroup } from './bindings';
import { choosePlacement, type FieldContext, type FieldOption, type InputField } from './inputField';

function hasMember({ plan }: FieldContext): boolean {
  return plan.assessment.purchase.members.length > 0;
}

function isBankLoan({ plan }: FieldContext): boolean {
  return !plan.assessment.purchase.isHdbLoan;
}

function listStageOptions({ plan }: FieldContext): FieldOption[] {
  return plan.stages.map((stage, index) => {
    const isSecondOfDay = stage.dueDayOffset === plan.stages[index - 1]?.dueDayOffset;
    return {
      value: stage.id,
      label: stage.label,
      detail: `${describeDueDate(stage)}${isSecondOfDay ? ', after signing' : ''}`,
    };
  });
}

export const FUNDS_FIELDS: InputField[] = [
  {
    kind: 'number',
    label: 'Cash on hand',
    unit: 'money',
    range: INPUT_RANGES.cashAmount,
    isEssential: true,
    ...bindGroup('funds', 'cash'),
    getHint: () => 'Savings that you can spend on this home',
  },
  {
    kind: 'number',
    label: 'CPF OA balance',
    unit: 'money',
    range: INPUT_RANGES.cpfAmount,
    isEssential: true,
    ...bindGroup('funds', 'cpfOA'),
    getPlacement: (context) => choosePlacement(hasMember(context)),
    getHint: ({
      plan: {
        assessment: { cpf },
      },
    }) =>
      cpf.retirementSetAside > 0
        ? `${formatMoney(cpf.retirementSetAside)} must stay in it for retirement`
        : 'All buyers’ Ordinary Accounts together',
  },
  {
    kind: 'number',
    label: 'Housing grants',
    unit: 'money',
    range: INPUT_RANGES.grants,
    ...bindGroup('funds', 'grants'),
    getPlacement: ({ plan }) => choosePlacement(plan.assessment.purchase.isSubsidised),
    getHint: ({ plan }) =>
      plan.assessment.purchase.hasCitizen
        ? 'In total; they pay only the price'
        : 'Not counted: grants need a citizen buyer',
  },
  {
    kind: 'number',
    label: 'Other funds',
    unit: 'money',
    range: INPUT_RANGES.cashAmount,
    ...bindGroup('funds', 'otherFunds'),
    getHint: () => 'Gifts, investments or other cash to come',
  },
  {
    kind: 'select',
    label: 'Other funds arrive by',
    getOptions: listStageOptions,
    ...bindGroup('funds', 'otherFundsStageId'),
    getValue: ({ plan }) => plan.assessment.cash.otherFundsStageId,
    getPlacement: ({ input }) => choosePlacement(input.funds.otherFunds > 0),
  },
  {
    kind: 'number',
    label: 'Sale proceeds',
    unit: 'money',
    range: INPUT_RANGES.cashAmount,
    ...bindGroup('funds', 'saleProceeds'),
    getHint: () => 'Cash left after the loan, CPF refund and fees',
  },
  {
    kind: 'number',
    label: 'CPF refund',
    unit: 'money',
    range: INPUT_RANGES.cpfAmount,
    ...bindGroup('funds', 'cpfRefundFromSale'),
    getPlacement: (context) => choosePlacement(hasMember(context)),
    getHint: ({
      plan: {
        assessment: { cpf },
      },
    }) =>
      cpf.refundToRetirementAccount > 0
        ? `${formatMoney(cpf.refundToRetirementAccount)} goes to the Retirement Account`
        : 'Returned to CPF when your home is sold',
  },
  {
    kind: 'select',
    label: 'Sale money arrives by',
    getOptions: listStageOptions,
    ...bindGroup('funds', 'saleStageId'),
    getValue: ({ plan }) => plan.assessment.cash.saleStageId,
    getPlacement: (context) => {
      const { saleProceeds, cpfRefundFromSale } = context.input.funds;
      return choosePlacement(saleProceeds > 0 || (cpfRefundFromSale > 0 && hasMember(context)));
    },
  },
  {
    kind: 'number',
    label: 'Monthly CPF',
    unit: 'money',
    range: INPUT_RANGES.cpfMonthlyContribution,
    ...bindGroup('funds', 'cpfMonthlyContribution'),
    getValue: ({ plan }) => Math.round(plan.assessment.cpf.monthlyContribution),
    getPlacement: (context) => choosePlacement(hasMember(context), 'MORE'),
    getHint: ({ input }) =>
      input.funds.cpfMonthlyContribution === null
        ? 'Paid into the OA; estimated from salary and age'
        : 'Paid into all buyers’ Ordinary Accounts',
    automatic: {
      isActive: ({ input }) => input.funds.cpfMonthlyContribution === null,
      note: 'estimate',
      resetLabel: 'Use the estimated monthly CPF',
      reset: ({ input }) => updateGroup(input, 'funds', { cpfMonthlyContribution: null }),
    },
  },
  {
    kind: 'number',
    label: 'CPF top-up',
    unit: 'money',
    range: INPUT_RANGES.cpfAmount,
    ...bindGroup('funds', 'cpfTopUp'),
    getPlacement: (context) => choosePlacement(hasMember(context), 'MORE'),
    getHint: ({
      plan: {
        assessment: { cpf },
      },
    }) =>
      cpf.isTopUpCut
        ? `Cut to your cash of ${formatMoney(cpf.topUp)}`
        : 'Cash that you move into the OA first',
  },
  {
    kind: 'number',
    label: 'CPF withdrawal',
    unit: 'money',
    range: INPUT_RANGES.cpfAmount,
    ...bindGroup('funds', 'cpfWithdrawal'),
    getPlacement: ({ plan, ruleSet }) =>
      choosePlacement(
        plan.assessment.purchase.members.some((member) => isOfRetirementAge(member, ruleSet)),
        'MORE',
      ),
    getHint: ({
      input,
      plan: {
        assessment: { cpf },
      },
    }) =>
      cpf.withdrawal < input.funds.cpfWithdrawal
        ? `Cut to your OA balance of ${formatMoney(cpf.withdrawal)}`
        : 'Only what CPF says that you can withdraw',
  },
  {
    kind: 'number',
    label: 'CPF to keep',
    unit: 'money',
    range: INPUT_RANGES.cpfAmount,
    ...bindGroup('funds', 'cpfReserve'),
    getPlacement: (context) => choosePlacement(hasMember(context), 'MORE'),
    getHint: (context) =>
      isBankLoan(context)
        ? 'OA savings left out of this purchase'
        : `HDB lends as if you keep ${formatMoney(context.ruleSet.hdbOaRetainedPerMember)} each`,
  },
  {
    kind: 'number',
    label: 'Pledged deposits',
    unit: 'money',
    range: INPUT_RANGES.cashAmount,
    ...bindGroup('funds', 'pledgedDeposits'),
    getPlacement: (context) => choosePlacement(isBankLoan(context), 'MORE'),
    getHint: () => 'Locked with the bank as income; not spent',
  },
  {
    kind: 'number',
    label: 'Unpledged assets',
    unit: 'money',
    range: INPUT_RANGES.cashAmount,
    ...bindGroup('funds', 'unpledgedAssets'),
    getPlacement: (context) => choosePlacement(isBankLoan(context), 'MORE'),
    getHint: ({ ruleSet }) =>
      `Shown to the bank, which counts ${formatPercent(ruleSet.unpledgedAssetWeightPct)}; not spent`,
  },
];
