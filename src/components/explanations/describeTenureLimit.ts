import type { Plan, RuleSet } from '../../domain';

/** A short clause that gives the reason for the longest tenure: "it must end by age 65". */
export function describeTenureLimit({ assessment: { loanTerms, purchase } }: Plan, ruleSet: RuleSet): string {
  switch (loanTerms.tenureLimit.reason) {
    case 'AGE':
      return `it must end by age ${purchase.isHdbLoan ? ruleSet.ageTenureLimit : ruleSet.bankMaturityAge}`;
    case 'LEASE':
      return `${ruleSet.leaseMinYears} years of lease must remain`;
    case 'LENDER':
      return `the most ${purchase.isHdbLoan ? 'HDB' : 'a bank'} allows`;
  }
}
