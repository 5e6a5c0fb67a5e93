import type { Plan } from '../plan/plan';
import type { Drawdown } from './drawdowns';
import { convertToMonthlyRate, MONTHS_PER_YEAR } from './instalment';

export interface AmortisationMonth {
  /** 1 is the first payment, one month after the first drawdown. */
  monthNumber: number;
  /** Loan paid out at the start of this month. */
  drawdown: number;
  instalment: number;
  principal: number;
  interest: number;
  /** Drawn and not yet repaid, after the payment. */
  balance: number;
}

export interface AmortisationYear {
  yearNumber: number;
  drawdown: number;
  principal: number;
  interest: number;
  balance: number;
  months: AmortisationMonth[];
}

function addRepayments(months: AmortisationMonth[], drawdown: Drawdown, monthlyRate: number) {
  const { amount, monthOffset, paymentCount, instalment } = drawdown;
  let balance = amount;
  months.slice(monthOffset, monthOffset + paymentCount).forEach((month, paymentIndex) => {
    const interest = balance * monthlyRate;
    // The last payment absorbs the floating-point remainder, so that the balance ends at exactly 0.
    const principal = paymentIndex === paymentCount - 1 ? balance : instalment - interest;
    balance -= principal;
    if (paymentIndex === 0) month.drawdown += amount;
    month.instalment += instalment;
    month.principal += principal;
    month.interest += interest;
    month.balance += balance;
  });
}

/** One row per month; none with no loan. A drawdown after the end of the tenure extends the schedule. */
export function buildAmortisationSchedule({ drawdowns, ratePct }: Plan): AmortisationMonth[] {
  const monthCount = Math.max(
    0,
    ...drawdowns.map(({ monthOffset, paymentCount }) => monthOffset + paymentCount),
  );
  const months = Array.from({ length: monthCount }, (_, index) => ({
    monthNumber: index + 1,
    drawdown: 0,
    instalment: 0,
    principal: 0,
    interest: 0,
    balance: 0,
  }));
  for (const drawdown of drawdowns) addRepayments(months, drawdown, convertToMonthlyRate(ratePct));
  return months;
}

export function groupAmortisationByYear(schedule: AmortisationMonth[]): AmortisationYear[] {
  return Array.from({ length: Math.ceil(schedule.length / MONTHS_PER_YEAR) }, (_, yearIndex) => {
    const months = schedule.slice(yearIndex * MONTHS_PER_YEAR, (yearIndex + 1) * MONTHS_PER_YEAR);
    const year = { yearNumber: yearIndex + 1, drawdown: 0, principal: 0, interest: 0, balance: 0, months };
    for (const month of months) {
      year.drawdown += month.drawdown;
      year.principal += month.principal;
      year.interest += month.interest;
      year.balance = month.balance;
    }
    return year;
  });
}
