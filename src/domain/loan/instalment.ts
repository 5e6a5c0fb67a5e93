export const MONTHS_PER_YEAR = 12;

export function convertToMonthlyRate(annualRatePct: number): number {
  return annualRatePct / 100 / MONTHS_PER_YEAR;
}

/** The principal that a payment of 1 a month repays: (1 − (1 + r)^−n) / r, or n at a rate of 0. */
export function calculateAnnuityFactor(annualRatePct: number, monthCount: number): number {
  const monthlyRate = convertToMonthlyRate(annualRatePct);
  if (monthlyRate < Number.EPSILON) return monthCount;
  // expm1 and log1p keep their precision at rates close to 0.
  return -Math.expm1(-monthCount * Math.log1p(monthlyRate)) / monthlyRate;
}

export function calculateInstalment(principal: number, annualRatePct: number, monthCount: number): number {
  return principal === 0 ? 0 : principal / calculateAnnuityFactor(annualRatePct, monthCount);
}
