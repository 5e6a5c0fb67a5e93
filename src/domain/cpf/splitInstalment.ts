import { MONTHS_PER_YEAR } from '../loan/instalment';
import type { Plan } from '../plan/plan';
import { sumStages } from '../schedule/stageTotals';

export interface InstalmentSplit {
  fromCpf: number;
  fromCash: number;
  /** The number of instalments that CPF helps to pay before a short lease's cap stops it; null if it never does. */
  cpfPaymentCount: number | null;
}

/** The monthly CPF inflow pays first, then cash. A short lease caps the CPF of the stages and instalments together. */
export function splitInstalment(instalment: number, plan: Plan): InstalmentSplit {
  const { leaseFactor, netContribution } = plan.assessment.cpf;
  const monthlyCpf = Math.min(instalment, netContribution);
  const split = { fromCpf: monthlyCpf, fromCash: instalment - monthlyCpf, cpfPaymentCount: null };
  if (leaseFactor === 1 || monthlyCpf === 0) return split;

  const cpfAllowanceLeft = plan.lendingBase * leaseFactor - sumStages(plan.stages).fromCpf;
  const cpfPaymentCount = Math.floor(cpfAllowanceLeft / monthlyCpf);
  if (cpfPaymentCount <= 0) return { fromCpf: 0, fromCash: instalment, cpfPaymentCount: 0 };
  return cpfPaymentCount < plan.tenureYears * MONTHS_PER_YEAR ? { ...split, cpfPaymentCount } : split;
}
