import { convertDayToMonth } from '../schedule/calendar';
import type { Stage } from '../schedule/stage';
import { calculateInstalment, MONTHS_PER_YEAR } from './instalment';

/** The part of the loan paid out at one stage, repaid as an annuity of its own. */
export interface Drawdown {
  stage: Stage;
  amount: number;
  /** Months after the first drawdown. */
  monthOffset: number;
  /** The months of the tenure that remain, and at least 1. */
  paymentCount: number;
  instalment: number;
}

export function listDrawdowns(stages: Stage[], ratePct: number, tenureYears: number): Drawdown[] {
  const drawdowns: Drawdown[] = [];
  let firstMonth: number | null = null;
  for (const stage of stages) {
    if (stage.fromLoan === 0) continue;
    const month = convertDayToMonth(stage.dueDayOffset);
    firstMonth ??= month;
    const monthOffset = month - firstMonth;
    const paymentCount = Math.max(1, tenureYears * MONTHS_PER_YEAR - monthOffset);
    const instalment = calculateInstalment(stage.fromLoan, ratePct, paymentCount);
    drawdowns.push({ stage, amount: stage.fromLoan, monthOffset, paymentCount, instalment });
  }
  return drawdowns;
}

export function calculateTotalInterest(drawdowns: Drawdown[], ratePct: number): number {
  if (ratePct === 0) return 0;
  return drawdowns.reduce(
    (sum, { instalment, paymentCount, amount }) => sum + instalment * paymentCount - amount,
    0,
  );
}
