import { determineCpfPosition, type CpfPosition } from '../cpf/cpfPosition';
import { assessIncome, type HouseholdIncome } from '../loan/income';
import { calculateAnnuityFactor, MONTHS_PER_YEAR } from '../loan/instalment';
import { determineLoanTerms, type LoanTerms } from '../loan/loanTerms';
import { calculateServicingLimit, type ServicingTest } from '../loan/servicingRatio';
import type { PlanInput } from '../profile/planInput';
import { classifyPurchase, type Purchase } from '../profile/purchase';
import type { RuleSet } from '../rules/ruleSet';
import type { CashPosition } from '../schedule/payStages';
import { getStageTable, resolveStageId } from '../schedule/stageTables';
import { determineAbsdTerms, type AbsdTerms } from '../stamp-duty/absd';
import { findIncomeCeiling, listEligibilityIssues, type EligibilityIssue } from './eligibility';

/** The part of a plan that does not depend on the price or valuation. */
export interface Assessment {
  purchase: Purchase;
  income: HouseholdIncome;
  loanTerms: LoanTerms;
  absdTerms: AbsdTerms;
  cash: CashPosition;
  cpf: CpfPosition;
  /** HDB publishes no TDSR but does weigh other debts, so the same test stands in for an HDB loan. */
  tdsrTest: ServicingTest;
  tdsrLimit: number;
  /** null unless the home is subsidised, as is `msrLimit`. */
  msrTest: ServicingTest | null;
  msrLimit: number | null;
  legalFees: number;
  incomeCeiling: number | null;
  eligibilityIssues: EligibilityIssue[];
}

function determineCashPosition(
  { funds, property }: PlanInput,
  purchase: Purchase,
  cpf: CpfPosition,
): CashPosition {
  // The stage ids of a route are the same with any loan.
  const table = getStageTable(purchase.route, property, false);
  return {
    enteredBalance: funds.cash,
    openingBalance: funds.cash - cpf.topUp + cpf.withdrawal,
    saleProceeds: funds.saleProceeds,
    saleStageId: resolveStageId(funds.saleStageId, table),
    otherFunds: funds.otherFunds,
    otherFundsStageId: resolveStageId(funds.otherFundsStageId, table),
  };
}

export function assessBuyers(input: PlanInput, ruleSet: RuleSet): Assessment {
  const purchase = classifyPurchase(input);
  const income = assessIncome(input, ruleSet);
  const cpf = determineCpfPosition(input, purchase, income.housingDebt, ruleSet);
  const loanTerms = determineLoanTerms(input, purchase, income.age, cpf.leaseFactor, ruleSet);

  const annuityFactor = calculateAnnuityFactor(
    loanTerms.stressRatePct,
    loanTerms.tenureYears * MONTHS_PER_YEAR,
  );
  const tdsrTest = { cap: ruleSet.tdsrCap, income: income.assessedIncome, debt: income.totalDebt };
  const msrTest = purchase.isSubsidised
    ? { cap: ruleSet.msrCap, income: income.assessedIncome, debt: income.housingDebt }
    : null;
  const incomeCeiling = findIncomeCeiling(input.buyers.length, purchase, ruleSet);

  return {
    purchase,
    income,
    loanTerms,
    absdTerms: determineAbsdTerms(input.buyers, purchase, ruleSet),
    cash: determineCashPosition(input, purchase, cpf),
    cpf,
    tdsrTest,
    tdsrLimit: calculateServicingLimit(tdsrTest, annuityFactor),
    msrTest,
    msrLimit: msrTest && calculateServicingLimit(msrTest, annuityFactor),
    legalFees: input.costs.legalFees ?? (purchase.isHdbLoan ? ruleSet.hdbLegalFees : ruleSet.bankLegalFees),
    incomeCeiling,
    eligibilityIssues: listEligibilityIssues(input, purchase, income.grossIncome, incomeCeiling, ruleSet),
  };
}
