import { floorDollars } from '../rounding';
import type { RuleSet } from '../rules/ruleSet';
import type { Charge } from './stage';

export function calculateAgentFee(price: number, agentFeePct: number, ruleSet: RuleSet): number {
  return (price * agentFeePct * (100 + ruleSet.gstPct)) / 100 / 100;
}

export function calculateMortgageDuty(loanAmount: number, ruleSet: RuleSet): number {
  return Math.min(floorDollars((loanAmount * ruleSet.mortgageDutyPct) / 100), ruleSet.mortgageDutyCap);
}

interface ChargeAmounts {
  bsd: number;
  absd: number;
  legalFees: number;
  mortgageDuty: number;
  agentFee: number;
  otherCosts: number;
}

/** Assigns each charge above 0 to the stage at which it is due. */
export function listCharges(amounts: ChargeAmounts, isNew: boolean): Charge[] {
  const legalStageId = isNew ? 'STAMP_DUTY' : 'COMPLETION';
  const charges: Charge[] = [
    { kind: 'BSD', amount: amounts.bsd, stageId: 'STAMP_DUTY', canUseCpf: true },
    { kind: 'ABSD', amount: amounts.absd, stageId: 'STAMP_DUTY', canUseCpf: true },
    { kind: 'LEGAL_FEES', amount: amounts.legalFees, stageId: legalStageId, canUseCpf: true },
    { kind: 'MORTGAGE_DUTY', amount: amounts.mortgageDuty, stageId: legalStageId, canUseCpf: true },
    { kind: 'AGENT_FEE', amount: amounts.agentFee, stageId: 'COMPLETION', canUseCpf: false },
    { kind: 'OTHER_COSTS', amount: amounts.otherCosts, stageId: 'COMPLETION', canUseCpf: false },
  ];
  return charges.filter(({ amount }) => amount > 0);
}
