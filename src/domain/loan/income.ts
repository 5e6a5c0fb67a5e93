import type { Buyer, PlanInput } from '../profile/planInput';
import type { RuleSet } from '../rules/ruleSet';

/** Monthly household figures, as the chosen lender assesses them. */
export interface HouseholdIncome {
  fixedIncome: number;
  /** The part of variable income, bonus and rent that the lender counts. */
  assessedVariableIncome: number;
  assetIncome: number;
  /** The sum of the three figures above. */
  assessedIncome: number;
  /** Fixed plus variable income in full, which income ceilings test. */
  grossIncome: number;
  housingDebt: number;
  /** Includes `housingDebt`. */
  totalDebt: number;
  /** Unrounded. A bank weights it by assessed income; HDB takes the plain mean. */
  age: number;
}

export function calculateGrossIncome(buyer: Buyer): number {
  return buyer.monthlyIncome + buyer.monthlyVariableIncome;
}

export function assessIncome({ buyers, loan, funds }: PlanInput, ruleSet: RuleSet): HouseholdIncome {
  const isBankLoan = loan.source === 'BANK';
  let fixedIncome = 0;
  let assessedVariableIncome = 0;
  let grossIncome = 0;
  let housingDebt = 0;
  let otherDebt = 0;
  let ageSum = 0;
  let weightedAgeSum = 0;
  for (const buyer of buyers) {
    const variableIncome = isBankLoan
      ? ((buyer.monthlyVariableIncome + buyer.monthlyBonusAndRent) * ruleSet.variableIncomeWeightPct) / 100
      : buyer.monthlyVariableIncome;
    fixedIncome += buyer.monthlyIncome;
    assessedVariableIncome += variableIncome;
    grossIncome += calculateGrossIncome(buyer);
    housingDebt += buyer.monthlyHousingDebt;
    otherDebt += buyer.monthlyDebt;
    ageSum += buyer.age;
    weightedAgeSum += buyer.age * (buyer.monthlyIncome + variableIncome);
  }

  const buyersIncome = fixedIncome + assessedVariableIncome;
  const eligibleAssets =
    funds.pledgedDeposits + (funds.unpledgedAssets * ruleSet.unpledgedAssetWeightPct) / 100;
  const assetIncome = isBankLoan ? eligibleAssets / ruleSet.assetAmortisationMonths : 0;
  return {
    fixedIncome,
    assessedVariableIncome,
    assetIncome,
    assessedIncome: buyersIncome + assetIncome,
    grossIncome,
    housingDebt,
    totalDebt: housingDebt + otherDebt,
    age: isBankLoan && buyersIncome > 0 ? weightedAgeSum / buyersIncome : ageSum / buyers.length,
  };
}
