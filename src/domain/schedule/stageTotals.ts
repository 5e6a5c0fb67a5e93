import type { Stage } from './stage';

/** The stages that fall due on signing, which `cashRequiredNow` covers. */
export function isUpfrontStage({ id }: Stage): boolean {
  return id === 'OPTION' || id === 'EXERCISE' || id === 'STAMP_DUTY';
}

export function calculateCashRequiredNow(stages: Stage[]): number {
  return stages
    .filter(isUpfrontStage)
    .reduce((sum, { fromCash, shortfall }) => sum + fromCash + shortfall, 0);
}

export type StageTotals = Pick<Stage, 'amount' | 'fromCash' | 'fromCpf' | 'fromLoan' | 'shortfall'> & {
  /** Included in `fromCpf`. */
  fromGrants: number;
};

export function sumStages(stages: Stage[]): StageTotals {
  const totals = { amount: 0, fromCash: 0, fromCpf: 0, fromLoan: 0, shortfall: 0, fromGrants: 0 };
  for (const stage of stages) {
    totals.amount += stage.amount;
    totals.fromCash += stage.fromCash;
    totals.fromCpf += stage.fromCpf;
    totals.fromLoan += stage.fromLoan;
    totals.shortfall += stage.shortfall;
    totals.fromGrants += stage.due.fromGrants;
  }
  return totals;
}
