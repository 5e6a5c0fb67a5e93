import type { Plan } from '../plan/plan';
import type { StageId } from '../profile/planInput';
import { DOLLAR_EPSILON } from '../rounding';
import type { Stage } from './stage';

/** Money that could have paid a short stage, had it arrived by then. */
export interface LateFunds {
  source: 'SALE' | 'OTHER_FUNDS';
  amount: number;
  arrivalStage: Stage;
}

export interface ShortfallCause {
  /** True if only cash may pay the whole shortfall. Otherwise both cash and usable CPF have run out. */
  isCashOnly: boolean;
  /** The OA balance that the set-aside keeps from paying the shortfall. */
  reservedCpf: number;
  lateFunds: LateFunds[];
}

/** `stage` is a short stage of `plan`. */
export function determineShortfallCause(stage: Stage, plan: Plan): ShortfallCause {
  const { cash, cpf } = plan.assessment;
  const isCashOnly = stage.due.cashOnly - stage.fromCash >= stage.shortfall - DOLLAR_EPSILON;
  const laterStages = plan.stages.slice(plan.stages.indexOf(stage) + 1);

  function listLateFunds(source: LateFunds['source'], amount: number, stageId: StageId): LateFunds[] {
    const arrivalStage = laterStages.find(({ id }) => id === stageId);
    return arrivalStage && amount > 0 ? [{ source, amount, arrivalStage }] : [];
  }

  return {
    isCashOnly,
    reservedCpf: isCashOnly ? 0 : Math.min(stage.cpfBalance, cpf.minimumBalance),
    lateFunds: [
      ...listLateFunds('SALE', cash.saleProceeds + (isCashOnly ? 0 : cpf.usableRefund), cash.saleStageId),
      ...listLateFunds('OTHER_FUNDS', cash.otherFunds, cash.otherFundsStageId),
    ],
  };
}
