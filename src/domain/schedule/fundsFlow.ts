import type { Plan } from '../plan/plan';
import type { Stage } from './stage';

export type FundsMovementKind =
  | 'CPF_TOP_UP'
  | 'CPF_WITHDRAWAL'
  | 'SALE_PROCEEDS'
  | 'CPF_REFUND'
  | 'RETIREMENT_TRANSFER'
  | 'OTHER_FUNDS'
  | 'CPF_SAVINGS'
  | 'GRANTS'
  | 'EXTRA_CASH'
  | 'PAYMENT';

/** Amounts of cash and of the CPF Ordinary Account (OA). */
export interface FundsAmounts {
  cash: number;
  cpf: number;
}

/** An inflow is positive and an outflow is negative. */
export interface FundsMovement extends FundsAmounts {
  kind: FundsMovementKind;
}

export interface StageFlow {
  stage: Stage;
  /** The last one is the `PAYMENT`. Their sum leads from the previous balances to those of `stage`. */
  movements: FundsMovement[];
}

export interface FundsFlow {
  enteredBalances: FundsAmounts;
  /** Between cash and the OA, before day 0. Their sum leads from `enteredBalances` to `openingBalances`. */
  transfers: FundsMovement[];
  openingBalances: FundsAmounts;
  stageFlows: StageFlow[];
}

function isNonZero({ cash, cpf }: FundsAmounts): boolean {
  return cash !== 0 || cpf !== 0;
}

function listStageMovements(stage: Stage, { assessment: { cash, cpf } }: Plan): FundsMovement[] {
  const movements: FundsMovement[] = [{ kind: 'CPF_SAVINGS', cash: 0, cpf: stage.cpfSavings }];
  if (stage.id === cash.saleStageId) {
    movements.push(
      { kind: 'SALE_PROCEEDS', cash: cash.saleProceeds, cpf: 0 },
      { kind: 'CPF_REFUND', cash: 0, cpf: cpf.usableRefund + cpf.refundToRetirementAccount },
      { kind: 'RETIREMENT_TRANSFER', cash: 0, cpf: -cpf.refundToRetirementAccount },
    );
  }
  if (stage.id === cash.otherFundsStageId)
    movements.push({ kind: 'OTHER_FUNDS', cash: cash.otherFunds, cpf: 0 });
  // Grants enter the CPF column at the stage that spends them, so they never remain in a balance.
  movements.push({ kind: 'GRANTS', cash: 0, cpf: stage.due.fromGrants });
  if (stage.isShort) movements.push({ kind: 'EXTRA_CASH', cash: stage.shortfall, cpf: 0 });

  const cashPayment = stage.fromCash + (stage.isShort ? stage.shortfall : 0);
  return [...movements.filter(isNonZero), { kind: 'PAYMENT', cash: -cashPayment, cpf: -stage.fromCpf }];
}

/** Every movement of cash and CPF, from the entered balances to those after the last stage. */
export function buildFundsFlow(plan: Plan): FundsFlow {
  const { cash, cpf } = plan.assessment;
  const transfers: FundsMovement[] = [
    { kind: 'CPF_TOP_UP', cash: -cpf.topUp, cpf: cpf.topUp },
    { kind: 'CPF_WITHDRAWAL', cash: cpf.withdrawal, cpf: -cpf.withdrawal },
  ];
  return {
    enteredBalances: { cash: cash.enteredBalance, cpf: cpf.enteredBalance },
    transfers: transfers.filter(isNonZero),
    openingBalances: { cash: cash.openingBalance, cpf: cpf.openingBalance },
    stageFlows: plan.stages.map((stage) => ({ stage, movements: listStageMovements(stage, plan) })),
  };
}
