import type { Plan } from '../plan/plan';
import type { FundsAmounts } from './fundsFlow';
import { sumStages } from './stageTotals';

/** The balances after the last stage. `cpf` includes the set-aside. */
export function getClosingBalances({ stages }: Plan): FundsAmounts {
  const lastStage = stages.at(-1);
  return { cash: lastStage?.cashBalance ?? 0, cpf: lastStage?.cpfBalance ?? 0 };
}

/** Grants pay only the part of the price that neither the loan nor the required cash pays. */
export function calculateUnusedGrants(plan: Plan): number {
  return plan.assessment.cpf.grants - sumStages(plan.stages).fromGrants;
}

/**
 * The stamp duty of a private or EC resale that the OA above the set-aside could reimburse at completion.
 * null on any other route, and where the buyers cannot use CPF at all.
 */
export function calculateReimbursableDuty(plan: Plan): number | null {
  const { purchase, cpf } = plan.assessment;
  if (purchase.route !== 'PRIVATE_RESALE' || purchase.members.length === 0 || cpf.leaseFactor === 0)
    return null;
  const usableCpf = Math.max(0, getClosingBalances(plan).cpf - cpf.minimumBalance);
  return Math.min(plan.bsd + plan.absd, usableCpf);
}
