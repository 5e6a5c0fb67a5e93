import type { StageId } from '../profile/planInput';
import type { StageDefinition } from './stageTables';

export type ChargeKind = 'BSD' | 'ABSD' | 'LEGAL_FEES' | 'MORTGAGE_DUTY' | 'AGENT_FEE' | 'OTHER_COSTS';

/** A duty or fee on top of the price. */
export interface Charge {
  kind: ChargeKind;
  amount: number;
  stageId: StageId;
  canUseCpf: boolean;
}

/** What a stage asks for, split by the source that may pay it. */
export interface PaymentDue {
  definition: StageDefinition;
  dueDayOffset: number;
  pricePayment: number;
  /** The five parts below add up to `pricePayment` plus the stage's charges. */
  fromLoan: number;
  fromGrants: number;
  cashOnly: number;
  cpfFirst: number;
  cashFirst: number;
}

/** `amount` = `fromCash` + `fromCpf` + `fromLoan` + `shortfall`. */
export interface Stage {
  id: StageId;
  label: string;
  dueDayOffset: number;
  amount: number;
  fromCash: number;
  /** Includes `due.fromGrants`, which never enters `cpfBalance`. */
  fromCpf: number;
  fromLoan: number;
  shortfall: number;
  /** False for a shortfall of half a cent or less. */
  isShort: boolean;
  /** Both balances are after the stage. `cashBalance` stops at 0. */
  cashBalance: number;
  cpfBalance: number;
  /** Monthly CPF savings that arrived since the previous stage. */
  cpfSavings: number;
  due: PaymentDue;
}
