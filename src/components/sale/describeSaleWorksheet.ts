import {
  calculateSaleProceeds,
  getSaleWorksheetStatus,
  type PlanInput,
  type RuleSet,
  type SaleWorksheet,
} from '../../domain';
import { formatDate } from '../../format/date';
import { formatMoney } from '../../format/number';
import { listSaleDeductions } from './listSaleDeductions';

export interface SaleRow {
  label: string;
  value: string;
}

/** The entries, then the working, with the result last. null unless the result is what `input` holds. */
export function describeSaleWorksheet(
  worksheet: SaleWorksheet | null,
  input: PlanInput,
  ruleSet: RuleSet,
): SaleRow[] | null {
  if (!worksheet?.purchaseDate || getSaleWorksheetStatus(worksheet, input, ruleSet) !== 'APPLIED')
    return null;
  const proceeds = calculateSaleProceeds(worksheet, ruleSet);
  return [
    { label: 'Purchase date', value: formatDate(worksheet.purchaseDate) },
    { label: 'Sale date', value: formatDate(worksheet.saleDate) },
    { label: 'CPF used with interest', value: formatMoney(worksheet.cpfUsedWithInterest) },
    { label: 'Sale price', value: formatMoney(worksheet.salePrice) },
    ...listSaleDeductions(worksheet, proceeds).map(({ label, amount }) => ({
      label,
      value: formatMoney(-amount),
    })),
    proceeds.deficit > 0
      ? { label: 'Deficit, taken from cash on hand', value: formatMoney(-proceeds.deficit) }
      : { label: 'Net cash', value: formatMoney(proceeds.netCash) },
  ];
}
