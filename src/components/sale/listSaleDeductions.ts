import type { SaleProceeds, SaleWorksheet } from '../../domain';
import { formatPercent } from '../../format/number';

/** What the sale price pays before the seller receives any cash. */
export function listSaleDeductions(
  worksheet: SaleWorksheet,
  { cpfRefund, agentFee, ssd, ssdTerms }: SaleProceeds,
): { label: string; amount: number }[] {
  const ssdRateText = ssdTerms && ssdTerms.ratePct > 0 ? `, ${formatPercent(ssdTerms.ratePct)}` : '';
  return [
    { label: 'Outstanding loan', amount: worksheet.outstandingLoan },
    { label: 'CPF refund', amount: cpfRefund },
    { label: `Agent fee, ${formatPercent(worksheet.agentFeePct)}\u00A0+\u00A0GST`, amount: agentFee },
    { label: 'Legal fees', amount: worksheet.legalFees },
    { label: `Seller’s stamp duty${ssdRateText}`, amount: ssd },
  ];
}
