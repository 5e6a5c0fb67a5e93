import { calculateIncomeForFullLtv, type LoanLimitKind, type Plan, type ServicingTest } from '../../domain';
import { formatCount, formatDecimal, formatMoney, formatPercent } from '../../format/number';
import { formatFraction } from '../labels';
import { omitAbsentItems } from '../omitAbsentItems';
import { describeTenureLimit } from './describeTenureLimit';
import type { Explanation, ExplanationSource } from './explanation';

interface LoanLimit {
  kind: LoanLimitKind;
  label: string;
  amount: number;
  detail: string;
}

/** "the S$580,000 valuation", or the price where that is lower. */
export function describeLendingBase({ lendingBase, price }: Plan): string {
  return `the ${formatMoney(lendingBase)} ${lendingBase < price ? 'valuation' : 'price'}`;
}

function describeServicingLimit({ cap, income, debt }: ServicingTest, debtLabel: string, plan: Plan): string {
  if (plan.tenureYears === 0) return 'There is no tenure over which to repay';
  const debtText = debt > 0 ? `, less ${formatMoney(debt)} of ${debtLabel}` : '';
  const rateText = formatPercent(plan.assessment.loanTerms.stressRatePct);
  return `${formatFraction(cap)} of ${formatMoney(income)} a month${debtText}, tested at ${rateText} over ${formatCount(plan.tenureYears, 'year')}`;
}

function listLoanLimits({ plan, ruleSet }: ExplanationSource): LoanLimit[] {
  const { tdsrTest, msrTest, purchase } = plan.assessment;
  const { hdbLoanLimit, msrLimit } = plan;
  const limits: LoanLimit[] = [
    {
      kind: 'LTV',
      label: 'Property value (LTV)',
      amount: plan.ltvLimit,
      detail: `${formatPercent(plan.ltvLimitPct)} of ${describeLendingBase(plan)}`,
    },
  ];
  if (msrTest && msrLimit !== null) {
    limits.push({
      kind: 'MSR',
      label: 'Mortgage ratio (MSR)',
      amount: msrLimit,
      detail: describeServicingLimit(msrTest, 'housing instalments', plan),
    });
  }
  limits.push({
    kind: 'TDSR',
    label: 'All debts (TDSR)',
    amount: plan.tdsrLimit,
    detail: describeServicingLimit(tdsrTest, 'debts', plan),
  });
  if (hdbLoanLimit) {
    const proceedsText =
      hdbLoanLimit.proceedsApplied > 0
        ? ` and ${formatMoney(hdbLoanLimit.proceedsApplied)} of sale proceeds`
        : '';
    limits.push({
      kind: 'AFTER_CPF',
      label: 'After using your CPF',
      amount: hdbLoanLimit.limit,
      detail:
        `HDB lends what is left after ${formatMoney(hdbLoanLimit.cpfApplied)} of CPF${plan.assessment.cpf.grants > 0 ? ' and grants' : ''}${proceedsText}. ` +
        `${purchase.members.length > 1 ? 'Each of you' : 'You'} may keep ${formatMoney(ruleSet.hdbOaRetainedPerMember)} in CPF.`,
    });
  }
  return limits.sort((first, second) => first.amount - second.amount);
}

function describeAge({ input, plan }: ExplanationSource): string {
  // Rounded up, so that an age just above a limit does not read as equal to it.
  const ageText = formatDecimal(Math.ceil(plan.assessment.income.age * 100 - 1e-7) / 100);
  return input.buyers.length === 1 ? `your age of ${ageText}` : `your income-weighted age of ${ageText}`;
}

