// A period is a prefix of an ISO date: "2027" is a year, "2027-01" a month and "2027-01-10" a day.

/** Inclusive ISO dates. */
export interface DateRange {
  min: string;
  max: string;
}

/** Whether any day of `period` is within `range`. */
export function isPeriodInRange(period: string, { min, max }: DateRange): boolean {
  return period >= min.slice(0, period.length) && period <= max.slice(0, period.length);
}

function listSubperiods(period: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${period}-${String(index + 1).padStart(2, '0')}`);
}

export function listMonths(year: string): string[] {
  return listSubperiods(year, 12);
}

export function listDays(month: string): string[] {
  const lastDay = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0));
  return listSubperiods(month, lastDay.getUTCDate());
}

/** 0 is Sunday. */
export function getFirstWeekdayIndex(month: string): number {
  return new Date(`${month}-01T00:00:00Z`).getUTCDay();
}
