import { determineRepayment, splitInstalment } from '../../domain';
import { formatCount, formatMoney, formatPercent } from '../../format/number';
import { omitAbsentItems } from '../omitAbsentItems';
import { describeCpfCap } from './describeCpfCap';
import { describeTenureCut } from './explainMaxLoan';
import type { Explanation, ExplanationSource } from './explanation';

export function explainInstalment(source: ExplanationSource): Explanation {
  const { plan } = source;
  const { cpf, loanTerms } = plan.assessment;
  const heading = { title: 'Monthly instalment', value: plan.monthlyInstalment };
  const repayment = determineRepayment(plan);
  if (!repayment) {
    return {
      ...heading,
      summary: 'There is no loan, so there is nothing to repay.',
      rows: [],
      notes: omitAbsentItems([describeTenureCut(source)]),
    };
  }

  const split = splitInstalment(plan.monthlyInstalment, plan);
  return {
    ...heading,
    summary: `Repays ${formatMoney(plan.loanAmount)} over ${formatCount(plan.tenureYears, 'year')} at ${formatPercent(plan.ratePct)} a year.`,
    rows: [
      {
        label: 'From CPF',
        value: split.fromCpf,
        detail:
          describeCpfCap(split) ??
          `Out of ${formatMoney(cpf.netContribution)} a month free in the Ordinary Account`,
      },
      { label: 'From cash', value: split.fromCash },
      {
        label: 'Total interest',
        value: plan.totalInterest,
        detail: 'Over the life of the loan, if the rate stays the same',
        isTotal: true,
      },
    ],
    notes: omitAbsentItems([
      describeTenureCut(source),
      plan.drawdowns.length > 1 &&
        `The loan is paid out in stages, so the instalment starts low and rises to ${formatMoney(repayment.peakInstalment)}. The Schedule shows each step.`,
      loanTerms.stressRatePct > plan.ratePct &&
        `Your income is tested at ${formatPercent(loanTerms.stressRatePct)}, where the instalment is ${formatMoney(plan.stressInstalment)}.`,
    ]),
  };
}