/** Which loan-to-value tier applies, and why. */
export function describeLtvTier(source: ExplanationSource): string {
  const { plan, ruleSet } = source;
  const { purchase, loanTerms, cpf } = plan.assessment;
  const limitText = `The loan-to-value (LTV) limit is ${formatPercent(plan.ltvLimitPct)}`;
  if (purchase.isHdbLoan) {
    const fullLtvText = formatFraction(ruleSet.hdbLtv);
    return cpf.leaseFactor < 1
      ? `${limitText}, not HDB’s usual ${fullLtvText}, because the lease is short for your age.`
      : `${limitText} for an HDB loan.`;
  }

  const { housingLoanCount, longTenureReason } = loanTerms;
  const loansText =
    housingLoanCount === 0 ? 'no other housing loan' : formatCount(housingLoanCount, 'other housing loan');
  const standardTenureYears = purchase.isFlat ? ruleSet.hdbMaxTenure : ruleSet.bankMaxTenure;
  const tenureText = {
    TENURE: `the tenure is over ${formatCount(standardTenureYears, 'year')}`,
    AGE: `${describeAge(source)} plus ${formatCount(plan.tenureYears, 'year')} is over ${ruleSet.ageTenureLimit}`,
    NONE: `the loan ends within ${formatCount(standardTenureYears, 'year')} and by age ${ruleSet.ageTenureLimit}`,
  }[longTenureReason ?? 'NONE'];
  return `${limitText} because you have ${loansText} and ${tenureText}.`;
}

/** null where the entered tenure is used in full. */
export function describeTenureCut({ input, plan, ruleSet }: ExplanationSource): string | null {
  if (plan.tenureYears === input.loan.tenureYears) return null;
  const reason = describeTenureLimit(plan, ruleSet);
  return plan.tenureYears === 0
    ? `No loan is possible: ${reason}.`
    : `The tenure is cut from ${input.loan.tenureYears} to ${formatCount(plan.tenureYears, 'year')}: ${reason}.`;
}

export function describeIncomeForFullLtv(plan: Plan): string | null {
  const requiredIncome = calculateIncomeForFullLtv(plan);
  if (requiredIncome === null) return null;
  const { income, incomeCeiling } = plan.assessment;
  const extraIncome = Math.ceil(requiredIncome - income.assessedIncome);
  const comparison = income.assessedIncome > 0 ? `, ${formatMoney(extraIncome)} more than now,` : '';
  return omitAbsentItems([
    `Income limits this loan. A counted income of ${formatMoney(requiredIncome)} a month${comparison}`,
    `would support the full ${formatMoney(plan.ltvLimit)}.`,
    plan.loanLimitAfterCpf !== null &&
      plan.loanLimitAfterCpf < plan.ltvLimit &&
      `HDB would still lend only ${formatMoney(plan.loanLimitAfterCpf)}, after your CPF is used.`,
    incomeCeiling !== null &&
      income.grossIncome + extraIncome > incomeCeiling &&
      `A salary that high is above the ${formatMoney(incomeCeiling)} income ceiling for this purchase.`,
  ]).join(' ');
}

export function explainMaxLoan(source: ExplanationSource): Explanation {
  const { plan } = source;
  const { purchase, cpf } = plan.assessment;
  const limits = listLoanLimits(source);
  const largestAmount = Math.max(1, ...limits.map(({ amount }) => amount));
  return {
    title: 'Max loan',
    value: plan.maxLoan,
    summary: 'You can borrow the lowest of these limits.',
    rows: limits.map(({ kind, label, amount, detail }) => ({
      label,
      value: amount,
      detail,
      barFraction: amount / largestAmount,
      badge: kind === plan.bindingLimit ? 'Lowest' : undefined,
    })),
    notes: omitAbsentItems([
      describeIncomeForFullLtv(plan),
      describeLtvTier(source),
      describeTenureCut(source),
      !purchase.isHdbLoan &&
        cpf.leaseFactor < 1 &&
        'Each bank sets its own limits on a short lease, and may lend less than this.',
      plan.loanAmount < plan.maxLoan &&
        `You chose to borrow ${formatMoney(plan.loanAmount)}, which is ${formatPercent(plan.ltvPct, 1)} of ${describeLendingBase(plan)}.`,
    ]),
  };
}
