import { clampToRange } from '../numericRange';
import { updateGroup } from '../profile/editPlanInput';
import { INPUT_RANGES } from '../profile/inputRanges';
import type { PlanInput } from '../profile/planInput';
import type { SaleWorksheet } from '../profile/saleWorksheet';
import type { RuleSet } from '../rules/ruleSet';
import { calculateSaleProceeds } from './calculateSaleProceeds';

/** `READY` is the only status in which `applySaleWorksheet` changes anything. */
export type SaleWorksheetStatus = 'NO_PURCHASE_DATE' | 'DEFICIT_ABOVE_CASH' | 'READY' | 'APPLIED';

/** `funds.cash` with any deficit that `worksheet` deducted earlier added back. */
export function getCashBeforeDeficit(worksheet: SaleWorksheet, { funds }: PlanInput): number {
  return funds.cash + worksheet.deductedFromCash;
}

export function getSaleWorksheetStatus(
  worksheet: SaleWorksheet,
  input: PlanInput,
  ruleSet: RuleSet,
): SaleWorksheetStatus {
  if (worksheet.purchaseDate === null) return 'NO_PURCHASE_DATE';
  const { netCash, cpfRefund, deficit } = calculateSaleProceeds(worksheet, ruleSet);
  if (deficit > getCashBeforeDeficit(worksheet, input)) return 'DEFICIT_ABOVE_CASH';
  const isApplied =
    input.funds.saleProceeds === netCash &&
    input.funds.cpfRefundFromSale === cpfRefund &&
    worksheet.deductedFromCash === deficit;
  return isApplied ? 'APPLIED' : 'READY';
}

/** Sets the sale proceeds and the CPF refund, and replaces any earlier deduction from cash with the current deficit. */
export function applySaleWorksheet(
  worksheet: SaleWorksheet,
  input: PlanInput,
  ruleSet: RuleSet,
): { input: PlanInput; saleWorksheet: SaleWorksheet } {
  if (getSaleWorksheetStatus(worksheet, input, ruleSet) !== 'READY')
    return { input, saleWorksheet: worksheet };
  const { netCash, cpfRefund, deficit } = calculateSaleProceeds(worksheet, ruleSet);
  const cash = clampToRange(getCashBeforeDeficit(worksheet, input) - deficit, INPUT_RANGES.cashAmount);
  return {
    input: updateGroup(input, 'funds', { cash, saleProceeds: netCash, cpfRefundFromSale: cpfRefund }),
    saleWorksheet: { ...worksheet, deductedFromCash: deficit },
  };
}

/** Reverses `applySaleWorksheet`. Sale proceeds and a CPF refund that differ from the worksheet's result are kept. */
export function revertSaleWorksheet(worksheet: SaleWorksheet, input: PlanInput, ruleSet: RuleSet): PlanInput {
  const cash = clampToRange(getCashBeforeDeficit(worksheet, input), INPUT_RANGES.cashAmount);
  const isApplied = getSaleWorksheetStatus(worksheet, input, ruleSet) === 'APPLIED';
  return updateGroup(input, 'funds', isApplied ? { cash, saleProceeds: 0, cpfRefundFromSale: 0 } : { cash });
}
