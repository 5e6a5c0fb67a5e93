import type { ServicingTest } from '../../domain';
import { formatMoney, formatPercent, formatRatio } from '../../format/number';
import { formatFraction } from '../labels';
import { omitAbsentItems } from '../omitAbsentItems';
import { describeIncomeForFullLtv } from './explainMaxLoan';
import type { Explanation, ExplanationRow, ExplanationSource } from './explanation';

function describeIncome({ plan, ruleSet }: ExplanationSource): string {
  const { income, purchase } = plan.assessment;
  const variableText = purchase.isHdbLoan
    ? 'variable income'
    : `(${formatPercent(ruleSet.variableIncomeWeightPct)} of variable income, bonus and rent)`;
  return omitAbsentItems([
    `${formatMoney(income.fixedIncome)} fixed salary`,
    income.assessedVariableIncome > 0 && `${formatMoney(income.assessedVariableIncome)} ${variableText}`,
    income.assetIncome > 0 &&
      `${formatMoney(income.assetIncome)} from assets over ${ruleSet.assetAmortisationMonths} months`,
  ]).join(' + ');
}

function listRatioRows(source: ExplanationSource, test: ServicingTest, debtLabel: string): ExplanationRow[] {
  const { plan } = source;
  const { stressRatePct } = plan.assessment.loanTerms;
  const capText = formatFraction(test.cap);
  return [
    {
      label: `Instalment at ${formatPercent(stressRatePct)}`,
      value: plan.stressInstalment,
      detail:
        stressRatePct > plan.ratePct
          ? `The lender’s test rate, not your ${formatPercent(plan.ratePct)}`
          : 'Your own rate, as it is not below the lender’s test rate',
    },
    { label: debtLabel, value: test.debt },
    { label: 'Monthly payments', value: plan.stressInstalment + test.debt, isTotal: true },
    { label: 'Counted income', value: test.income, detail: describeIncome(source) },
    { label: `Limit at ${capText}`, value: test.cap * test.income },
  ];
}

function describeResult(test: ServicingTest, isPassed: boolean, paymentsLabel: string): string {
  if (test.income === 0) return 'With no income there is no ratio, and no lender will lend.';
  const capText = formatFraction(test.cap);
  return `${paymentsLabel} may take up to ${capText} of your income. ${isPassed ? 'You pass.' : 'Yours take more, even with no new loan.'}`;
}

export function explainTdsr(source: ExplanationSource): Explanation {
  const { plan } = source;
  const { tdsrTest, purchase } = plan.assessment;
  return {
    title: 'Total debt servicing ratio (TDSR)',
    value: formatRatio(plan.tdsrPct),
    summary: describeResult(tdsrTest, plan.isTdsrPassed, 'All your debt payments'),
    rows: listRatioRows(source, tdsrTest, 'Other debts'),
    notes: omitAbsentItems([
      plan.bindingLimit === 'TDSR' && describeIncomeForFullLtv(plan),
      purchase.isHdbLoan &&
        'HDB publishes no TDSR but does weigh your other debts, so this test stands in for its check.',
    ]),
  };
}

export function explainMsr(source: ExplanationSource): Explanation {
  const { plan } = source;
  const { msrTest } = plan.assessment;
  const title = 'Mortgage servicing ratio (MSR)';
  if (!msrTest) {
    return {
      title,
      value: 'Does not apply',
      summary: 'This limit on housing payments covers only HDB flats and new executive condominiums (ECs).',
      rows: [],
      notes: [],
    };
  }
  return {
    title,
    value: formatRatio(plan.msrPct),
    summary: describeResult(msrTest, plan.isMsrPassed === true, 'Your housing payments'),
    rows: listRatioRows(source, msrTest, 'Other housing instalments'),
    notes: omitAbsentItems([plan.bindingLimit === 'MSR' && describeIncomeForFullLtv(plan)]),
  };
}
