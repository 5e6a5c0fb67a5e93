export const DAYS_PER_MONTH = 30;

export function convertDayToMonth(dayOffset: number): number {
  return Math.floor(dayOffset / DAYS_PER_MONTH);
}
