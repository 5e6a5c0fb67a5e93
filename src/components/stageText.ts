import { convertDayToMonth, type Stage } from '../domain';

/** "Day 14", or "About month 7" for a stage that follows construction. */
export function describeDueDate({ dueDayOffset, due }: Stage): string {
  return due.definition.buildProgressPct === null
    ? `Day ${dueDayOffset}`
    : `About month ${convertDayToMonth(dueDayOffset)}`;
}
