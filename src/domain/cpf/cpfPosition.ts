import type { Buyer, PlanInput } from '../profile/planInput';
import type { Purchase } from '../profile/purchase';
import type { RuleSet } from '../rules/ruleSet';
import { estimateCpfContribution } from './contribution';
import { calculateLeaseFactor } from './leaseFactor';

/** The CPF inputs as they count for this purchase. With no member, every amount is 0. */
export interface CpfPosition {
  /** The Ordinary Account (OA) before `topUp` and `withdrawal`. */
  enteredBalance: number;
  topUp: number;
  /** `cpfTopUp` exceeds the cash, so a higher `cash` raises `topUp` before it raises the opening cash. */
  isTopUpCut: boolean;
  withdrawal: number;
  openingBalance: number;
  /** What owners of another property must keep towards the Basic Retirement Sum. */
  retirementSetAside: number;
  /** Stays in the OA: the higher of `retirementSetAside` and `cpfReserve`. */
  minimumBalance: number;
  refundToRetirementAccount: number;
  usableRefund: number;
  grants: number;
  monthlyContribution: number;
  /** `monthlyContribution` less instalments on other housing loans. */
  netContribution: number;
  leaseFactor: number;
}

export function isOfRetirementAge(buyer: Buyer, ruleSet: RuleSet): boolean {
  return buyer.age >= ruleSet.cpfRetirementAge;
}

function calculateRetirementSetAside(members: Buyer[], ruleSet: RuleSet): number {
  let setAside = 0;
  for (const member of members) {
    if (member.propertiesOwned > 0)
      setAside += Math.max(0, ruleSet.basicRetirementSum - member.cpfRetirementBalance);
  }
  return setAside;
}

function calculateRefundToRetirementAccount(refund: number, members: Buyer[], ruleSet: RuleSet): number {
  let transferredAmount = 0;
  for (const member of members) {
    if (!isOfRetirementAge(member, ruleSet)) continue;
    const retirementSumGap = Math.max(0, ruleSet.fullRetirementSum - member.cpfRetirementBalance);
    transferredAmount += Math.min(refund / members.length, retirementSumGap);
  }
  return transferredAmount;
}

export function determineCpfPosition(
  { buyers, funds }: PlanInput,
  purchase: Purchase,
  housingDebt: number,
  ruleSet: RuleSet,
): CpfPosition {
  const { members } = purchase;
  const hasMember = members.length > 0;
  const canWithdraw = members.some((member) => isOfRetirementAge(member, ruleSet));

  const enteredBalance = hasMember ? funds.cpfOA : 0;
  const topUp = hasMember ? Math.min(funds.cpfTopUp, funds.cash) : 0;
  const withdrawal = canWithdraw ? Math.min(funds.cpfWithdrawal, funds.cpfOA) : 0;
  const retirementSetAside = purchase.isSubsidised ? 0 : calculateRetirementSetAside(members, ruleSet);
  const refund = hasMember ? funds.cpfRefundFromSale : 0;
  const refundToRetirementAccount = calculateRefundToRetirementAccount(refund, members, ruleSet);
  const monthlyContribution = hasMember
    ? (funds.cpfMonthlyContribution ?? estimateCpfContribution(members, ruleSet))
    : 0;

  return {
    enteredBalance,
    topUp,
    isTopUpCut: hasMember && topUp < funds.cpfTopUp,
    withdrawal,
    openingBalance: enteredBalance + topUp - withdrawal,
    retirementSetAside,
    minimumBalance: hasMember ? Math.max(funds.cpfReserve, retirementSetAside) : 0,
    refundToRetirementAccount,
    usableRefund: Math.max(0, refund - refundToRetirementAccount),
    grants: purchase.isSubsidised && purchase.hasCitizen ? funds.grants : 0,
    monthlyContribution,
    netContribution: Math.max(0, monthlyContribution - housingDebt),
    leaseFactor: calculateLeaseFactor(purchase.remainingLeaseYears, buyers, ruleSet),
  };
}
