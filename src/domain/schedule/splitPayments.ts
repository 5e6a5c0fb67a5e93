import type { CpfPosition } from '../cpf/cpfPosition';
import type { Property } from '../profile/planInput';
import { DAYS_PER_MONTH } from './calendar';
import type { Charge, PaymentDue } from './stage';
import { FIRST_CONSTRUCTION_MONTH, type StageDefinition } from './stageTables';

interface SplitParameters {
  table: StageDefinition[];
  property: Property;
  /** Price less loan. It pays the earliest price payments, and the loan pays the rest. */
  equity: number;
  /** The part of `equity` that neither CPF nor grants may pay. */
  requiredCash: number;
  charges: Charge[];
  cpf: CpfPosition;
}

function calculateDueDayOffset({ dayOffset, buildProgressPct }: StageDefinition, monthsToCompletion: number) {
  if (buildProgressPct === null) return dayOffset;
  // Integer percentages keep a half exact: 45 × 70 / 100 is 31.5, while 45 × 0.7 is just below it.
  const month = Math.max(FIRST_CONSTRUCTION_MONTH, Math.round((monthsToCompletion * buildProgressPct) / 100));
  return month * DAYS_PER_MONTH + dayOffset;
}

function addCharges(payments: PaymentDue[], charges: Charge[], leaseFactor: number) {
  for (const { stageId, amount, canUseCpf } of charges) {
    const payment = payments.find(({ definition }) => definition.id === stageId);
    if (!payment) throw new Error(`The stage table has no stage with id "${stageId}"`);
    if (canUseCpf && leaseFactor > 0 && !payment.definition.isCpfBlocked) payment.cashFirst += amount;
    else payment.cashOnly += amount;
  }
}

/** Splits each stage by the source that may pay it, before any balance is considered. */
export function splitPayments({
  table,
  property,
  equity,
  requiredCash,
  charges,
  cpf,
}: SplitParameters): PaymentDue[] {
  const { price, monthsToCompletion } = property;
  let cumulativePct = 0;
  let cumulativeAmount = 0;
  let pricePaid = 0;
  let requiredCashLeft = requiredCash;
  let grantsLeft = cpf.grants;

  const payments = table.map((definition): PaymentDue => {
    // Running totals of exact shares keep floating-point error from creating a drawdown.
    cumulativePct += definition.pricePct ?? 0;
    cumulativeAmount += definition.priceAmount;
    const pricePaidAfter =
      definition.pricePct === null ? price : (price * cumulativePct) / 100 + cumulativeAmount;
    const pricePayment = pricePaidAfter - pricePaid;
    const equityPayment = Math.min(pricePayment, Math.max(0, equity - pricePaid));
    pricePaid = pricePaidAfter;

    const cashOnly = definition.isCpfBlocked ? equityPayment : Math.min(equityPayment, requiredCashLeft);
    requiredCashLeft = Math.max(0, requiredCashLeft - cashOnly);
    const fromGrants = Math.min(equityPayment - cashOnly, grantsLeft);
    grantsLeft -= fromGrants;

    return {
      definition,
      dueDayOffset: calculateDueDayOffset(definition, monthsToCompletion),
      pricePayment,
      fromLoan: pricePayment - equityPayment,
      fromGrants,
      cashOnly,
      cpfFirst: equityPayment - cashOnly - fromGrants,
      cashFirst: 0,
    };
  });
  addCharges(payments, charges, cpf.leaseFactor);
  return payments;
}
