import type { CpfPosition } from '../cpf/cpfPosition';
import { floorDollars } from '../rounding';
import type { RuleSet } from '../rules/ruleSet';

/** HDB lends only what is left after CPF and part of any sale proceeds. */
export interface HdbLoanLimit {
  /** Ordinary Account savings and grants that go to the price first. */
  cpfApplied: number;
  proceedsApplied: number;
  limit: number;
}

interface HdbLoanLimitParameters {
  lendingBase: number;
  cpf: CpfPosition;
  memberCount: number;
  /** BSD, ABSD and legal fees. */
  dutiesAndFees: number;
  saleProceeds: number;
}

export function calculateHdbLoanLimit(
  { lendingBase, cpf, memberCount, dutiesAndFees, saleProceeds }: HdbLoanLimitParameters,
  ruleSet: RuleSet,
): HdbLoanLimit {
  // HDB does not honour a `cpfReserve` above its own retained amount.
  const retainedOa = ruleSet.hdbOaRetainedPerMember * memberCount;
  const usableOa = Math.max(0, cpf.openingBalance + cpf.usableRefund - retainedOa - dutiesAndFees);
  const cpfApplied = Math.min(lendingBase * cpf.leaseFactor, cpf.grants + usableOa);

  // HDB's rule for a second loan, assumed whenever there are sale proceeds.
  const retainedProceeds = Math.max(
    ruleSet.hdbMinProceedsRetained,
    (saleProceeds * ruleSet.hdbProceedsRetainedPct) / 100,
  );
  const proceedsApplied = Math.max(0, saleProceeds - retainedProceeds);

  return { cpfApplied, proceedsApplied, limit: floorDollars(lendingBase - cpfApplied - proceedsApplied) };
}
