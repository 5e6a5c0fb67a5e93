/** Above the floating-point error of any amount in range, and far below one cent. */
export const DOLLAR_EPSILON = 1e-6;

/** Above the floating-point error of a mean age, and below the effect of one dollar of income on it. */
export const YEAR_EPSILON = 1e-9;

/** Rounds down to the dollar, never below 0. 749,999.9999999 is floating-point error and gives 750,000. */
export function floorDollars(amount: number): number {
  return Math.max(0, Math.floor(amount + DOLLAR_EPSILON));
}

/** Rounds up to the dollar, never below 0. 15,260.0000001 is floating-point error and gives 15,260. */
export function ceilDollars(amount: number): number {
  return Math.max(0, Math.ceil(amount - DOLLAR_EPSILON));
}

export function floorYears(years: number): number {
  return Math.max(0, Math.floor(years + YEAR_EPSILON));
}

/** Gives 55 for 0.55, where multiplication alone gives 55.00000000000001. */
export function convertFractionToPct(fraction: number): number {
  return Math.round(fraction * 1e12) / 1e10;
}
