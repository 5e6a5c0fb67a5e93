import type { SaleWorksheet } from '../profile/saleWorksheet';
import { ceilDollars, floorDollars } from '../rounding';
import type { RuleSet } from '../rules/ruleSet';
import { calculateAgentFee } from '../schedule/charges';
import { determineSsdTerms, type SsdTerms } from './ssd';

/** Every amount is in whole dollars and at least 0. At most one of `netCash` and `deficit` is above 0. */
export interface SaleProceeds {
  cpfRefund: number;
  /** Includes GST. Rounded up, so that `netCash` is never overstated. */
  agentFee: number;
  /** null without a purchase date. `ssd` is then 0, and the result is provisional. */
  ssdTerms: SsdTerms | null;
  ssd: number;
  netCash: number;
  /** The cash that the seller must pay to complete the sale. */
  deficit: number;
}

export function calculateSaleProceeds(worksheet: SaleWorksheet, ruleSet: RuleSet): SaleProceeds {
  const { salePrice, outstandingLoan, legalFees, purchaseDate, saleDate } = worksheet;
  const cpfRefund = Math.min(worksheet.cpfUsedWithInterest, Math.max(0, salePrice - outstandingLoan));
  const agentFee = ceilDollars(calculateAgentFee(salePrice, worksheet.agentFeePct, ruleSet));
  const ssdTerms = purchaseDate === null ? null : determineSsdTerms(purchaseDate, saleDate, ruleSet);
  const ssd = ssdTerms === null ? 0 : floorDollars((salePrice * ssdTerms.ratePct) / 100);
  const balance = salePrice - outstandingLoan - cpfRefund - agentFee - legalFees - ssd;
  return {
    cpfRefund,
    agentFee,
    ssdTerms,
    ssd,
    netCash: Math.max(0, balance),
    deficit: Math.max(0, -balance),
  };
}
