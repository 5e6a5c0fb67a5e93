import type { RuleSet } from '../rules/ruleSet';

/**
 * Counts the anniversaries of `purchaseDate` up to and including `saleDate`; 0 if `saleDate` is earlier. In a common
 * year the anniversary of 29 February is 1 March, the reading that never understates the duty.
 */
function countYearsHeld(purchaseDate: string, saleDate: string): number {
  const yearDifference = Number(saleDate.slice(0, 4)) - Number(purchaseDate.slice(0, 4));
  const isBeforeAnniversary = saleDate.slice(5) < purchaseDate.slice(5);
  return Math.max(0, isBeforeAnniversary ? yearDifference - 1 : yearDifference);
}

/** The terms of the seller's stamp duty (SSD). */
export interface SsdTerms {
  /** The year of ownership in which the sale falls, from 1. */
  ownershipYear: number;
  ratePct: number;
}

export function determineSsdTerms(purchaseDate: string, saleDate: string, ruleSet: RuleSet): SsdTerms {
  const ratesPct = purchaseDate >= ruleSet.ssdChangeDate ? ruleSet.ssdRatesPct : ruleSet.earlierSsdRatesPct;
  const yearsHeld = countYearsHeld(purchaseDate, saleDate);
  return {
    ownershipYear: yearsHeld + 1,

    ratePct: ratesPct[yearsHeld] ?? 0,
  };
}
