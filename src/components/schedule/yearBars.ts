import type { AmortisationYear } from '../../domain';

const AXIS_LABEL_INTERVAL_YEARS = 5;
const MAX_FULLY_LABELLED_YEAR_COUNT = 10;

/** Heights are percentages of the year with the largest payments. */
export interface YearBar {
  yearNumber: number;
  principalHeightPct: number;
  interestHeightPct: number;
  hasAxisLabel: boolean;
}

export function calculateYearBars(years: AmortisationYear[]): YearBar[] {
  const largestPayment = Math.max(...years.map(({ principal, interest }) => principal + interest));
  const labelInterval = years.length > MAX_FULLY_LABELLED_YEAR_COUNT ? AXIS_LABEL_INTERVAL_YEARS : 1;
  return years.map(({ yearNumber, principal, interest }) => ({
    yearNumber,
    principalHeightPct: (principal / largestPayment) * 100,
    interestHeightPct: (interest / largestPayment) * 100,
    hasAxisLabel: yearNumber === 1 || yearNumber % labelInterval === 0,
  }));
}
