import { floorDollars } from '../rounding';
import type { RateBand } from '../rules/ruleSet';

export interface BandCharge {
  /** The part of the duty base that falls in the band. */
  amount: number;
  ratePct: number;
  duty: number;
}

/** One entry for each band that `dutyBase` reaches. */
export function splitIntoBands(dutyBase: number, bands: RateBand[]): BandCharge[] {
  const charges: BandCharge[] = [];
  let lowerLimit = 0;
  for (const { upTo, ratePct } of bands) {
    if (dutyBase <= lowerLimit) break;
    const upperLimit = upTo ?? Infinity;
    const amount = Math.min(dutyBase, upperLimit) - lowerLimit;
    charges.push({ amount, ratePct, duty: (amount * ratePct) / 100 });
    lowerLimit = upperLimit;
  }
  return charges;
}

export function calculateBsd(charges: BandCharge[]): number {
  return floorDollars(charges.reduce((sum, { duty }) => sum + duty, 0));
}
